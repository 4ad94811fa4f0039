import type { LatLon, Place, Region } from '@spanwise/core';
import { and, arrayOverlaps, eq, like, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/connection.ts';
import { isAnyOf } from '../db/recordStore.ts';
import { places } from '../db/schema/gazetteer.ts';
import type { SearchTerm } from './searchTerms.ts';
import { toLocalityToken } from './searchWords.ts';

/** Bounds the work for a query such as "road", which matches a large part of the table. */
const MAX_SCANNED_TOKEN_MATCHES = 1000;
const MAX_SCANNED_NAME_MATCHES = 20_000;
const MAX_CANDIDATES_PER_CONDITION = 40;
const MAX_NAME_SPELLINGS = 60;
const MAX_SHORT_PREFIX_LENGTH = 2;

export interface SearchScope {
  region: Region;
  near?: LatLon;
}

function getAllWords(term: SearchTerm): string[] {
  return [...new Set([...term.equivalents, ...term.completions, ...term.corrections])];
}

/** Whole names that the terms can spell, the likeliest first. */
function getNameSpellings([firstTerm, ...otherTerms]: SearchTerm[]): string[] {
  let spellings = getAllWords(firstTerm);
  for (const words of otherTerms.map(getAllWords)) {
    spellings = spellings
      .flatMap(spelling => words.map(word => `${spelling} ${word}`))
      .slice(0, MAX_NAME_SPELLINGS);
  }
  return spellings;
}

function matchInName(term: SearchTerm): SQL {
  return arrayOverlaps(places.tokens, [...term.equivalents, ...term.completions]);
}

function matchLoosely(term: SearchTerm): SQL {
  const words = getAllWords(term);
  return arrayOverlaps(places.tokens, [...words, ...words.map(toLocalityToken)]);
}

function selectMatches(queryable: Queryable, conditions: SQL[], scanLimit: number, near?: LatLon) {
  const matches = queryable
    .select()
    .from(places)
    .where(and(...conditions))
    .limit(scanLimit)
    .as('matches');
  const { name, kind, locality, lat, lon, searchName } = matches;
  const spaceCount = sql`length(${searchName}) - length(replace(${searchName}, ' ', ''))`;
  const tiebreaker = near ? sql`point(${lon}, ${lat}) <-> point(${near.lon}, ${near.lat})` : name;
  return queryable
    .select({ name, kind, locality, lat, lon })
    .from(matches)
    .orderBy(sql`${kind} <> 'locality'`, spaceCount, tiebreaker)
    .limit(MAX_CANDIDATES_PER_CONDITION);
}

/** Returns places that match every term, unranked. */
export async function selectCandidates(
  queryable: Queryable,
  { region, near }: SearchScope,
  terms: SearchTerm[],
  category: 'addresses' | 'names',
): Promise<Place[]> {
  const scope = [
    eq(places.region, region),
    category === 'addresses' ? sql`${places.kind} = 'address'` : sql`${places.kind} <> 'address'`,
  ];
  const select = (conditions: SQL[], scanLimit: number) =>
    selectMatches(queryable, [...scope, ...conditions], scanLimit, near);
  const spellings = getNameSpellings(terms);
  // One or two letters begin too many words, so they match only the start of a name.
  const isShortPrefix = terms[0].isPrefix && terms[0].word.length <= MAX_SHORT_PREFIX_LENGTH;
  const partialMatch = isShortPrefix
    ? [like(places.searchName, `${terms[0].word}%`)]
    : terms.map(matchInName);

  // Each condition has its own limit, so that loose matches cannot displace closer ones.
  const closeMatches = await union(
    select([isAnyOf(places.searchName, spellings)], MAX_SCANNED_NAME_MATCHES),
    select(partialMatch, MAX_SCANNED_TOKEN_MATCHES),
  );
  if (isShortPrefix || closeMatches.length >= MAX_CANDIDATES_PER_CONDITION) {
    return closeMatches;
  }
  const looseMatches = await select(terms.map(matchLoosely), MAX_SCANNED_TOKEN_MATCHES);
  const matches = [...closeMatches, ...looseMatches];
  return [...new Map(matches.map(place => [JSON.stringify(place), place])).values()];
}
