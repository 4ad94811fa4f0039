import type { RoadGraph } from '../../roads/index.ts';
import { HierarchyPotential, type Potential } from '../metrics/HierarchyPotential.ts';
import { IndexTable } from './IndexTable.ts';
import { LabelQueue } from './LabelQueue.ts';
import { StraightRunFinder } from './StraightRunFinder.ts';

/** Everything of the graph's size that a search writes to. It is allocated once, not for each trip. */
export class SearchBuffers {
  /** By turn state, for `LabelStore`. */
  readonly latestLabelIndexes: IndexTable;
  readonly queue = new LabelQueue();
  readonly runFinder: StraightRunFinder;
  /** How many more labels the restarted searches may create in all. */
  labelBudget = Infinity;
  /** Costs from and to the known routes. Outside `DetourFinder`, they serve short queries. */
  readonly forkPotential: HierarchyPotential;
  readonly rejoinPotential: HierarchyPotential;
  /** By directed edge: a bit for each of those routes that uses it. */
  readonly routeMasks: Uint8Array;
  /** By node. All zeros between uses. */
  readonly isNodeVisited: Uint8Array;
  private readonly graph: RoadGraph;
  private readonly createPotential: () => Potential;
  private readonly goalPotentials: Potential[] = [];
  private readonly zoneBuffers: IndexTable[] = [];

  constructor(graph: RoadGraph, createPotential: () => Potential) {
    this.graph = graph;
    this.createPotential = createPotential;
    this.latestLabelIndexes = new IndexTable(graph.turns.stateCount);
    this.runFinder = new StraightRunFinder(graph);
    this.isNodeVisited = new Uint8Array(graph.nodeCount);
    this.routeMasks = new Uint8Array(2 * graph.edgeCount);
    this.forkPotential = new HierarchyPotential(graph.hierarchy);
    this.rejoinPotential = new HierarchyPotential(graph.hierarchy);
  }

  getGoalPotential(index: number): Potential {
    return (this.goalPotentials[index] ??= this.createPotential());
  }

  getZoneBuffer(legIndex: number): IndexTable {
    return (this.zoneBuffers[legIndex] ??= new IndexTable(2 * this.graph.edgeCount));
  }
}
