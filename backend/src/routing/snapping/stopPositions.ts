import { getTurnAngleDeg } from '@spanwise/core';
import {
  BACKWARD,
  EdgeFlag,
  FORWARD,
  hasEdgeFlag,
  isOneWay,
  RoadClass,
  toDirectedEdge,
  toEdgeOffsetM,
  type RoadGraph,
} from '../../roads/index.ts';
import type { StopPosition } from '../search/stops.ts';
import type { SnapCandidate } from './snapCandidates.ts';

/**
 * `distanceWeight` is the cost for each square meter of `extraM`: a point that shapes a route binds
 * more loosely than its ends. `noStoppingCost` keeps a stop off motorways, bridges and tunnels.
 */
const ROLE_TERMS = {
  end: { distanceWeight: 2, noStoppingCost: 2000 },
  via: { distanceWeight: 0.25, noStoppingCost: 2000 },
  corridor: { distanceWeight: 0.25, noStoppingCost: 0 },
} as const;
const LAST_RESORT_COST = 20_000;
const MAX_AHEAD_ANGLE_DEG = 60;
const MAX_SIDEWAYS_ANGLE_DEG = 120;

type StopRole = keyof typeof ROLE_TERMS;

function getSnapCost({ extraM, isLastResort }: SnapCandidate, role: StopRole): number {
  return ROLE_TERMS[role].distanceWeight * extraM ** 2 + (isLastResort ? LAST_RESORT_COST : 0);
}

function allowsStopping(graph: RoadGraph, edge: number): boolean {
  return (
    graph.roadClass[edge] !== RoadClass.Motorway &&
    !hasEdgeFlag(graph, edge, EdgeFlag.Bridge | EdgeFlag.Tunnel)
  );
}

function createPositions(
  graph: RoadGraph,
  { projection }: SnapCandidate,
  directions: number[],
  snapCost: number,
): StopPosition[] {
  const offsetM = Math.min(projection.offsetM, graph.lengthM[projection.edge]);
  const positions: StopPosition[] = [];
  for (const direction of directions) {
    const directedEdge = toDirectedEdge(projection.edge, direction);
    if (graph.isDirectionOpen[directedEdge]) {
      positions.push({
        directedEdge,
        offsetM: toEdgeOffsetM(graph, directedEdge, offsetM),
        snapCost,
      });
    }
  }
  return positions;
}

/** Positions for a vehicle that may face either way. */
export function getStopPositions(
  graph: RoadGraph,
  candidates: readonly SnapCandidate[],
  role: StopRole,
): StopPosition[] {
  const positions: StopPosition[] = [];
  for (const candidate of candidates.filter(({ isCutOff }) => !isCutOff)) {
    const stoppingCost = allowsStopping(graph, candidate.projection.edge)
      ? 0
      : ROLE_TERMS[role].noStoppingCost;
    const snapCost = getSnapCost(candidate, role) + stoppingCost;
    positions.push(...createPositions(graph, candidate, [FORWARD, BACKWARD], snapCost));
  }
  return positions;
}

/** The positions whose direction is at most `maxAngleDeg` from the heading. */
function getAlignedPositions(
  graph: RoadGraph,
  candidates: readonly SnapCandidate[],
  headingDeg: number,
  maxAngleDeg: number,
): StopPosition[] {
  return candidates.flatMap(candidate => {
    const directions = [FORWARD, BACKWARD].filter(direction => {
      const bearingDeg = (candidate.projection.bearingDeg + 180 * direction) % 360;
      return Math.abs(getTurnAngleDeg(headingDeg, bearingDeg)) <= maxAngleDeg;
    });
    return createPositions(graph, candidate, directions, getSnapCost(candidate, 'end'));
  });
}

/** Positions for a moving vehicle. Empty when every road nearby runs against it. */
export function getHeadingPositions(
  graph: RoadGraph,
  candidates: readonly SnapCandidate[],
  headingDeg: number,
): StopPosition[] {
  const joined = candidates.filter(candidate => !candidate.isCutOff);
  // The other carriageway of a divided road counts even when an obstacle lies between the two.
  const carriageways = candidates.filter(({ projection }) => isOneWay(graph, projection.edge));
  const choices = [
    getAlignedPositions(graph, joined, headingDeg, MAX_AHEAD_ANGLE_DEG),
    getAlignedPositions(graph, carriageways, headingDeg, MAX_AHEAD_ANGLE_DEG),
    getAlignedPositions(graph, joined, headingDeg, MAX_SIDEWAYS_ANGLE_DEG),
  ];
  return choices.find(positions => positions.length > 0) ?? [];
}
