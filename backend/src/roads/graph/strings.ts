/** The id of an absent string. */
export const NO_STRING = 0;

export interface StringTable {
  /** By string id, plus one. */
  firstByte: Uint32Array;
  utf8: Uint8Array;
}

export function getString({ firstByte, utf8 }: StringTable, stringId: number): string {
  const byteCount = firstByte[stringId + 1] - firstByte[stringId];
  return Buffer.from(utf8.buffer, utf8.byteOffset + firstByte[stringId], byteCount).toString();
}

export function getOptionalString(strings: StringTable, stringId: number): string | null {
  return stringId === NO_STRING ? null : getString(strings, stringId);
}
