import { decodePolyline, getDistanceM, type LatLon } from '@spanwise/core';
import { getEdge, getPointOnEdge, toEdgeOffsetM, type RoadGraph } from '../../roads/index.ts';
import { couldBeSameRoad, haveSameLabel, isCarriageway } from '../binding/carriageways.ts';
import type { EdgeSpan } from '../spans.ts';
import { buildSpans, toPointSpan } from './buildSpans.ts';
import { chooseCandidates } from './chooseCandidates.ts';
import type { Candidate } from './roadSegments.ts';
import { sampleLine, type Sample } from './sampleLine.ts';

const COINCIDENCE_TOLERANCE_M = 0.01;
const NO_CANDIDATES: readonly Candidate[] = [];

export interface LineMatch {
  /** The road that fits the line best. */
  spans: EdgeSpan[];
  /** The rest of that road: its other carriageway, and ways that the map draws on top of it. */
  companionSpans: EdgeSpan[];
}

type CompanionFinder = (
  graph: RoadGraph,
  sample: Sample,
  chosen: Candidate,
) => readonly Candidate[];

function findOppositeCarriageway(graph: RoadGraph, sample: Sample, chosen: Candidate) {
  const edge = getEdge(chosen.directedEdge);
  if (!isCarriageway(graph, edge)) {
    return NO_CANDIDATES;
  }
  const opposed = sample.candidates.filter(
    ({ directedEdge }) =>
      graph.isDirectionOpen[directedEdge] !== graph.isDirectionOpen[chosen.directedEdge] &&
      isCarriageway(graph, getEdge(directedEdge)) &&
      couldBeSameRoad(graph, edge, getEdge(directedEdge)),
  );
  const labeled = opposed.filter(other => haveSameLabel(graph, edge, getEdge(other.directedEdge)));
  return labeled.length > 0 ? labeled : opposed;
}

function getCandidatePoint(graph: RoadGraph, { directedEdge, offsetM }: Candidate): LatLon {
  return getPointOnEdge(graph, getEdge(directedEdge), toEdgeOffsetM(graph, directedEdge, offsetM));
}

function areCoincident(graph: RoadGraph, first: Candidate, second: Candidate): boolean {
  return (
    Math.abs(first.errorM - second.errorM) <= COINCIDENCE_TOLERANCE_M &&
    getDistanceM(getCandidatePoint(graph, first), getCandidatePoint(graph, second)) <=
      COINCIDENCE_TOLERANCE_M
  );
}

/** A duplicate of a banned way would otherwise stay open. */
function findDuplicateWays(graph: RoadGraph, sample: Sample, chosen: Candidate) {
  for (const other of sample.candidates) {
    if (other !== chosen && areCoincident(graph, chosen, other)) {
      return [other];
    }
  }
  return NO_CANDIDATES;
}

function matchCompanion(
  graph: RoadGraph,
  samples: readonly Sample[],
  chosen: readonly (Candidate | null)[],
  findCandidates: CompanionFinder,
): EdgeSpan[] {
  const companionSamples: Sample[] = [];
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    const candidate = chosen[index];
    if (candidate && sample.candidates.length > 1) {
      const candidates = findCandidates(graph, sample, candidate);
      if (candidates.length > 0) {
        companionSamples.push({ offsetM: sample.offsetM, lengthM: sample.lengthM, candidates });
      }
    }
  }
  return buildSpans(graph, companionSamples, chooseCandidates(graph, companionSamples));
}

export function matchLine(graph: RoadGraph, points: readonly LatLon[]): LineMatch {
  const samples = sampleLine(graph, points);
  const chosen = chooseCandidates(graph, samples);
  const spans = buildSpans(graph, samples, chosen);
  if (spans.length === 0 && chosen.every(candidate => candidate !== null)) {
    spans.push(...chosen.map(candidate => toPointSpan(graph, candidate)));
  }
  return {
    spans,
    companionSpans: [
      ...matchCompanion(graph, samples, chosen, findOppositeCarriageway),
      ...matchCompanion(graph, samples, chosen, findDuplicateWays),
    ],
  };
}

export function isLineUnmatched(graph: RoadGraph, polyline: string): boolean {
  return matchLine(graph, decodePolyline(polyline)).spans.length === 0;
}
