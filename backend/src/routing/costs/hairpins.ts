/** Hairpins in the shape of one edge. Those at junctions are judged with the turn costs. */
import {
  getBearingDeg,
  getMetersPerLongitudeDegree,
  getTurnAngleDeg,
  METERS_PER_DEGREE,
} from '@spanwise/core';
import { memoizeByObject } from '../../memoize.ts';
import {
  COORDINATE_SCALE,
  getEdge,
  getPoint,
  toEdgeOffsetM,
  type RoadGraph,
  EdgeFlag,
  hasEdgeFlag,
} from '../../roads/index.ts';
import { createSharedArray } from '../../sharedArray.ts';

export const HAIRPIN_ANGLE_DEG = 150;
/** Reversing within this length of road means a radius under 10 m. */
const HAIRPIN_LENGTH_M = 25;
/** A via point often snaps to a corner, so a hairpin recorded exactly there would be on neither leg. */
const CORNER_MARGIN_M = 2;

/** Of 110 degrees. Segments that all differ by less cannot turn through a hairpin. */
const OPPOSED_ANGLE_COTANGENT = -0.36;

export interface HairpinOffsets {
  /** By edge: 1 for the few that are in `offsetsByEdge`. It spares the others a hash lookup. */
  hasHairpin: Uint8Array;
  offsetsByEdge: ReadonlyMap<number, number[]>;
}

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

/** A quick test that rules out most edges: a hairpin needs two nearby segments that are opposed. */
function hasOpposedSegments(graph: RoadGraph, edge: number): boolean {
  const { firstPoint, pointLatE5, pointLonE5, pointOffsetM } = graph;
  const startPoint = firstPoint[edge];
  const lastPoint = firstPoint[edge + 1] - 1;
  const eastScale =
    getMetersPerLongitudeDegree(pointLatE5[startPoint] / COORDINATE_SCALE) / METERS_PER_DEGREE;
  for (let entry = startPoint; entry < lastPoint - 1; entry++) {
    const entryEast = (pointLonE5[entry + 1] - pointLonE5[entry]) * eastScale;
    const entryNorth = pointLatE5[entry + 1] - pointLatE5[entry];
    const maxOffsetM = pointOffsetM[entry + 1] + HAIRPIN_LENGTH_M;
    for (let exit = entry + 1; exit < lastPoint && pointOffsetM[exit] <= maxOffsetM; exit++) {
      const east = (pointLonE5[exit + 1] - pointLonE5[exit]) * eastScale;
      const north = pointLatE5[exit + 1] - pointLatE5[exit];
      const dotProduct = east * entryEast + north * entryNorth;
      const crossProduct = east * entryNorth - north * entryEast;
      if (dotProduct < OPPOSED_ANGLE_COTANGENT * Math.abs(crossProduct)) {
        return true;
      }
    }
  }
  return false;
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
      offsetsM.push(Math.max(offsetM / 2, offsetM - CORNER_MARGIN_M));
    }
  }
  return offsetsM;
}

function findHairpins(graph: RoadGraph): HairpinOffsets {
  const hasHairpin = createSharedArray(Uint8Array, graph.edgeCount);
  const offsetsByEdge = new Map<number, number[]>();
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const isExempt = hasEdgeFlag(graph, edge, EdgeFlag.Roundabout | EdgeFlag.Ferry);
    const offsetsM =
      isExempt || !hasOpposedSegments(graph, edge) ? [] : findEdgeHairpins(graph, edge);
    if (offsetsM.length > 0) {
      hasHairpin[edge] = 1;
      offsetsByEdge.set(edge, offsetsM);
    }
  }
  return { hasHairpin, offsetsByEdge };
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
  if (!hairpins.hasHairpin[getEdge(directedEdge)]) {
    return false;
  }
  for (const edgeOffsetM of hairpins.offsetsByEdge.get(getEdge(directedEdge)) ?? []) {
    const offsetM = toEdgeOffsetM(graph, directedEdge, edgeOffsetM);
    if (offsetM > fromM && offsetM < toM) {
      return true;
    }
  }
  return false;
}
