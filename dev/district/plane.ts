/** Meters east and north of the district's origin. */
export type Point = readonly [x: number, y: number];
export type Tags = Record<string, string>;

export interface Line {
  points: Point[];
  tags: Tags;
}

const CURVE_STEP_M = 25;

export function fromKilometers([x, y]: Point): Point {
  return [x * 1000, y * 1000];
}

export function getDistance(a: Point, b: Point): number {
  return Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
}

export function interpolateLinearly(a: Point, b: Point, fraction: number): Point {
  return [a[0] + (b[0] - a[0]) * fraction, a[1] + (b[1] - a[1]) * fraction];
}

/** Points with the same key become one OSM node. */
export function getPointKey([x, y]: Point): string {
  return `${Math.round(x)},${Math.round(y)}`;
}

export function findNearestIndex(points: readonly Point[], target: Point): number {
  const distances = points.map(point => getDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}

export function isNearAny(target: Point, points: readonly Point[], radiusM: number): boolean {
  return points.some(point => getDistance(point, target) < radiusM);
}

function evaluateCatmullRom([a, b, c, d]: number[], t: number): number {
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

/** A smooth curve through control points written as kilometer pairs: "0,0 1.5,2". */
export function createCurve(controlPointsKm: string): Point[] {
  const controls = controlPointsKm.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(Number);
    return fromKilometers([x, y]);
  });
  const points: Point[] = [];
  for (let index = 0; index < controls.length - 1; index++) {
    const [start, end] = [controls[index], controls[index + 1]];
    const neighbors = [controls[index - 1] ?? start, start, end, controls[index + 2] ?? end];
    const xs = neighbors.map(([x]) => x);
    const ys = neighbors.map(([, y]) => y);
    const stepCount = Math.ceil(getDistance(start, end) / CURVE_STEP_M);
    for (let step = 0; step < stepCount; step++) {
      points.push([
        evaluateCatmullRom(xs, step / stepCount),
        evaluateCatmullRom(ys, step / stepCount),
      ]);
    }
  }
  return [...points, controls[controls.length - 1]];
}

/** A closed curve. */
export function createOutline(controlPointsKm: string): Point[] {
  return createCurve(`${controlPointsKm} ${controlPointsKm.split(' ')[0]}`);
}

export function getCentroid(points: readonly Point[]): Point {
  const getMean = (axis: 0 | 1) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return [getMean(0), getMean(1)];
}

/** A ray from a point inside crosses the outline an odd number of times. */
export function isInsideOutline([x, y]: Point, outline: readonly Point[]): boolean {
  const crossings = outline.filter(
    (point, index) => index > 0 && point[0] > x && point[1] > y !== outline[index - 1][1] > y,
  );
  return crossings.length % 2 === 1;
}

/** A parallel curve, to the left for a positive `offsetM`. */
export function offsetCurve(points: readonly Point[], offsetM: number): Point[] {
  return points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    const scale = offsetM / getDistance(previous, next);
    return [point[0] - (next[1] - previous[1]) * scale, point[1] + (next[0] - previous[0]) * scale];
  });
}

/** A closed clockwise ring. A `roughness` above 0 makes it irregular. */
export function createRing([x, y]: Point, radiusM: number, roughness = 0): Point[] {
  const pointCount = 24;
  return Array.from({ length: pointCount + 1 }, (_, index) => {
    const angle = (-2 * Math.PI * (index % pointCount)) / pointCount;
    const distance =
      radiusM * (1 + roughness * (Math.sin(3 * angle + x) + Math.cos(2 * angle + y)));
    return [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
  });
}

/** Splits `line` where the extra tags of its segments change. Segments with null are removed. */
export function splitLine(line: Line, getSegmentTags: (midpoint: Point) => Tags | null): Line[] {
  const parts: Line[] = [];
  let previousKey = '';
  for (let index = 1; index < line.points.length; index++) {
    const [start, end] = [line.points[index - 1], line.points[index]];
    const tags = getSegmentTags(interpolateLinearly(start, end, 0.5));
    const key = JSON.stringify(tags);
    if (tags && key === previousKey) {
      parts[parts.length - 1].points.push(end);
    } else if (tags) {
      parts.push({ points: [start, end], tags: { ...line.tags, ...tags } });
    }
    previousKey = key;
  }
  return parts;
}
