import { getDistanceM, type LatLon, type Place } from '@spanwise/core';
import type { SearchTerm } from './searchTerms.ts';
import { STREET_TYPE_WORDS, toSearchWords } from './searchWords.ts';

const MATCH_SCORES = { equivalent: 1, prefix: 0.8, joined: 0.7, correction: 0.6 };
const LOCALITY_MATCH_FACTOR = 0.7;
/** For each word of a name that the query lacks. */
const EXTRA_WORD_PENALTY = 0.06;
const MAX_PENALIZED_WORDS = 5;
const FIRST_WORD_BONUS = 0.05;
const KIND_BONUSES: Partial<Record<Place['kind'], number>> = { locality: 0.12, street: 0.01 };
/** For each tenfold increase in distance. Small, so that distance orders only similar matches. */
const DISTANCE_PENALTY = 0.04;
const SAME_PLACE_DISTANCE_M = 200;

function scoreWord(term: SearchTerm, word: string): number {
  if (term.equivalents.includes(word)) {
    return MATCH_SCORES.equivalent;
  }
  if (term.isPrefix && word.startsWith(term.word)) {
    return MATCH_SCORES.prefix;
  }
  return term.corrections.includes(word) ? MATCH_SCORES.correction : 0;
}

function scoreTerm(term: SearchTerm, words: string[]): number {
  return Math.max(0, ...words.map(word => scoreWord(term, word)));
}

/** True for the site "Mill Street Bakery" when the terms include "street". */
function isNamedAfterStreet(place: Place, nameWords: string[], terms: SearchTerm[]): boolean {
  const streetTypes = nameWords.slice(1).filter(word => STREET_TYPE_WORDS.has(word));
  return place.kind === 'site' && terms.some(term => scoreTerm(term, streetTypes) > 0);
}

/** 0 when the terms match only the place's locality. */
function scoreSeparateWords(place: Place, nameWords: string[], terms: SearchTerm[]): number {
  const extraWords = nameWords.filter(word => terms.every(term => scoreWord(term, word) === 0));
  if (extraWords.length === nameWords.length) {
    return 0;
  }
  // A site often has its city as locality, and the street its suburb. That must not rank the site first.
  const ignoresLocality = extraWords.length > 0 && isNamedAfterStreet(place, nameWords, terms);
  const localityWords = ignoresLocality ? [] : toSearchWords(place.locality ?? '');
  let score = FIRST_WORD_BONUS * scoreWord(terms[0], nameWords[0]);
  for (const term of terms) {
    const localityScore = LOCALITY_MATCH_FACTOR * scoreTerm(term, localityWords);
    score += Math.max(scoreTerm(term, nameWords), localityScore);
  }
  return score - EXTRA_WORD_PENALTY * Math.min(extraWords.length, MAX_PENALIZED_WORDS);
}

/** Scores the leading terms that spell the start of the name when spaces are ignored. */
function scoreJoinedWords(nameWords: string[], terms: SearchTerm[]): number {
  let remainder = nameWords.join('');
  let score = 0;
  for (const { equivalents } of terms) {
    const lengths = equivalents.filter(word => remainder.startsWith(word)).map(word => word.length);
    if (lengths.length === 0) {
      break;
    }
    remainder = remainder.slice(Math.max(...lengths));
    score += MATCH_SCORES.joined;
  }
  return score;
}

/** Null when the terms do not match the place's name. */
function scorePlace(place: Place, terms: SearchTerm[], near?: LatLon): number | null {
  const nameWords = toSearchWords(place.name);
  const textScore = Math.max(
    scoreSeparateWords(place, nameWords, terms),
    scoreJoinedWords(nameWords, terms),
  );
  if (textScore === 0) {
    return null;
  }
  const kindBonus = KIND_BONUSES[place.kind] ?? 0;
  const distanceKm = near ? getDistanceM(near, place) / 1000 : 0;
  return textScore + kindBonus - DISTANCE_PENALTY * Math.log10(1 + distanceKm);
}

/** The map can hold one place several times, such as each carriageway of a bridge. */
function isSamePlace(first: Place, second: Place): boolean {
  return (
    first.name === second.name &&
    first.kind === second.kind &&
    getDistanceM(first, second) <= SAME_PLACE_DISTANCE_M
  );
}

/** Returns the distinct candidates that match by name, best first. */
export function rankPlaces(candidates: Place[], terms: SearchTerm[], near?: LatLon): Place[] {
  const ranked = candidates
    .flatMap(place => {
      const score = scorePlace(place, terms, near);
      return score === null ? [] : { place, score };
    })
    .sort((a, b) => b.score - a.score || a.place.name.localeCompare(b.place.name))
    .map(({ place }) => place);
  return ranked.filter(
    (place, index) => ranked.findIndex(other => isSamePlace(place, other)) === index,
  );
}
