/** Hairpins in the shape of one edge. Those at junctions are judged with the turn costs. */
import { getBearingDeg, getTurnAngleDeg } from '@spanwise/core';
import { memoizeByObject } from '../../restrictions/memoize.ts';
import {
  getEdge,
  getPoint,
  toEdgeOffsetM,
  type RoadGraph,
  EdgeFlag,
  hasEdgeFlag,
} from '../../roads/index.ts';

export const HAIRPIN_ANGLE_DEG = 150;
/** Reversing within this length of road means a radius under 10 m. */
const HAIRPIN_LENGTH_M = 25;

/** By edge, for the few that have any: the offsets of its hairpins. */
export type HairpinOffsets = ReadonlyMap<number, number[]>;

interface Bend {
  offsetM: number;
  angleDeg: number;
}

function getBends(graph: RoadGraph, edge: number): Bend[] {
  const { firstPoint, pointOffsetM } = graph;
  const bends: Bend[] = [];
  let previousBearingDeg: number | null = null;
  for (let index = firstPoint[edge]; index < firstPoint[edge + 1] - 1; index++) {
    if (pointOffsetM[index + 1] > pointOffsetM[index]) {
      const bearingDeg = getBearingDeg(getPoint(graph, index), getPoint(graph, index + 1));
      if (previousBearingDeg !== null) {
        bends.push({
          offsetM: pointOffsetM[index],
          angleDeg: getTurnAngleDeg(previousBearingDeg, bearingDeg),
        });
      }
      previousBearingDeg = bearingDeg;
    }
  }
  return bends;
}

function findEdgeHairpins(graph: RoadGraph, edge: number): number[] {
  const bends = getBends(graph, edge);
  const offsetsM: number[] = [];
  let windowStart = 0;
  let windowAngleDeg = 0;
  for (const { offsetM, angleDeg } of bends) {
    windowAngleDeg += angleDeg;
    while (offsetM - bends[windowStart].offsetM > HAIRPIN_LENGTH_M) {
      windowAngleDeg -= bends[windowStart++].angleDeg;
    }
    if (Math.abs(windowAngleDeg) >= HAIRPIN_ANGLE_DEG) {
      offsetsM.push(offsetM);
    }
  }
  return offsetsM;
}

function findHairpins(graph: RoadGraph): HairpinOffsets {
  const offsetsByEdge = new Map<number, number[]>();
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const isExempt = hasEdgeFlag(graph, edge, EdgeFlag.Roundabout | EdgeFlag.Ferry);
    const offsetsM = isExempt ? [] : findEdgeHairpins(graph, edge);
    if (offsetsM.length > 0) {
      offsetsByEdge.set(edge, offsetsM);
    }
  }
  return offsetsByEdge;
}

/** Reads the whole geometry on the first call for a graph. */
export const getHairpinOffsets = memoizeByObject(findHairpins);

/** `fromM` and `toM` run along the directed edge. */
export function containsHairpin(
  graph: RoadGraph,
  hairpins: HairpinOffsets,
  directedEdge: number,
  fromM: number,
  toM: number,
): boolean {
  const offsetsM = hairpins.get(getEdge(directedEdge));
  return (
    offsetsM !== undefined &&
    offsetsM
      .map(offsetM => toEdgeOffsetM(graph, directedEdge, offsetM))
      .some(offsetM => offsetM > fromM && offsetM < toM)
  );
}
