// Matches the lines of a pasted list to structures. Only an exact and unique name or agency ID is
// certain: a wrong guess would leave the structure that the permit means open.
import { normalizeSearchText, type MapStructure } from '@spanwise/core';

export interface ListEntry {
  text: string;
  candidates: readonly MapStructure[];
  /** True when `candidates` has one structure that needs no confirmation. */
  isCertain: boolean;
}

export interface StructureIndex {
  /** By normalized name and by normalized agency ID. */
  byKey: Map<string, MapStructure[]>;
  byWord: Map<string, MapStructure[]>;
}

const LIST_MARKER = /^([-*•]|\d{1,4}[.)])\s+/;
const ITEM_SEPARATOR = /[,;]/;
const CELL_SEPARATOR = /[\t|]/;
/** In a table row, such an ID cannot be told from a speed. */
const SHORT_NUMBER = /^\d{1,2}$/;
const MAX_KEY_WORDS = 12;
const MAX_QUERY_LENGTH = 100;

function appendValue(map: Map<string, MapStructure[]>, key: string, structure: MapStructure): void {
  const structures = map.get(key);
  if (!structures) {
    map.set(key, [structure]);
  } else if (structures.at(-1) !== structure) {
    structures.push(structure);
  }
}

function getKeys({ name, externalId }: MapStructure): string[] {
  return [name, externalId ?? ''].map(normalizeSearchText).filter(Boolean);
}

export function indexStructures(structures: readonly MapStructure[]): StructureIndex {
  const index: StructureIndex = { byKey: new Map(), byWord: new Map() };
  for (const structure of structures) {
    for (const key of getKeys(structure)) {
      appendValue(index.byKey, key, structure);
      key.split(' ').forEach(word => appendValue(index.byWord, word, structure));
    }
  }
  return index;
}

/** Structures whose whole name or ID is a run of `words`, longest run first. */
function findMentioned(index: StructureIndex, words: string[]): MapStructure[] {
  const matches: MapStructure[][] = [];
  for (let length = Math.min(words.length, MAX_KEY_WORDS); length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      matches.push(index.byKey.get(words.slice(start, start + length).join(' ')) ?? []);
    }
  }
  return [...new Set(matches.flat())];
}

/** Structures whose name and ID contain all of `words`. */
function findContaining(index: StructureIndex, words: string[]): MapStructure[] {
  const [rarestWordMatches] = words
    .map(word => index.byWord.get(word) ?? [])
    .sort((first, second) => first.length - second.length);
  return rarestWordMatches.filter(structure => {
    const structureWords = getKeys(structure).join(' ').split(' ');
    return words.every(word => structureWords.includes(word));
  });
}

/** A table row identifies a structure by its name and ID together, or by a cell equal to either. */
function isIdentifiedByRow(structure: MapStructure, row: string): boolean {
  const keys = getKeys(structure);
  const paddedRow = ` ${normalizeSearchText(row)} `;
  const hasDistinctiveId = keys.length === 2 && !SHORT_NUMBER.test(keys[1]);
  if (hasDistinctiveId && keys.every(key => paddedRow.includes(` ${key} `))) {
    return true;
  }
  // A numeric cell may be a speed or a row number that happens to equal an ID.
  const cells = row.split(CELL_SEPARATOR).map(normalizeSearchText);
  return cells.some(cell => keys.includes(cell) && !/^[\d ]+$/.test(cell));
}

export function matchEntry(index: StructureIndex, text: string): ListEntry {
  const key = normalizeSearchText(text.replace(LIST_MARKER, ''));
  const exactMatches = index.byKey.get(normalizeSearchText(text)) ?? index.byKey.get(key);
  if (exactMatches) {
    return { text, candidates: exactMatches, isCertain: exactMatches.length === 1 };
  }
  const words = key.split(' ');
  const mentioned = findMentioned(index, words);
  const identified = mentioned.filter(structure => isIdentifiedByRow(structure, text));
  if (identified.length > 0) {
    return { text, candidates: identified, isCertain: identified.length === 1 };
  }
  const candidates = [...new Set([...mentioned, ...findContaining(index, words)])];
  return { text, candidates, isCertain: false };
}

/** Commas separate entries, except in a table row and in a name that contains them. */
function splitLine(index: StructureIndex, line: string): string[] {
  const key = normalizeSearchText(line.replace(LIST_MARKER, ''));
  return index.byKey.has(key) || CELL_SEPARATOR.test(line) ? [line] : line.split(ITEM_SEPARATOR);
}

export function matchList(index: StructureIndex, listText: string): ListEntry[] {
  const texts = listText
    .split(/[\r\n]+/)
    .flatMap(line => splitLine(index, line.trim()))
    .map(text => text.trim())
    .filter(text => normalizeSearchText(text) !== '');
  return [...new Set(texts)].map(text => matchEntry(index, text));
}

/** The part of a line that is most likely to be a name: its cell with the most letters. */
export function getEntryQuery({ text }: ListEntry): string {
  const countLetters = (cell: string) => cell.replace(/[\d\W]/g, '').length;
  const [nameCell] = text
    .replace(LIST_MARKER, '')
    .split(CELL_SEPARATOR)
    .filter(cell => cell.trim() !== '')
    .sort((first, second) => countLetters(second) - countLetters(first));
  return (nameCell ?? text).trim().slice(0, MAX_QUERY_LENGTH);
}
