import type { MapStructure } from '@spanwise/core';
import pLimit from 'p-limit';
import {
  getEntryQuery,
  indexStructures,
  matchEntry,
  matchList,
  type ListEntry,
} from './structureList';

/** Each lookup is one request, and the backend limits a member's request rate. */
const MAX_MAP_LOOKUPS = 150;
const CONCURRENT_LOOKUPS = 4;

type SearchMap = (query: string) => Promise<MapStructure[]>;

export interface ResolvedList {
  entries: ListEntry[];
  /** False when an unmatched line was not looked up among the map's structures. */
  isComplete: boolean;
}

/** Keeps the first structure of each id, so list the fleet's structures before the map's. */
export function removeDuplicates(structures: readonly MapStructure[]): MapStructure[] {
  const structuresById = new Map<string, MapStructure>();
  for (const structure of structures) {
    if (!structuresById.has(structure.id)) {
      structuresById.set(structure.id, structure);
    }
  }
  return [...structuresById.values()];
}

/** Stops at the first failure, because every later request would wait for the same timeout. */
async function lookUpEntries(entries: readonly ListEntry[], searchMap: SearchMap) {
  const resultsByEntry = new Map<ListEntry, MapStructure[]>();
  const limitConcurrency = pLimit(CONCURRENT_LOOKUPS);
  const lookups = entries
    .slice(0, MAX_MAP_LOOKUPS)
    .map(entry =>
      limitConcurrency(async () =>
        resultsByEntry.set(entry, await searchMap(getEntryQuery(entry))),
      ),
    );
  await Promise.all(lookups).catch(() => limitConcurrency.clearQueue());
  return resultsByEntry;
}

/** Matches `listText` to the fleet's structures, then its remaining lines to the map's. */
export async function resolveList(
  listText: string,
  fleetStructures: readonly MapStructure[],
  searchMap: SearchMap,
): Promise<ResolvedList> {
  const fleetEntries = matchList(indexStructures(fleetStructures), listText);
  const uncertainEntries = fleetEntries.filter(entry => !entry.isCertain);
  const resultsByEntry = await lookUpEntries(uncertainEntries, searchMap);

  const entries = fleetEntries.map(entry => {
    const mapStructures = resultsByEntry.get(entry) ?? [];
    if (mapStructures.length === 0) {
      return entry;
    }
    const candidates = removeDuplicates([...entry.candidates, ...mapStructures]);
    const match = matchEntry(indexStructures(candidates), entry.text);
    return match.candidates.length > 0 ? match : { ...entry, candidates };
  });
  return { entries, isComplete: resultsByEntry.size === uncertainEntries.length };
}
