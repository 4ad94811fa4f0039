/** A Viterbi search for the one sequence of roads that fits a line. Costs are in square meters. */
import type { RoadGraph } from '../../roads/index.ts';
import { getLocalRoadDistanceM, getMaxRoadDistanceM } from './connections.ts';
import { MAX_MATCH_DISTANCE_M, type Candidate } from './roadSegments.ts';
import type { Sample } from './sampleLine.ts';

/** Slightly worse than the farthest parallel road, so that any such road is preferred to none. */
const UNMATCHED_ERROR_M = MAX_MATCH_DISTANCE_M + 5;
/** Moving to a road that does not continue the previous one. */
const DISCONTINUITY_COST = 800;
/** Leaving or rejoining the roads. It keeps a line from matching a road that it only grazes. */
const GAP_COST = DISCONTINUITY_COST / 2;

interface State {
  candidate: Candidate | null;
  cost: number;
  previous: State | null;
}

function getTransitionCost(
  graph: RoadGraph,
  from: Candidate | null,
  to: Candidate | null,
  maxRoadDistanceM: number,
): number {
  if (from === null || to === null) {
    return from === to ? 0 : GAP_COST;
  }
  return getLocalRoadDistanceM(graph, from, to) <= maxRoadDistanceM ? 0 : DISCONTINUITY_COST;
}

function createState(
  graph: RoadGraph,
  previousStates: readonly State[],
  candidate: Candidate | null,
  sampleLengthM: number,
  maxRoadDistanceM: number,
): State {
  let previous: State | null = null;
  let lowestCost = previousStates.length === 0 ? 0 : Infinity;
  for (const state of previousStates) {
    if (state.cost < lowestCost) {
      const cost =
        state.cost + getTransitionCost(graph, state.candidate, candidate, maxRoadDistanceM);
      if (cost < lowestCost) {
        lowestCost = cost;
        previous = state;
      }
    }
  }
  const errorM = candidate ? candidate.errorM : UNMATCHED_ERROR_M;
  return { candidate, cost: lowestCost + errorM * sampleLengthM, previous };
}

/** Keeps the cheapest state first, so that most other transitions are pruned unevaluated. */
function insertState(states: State[], state: State): void {
  if (state.cost < states[0].cost) {
    states.push(states[0]);
    states[0] = state;
  } else {
    states.push(state);
  }
}

/** Returns the chosen candidate of each sample, or null where the line is on no road. */
export function chooseCandidates(graph: RoadGraph, samples: Sample[]): (Candidate | null)[] {
  let states: State[] = [];
  let previousOffsetM = 0;
  for (const { offsetM, lengthM, candidates } of samples) {
    const maxRoadDistanceM = getMaxRoadDistanceM(offsetM - previousOffsetM);
    const nextStates = [createState(graph, states, null, lengthM, maxRoadDistanceM)];
    for (const candidate of candidates) {
      insertState(nextStates, createState(graph, states, candidate, lengthM, maxRoadDistanceM));
    }
    states = nextStates;
    previousOffsetM = offsetM;
  }

  const chosen: (Candidate | null)[] = [];
  for (let state = states.at(0) ?? null; state; state = state.previous) {
    chosen.push(state.candidate);
  }
  return chosen.reverse();
}
