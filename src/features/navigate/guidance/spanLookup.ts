export interface Span<T> {
  startM: number;
  /** Exclusive. */
  endM: number;
  value: T;
}

/** A step function of the route offset: `values[i]` applies from `offsetsM[i]` to the next offset. */
export interface SpanLookup<T> {
  offsetsM: readonly number[];
  values: readonly T[];
}

/** `combineValues` receives the values of the spans that overlap one step, in order of `startM`. */
export function createSpanLookup<T, Combined>(
  spans: readonly Span<T>[],
  combineValues: (values: T[]) => Combined,
): SpanLookup<Combined> {
  const sortedSpans = [...spans].sort((first, second) => first.startM - second.startM);
  const boundaries = new Set([-Infinity, ...spans.flatMap(span => [span.startM, span.endM])]);
  const offsetsM = [...boundaries].sort((first, second) => first - second);

  const values: Combined[] = [];
  let openSpans: Span<T>[] = [];
  let nextIndex = 0;
  for (const offsetM of offsetsM) {
    while (nextIndex < sortedSpans.length && sortedSpans[nextIndex].startM <= offsetM) {
      openSpans.push(sortedSpans[nextIndex]);
      nextIndex++;
    }
    openSpans = openSpans.filter(span => span.endM > offsetM);
    values.push(combineValues(openSpans.map(span => span.value)));
  }
  return { offsetsM, values };
}

/** The result keeps its identity within a step, so a store selector can return it directly. */
export function getValueAtOffset<T>({ offsetsM, values }: SpanLookup<T>, offsetM: number): T {
  let low = 0;
  let high = offsetsM.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (offsetsM[middle] <= offsetM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return values[low];
}
