/**
 * Remembers the junctions that need no instruction. They are most of a route, routes share them, and
 * deciding one reads the records of every side road.
 */
import { memoizeByObject } from '../memoize.ts';
import type { RoadGraph } from '../roads/index.ts';
import { hasBearing, type MeasuredLeg } from './measuredLeg.ts';

/** A power of two. The table takes up to 4 MiB. */
const SLOT_COUNT = 2 ** 19;

function getSlotIndex(from: number): number {
  return 2 * (from & (SLOT_COUNT - 1));
}

/** A direct-mapped cache of pairs of consecutive directed edges: a new pair replaces its slot's. */
class SilentJunctions {
  /** An empty slot matches no junction, because no directed edge follows itself. */
  private readonly edgePairs = new Int32Array(2 * SLOT_COUNT);

  hasJunction({ edges }: MeasuredLeg, junction: number): boolean {
    const index = getSlotIndex(edges[junction - 1]);
    return (
      this.edgePairs[index] === edges[junction - 1] && this.edgePairs[index + 1] === edges[junction]
    );
  }

  addJunction({ graph, edges }: MeasuredLeg, junction: number): void {
    const from = edges[junction - 1];
    const to = edges[junction];
    // Beside an edge with no bearing, the decision depends on more of the route than the pair.
    if (hasBearing(graph, from) && hasBearing(graph, to)) {
      this.edgePairs[getSlotIndex(from)] = from;
      this.edgePairs[getSlotIndex(from) + 1] = to;
    }
  }
}

export const getSilentJunctions = memoizeByObject<RoadGraph, SilentJunctions>(
  () => new SilentJunctions(),
);
