import { getEdge, type PathLeg, type RoadGraph } from '../../roads/index.ts';
import type { Goal } from './goal.ts';
import { NO_LABEL, NO_POSITION, type LabelStore } from './LabelStore.ts';
import type { StopPosition } from './stops.ts';

/** The driven part of one edge. Totals are as at its end. */
export interface PathStep {
  directedEdge: number;
  lengthM: number;
  totalCost: number;
}

export interface FoundLeg extends PathLeg {
  steps: PathStep[];
}

export interface FoundRoute {
  origin: StopPosition;
  legs: FoundLeg[];
  cost: number;
  /** The part of `cost` that is for the choice of stop positions. */
  snapCost: number;
  distanceM: number;
}

/** From the origin to `lastLabel`. */
function getLabelChain(labels: LabelStore, lastLabel: number): number[] {
  const chain: number[] = [];
  for (let label = lastLabel; label !== NO_LABEL; label = labels.parent[label]) {
    chain.push(label);
  }
  return chain.reverse();
}

export function readFoundRoute(
  graph: RoadGraph,
  labels: LabelStore,
  lastLabel: number,
  origins: readonly StopPosition[],
  goals: readonly Goal[],
): FoundRoute {
  const chain = getLabelChain(labels, lastLabel);
  const origin = origins[labels.positionIndex[chain[0]]];
  const legs: FoundLeg[] = [];
  let legStart = origin;
  let steps: PathStep[] = [];
  const startM = labels.distanceM[chain[0]];
  let distanceM = startM;
  let snapCost = origin.snapCost;
  for (const label of chain.slice(1)) {
    const directedEdge = labels.directedEdge[label];
    const goal = goals[labels.goalIndex[labels.parent[label]]];
    const position =
      labels.positionIndex[label] === NO_POSITION
        ? null
        : goal.positions[labels.positionIndex[label]];
    if (position && !goal.isStop) {
      continue;
    }
    steps.push({
      directedEdge,
      lengthM: labels.distanceM[label] - distanceM,
      totalCost: labels.cost[label],
    });
    distanceM = labels.distanceM[label];
    if (position) {
      legs.push(createLeg(graph, steps, legStart, position));
      snapCost += position.snapCost;
      legStart = position;
      steps = [];
    }
  }
  return { origin, legs, cost: labels.cost[lastLabel], snapCost, distanceM: distanceM - startM };
}

function createLeg(
  graph: RoadGraph,
  steps: PathStep[],
  start: StopPosition,
  end: StopPosition,
): FoundLeg {
  const edges = steps.map(step => step.directedEdge);
  const isTurnBack = edges[0] !== start.directedEdge;
  const startM = isTurnBack ? graph.lengthM[getEdge(edges[0])] - start.offsetM : start.offsetM;
  return { edges, startM, endM: end.offsetM, steps };
}
