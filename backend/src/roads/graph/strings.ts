import { memoizeByObject } from '../../memoize.ts';

/** The id of an absent string. */
export const NO_STRING = 0;

export interface StringTable {
  /** By string id, plus one. */
  firstByte: Uint32Array;
  utf8: Uint8Array;
}

/** A Buffer arrives in a worker as a Uint8Array, and a new view costs more than the decoding. */
const toBuffer = memoizeByObject((bytes: Uint8Array) =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
);

export function getString({ firstByte, utf8 }: StringTable, stringId: number): string {
  return toBuffer(utf8).toString('utf8', firstByte[stringId], firstByte[stringId + 1]);
}

export function getOptionalString(strings: StringTable, stringId: number): string | null {
  return stringId === NO_STRING ? null : getString(strings, stringId);
}
