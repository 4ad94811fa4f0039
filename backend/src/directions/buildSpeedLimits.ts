import type { Route } from '@spanwise/core';
import { getSpeedLimitKmh, type RoadGraph, type RoadPath } from '../roads/index.ts';
import { measureLegs } from './measuredLeg.ts';

/** The posted limit at the start of the route, and each change of it. */
export function buildSpeedLimits(graph: RoadGraph, path: RoadPath): Route['speedLimits'] {
  const speedLimits: Route['speedLimits'] = [];
  let currentLimitKmh: number | null | undefined;
  for (const { edges, offsetsM } of measureLegs(graph, path)) {
    for (let index = 0; index < edges.length; index++) {
      const limitKmh = getSpeedLimitKmh(graph, edges[index]);
      if (limitKmh !== currentLimitKmh) {
        speedLimits.push({ startM: Math.round(offsetsM[index]), limitKmh });
        currentLimitKmh = limitKmh;
      }
    }
  }
  return speedLimits;
}
