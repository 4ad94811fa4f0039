import { getRoadLabel, getString, NO_STRING, type RoadGraph } from '../roads/index.ts';
import { getSynonyms, toSearchWords } from '../search/searchWords.ts';
import { memoizeByObject } from '../memoize.ts';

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

function abbreviateWord(word: string): string {
  return [word, ...getSynonyms(word)].sort((a, b) => a.length - b.length || (a < b ? -1 : 1))[0];
}

/** Padded with spaces, so that `includes` matches whole words only. */
function normalizeName(name: string): string {
  return ` ${toSearchWords(name).map(abbreviateWord).join(' ')} `;
}

const getPatternCache = memoizeByObject<RoadGraph, Map<number, string[]>>(() => new Map());

/** A road can have several numbers, as in "SH 1;SH 5". */
function getRoadPatterns(graph: RoadGraph, stringId: number): string[] {
  const patternsById = getPatternCache(graph);
  let patterns = patternsById.get(stringId);
  if (!patterns) {
    const labels = stringId === NO_STRING ? [] : getString(graph.strings, stringId).split(/[;/]/);
    patterns = labels.map(normalizeName);
    patternsById.set(stringId, patterns);
  }
  return patterns;
}

/** Returns a test of whether `text` contains an edge's whole road name, or one of its numbers. */
export function createMentionTest(graph: RoadGraph, text: string): (edge: number) => boolean {
  const normalizedText = normalizeName(text);
  return edge =>
    [graph.nameStringId[edge], graph.numberStringId[edge]].some(stringId =>
      getRoadPatterns(graph, stringId).some(pattern => normalizedText.includes(pattern)),
    );
}
