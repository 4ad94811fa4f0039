import { decodePolyline, measureLine, type LatLon, type Route } from '@spanwise/core';
import {
  createSegmentIndex,
  findProjectionsWithin,
  type LineProjection,
  type SegmentIndex,
} from '../../features/navigate/guidance/segmentIndex';

export type FindNearRoute = (point: LatLon, radiusM: number) => LineProjection[];

/** Builds the spatial index at the first query, because most verifications make none. */
export function createRouteSearch(route: Route): FindNearRoute {
  let index: SegmentIndex | undefined;
  return (point, radiusM) => {
    index ??= createSegmentIndex([measureLine(decodePolyline(route.polyline))]);
    return findProjectionsWithin(index, point, radiusM);
  };
}

/** Sorts `projections` along the route, and splits them wherever a gap exceeds `maxGapM`. */
export function groupByOffset(projections: LineProjection[], maxGapM: number): LineProjection[][] {
  const groups: LineProjection[][] = [];
  let previousOffsetM = -Infinity;
  for (const projection of [...projections].sort(
    (first, second) => first.offsetM - second.offsetM,
  )) {
    if (projection.offsetM - previousOffsetM > maxGapM) {
      groups.push([]);
    }
    groups[groups.length - 1].push(projection);
    previousOffsetM = projection.offsetM;
  }
  return groups;
}
