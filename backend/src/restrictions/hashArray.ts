import { createHash } from 'node:crypto';

/** A cache key that is equal for arrays with equal contents. */
export function hashArray(array: Uint8Array | Float32Array): string {
  return createHash('sha256').update(array).digest('base64url');
}
