import { normalizeSearchText } from '@spanwise/core';

/** Each line is a word followed by its abbreviations. */
const ABBREVIATIONS = [
  'avenue ave av',
  'boulevard blvd',
  'circle cir',
  'circuit cct',
  'close cl',
  'court ct',
  'creek ck',
  'crescent cres cr',
  'drive dr',
  'east e',
  'esplanade esp',
  'expressway expy',
  'fort ft',
  'freeway fwy',
  'grove gr',
  'heights hts',
  'highway hwy',
  'lane ln',
  'motorway mwy',
  'mount mt',
  'north nth n',
  'parade pde',
  'parkway pkwy',
  'place pl',
  'point pt',
  'port pt',
  'road rd',
  'saint st',
  'south sth s',
  'square sq',
  'street st',
  'terrace tce ter',
  'west w',
].map(line => line.split(' '));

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

/** Returns the abbreviations of a word, or the expansions of an abbreviation. */
export function getSynonyms(word: string): string[] {
  return ABBREVIATIONS.filter(group => group.includes(word))
    .flat()
    .filter(synonym => synonym !== word);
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
