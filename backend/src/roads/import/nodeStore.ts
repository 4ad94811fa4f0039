import type { LatLon } from '@spanwise/core';
import { COORDINATE_SCALE } from '../graph/roadGraph.ts';
import type { NodeProfile } from '../tags/nodeProfile.ts';

export const NO_NODE = -1;
const MISSING_COORDINATE = 2 ** 31 - 1;

function mergeUniqueIds(idLists: Float64Array[]): Float64Array {
  const ids = new Float64Array(idLists.reduce((total, list) => total + list.length, 0));
  let offset = 0;
  for (const list of idLists) {
    ids.set(list, offset);
    offset += list.length;
  }
  ids.sort();
  let count = 0;
  for (let index = 0; index < ids.length; index++) {
    if (count === 0 || ids[index] !== ids[count - 1]) {
      ids[count++] = ids[index];
    }
  }
  return ids.subarray(0, count);
}

/** The map nodes that the kept ways refer to, indexed by the rank of their OpenStreetMap id. */
export class NodeStore {
  readonly osmIds: Float64Array;
  readonly latE5: Int32Array;
  readonly lonE5: Int32Array;
  /** Only the few nodes whose tags affect driving have an entry. */
  readonly profiles = new Map<number, NodeProfile>();
  private lastPosition = 0;

  constructor(idLists: Float64Array[]) {
    this.osmIds = mergeUniqueIds(idLists);
    this.latE5 = new Int32Array(this.osmIds.length).fill(MISSING_COORDINATE);
    this.lonE5 = new Int32Array(this.osmIds.length);
  }

  /** Returns `NO_NODE` for an id that no kept way refers to. */
  findIndex(osmId: number): number {
    this.lastPosition = this.findPosition(osmId);
    return this.osmIds[this.lastPosition] === osmId ? this.lastPosition : NO_NODE;
  }

  /** The index of each id, or `NO_NODE` where the extract lacks the node. */
  resolveIds(osmIds: Float64Array): Int32Array {
    const indexes = new Int32Array(osmIds.length);
    for (let position = 0; position < osmIds.length; position++) {
      const index = this.findIndex(osmIds[position]);
      indexes[position] = this.latE5[index] === MISSING_COORDINATE ? NO_NODE : index;
    }
    return indexes;
  }

  setPoint(index: number, { lat, lon }: LatLon): void {
    this.latE5[index] = Math.round(lat * COORDINATE_SCALE);
    this.lonE5[index] = Math.round(lon * COORDINATE_SCALE);
  }

  getPoint(index: number): LatLon {
    return { lat: this.latE5[index] / COORDINATE_SCALE, lon: this.lonE5[index] / COORDINATE_SCALE };
  }

  /** The position of the last id that is at most `osmId`, else 0. */
  private findPosition(osmId: number): number {
    const { osmIds, lastPosition } = this;
    let low = 0;
    let high = osmIds.length - 1;
    // Consecutive lookups are mostly for consecutive ids.
    if (
      lastPosition + 2 <= high &&
      osmIds[lastPosition] <= osmId &&
      osmId < osmIds[lastPosition + 2]
    ) {
      low = lastPosition;
      high = lastPosition + 1;
    }
    while (low < high) {
      const middle = (low + high + 1) >>> 1;
      if (osmIds[middle] <= osmId) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return low;
  }
}

/** The stretches of two or more nodes between a way's missing nodes. A gap is never bridged. */
export function splitAtMissingNodes(nodeIndexes: Int32Array): Int32Array[] {
  const runs: Int32Array[] = [];
  let start = 0;
  for (let end = 0; end <= nodeIndexes.length; end++) {
    if (end === nodeIndexes.length || nodeIndexes[end] === NO_NODE) {
      if (end - start >= 2) {
        runs.push(nodeIndexes.subarray(start, end));
      }
      start = end + 1;
    }
  }
  return runs;
}
