import { normalizeSearchText } from '@spanwise/core';

const NUMBER_WIDTH = 12;

function getSortKey(name: string): string {
  return normalizeSearchText(name).replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
}

/** An edit replaces one record, so the other records of a long list keep their keys. */
const cachedKeys = new WeakMap<object, { name: string; key: string }>();

function getCachedSortKey(item: object, name: string): string {
  let entry = cachedKeys.get(item);
  if (entry?.name !== name) {
    entry = { name, key: getSortKey(name) };
    cachedKeys.set(item, entry);
  }
  return entry.key;
}

function compareKeys(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/**
 * Returns a sorted copy, with "Crane 2" before "Crane 10". `Intl.Collator` is avoided because each
 * comparison is a native call in Hermes.
 */
export function sortByName<Item extends object>(
  items: readonly Item[],
  getName: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({ item, key: getCachedSortKey(item, getName(item)) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(entry => entry.item);
}
