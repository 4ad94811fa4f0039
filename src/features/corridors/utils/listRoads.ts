import type { RoadSpan } from '@spanwise/core';

const MAX_JUNCTION_LENGTH_M = 100;

/** The roads as a permit lists them: without unnamed roundabouts and slip lanes, and each run once. */
export function listRoads(spans: readonly RoadSpan[]): RoadSpan[] {
  const roads: RoadSpan[] = [];
  for (const span of spans) {
    const previous = roads.at(-1);
    const isJunction = span.name === null && span.endM - span.startM <= MAX_JUNCTION_LENGTH_M;
    if (previous && (isJunction || previous.name === span.name)) {
      previous.endM = span.endM;
    } else {
      roads.push({ ...span });
    }
  }
  return roads;
}
