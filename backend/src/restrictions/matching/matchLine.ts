import { decodePolyline, type LatLon } from '@spanwise/core';
import { getEdge, type RoadGraph } from '../../roads/index.ts';
import { couldBeSameRoad, haveSameLabel, isCarriageway } from '../binding/carriageways.ts';
import type { EdgeSpan } from '../spans.ts';
import { buildSpans } from './buildSpans.ts';
import { chooseCandidates } from './chooseCandidates.ts';
import { sampleLine, type Candidate, type Sample } from './sampleLine.ts';

export interface LineMatch {
  /** The road that fits the line best. */
  spans: EdgeSpan[];
  /** Its other carriageway, where it is divided. */
  oppositeSpans: EdgeSpan[];
}

function findOppositeCandidates(graph: RoadGraph, sample: Sample, chosen: Candidate | null) {
  if (!chosen || sample.candidates.length === 1) {
    return [];
  }
  const edge = getEdge(chosen.directedEdge);
  if (!isCarriageway(graph, edge)) {
    return [];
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

function matchOppositeCarriageway(
  graph: RoadGraph,
  samples: readonly Sample[],
  chosen: readonly (Candidate | null)[],
): EdgeSpan[] {
  const oppositeSamples = samples.map((sample, index) => ({
    offsetM: sample.offsetM,
    lengthM: sample.lengthM,
    candidates: findOppositeCandidates(graph, sample, chosen[index]),
  }));
  return oppositeSamples.some(sample => sample.candidates.length > 0)
    ? buildSpans(graph, oppositeSamples, chooseCandidates(graph, oppositeSamples))
    : [];
}

export function matchLine(graph: RoadGraph, points: readonly LatLon[]): LineMatch {
  const samples = sampleLine(graph, points);
  const chosen = chooseCandidates(graph, samples);
  return {
    spans: buildSpans(graph, samples, chosen),
    oppositeSpans: matchOppositeCarriageway(graph, samples, chosen),
  };
}

export function isLineUnmatched(graph: RoadGraph, polyline: string): boolean {
  return matchLine(graph, decodePolyline(polyline)).spans.length === 0;
}
