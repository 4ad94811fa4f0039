import type { CostModel } from '../costs/CostModel.ts';
import { NO_INDEX, type IndexTable } from './IndexTable.ts';
import { LabelStatus, type Label } from './label.ts';
import { getRecentTurnDeg } from './recentTurn.ts';

/** A long vehicle's labels compete only if their recent turns round to the same multiple of this. */
const TURN_BUCKET_DEG = 30;

/** The labels of one search. Of those that can continue in the same ways, the cheapest counts. */
export class LabelStore {
  readonly labels: Label[] = [];
  private readonly costModel: CostModel;
  private readonly latestIndexes: IndexTable;

  /** `latestIndexes` is a buffer by turn state. */
  constructor(costModel: CostModel, latestIndexes: IndexTable) {
    this.costModel = costModel;
    this.latestIndexes = latestIndexes;
    latestIndexes.clear();
  }

  /**
   * Adds a label at the head of its edge, unless its move is forbidden or a label with the same state
   * is as cheap. Returns whether it did.
   */
  addIfCheapest(label: Label): boolean {
    if (!Number.isFinite(label.cost)) {
      return false;
    }
    const latest = this.findLatestLabel(label.turnState);
    let rival = latest;
    while (rival && !this.areRivals(label, rival)) {
      rival = rival.previousInState;
    }
    if (rival) {
      if (rival.cost <= label.cost || rival.status === LabelStatus.Final) {
        return false;
      }
      rival.status = LabelStatus.Replaced;
    }
    label.previousInState = latest;
    this.latestIndexes.setIndex(label.turnState, this.labels.length);
    this.labels.push(label);
    return true;
  }

  private findLatestLabel(turnState: number): Label | null {
    const index = this.latestIndexes.getIndex(turnState);
    return index === NO_INDEX ? null : this.labels[index];
  }

  /** The two labels have the same turn state. */
  private areRivals(first: Label, second: Label): boolean {
    return (
      first.goal === second.goal &&
      first.accessPhase === second.accessPhase &&
      (!this.costModel.terms.profile.isLong ||
        this.getTurnBucket(first) === this.getTurnBucket(second))
    );
  }

  private getTurnBucket(label: Label): number {
    const { graph, shapes } = this.costModel;
    return Math.round(getRecentTurnDeg(graph, shapes, label) / TURN_BUCKET_DEG);
  }
}
