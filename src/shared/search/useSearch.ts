import { useDeferredValue, useMemo } from 'react';
import { createSearch } from './createSearch';

/** Filters `items` by `query` without delaying keystrokes. `getText` must have a stable identity. */
export function useSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  query: string,
): readonly Item[] {
  const deferredQuery = useDeferredValue(query);
  const searchItems = useMemo(() => createSearch(items, getText), [items, getText]);
  return useMemo(() => searchItems(deferredQuery), [searchItems, deferredQuery]);
}
