import { FORWARD, getDirection, getEdge, type RoadGraph } from '../roads/index.ts';

/** A range along an edge or a route. It is a point when both ends are equal. */
export interface Interval {
  startM: number;
  endM: number;
}

export interface EdgeSpan extends Interval {
  edge: number;
}

export function getWholeEdgeSpan(graph: RoadGraph, edge: number): EdgeSpan {
  return { edge, startM: 0, endM: graph.lengthM[edge] };
}

/** Converts an interval along a directed edge to an interval along its edge, and back. */
export function toEdgeInterval(
  graph: RoadGraph,
  directedEdge: number,
  interval: Interval,
): Interval {
  if (getDirection(directedEdge) === FORWARD) {
    return interval;
  }
  const lengthM = graph.lengthM[getEdge(directedEdge)];
  return { startM: lengthM - interval.endM, endM: lengthM - interval.startM };
}

export function getMidpointM({ startM, endM }: Interval): number {
  return (startM + endM) / 2;
}

/** Whether the intervals share a point, or are at most `toleranceM` apart. */
export function areTouching(first: Interval, second: Interval, toleranceM = 0): boolean {
  return first.startM <= second.endM + toleranceM && second.startM <= first.endM + toleranceM;
}

/** Stopping at the boundary of a range does not enter it, but stopping on a point meets it. */
export function isRangeEntered(startM: number, endM: number, fromM: number, toM: number): boolean {
  return startM === endM ? startM <= toM && fromM <= endM : startM < toM && fromM < endM;
}

export function isEntered(interval: Interval, driven: Interval): boolean {
  return isRangeEntered(interval.startM, interval.endM, driven.startM, driven.endM);
}

export function subtractIntervals(
  intervals: readonly Interval[],
  removed: readonly Interval[],
): readonly Interval[] {
  let remaining = intervals;
  for (const cut of removed) {
    remaining = remaining.flatMap(interval => {
      if (!areTouching(interval, cut)) {
        return [interval];
      }
      const before = { startM: interval.startM, endM: cut.startM };
      const after = { startM: cut.endM, endM: interval.endM };
      return [before, after].filter(part => part.endM > part.startM);
    });
  }
  return remaining;
}

/** Returns sorted, disjoint intervals, joining those that are at most `toleranceM` apart. */
export function mergeIntervals(intervals: readonly Interval[], toleranceM: number): Interval[] {
  const merged: Interval[] = [];
  for (const { startM, endM } of intervals.toSorted((a, b) => a.startM - b.startM)) {
    const previous = merged.at(-1);
    if (previous && startM <= previous.endM + toleranceM) {
      previous.endM = Math.max(previous.endM, endM);
    } else {
      merged.push({ startM, endM });
    }
  }
  return merged;
}

const NO_SPANS: readonly never[] = [];

/** Spans grouped by edge, for data that concerns few of a graph's edges. */
export class SpanIndex<Span extends EdgeSpan> {
  private readonly spansByEdge = new Map<number, Span[]>();

  constructor(spans: Iterable<Span> = []) {
    this.addSpans(spans);
  }

  get edgeCount(): number {
    return this.spansByEdge.size;
  }

  addSpans(spans: Iterable<Span>): void {
    for (const span of spans) {
      const edgeSpans = this.spansByEdge.get(span.edge);
      if (edgeSpans) {
        edgeSpans.push(span);
      } else {
        this.spansByEdge.set(span.edge, [span]);
      }
    }
  }

  removeSpans(spans: Iterable<Span>): void {
    for (const span of spans) {
      const remaining = this.getSpans(span.edge).filter(other => other !== span);
      if (remaining.length > 0) {
        this.spansByEdge.set(span.edge, remaining);
      } else {
        this.spansByEdge.delete(span.edge);
      }
    }
  }

  getSpans(edge: number): readonly Span[] {
    return this.spansByEdge.get(edge) ?? NO_SPANS;
  }

  getEdges(): Iterable<number> {
    return this.spansByEdge.keys();
  }

  getAllSpans(): Span[] {
    return [...this.spansByEdge.values()].flat();
  }
}
