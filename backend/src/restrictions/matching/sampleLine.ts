/** Finds the roads that each part of a line could be on. Choosing among them is left to callers. */
import {
  expandBoundingBox,
  getBoundingBox,
  getDistanceM,
  getMetersPerLongitudeDegree,
  interpolatePoint,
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
const MAX_SAMPLE_LENGTH_M = 25;
/** The line is searched in windows of about this length, with one spatial query for each. */
const WINDOW_LENGTH_M = 200;
/** The cosine of the largest angle between the line and its road: 45 degrees. */
const MIN_ALIGNMENT = Math.SQRT1_2;
/** Scales the squared sine of that angle to meters of distance. */
const MISALIGNMENT_COST_M = 30;

export interface Candidate {
  /** The edge in the direction in which the line is drawn, whatever its one-way rule. */
  directedEdge: number;
  /** Along the directed edge. */
  offsetM: number;
  /** Distance from the line, plus a penalty for misalignment. */
  errorM: number;
}

/** A short piece of the line, represented by its midpoint. */
export interface Sample {
  /** Along the line. */
  offsetM: number;
  lengthM: number;
  candidates: Candidate[];
}

/** A straight piece of an edge, in meters east and north of the window's first point. */
interface RoadSegment {
  edge: number;
  offsetM: number;
  lengthM: number;
  x: number;
  y: number;
  unitX: number;
  unitY: number;
}

/** Consecutive windows share a point. Long segments are subdivided. */
function splitIntoWindows(points: readonly LatLon[]): LatLon[][] {
  let window = [points[0]];
  let windowLengthM = 0;
  const windows = [window];
  for (let index = 1; index < points.length; index++) {
    const lengthM = getDistanceM(points[index - 1], points[index]);
    const pieceCount = Math.ceil(lengthM / WINDOW_LENGTH_M);
    for (let piece = 1; piece <= pieceCount; piece++) {
      if (windowLengthM >= WINDOW_LENGTH_M) {
        window = [window[window.length - 1]];
        windowLengthM = 0;
        windows.push(window);
      }
      window.push(interpolatePoint(points[index - 1], points[index], piece / pieceCount));
      windowLengthM += lengthM / pieceCount;
    }
  }
  return windows;
}

function findRoadSegments(graph: RoadGraph, window: readonly LatLon[]): RoadSegment[] {
  const { pointLatE5, pointLonE5, pointOffsetM } = graph;
  const box = expandBoundingBox(getBoundingBox(window), MAX_MATCH_DISTANCE_M);
  const [origin] = window;
  const longitudeScale = getMetersPerLongitudeDegree(origin.lat);
  const segments: RoadSegment[] = [];
  for (const { edge, firstPoint, lastPoint } of findChunksInBox(graph, box)) {
    if (hasEdgeFlag(graph, edge, EdgeFlag.Ferry)) {
      continue;
    }
    for (let index = firstPoint; index < lastPoint; index++) {
      const startLon = pointLonE5[index] / COORDINATE_SCALE;
      const startLat = pointLatE5[index] / COORDINATE_SCALE;
      const endLon = pointLonE5[index + 1] / COORDINATE_SCALE;
      const endLat = pointLatE5[index + 1] / COORDINATE_SCALE;
      const lengthM = pointOffsetM[index + 1] - pointOffsetM[index];
      const isOutside =
        (startLon < box.west && endLon < box.west) ||
        (startLon > box.east && endLon > box.east) ||
        (startLat < box.south && endLat < box.south) ||
        (startLat > box.north && endLat > box.north);
      if (!isOutside && lengthM > 0) {
        segments.push({
          edge,
          offsetM: pointOffsetM[index],
          lengthM,
          x: (startLon - origin.lon) * longitudeScale,
          y: (startLat - origin.lat) * METERS_PER_DEGREE,
          unitX: ((endLon - startLon) * longitudeScale) / lengthM,
          unitY: ((endLat - startLat) * METERS_PER_DEGREE) / lengthM,
        });
      }
    }
  }
  return segments;
}

/** Keeps the better of two candidates on one directed edge. */
function addCandidate(
  candidates: Candidate[],
  directedEdge: number,
  offsetM: number,
  errorM: number,
) {
  for (const candidate of candidates) {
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

type Pose = Pick<RoadSegment, 'x' | 'y' | 'unitX' | 'unitY'>;

function findCandidates(graph: RoadGraph, segments: RoadSegment[], pose: Pose): Candidate[] {
  const candidates: Candidate[] = [];
  for (const segment of segments) {
    const alignment = segment.unitX * pose.unitX + segment.unitY * pose.unitY;
    if (Math.abs(alignment) < MIN_ALIGNMENT) {
      continue;
    }
    const deltaX = pose.x - segment.x;
    const deltaY = pose.y - segment.y;
    const alongM = deltaX * segment.unitX + deltaY * segment.unitY;
    const acrossM = deltaX * segment.unitY - deltaY * segment.unitX;
    const clampedM = Math.min(segment.lengthM, Math.max(0, alongM));
    const beyondM = alongM - clampedM;
    const squaredDistance = acrossM * acrossM + beyondM * beyondM;
    if (squaredDistance <= MAX_MATCH_DISTANCE_M * MAX_MATCH_DISTANCE_M) {
      const { edge } = segment;
      const offsetM = segment.offsetM + clampedM;
      addCandidate(
        candidates,
        toDirectedEdge(edge, alignment > 0 ? FORWARD : BACKWARD),
        alignment > 0 ? offsetM : graph.lengthM[edge] - offsetM,
        Math.sqrt(squaredDistance) + MISALIGNMENT_COST_M * (1 - alignment * alignment),
      );
    }
  }
  return candidates;
}

function sampleWindow(graph: RoadGraph, window: readonly LatLon[], samples: Sample[]): void {
  const segments = findRoadSegments(graph, window);
  const longitudeScale = getMetersPerLongitudeDegree(window[0].lat);
  const previous = samples.at(-1);
  let startM = previous ? previous.offsetM + previous.lengthM / 2 : 0;
  let startX = 0;
  let startY = 0;
  for (let index = 1; index < window.length; index++) {
    const deltaX = (window[index].lon - window[index - 1].lon) * longitudeScale;
    const deltaY = (window[index].lat - window[index - 1].lat) * METERS_PER_DEGREE;
    const segmentLengthM = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    const unitX = deltaX / segmentLengthM;
    const unitY = deltaY / segmentLengthM;
    const lengthM = segmentLengthM / Math.ceil(segmentLengthM / MAX_SAMPLE_LENGTH_M);
    for (let alongM = lengthM / 2; alongM < segmentLengthM; alongM += lengthM) {
      const pose = { x: startX + unitX * alongM, y: startY + unitY * alongM, unitX, unitY };
      const candidates = findCandidates(graph, segments, pose);
      samples.push({ offsetM: startM + alongM, lengthM, candidates });
    }
    startM += segmentLengthM;
    startX += deltaX;
    startY += deltaY;
  }
}

/** Returns no samples for a line of zero length. */
export function sampleLine(graph: RoadGraph, points: readonly LatLon[]): Sample[] {
  const samples: Sample[] = [];
  for (const window of splitIntoWindows(points)) {
    sampleWindow(graph, window, samples);
  }
  return samples;
}
