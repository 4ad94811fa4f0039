/** Finds the roads that each part of a line could be on. Choosing among them is left to callers. */
import {
  getDistanceM,
  getMetersPerLongitudeDegree,
  interpolatePoint,
  METERS_PER_DEGREE,
  type LatLon,
} from '@spanwise/core';
import type { RoadGraph } from '../../roads/index.ts';
import { memoizeByObject } from '../../memoize.ts';
import { RoadSegments, type Candidate } from './roadSegments.ts';

const MAX_SAMPLE_LENGTH_M = 40;
/** Short samples at the ends of a line find on which side of a junction it stops. */
const END_SAMPLE_LENGTH_M = 8;
/** The line is searched in windows of about this length, with one spatial query for each. */
const WINDOW_LENGTH_M = 300;

/** A short piece of the line, represented by its midpoint. */
export interface Sample {
  /** Along the line. */
  offsetM: number;
  lengthM: number;
  candidates: readonly Candidate[];
}

const getRoadSegments = memoizeByObject((graph: RoadGraph) => new RoadSegments(graph));

function getEndSampleBoundary(end: LatLon, neighbor: LatLon): LatLon[] {
  const lengthM = getDistanceM(end, neighbor);
  return lengthM > 2 * END_SAMPLE_LENGTH_M
    ? [interpolatePoint(end, neighbor, END_SAMPLE_LENGTH_M / lengthM)]
    : [];
}

function subdivideEnds(points: readonly LatLon[]): LatLon[] {
  const lastIndex = points.length - 1;
  return [
    points[0],
    ...getEndSampleBoundary(points[0], points[1]),
    ...points.slice(1, lastIndex),
    ...getEndSampleBoundary(points[lastIndex], points[lastIndex - 1]),
    points[lastIndex],
  ];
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

function sampleWindow(segments: RoadSegments, window: readonly LatLon[], samples: Sample[]): void {
  segments.loadNear(window);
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
      const x = startX + unitX * alongM;
      const y = startY + unitY * alongM;
      const candidates = segments.findCandidates(x, y, unitX, unitY);
      samples.push({ offsetM: startM + alongM, lengthM, candidates });
    }
    startM += segmentLengthM;
    startX += deltaX;
    startY += deltaY;
  }
}

/** `points` has two or more entries. Returns no samples for a line of zero length. */
export function sampleLine(graph: RoadGraph, points: readonly LatLon[]): Sample[] {
  const samples: Sample[] = [];
  for (const window of splitIntoWindows(subdivideEnds(points))) {
    sampleWindow(getRoadSegments(graph), window, samples);
  }
  return samples;
}
