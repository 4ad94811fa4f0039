import { normalizeSearchText } from '@spanwise/core';

/**
 * Returns a function that finds the items whose text contains every word of a query, in the order
 * of `items`. The texts are normalized once, on the first non-empty query.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => readonly Item[] {
  let cachedTexts: string[] | undefined;
  return query => {
    const words = normalizeSearchText(query).split(' ').filter(Boolean);
    if (words.length === 0) {
      return items;
    }
    cachedTexts ??= items.map(item => normalizeSearchText(getText(item)));
    const texts = cachedTexts;
    return items.filter((_, index) => words.every(word => texts[index].includes(word)));
  };
}
