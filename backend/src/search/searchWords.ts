import { normalizeSearchText } from '@spanwise/core';

// Each line is a word followed by its abbreviations.
const STREET_TYPES = [
  'avenue ave av',
  'boulevard blvd',
  'circle cir',
  'circuit cct',
  'close cl',
  'court ct',
  'crescent cres cr',
  'drive dr',
  'esplanade esp',
  'expressway expy',
  'freeway fwy',
  'grove gr',
  'highway hwy',
  'lane ln',
  'motorway mwy',
  'parade pde',
  'parkway pkwy',
  'place pl',
  'road rd',
  'square sq',
  'street st',
  'terrace tce ter',
];
const OTHER_ABBREVIATIONS = [
  'creek ck',
  'east e',
  'fort ft',
  'heights hts',
  'interstate i',
  'mount mt',
  'north nth n',
  'point pt',
  'port pt',
  'route rte',
  'saint st',
  'south sth s',
  'west w',
  'first 1st',
  'second 2nd',
  'third 3rd',
  'fourth 4th',
  'fifth 5th',
  'sixth 6th',
  'seventh 7th',
  'eighth 8th',
  'ninth 9th',
  'tenth 10th',
  'eleventh 11th',
  'twelfth 12th',
];
const ABBREVIATIONS = [...STREET_TYPES, ...OTHER_ABBREVIATIONS].map(line => line.split(' '));
export const STREET_TYPE_WORDS = new Set(STREET_TYPES.flatMap(line => line.split(' ')));

const MAX_JOINED_NAMES = 60;
/** Māori long vowels are written doubled as well as with a macron. */
const DOUBLED_VOWEL = /([aiu])\1/g;
const LETTER_BEFORE_DIGIT = /([a-z])(\d)/g;
const STATE_HIGHWAY = /\bsh(?= \d)/g;

/** Used for both names and queries. A change here needs the roads to be imported again. */
export function toSearchWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(DOUBLED_VOWEL, '$1')
    .replace(LETTER_BEFORE_DIGIT, '$1 $2')
    .replace(STATE_HIGHWAY, 'state highway')
    .split(' ')
    .filter(word => word !== '');
}

/** Returns the names, without spaces, that take one word from each list, the likeliest first. */
export function joinWords(wordLists: string[][]): string[] {
  let names = [''];
  for (const words of wordLists) {
    names = names.flatMap(name => words.map(word => name + word)).slice(0, MAX_JOINED_NAMES);
  }
  return names;
}

/** Distinguishes a word of a place's locality from a word of its name in the index. */
export function toLocalityToken(word: string): string {
  return `@${word}`;
}

function findSynonyms(word: string): string[] {
  return ABBREVIATIONS.filter(group => group.includes(word))
    .flat()
    .filter(synonym => synonym !== word);
}

const SYNONYMS_BY_WORD = new Map(ABBREVIATIONS.flat().map(word => [word, findSynonyms(word)]));

/** Returns the abbreviations of a word, or the expansions of an abbreviation. */
export function getSynonyms(word: string): readonly string[] {
  return SYNONYMS_BY_WORD.get(word) ?? [];
}

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns every string that is one insertion, deletion, substitution or transposition from `word`. */
export function getSingleEdits(word: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) {
      edits.add(head + letter + tail);
      edits.add(head + letter + tail.slice(1));
    }
  }
  edits.delete(word);
  return [...edits];
}
