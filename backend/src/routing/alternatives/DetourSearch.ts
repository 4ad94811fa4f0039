import { getEdge, getTailNode } from '../../roads/index.ts';
import { ShapeFlag } from '../costs/edgeShapes.ts';
import { readFoundRoute, type FoundRoute } from '../search/foundRoute.ts';
import { estimateRemainingCost, type Goal, type Waypoint } from '../search/goal.ts';
import { copyLabel, type Label } from '../search/label.ts';
import { PathSearch } from '../search/PathSearch.ts';
import type { TripSearch } from '../search/TripSearch.ts';
import { toWaypoint } from './candidates.ts';
import type { Detour } from './DetourFinder.ts';
import type { KnownRoutes } from './KnownRoutes.ts';

/** A search starts this far before a detour's fork, whose estimate leaves out turn rules. */
const FORK_MARGIN_M = 500;
/** An alternative need not be the cheapest way through its waypoint. */
const POTENTIAL_WEIGHT = 1.1;

/** Appends to `label` the steps that follow `match`, its equivalent on a known route. */
function appendSteps(label: Label, match: Label, steps: readonly Label[]): Label {
  let last = label;
  for (const step of steps) {
    last = copyLabel(step, last);
    last.cost += label.cost - match.cost;
    last.distanceM += label.distanceM - match.distanceM;
  }
  return last;
}

/** The labels after `ancestor` up to `label`, in driving order. Empty if it is no ancestor. */
function listStepsAfter(ancestor: Label, label: Label): Label[] {
  const steps: Label[] = [];
  let step: Label | null = label;
  for (; step && step !== ancestor; step = step.parent) {
    steps.push(step);
  }
  return step ? steps.reverse() : [];
}

/**
 * Turns estimated detours into a route that obeys every rule. Only the detours are searched: the
 * rest is taken from the known routes.
 */
export class DetourSearch {
  /** How many more labels its searches may create in all. */
  labelBudget: number;
  private readonly search: TripSearch;
  private readonly known: KnownRoutes;
  private readonly maxCost: number;

  constructor(search: TripSearch, known: KnownRoutes, maxCost: number, labelBudget: number) {
    this.search = search;
    this.known = known;
    this.maxCost = maxCost;
    this.labelBudget = labelBudget;
  }

  /** `detours` are in driving order. */
  findRoute(detours: readonly Detour[]): FoundRoute | null {
    const { costModel, stopGoals } = this.search;
    let label = detours[0].forkLabel;
    let legIndex = detours[0].legIndex;
    for (const [index, detour] of detours.entries()) {
      // The previous detour may have joined the known route only after the via point.
      const end = legIndex <= detour.legIndex ? this.searchDetour(label, detour) : null;
      const match = end && this.findKnownStep(end, detour);
      if (!end?.goal || !match) {
        return end && readFoundRoute(costModel.graph, end);
      }
      const { end: routeEnd } = this.known.routes[detour.rejoin.routeIndex];
      const nextFork = detours.at(index + 1)?.fork.label;
      label = appendSteps(end, match, listStepsAfter(match, nextFork ?? routeEnd));
      legIndex = stopGoals.indexOf(end.goal);
    }
    return readFoundRoute(costModel.graph, label);
  }

  /** Ends where the detour has joined its known route, or else at the destination. */
  private searchDetour(forkLabel: Label, detour: Detour): Label | null {
    const { costModel, metric, buffers, stops } = this.search;
    const startLabels = [forkLabel];
    let earliest = forkLabel;
    while (
      earliest.parent &&
      !earliest.position &&
      forkLabel.distanceM - earliest.distanceM < FORK_MARGIN_M
    ) {
      earliest = earliest.parent;
      startLabels.push(earliest);
    }
    const goal = this.createWaypointGoal(toWaypoint(this.search, detour), earliest.distanceM);
    costModel.raisePotentialWeight(POTENTIAL_WEIGHT);
    const pathSearch = new PathSearch(costModel, metric, buffers);
    pathSearch.exhaustiveM = 0;
    pathSearch.maxCost = this.maxCost;
    for (const label of startLabels) {
      if (label.parent) {
        pathSearch.addEarlierLabel(label, goal);
      } else {
        pathSearch.addOrigins(stops.origin, 0, goal);
      }
    }
    const outcome = pathSearch.run({
      maxLabelCount: this.labelBudget,
      isEndLabel: label => this.findKnownStep(label, detour) !== undefined,
    });
    this.labelBudget -= pathSearch.labels.length;
    return typeof outcome === 'string' ? null : outcome;
  }

  /** The step of the rejoined route after which every move is as legal and as dear as after `label`. */
  private findKnownStep(label: Label, { rejoin }: Detour): Label | undefined {
    const { costModel, stopGoals } = this.search;
    const legIndex = label.goal ? stopGoals.indexOf(label.goal) : -1;
    if (
      legIndex === -1 ||
      !this.known.isOnRoute(label.directedEdge, rejoin.routeIndex) ||
      !(costModel.shapes[label.directedEdge] & ShapeFlag.ResetsRecentTurn)
    ) {
      return undefined;
    }
    return this.known.routes[rejoin.routeIndex].legs[legIndex].steps.find(
      step =>
        step.turnState === label.turnState &&
        step.accessPhase === label.accessPhase &&
        step.position === null &&
        Math.min(step.distanceM, label.distanceM) >= costModel.allowanceM,
    );
  }

  /** `drivenM` is the least length of the trip before the waypoint. */
  private createWaypointGoal(waypoint: Waypoint, drivenM: number): Goal {
    const { costModel, metric, buffers, stopGoals } = this.search;
    const { graph } = costModel;
    const next = stopGoals[waypoint.legIndex];
    const { zone, allowsTurnBack } = next;
    const estimateCostFromTail = (directedEdge: number) => {
      const lengthM = graph.lengthM[getEdge(directedEdge)];
      const remainingM = zone.getRemainingM(directedEdge);
      return (
        next.positions.find(position => position.directedEdge === directedEdge)?.onwardCost ??
        costModel.getSpanCost(directedEdge, 0, lengthM, drivenM, remainingM) +
          estimateRemainingCost(next, directedEdge, waypoint.node)
      );
    };
    const seeds = {
      nodes: waypoint.directedEdges.map(directedEdge => getTailNode(graph, directedEdge)),
      costs: waypoint.directedEdges.map(estimateCostFromTail),
    };
    const potential = buffers.rejoinPotential;
    potential.setSeeds(metric, seeds, 'to_seeds');
    return { positions: [], waypoint, zone, potential, allowsTurnBack, next };
  }
}
