import { getEdge, type PathLeg, type RoadGraph } from '../../roads/index.ts';
import type { Label } from './label.ts';
import type { StopPosition } from './stops.ts';

export interface FoundLeg extends PathLeg {
  /** At the stop where the leg begins. */
  start: Label;
  /** By index in `edges`: the label at the end of the driven part, and that part's length and cost. */
  steps: Label[];
  lengthsM: number[];
  costs: number[];
}

export interface FoundRoute {
  legs: FoundLeg[];
  /** At the destination. */
  end: Label;
  cost: number;
  /** The part of `cost` that is for the choice of stop positions. */
  snapCost: number;
  distanceM: number;
}

function getPosition({ position, directedEdge }: Label): StopPosition {
  if (!position) {
    throw new Error(`The label on directedEdge ${directedEdge} must have a stop position`);
  }
  return position;
}

/** The leg that ends at the stop label `end`. */
function readLeg(graph: RoadGraph, end: Label): FoundLeg {
  let stepCount = 1;
  for (let label = end.parent; label && !label.position; label = label.parent) {
    stepCount++;
  }
  const steps = new Array<Label>(stepCount);
  const edges = new Array<number>(stepCount);
  const lengthsM = new Array<number>(stepCount);
  const costs = new Array<number>(stepCount);
  let start = end;
  for (let index = stepCount - 1; index >= 0 && start.parent; index--) {
    steps[index] = start;
    edges[index] = start.directedEdge;
    lengthsM[index] = start.distanceM - start.parent.distanceM;
    costs[index] = start.cost - start.parent.cost;
    start = start.parent;
  }
  const { directedEdge, offsetM } = getPosition(start);
  const isTurnBack = edges[0] !== directedEdge;
  const startM = isTurnBack ? graph.lengthM[getEdge(directedEdge)] - offsetM : offsetM;
  return { edges, startM, endM: getPosition(end).offsetM, start, steps, lengthsM, costs };
}

/** `end` is a label at the destination. */
export function readFoundRoute(graph: RoadGraph, end: Label): FoundRoute {
  const legs = [readLeg(graph, end)];
  while (legs[0].start.parent) {
    legs.unshift(readLeg(graph, legs[0].start));
  }
  const stopLabels = [...legs.map(leg => leg.start), end];
  return {
    legs,
    end,
    cost: end.cost,
    snapCost: stopLabels.reduce((sum, label) => sum + getPosition(label).snapCost, 0),
    distanceM: end.distanceM - legs[0].start.distanceM,
  };
}
