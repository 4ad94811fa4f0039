import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { KeyedFlags } from './ruleFlags.ts';

const MAX_COMPRESSED_BYTES = 12 * 2 ** 20;

/**
 * Flag arrays by their content key. Nearly all flags are zero, so a compressed array takes a thirtieth
 * of the memory, and inflating it is far quicker than building it again.
 */
export class FlagCache {
  private readonly recentArrays: LRUCache<string, Uint8Array>;
  private readonly compressedArrays = new LRUCache<string, Uint8Array>({
    maxSize: MAX_COMPRESSED_BYTES,
    sizeCalculation: bytes => bytes.buffer.byteLength,
  });

  constructor(maxUncompressedCount: number) {
    this.recentArrays = new LRUCache({ max: maxUncompressedCount });
  }

  /** Returns the cached array if there is an equal one, so that its users share it. */
  addFlags({ flags, key }: KeyedFlags): Uint8Array {
    if (!this.compressedArrays.get(key)) {
      this.compressedArrays.set(key, deflateRawSync(flags, { strategy: constants.Z_RLE }));
    }
    const sharedFlags = this.recentArrays.get(key) ?? flags;
    this.recentArrays.set(key, sharedFlags);
    return sharedFlags;
  }

  /** Null when the array has been evicted. */
  findFlags(key: string): Uint8Array | null {
    const compressed = this.compressedArrays.get(key);
    if (compressed && !this.recentArrays.has(key)) {
      this.recentArrays.set(key, new Uint8Array(inflateRawSync(compressed)));
    }
    return this.recentArrays.get(key) ?? null;
  }
}
