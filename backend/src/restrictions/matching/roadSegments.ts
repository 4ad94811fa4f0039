import {
  expandBoundingBox,
  getBoundingBox,
  getMetersPerLongitudeDegree,
  METERS_PER_DEGREE,
  type LatLon,
} from '@spanwise/core';
import {
  BACKWARD,
  COORDINATE_SCALE,
  EdgeFlag,
  findChunksInBox,
  FORWARD,
  hasEdgeFlag,
  SEGMENTS_PER_CHUNK,
  toDirectedEdge,
  type RoadGraph,
} from '../../roads/index.ts';

export const MAX_MATCH_DISTANCE_M = 25;
/** How far past the end of a segment a point may lie, as on the outside of a bend. */
const MAX_OVERHANG_M = 8;
/** The cosine of the largest angle between the line and its road: 45 degrees. */
const MIN_ALIGNMENT = Math.SQRT1_2;
/** Scales the squared sine of that angle to meters of distance. */
const MISALIGNMENT_COST_M = 55;

/** The layout of one segment's values. */
const EDGE = 0;
const OFFSET = 1;
const HALF_LENGTH = 2;
const CENTER_X = 3;
const CENTER_Y = 4;
const UNIT_X = 5;
const UNIT_Y = 6;
const STRIDE = 7;

export interface Candidate {
  /** The edge in the direction in which the line is drawn, whatever its one-way rule. */
  directedEdge: number;
  /** Along the directed edge. */
  offsetM: number;
  /** Distance from the line, plus a penalty for misalignment. */
  errorM: number;
}

/** Keeps the better of two candidates on one directed edge. */
function addCandidate(
  candidates: Candidate[],
  directedEdge: number,
  offsetM: number,
  errorM: number,
) {
  for (let index = candidates.length - 1; index >= 0; index--) {
    const candidate = candidates[index];
    if (candidate.directedEdge === directedEdge) {
      if (errorM < candidate.errorM) {
        candidate.offsetM = offsetM;
        candidate.errorM = errorM;
      }
      return;
    }
  }
  candidates.push({ directedEdge, offsetM, errorM });
}

/**
 * The straight pieces of road near part of a line, in meters east and north of its first point.
 * The buffer is reused, because a national network needs millions of segments in all.
 */
export class RoadSegments {
  private valueCount = 0;
  private values = new Float64Array(0);

  constructor(private readonly graph: RoadGraph) {}

  loadNear(points: readonly LatLon[]): void {
    const { pointLatE5: lats, pointLonE5: lons, pointOffsetM } = this.graph;
    const box = expandBoundingBox(getBoundingBox(points), MAX_MATCH_DISTANCE_M);
    const west = Math.floor(box.west * COORDINATE_SCALE);
    const east = Math.ceil(box.east * COORDINATE_SCALE);
    const south = Math.floor(box.south * COORDINATE_SCALE);
    const north = Math.ceil(box.north * COORDINATE_SCALE);
    const originLon = points[0].lon * COORDINATE_SCALE;
    const originLat = points[0].lat * COORDINATE_SCALE;
    const scaleX = getMetersPerLongitudeDegree(points[0].lat) / COORDINATE_SCALE;
    const scaleY = METERS_PER_DEGREE / COORDINATE_SCALE;
    const chunks = findChunksInBox(this.graph, box);
    const values = this.resetBuffer(chunks.length * SEGMENTS_PER_CHUNK * STRIDE);
    for (const { edge, firstPoint, lastPoint } of chunks) {
      if (hasEdgeFlag(this.graph, edge, EdgeFlag.Ferry)) {
        continue;
      }
      for (let start = firstPoint, end = start + 1; start < lastPoint; start++, end++) {
        const lengthM = pointOffsetM[end] - pointOffsetM[start];
        const isOutside =
          (lons[start] < west && lons[end] < west) ||
          (lons[start] > east && lons[end] > east) ||
          (lats[start] < south && lats[end] < south) ||
          (lats[start] > north && lats[end] > north);
        if (!isOutside && lengthM > 0) {
          const base = this.valueCount;
          values[base + EDGE] = edge;
          values[base + OFFSET] = pointOffsetM[start];
          values[base + HALF_LENGTH] = lengthM / 2;
          values[base + CENTER_X] = ((lons[start] + lons[end]) / 2 - originLon) * scaleX;
          values[base + CENTER_Y] = ((lats[start] + lats[end]) / 2 - originLat) * scaleY;
          values[base + UNIT_X] = ((lons[end] - lons[start]) * scaleX) / lengthM;
          values[base + UNIT_Y] = ((lats[end] - lats[start]) * scaleY) / lengthM;
          this.valueCount += STRIDE;
        }
      }
    }
  }

  /** The roads near the point (x, y) that run along the unit vector, in either direction. */
  findCandidates(x: number, y: number, unitX: number, unitY: number): Candidate[] {
    const { values, valueCount } = this;
    const candidates: Candidate[] = [];
    for (let base = 0; base < valueCount; base += STRIDE) {
      const deltaX = x - values[base + CENTER_X];
      const deltaY = y - values[base + CENTER_Y];
      const alongM = deltaX * values[base + UNIT_X] + deltaY * values[base + UNIT_Y];
      const halfLengthM = values[base + HALF_LENGTH];
      const overhangM = Math.abs(alongM) - halfLengthM;
      if (overhangM > MAX_OVERHANG_M) {
        continue;
      }
      const alignment = values[base + UNIT_X] * unitX + values[base + UNIT_Y] * unitY;
      const acrossM = Math.abs(deltaX * values[base + UNIT_Y] - deltaY * values[base + UNIT_X]);
      if (acrossM > MAX_MATCH_DISTANCE_M || Math.abs(alignment) < MIN_ALIGNMENT) {
        continue;
      }
      const edge = values[base + EDGE] | 0;
      const clampedM = Math.min(halfLengthM, Math.max(-halfLengthM, alongM));
      const offsetM = values[base + OFFSET] + halfLengthM + clampedM;
      const beyondM = alongM - clampedM;
      addCandidate(
        candidates,
        toDirectedEdge(edge, alignment > 0 ? FORWARD : BACKWARD),
        alignment > 0 ? offsetM : this.graph.lengthM[edge] - offsetM,
        Math.sqrt(acrossM * acrossM + beyondM * beyondM) +
          MISALIGNMENT_COST_M * (1 - alignment * alignment),
      );
    }
    return candidates;
  }

  private resetBuffer(capacity: number): Float64Array {
    if (this.values.length < capacity) {
      this.values = new Float64Array(capacity);
    }
    this.valueCount = 0;
    return this.values;
  }
}
