import { LRUCache } from 'lru-cache';
import { getRoadLabel, getRoadNumber, NO_STRING, type RoadGraph } from '../roads/index.ts';
import { memoizeByObject } from './memoize.ts';

const EXPANSIONS = new Map([
  ['av', 'avenue'],
  ['ave', 'avenue'],
  ['blvd', 'boulevard'],
  ['cres', 'crescent'],
  ['dr', 'drive'],
  ['expy', 'expressway'],
  ['fwy', 'freeway'],
  ['hwy', 'highway'],
  ['ln', 'lane'],
  ['mt', 'mount'],
  ['mwy', 'motorway'],
  ['pde', 'parade'],
  ['pkwy', 'parkway'],
  ['pl', 'place'],
  ['rd', 'road'],
  ['sh', 'state highway'],
  ['st', 'street'],
  ['tce', 'terrace'],
]);

/** Lowercase words with no diacritics or abbreviations, separated by single spaces. */
export function normalizeName(name: string): string {
  const plainName = name
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  const words = plainName.match(/\p{L}+|\d+/gu) ?? [];
  return words.map(word => EXPANSIONS.get(word) ?? word).join(' ');
}

const getLabelCache = memoizeByObject<RoadGraph, Map<number, string | null>>(() => new Map());

/** `getRoadLabel` without the cost of decoding a string each time. */
export function getCachedRoadLabel(graph: RoadGraph, edge: number): string | null {
  const nameId = graph.nameStringId[edge];
  const stringId = nameId === NO_STRING ? graph.numberStringId[edge] : nameId;
  const labels = getLabelCache(graph);
  let label = labels.get(stringId);
  if (label === undefined) {
    label = getRoadLabel(graph, edge);
    labels.set(stringId, label);
  }
  return label;
}

/** Padded with spaces, so that `includes` matches whole words only. */
const paddedNames = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: name => ` ${normalizeName(name)} `,
});

/** Whether `text` contains the whole name of the road, or one of its numbers. */
export function mentionsRoad(graph: RoadGraph, text: string, edge: number): boolean {
  const labels = [
    getCachedRoadLabel(graph, edge),
    ...(getRoadNumber(graph, edge)?.split(/[;/]/) ?? []),
  ];
  return labels.some(
    label => label !== null && paddedNames.memo(text).includes(paddedNames.memo(label)),
  );
}
