/** The id of an absent string. */
export const NO_STRING = 0;

export interface StringTable {
  /** By string id, plus one. */
  firstByte: Uint32Array;
  utf8: Uint8Array;
}

const decoder = new TextDecoder();

export function getString({ firstByte, utf8 }: StringTable, stringId: number): string {
  return decoder.decode(utf8.subarray(firstByte[stringId], firstByte[stringId + 1]));
}

export function getOptionalString(strings: StringTable, stringId: number): string | null {
  return stringId === NO_STRING ? null : getString(strings, stringId);
}
