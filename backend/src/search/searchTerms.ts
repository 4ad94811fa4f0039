import type { Region } from '@spanwise/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/connection.ts';
import { placeWords } from '../db/schema/gazetteer.ts';
import { getSingleEdits, getSynonyms } from './searchWords.ts';
import { startsWith } from './startsWith.ts';

const MAX_COMPLETIONS = 30;
const MAX_CORRECTIONS = 12;
const MAX_SIMILAR_WORDS = 3;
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

function prepareWordQuery(
  queryable: Queryable,
  name: string,
  { condition, order, limit }: { condition: SQL; order?: SQL; limit: number },
) {
  const statement = queryable
    .select({ word: placeWords.word })
    .from(placeWords)
    .where(and(eq(placeWords.region, sql.placeholder('region')), condition))
    .orderBy(order ?? desc(placeWords.placeCount), placeWords.word)
    .limit(limit)
    .prepare(name);
  return async (region: Region, input: string | string[]) =>
    (await statement.execute({ region, input })).map(row => row.word);
}

export function createTermResolver(queryable: Queryable) {
  const input = sql.placeholder('input');
  const selectKnownWords = prepareWordQuery(queryable, 'known_words', {
    condition: sql`${placeWords.word} = any(${input})`,
    limit: MAX_CORRECTIONS,
  });
  const selectSimilarWords = prepareWordQuery(queryable, 'similar_words', {
    condition: sql`lower(${placeWords.word}) % ${input}`,
    order: sql`${placeWords.word} <-> ${input}`,
    limit: MAX_SIMILAR_WORDS,
  });
  const selectCompletions = prepareWordQuery(queryable, 'word_completions', {
    condition: startsWith(placeWords.word, input),
    limit: MAX_COMPLETIONS,
  });

  async function selectCorrections(region: Region, word: string): Promise<string[]> {
    const closeWords = await selectKnownWords(region, [word, ...getSingleEdits(word)]);
    if (closeWords.length > 0 || word.length < MIN_TRIGRAM_WORD_LENGTH) {
      return closeWords.filter(closeWord => closeWord !== word);
    }
    // Trigram similarity finds words with several typos, at a higher cost.
    return selectSimilarWords(region, word);
  }

  return async function resolveTerm(
    region: Region,
    word: string,
    isPrefix: boolean,
  ): Promise<SearchTerm> {
    const synonyms = getSynonyms(word);
    const isCorrectable = synonyms.length === 0 && CORRECTABLE_WORD.test(word);
    const corrections = isCorrectable ? await selectCorrections(region, word) : [];
    return {
      word,
      isPrefix,
      equivalents: [word, ...synonyms],
      completions: isPrefix ? await selectCompletions(region, word) : [],
      corrections: corrections.flatMap(correction => [correction, ...getSynonyms(correction)]),
    };
  };
}
