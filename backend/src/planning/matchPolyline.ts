/** Lays an earlier route back onto the graph, whose roads may have been redrawn a little since. */
import {
  findSegmentIndex,
  projectOntoSegment,
  type LatLon,
  type MeasuredLine,
  getDistanceM,
} from '@spanwise/core';
import FlatQueue from 'flatqueue';
import {
  BACKWARD,
  findEdgesNear,
  FORWARD,
  getEdge,
  getOutgoingEdges,
  reverseDirectedEdge,
  sliceEdge,
  toDirectedEdge,
  toEdgeOffsetM,
  type PathLeg,
  type RoadGraph,
  type RoadPath,
} from '../roads/index.ts';

/** How far a map node may lie from its place on the line. */
const TOLERANCE_M = 12;
/** Below 1, so that a small shift along the line is corrected at once and does not accumulate. */
const ALONG_LINE_WEIGHT = 0.5;
/** Of two carriageways that both fit, this selects the one that runs the right way. */
const WRONG_WAY_ERROR_M = 0.5;

/** Part of a directed edge, and where it lies on the line. */
interface MatchedSpan {
  previous: MatchedSpan | null;
  legIndex: number;
  directedEdge: number;
  fromM: number;
  toM: number;
  lineOffsetM: number;
  endsLeg: boolean;
  /** The sum of every deviation so far. */
  errorM: number;
}

/** Where `point` is on the line near `expectedM`. The error is both across and along the line. */
function locatePoint(line: MeasuredLine, point: LatLon, expectedM: number) {
  let best = { lineOffsetM: expectedM, errorM: Infinity };
  const lastIndex = findSegmentIndex(line, expectedM + TOLERANCE_M);
  for (let index = findSegmentIndex(line, expectedM - TOLERANCE_M); index <= lastIndex; index++) {
    const { fraction, distanceM } = projectOntoSegment(
      point,
      line.points[index],
      line.points[index + 1],
    );
    const lineOffsetM =
      line.offsetsM[index] + fraction * (line.offsetsM[index + 1] - line.offsetsM[index]);
    const errorM = distanceM + ALONG_LINE_WEIGHT * Math.abs(lineOffsetM - expectedM);
    if (errorM < best.errorM) {
      best = { lineOffsetM, errorM };
    }
  }
  return best;
}

/** Best-first search for the connected edges that deviate least from the lines of the legs. */
class PolylineMatcher {
  private readonly queue = new FlatQueue<MatchedSpan>();
  private readonly visited = new Set<string>();
  private readonly graph: RoadGraph;
  private readonly legLines: readonly MeasuredLine[];

  constructor(graph: RoadGraph, legLines: readonly MeasuredLine[]) {
    this.graph = graph;
    this.legLines = legLines;
  }

  findLastSpan(): MatchedSpan | null {
    const { graph, queue, visited } = this;
    for (const { edge, offsetM } of findEdgesNear(graph, this.legLines[0].points[0], TOLERANCE_M)) {
      for (const direction of [FORWARD, BACKWARD]) {
        const directedEdge = toDirectedEdge(edge, direction);
        this.followEdge(null, 0, directedEdge, toEdgeOffsetM(graph, directedEdge, offsetM));
      }
    }
    for (let span = queue.pop(); span; span = queue.pop()) {
      if (span.endsLeg && span.legIndex === this.legLines.length - 1) {
        return span;
      }
      const key = [
        span.legIndex,
        span.directedEdge,
        span.endsLeg,
        Math.round(span.lineOffsetM / TOLERANCE_M),
      ].join();
      if (!visited.has(key)) {
        visited.add(key);
        this.continueFrom(span);
      }
    }
    return null;
  }

  private continueFrom(span: MatchedSpan): void {
    const { graph } = this;
    const reverse = reverseDirectedEdge(span.directedEdge);
    if (span.endsLeg) {
      this.followEdge(span, span.legIndex + 1, span.directedEdge, span.toM);
      this.followEdge(span, span.legIndex + 1, reverse, graph.lengthM[getEdge(reverse)] - span.toM);
      return;
    }
    for (const directedEdge of getOutgoingEdges(graph, graph.headNode[span.directedEdge])) {
      if (directedEdge !== reverse) {
        this.followEdge(span, span.legIndex, directedEdge, 0);
      }
    }
  }

  /** Queues the edge up to its head, and up to the end of the leg if that may be on it. */
  private followEdge(
    previous: MatchedSpan | null,
    legIndex: number,
    directedEdge: number,
    fromM: number,
  ): void {
    const lengthM = this.graph.lengthM[getEdge(directedEdge)];
    const lineOffsetM = previous && !previous.endsLeg ? previous.lineOffsetM : 0;
    const errorM =
      (previous?.errorM ?? 0) + (this.graph.isDirectionOpen[directedEdge] ? 0 : WRONG_WAY_ERROR_M);
    const span = {
      previous,
      legIndex,
      directedEdge,
      fromM,
      toM: lengthM,
      lineOffsetM,
      endsLeg: false,
      errorM,
    };
    const legEndM = fromM + this.legLines[legIndex].lengthM - lineOffsetM;
    this.measureSpan(span);
    if (legEndM <= lengthM + TOLERANCE_M) {
      const toM = Math.min(legEndM, lengthM);
      this.measureSpan({ ...span, toM, endsLeg: true, errorM: errorM + legEndM - toM });
    }
  }

  /** `span` holds the line offset and error at its start, and is queued with those at its end. */
  private measureSpan(span: MatchedSpan): void {
    const { graph } = this;
    const { directedEdge, fromM, toM } = span;
    const points = sliceEdge(
      graph,
      getEdge(directedEdge),
      toEdgeOffsetM(graph, directedEdge, fromM),
      toEdgeOffsetM(graph, directedEdge, toM),
    );
    let { lineOffsetM, errorM } = span;
    let previousPoint = points[0];
    for (const point of points) {
      const location = locatePoint(
        this.legLines[span.legIndex],
        point,
        lineOffsetM + getDistanceM(previousPoint, point),
      );
      if (location.errorM > TOLERANCE_M) {
        return;
      }
      lineOffsetM = location.lineOffsetM;
      errorM += location.errorM;
      previousPoint = point;
    }
    this.queue.push({ ...span, lineOffsetM, errorM }, errorM);
  }
}

/** Returns null when the roads no longer follow the lines. */
export function matchPolyline(
  graph: RoadGraph,
  legLines: readonly MeasuredLine[],
): RoadPath | null {
  const lastSpan = new PolylineMatcher(graph, legLines).findLastSpan();
  if (!lastSpan) {
    return null;
  }
  const path = legLines.map((): PathLeg => ({ edges: [], startM: 0, endM: 0 }));
  for (let span: MatchedSpan | null = lastSpan; span; span = span.previous) {
    const leg = path[span.legIndex];
    leg.edges.push(span.directedEdge);
    leg.startM = span.fromM;
    leg.endM = span.endsLeg ? span.toM : leg.endM;
  }
  path.forEach(leg => leg.edges.reverse());
  return path;
}
