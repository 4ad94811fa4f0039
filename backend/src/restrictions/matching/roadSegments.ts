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
 * The arrays are reused, because a national network needs millions of segments in all.
 */
export class RoadSegments {
  private count = 0;
  private readonly edge: number[] = [];
  private readonly offsetM: number[] = [];
  private readonly lengthM: number[] = [];
  private readonly x: number[] = [];
  private readonly y: number[] = [];
  private readonly unitX: number[] = [];
  private readonly unitY: number[] = [];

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
    this.count = 0;
    for (const { edge, firstPoint, lastPoint } of findChunksInBox(this.graph, box)) {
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
          const index = this.count++;
          this.edge[index] = edge;
          this.offsetM[index] = pointOffsetM[start];
          this.lengthM[index] = lengthM;
          this.x[index] = (lons[start] - originLon) * scaleX;
          this.y[index] = (lats[start] - originLat) * scaleY;
          this.unitX[index] = ((lons[end] - lons[start]) * scaleX) / lengthM;
          this.unitY[index] = ((lats[end] - lats[start]) * scaleY) / lengthM;
        }
      }
    }
  }

  /** The roads near the point (x, y) that run along the unit vector, in either direction. */
  findCandidates(x: number, y: number, unitX: number, unitY: number): Candidate[] {
    const candidates: Candidate[] = [];
    for (let index = 0; index < this.count; index++) {
      const deltaX = x - this.x[index];
      const deltaY = y - this.y[index];
      const alongM = deltaX * this.unitX[index] + deltaY * this.unitY[index];
      const halfLengthM = this.lengthM[index] / 2;
      const overhangM = Math.abs(alongM - halfLengthM) - halfLengthM;
      if (overhangM > MAX_OVERHANG_M) {
        continue;
      }
      const alignment = this.unitX[index] * unitX + this.unitY[index] * unitY;
      const acrossM = Math.abs(deltaX * this.unitY[index] - deltaY * this.unitX[index]);
      const distanceM =
        overhangM > 0 ? Math.sqrt(acrossM * acrossM + overhangM * overhangM) : acrossM;
      if (distanceM <= MAX_MATCH_DISTANCE_M && Math.abs(alignment) >= MIN_ALIGNMENT) {
        const edge = this.edge[index];
        const offsetM = this.offsetM[index] + Math.min(this.lengthM[index], Math.max(0, alongM));
        addCandidate(
          candidates,
          toDirectedEdge(edge, alignment > 0 ? FORWARD : BACKWARD),
          alignment > 0 ? offsetM : this.graph.lengthM[edge] - offsetM,
          distanceM + MISALIGNMENT_COST_M * (1 - alignment * alignment),
        );
      }
    }
    return candidates;
  }
}
