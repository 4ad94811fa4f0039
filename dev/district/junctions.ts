import Flatbush from 'flatbush';
import { getDistance, getPointKey, interpolateLinearly, type Line, type Point } from './plane';

interface Segment {
  start: Point;
  end: Point;
  intersections: Point[];
}

function findIntersection(a: Segment, b: Segment): Point | null {
  const [ax, ay] = [a.end[0] - a.start[0], a.end[1] - a.start[1]];
  const [bx, by] = [b.end[0] - b.start[0], b.end[1] - b.start[1]];
  const [gapX, gapY] = [b.start[0] - a.start[0], b.start[1] - a.start[1]];
  const determinant = ax * by - ay * bx;
  const fractionA = (gapX * by - gapY * bx) / determinant;
  const fractionB = (gapX * ay - gapY * ax) / determinant;
  const isOnBoth = fractionA >= 0 && fractionA <= 1 && fractionB >= 0 && fractionB <= 1;
  return isOnBoth ? interpolateLinearly(a.start, a.end, fractionA) : null;
}

function getSegmentBox({ start, end }: Segment): [number, number, number, number] {
  return [
    Math.min(start[0], end[0]),
    Math.min(start[1], end[1]),
    Math.max(start[0], end[0]),
    Math.max(start[1], end[1]),
  ];
}

function recordIntersections(segments: Segment[]) {
  const spatialIndex = new Flatbush(segments.length);
  segments.forEach(segment => spatialIndex.add(...getSegmentBox(segment)));
  spatialIndex.finish();
  segments.forEach((segment, index) => {
    for (const otherIndex of spatialIndex.search(
      ...getSegmentBox(segment),
      candidate => candidate > index,
    )) {
      const point = findIntersection(segment, segments[otherIndex]);
      if (point) {
        segment.intersections.push(point);
        segments[otherIndex].intersections.push(point);
      }
    }
  });
}

function joinSegments(segments: Segment[]): Point[] {
  const points = segments.flatMap(({ start, end, intersections }) => [
    start,
    ...intersections.toSorted((a, b) => getDistance(start, a) - getDistance(start, b)),
    end,
  ]);
  return points.filter(
    (point, index) => index === 0 || getPointKey(point) !== getPointKey(points[index - 1]),
  );
}

/** Gives lines that cross at ground level a shared point there. */
export function addJunctions(lines: Line[]): Line[] {
  const segmentsByLine = lines.map(({ points }) =>
    points
      .slice(1)
      .map((end, index): Segment => ({ start: points[index], end, intersections: [] })),
  );
  recordIntersections(segmentsByLine.filter((_, index) => !lines[index].tags.layer).flat());
  return lines.map((line, index) => ({
    tags: line.tags,
    points: joinSegments(segmentsByLine[index]),
  }));
}

/** Removes the residential streets that no chain of streets joins to a main road. */
export function removeIsolatedStreets(lines: Line[]): Line[] {
  const isolated = new Set(lines.filter(line => line.tags.highway === 'residential'));
  let frontier = lines.filter(line => !isolated.has(line));
  while (frontier.length > 0) {
    const reachedKeys = new Set(frontier.flatMap(line => line.points.map(getPointKey)));
    frontier = [...isolated].filter(line =>
      line.points.some(point => reachedKeys.has(getPointKey(point))),
    );
    frontier.forEach(line => isolated.delete(line));
  }
  return lines.filter(line => !isolated.has(line));
}
