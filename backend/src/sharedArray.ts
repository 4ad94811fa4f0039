interface TypedArrayType<TypedArray> {
  readonly BYTES_PER_ELEMENT: number;
  new (buffer: SharedArrayBuffer): TypedArray;
}

/** All zeros. Posting it to another thread shares it and does not copy it. */
export function createSharedArray<TypedArray>(
  ArrayType: TypedArrayType<TypedArray>,
  length: number,
): TypedArray {
  return new ArrayType(new SharedArrayBuffer(length * ArrayType.BYTES_PER_ELEMENT));
}
