import { getDistanceM, type LatLon, type Place } from '@spanwise/core';
import type { SearchTerm } from './searchTerms.ts';
import { toSearchWords } from './searchWords.ts';

const MATCH_SCORES = { equivalent: 1, prefix: 0.8, correction: 0.6 };
const LOCALITY_MATCH_FACTOR = 0.7;
/** For each word of a name that the query lacks. */
const EXTRA_WORD_PENALTY = 0.06;
const FIRST_WORD_BONUS = 0.05;
const LOCALITY_KIND_BONUS = 0.12;
/** For each tenfold increase in distance. Small, so that distance orders only similar matches. */
const DISTANCE_PENALTY = 0.04;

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

/** Null when the terms match only the place's locality. */
function scorePlace(place: Place, terms: SearchTerm[], near?: LatLon): number | null {
  const nameWords = toSearchWords(place.name);
  const localityWords = toSearchWords(place.locality ?? '');
  const extraWords = nameWords.filter(word => terms.every(term => scoreWord(term, word) === 0));
  if (extraWords.length === nameWords.length) {
    return null;
  }
  let score = -EXTRA_WORD_PENALTY * extraWords.length;
  for (const term of terms) {
    const localityScore = LOCALITY_MATCH_FACTOR * scoreTerm(term, localityWords);
    score += Math.max(scoreTerm(term, nameWords), localityScore);
  }
  score += FIRST_WORD_BONUS * scoreWord(terms[0], nameWords[0]);
  score += place.kind === 'locality' ? LOCALITY_KIND_BONUS : 0;
  score -= near ? DISTANCE_PENALTY * Math.log10(1 + getDistanceM(near, place) / 1000) : 0;
  return score;
}

/** Returns the candidates that match by name, best first. */
export function rankPlaces(candidates: Place[], terms: SearchTerm[], near?: LatLon): Place[] {
  return candidates
    .flatMap(place => {
      const score = scorePlace(place, terms, near);
      return score === null ? [] : { place, score };
    })
    .sort((a, b) => b.score - a.score || a.place.name.localeCompare(b.place.name))
    .map(({ place }) => place);
}
