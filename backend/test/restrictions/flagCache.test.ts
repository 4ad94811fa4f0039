import { expect, test } from 'vitest';
import { FlagCache } from '../../src/restrictions/rules/FlagCache.ts';

function createFlags(flaggedEdge) {
  const flags = new Uint8Array(100_000);
  flags[flaggedEdge] = 3;
  return { flags, key: `edge ${flaggedEdge}` };
}

test('restores an array that it holds only compressed', () => {
  const cache = new FlagCache(1);
  [7, 99_999, 500].forEach(edge => cache.addFlags(createFlags(edge)));
  expect(cache.findFlags('edge 99999')).toEqual(createFlags(99_999).flags);
});

test('shares one array between equal flags', () => {
  const cache = new FlagCache(2);
  expect(cache.addFlags(createFlags(7))).toBe(cache.addFlags(createFlags(7)));
});

test('finds nothing for a key that it does not hold', () => {
  expect(new FlagCache(2).findFlags('edge 7')).toBeNull();
});
