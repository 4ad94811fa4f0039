import { getEdge, toEdgeOffsetM, type RoadGraph } from '../../roads/index.ts';
import { getWholeEdgeSpan, toEdgeInterval, type EdgeSpan } from '../spans.ts';
import { findConnectingEdges, getMaxRoadDistanceM } from './connections.ts';
import type { Candidate } from './roadSegments.ts';
import type { Sample } from './sampleLine.ts';

/** A line may match nothing for this long, as across a roundabout, without breaking the match. */
const MAX_BRIDGED_GAP_M = 120;
/** A line that ends this little past a junction is taken to end at the junction. */
const MAX_OVERSHOOT_M = 5;

/** Consecutive samples on one directed edge. Offsets are along that directed edge. */
interface Run {
  last: Candidate;
  lastSample: Sample;
  startM: number;
  /** Whether the run continues the previous one through a junction. */
  isContinuation: boolean;
}

function finishRun(graph: RoadGraph, run: Run, isContinued: boolean, spans: EdgeSpan[]): void {
  const edge = getEdge(run.last.directedEdge);
  const edgeLengthM = graph.lengthM[edge];
  const endM = isContinued
    ? edgeLengthM
    : Math.min(edgeLengthM, run.last.offsetM + run.lastSample.lengthM / 2);
  const lengthM = endM - run.startM;
  const isOvershoot =
    run.isContinuation !== isContinued && lengthM < Math.min(MAX_OVERSHOOT_M, edgeLengthM / 2);
  if (!isOvershoot) {
    const interval = toEdgeInterval(graph, run.last.directedEdge, { startM: run.startM, endM });
    spans.push({ edge, startM: interval.startM, endM: interval.endM });
  }
}

/** A sample beyond the end of an edge projects onto its node and covers none of it. */
function isOnEdge(graph: RoadGraph, { directedEdge, offsetM }: Candidate): boolean {
  return offsetM > 0 && offsetM < graph.lengthM[getEdge(directedEdge)];
}

/** Converts the candidate chosen for each sample to the parts of edges that the line covers. */
export function buildSpans(
  graph: RoadGraph,
  samples: readonly Sample[],
  chosen: readonly (Candidate | null)[],
): EdgeSpan[] {
  const spans: EdgeSpan[] = [];
  let run: Run | null = null;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    const candidate = chosen[index];
    if (!candidate || !isOnEdge(graph, candidate)) {
      continue;
    }
    let connectingEdges: number[] | null = null;
    if (run) {
      const gapM: number = sample.offsetM - run.lastSample.offsetM;
      const maxDistanceM: number = gapM <= MAX_BRIDGED_GAP_M ? getMaxRoadDistanceM(gapM) : 0;
      const isSameEdge = candidate.directedEdge === run.last.directedEdge;
      if (isSameEdge && Math.abs(candidate.offsetM - run.last.offsetM) <= maxDistanceM) {
        run.last = candidate;
        run.lastSample = sample;
        continue;
      }
      connectingEdges = findConnectingEdges(graph, run.last, candidate, maxDistanceM);
      finishRun(graph, run, connectingEdges !== null, spans);
    }
    for (const edge of connectingEdges ?? []) {
      spans.push(getWholeEdgeSpan(graph, edge));
    }
    const isContinuation: boolean = connectingEdges !== null;
    const startM: number = isContinuation ? 0 : Math.max(0, candidate.offsetM - sample.lengthM / 2);
    run = { last: candidate, lastSample: sample, startM, isContinuation };
  }
  if (run) {
    finishRun(graph, run, false, spans);
  }
  return spans;
}

/** The position of a candidate, for a line that is too short to cover part of any edge. */
export function toPointSpan(graph: RoadGraph, { directedEdge, offsetM }: Candidate): EdgeSpan {
  const edgeOffsetM = toEdgeOffsetM(graph, directedEdge, offsetM);
  return { edge: getEdge(directedEdge), startM: edgeOffsetM, endM: edgeOffsetM };
}
