import type { Region } from '@spanwise/core';
import { and, desc, eq, like, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/connection.ts';
import { isAnyOf } from '../db/recordStore.ts';
import { placeWords } from '../db/schema/gazetteer.ts';
import { getSingleEdits, getSynonyms } from './searchWords.ts';

const MAX_COMPLETIONS = 30;
const MAX_CORRECTIONS = 12;
/** A shorter word is one edit from too many others, and a number has no spelling. */
const CORRECTABLE_WORD = /^[a-z]{3,30}$/;
const MIN_TRIGRAM_WORD_LENGTH = 6;

/** One word of a query, with the gazetteer's words that it can mean. */
export interface SearchTerm {
  word: string;
  /** The user may still be typing the last word. */
  isPrefix: boolean;
  /** The word and its synonyms. */
  equivalents: string[];
  completions: string[];
  corrections: string[];
}

export function getAllWords(term: SearchTerm): string[] {
  return [...new Set([...term.equivalents, ...term.completions, ...term.corrections])];
}

async function selectWords(
  queryable: Queryable,
  region: Region,
  { condition, order, limit }: { condition: SQL; order?: SQL; limit: number },
): Promise<string[]> {
  const rows = await queryable
    .select({ word: placeWords.word })
    .from(placeWords)
    .where(and(eq(placeWords.region, region), condition))
    .orderBy(order ?? desc(placeWords.placeCount), placeWords.word)
    .limit(limit);
  return rows.map(row => row.word);
}

async function selectCorrections(queryable: Queryable, region: Region, word: string) {
  const closeWords = await selectWords(queryable, region, {
    condition: isAnyOf(placeWords.word, [word, ...getSingleEdits(word)]),
    limit: MAX_CORRECTIONS,
  });
  if (closeWords.length > 0 || word.length < MIN_TRIGRAM_WORD_LENGTH) {
    return closeWords.filter(closeWord => closeWord !== word);
  }
  // Trigram similarity finds words with several typos, at a higher cost.
  return selectWords(queryable, region, {
    condition: sql`lower(${placeWords.word}) % ${word}`,
    order: sql`${placeWords.word} <-> ${word}`,
    limit: 3,
  });
}

export async function resolveSearchTerm(
  queryable: Queryable,
  region: Region,
  word: string,
  isPrefix: boolean,
): Promise<SearchTerm> {
  const synonyms = getSynonyms(word);
  const isCorrectable = synonyms.length === 0 && CORRECTABLE_WORD.test(word);
  const corrections = isCorrectable ? await selectCorrections(queryable, region, word) : [];
  // Search words have no punctuation, so `word` cannot hold a LIKE wildcard.
  const prefixFilter = { condition: like(placeWords.word, `${word}%`), limit: MAX_COMPLETIONS };
  return {
    word,
    isPrefix,
    equivalents: [word, ...synonyms],
    completions: isPrefix ? await selectWords(queryable, region, prefixFilter) : [],
    corrections: corrections.flatMap(correction => [correction, ...getSynonyms(correction)]),
  };
}
