import type { LatLon, Place, Region } from '@spanwise/core';
import { and, arrayOverlaps, eq, like, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/connection.ts';
import { isAnyOf } from '../db/recordStore.ts';
import { places } from '../db/schema/gazetteer.ts';
import { getAllWords, type SearchTerm } from './searchTerms.ts';
import { joinWords, toLocalityToken } from './searchWords.ts';

/** Bounds the work for a query such as "road", which matches a large part of the table. */
const MAX_SCANNED_PARTIAL_MATCHES = 1000;
const MAX_SCANNED_NAME_MATCHES = 20_000;
const MAX_CANDIDATES_PER_CONDITION = 40;
const SHORT_PREFIX = /^\D{1,2}$/;

export interface SearchScope {
  region: Region;
  near?: LatLon;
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
  const { name, kind, locality, lat, lon } = matches;
  const spaceCount = sql`length(${name}) - length(replace(${name}, ' ', ''))`;
  const tiebreaker = near ? sql`point(${lon}, ${lat}) <-> point(${near.lon}, ${near.lat})` : name;
  return queryable
    .select({ name, kind, locality, lat, lon })
    .from(matches)
    .orderBy(sql`${kind} <> 'locality'`, spaceCount, tiebreaker)
    .limit(MAX_CANDIDATES_PER_CONDITION);
}

/** Returns places that match every term, unranked and possibly repeated. */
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
  const typedName = terms.map(term => term.word).join('');
  const prefixMatches = select(
    [like(places.searchName, `${typedName}%`)],
    MAX_SCANNED_PARTIAL_MATCHES,
  );
  // One or two letters begin too many words, so they match only the start of a name.
  if (SHORT_PREFIX.test(typedName)) {
    return prefixMatches;
  }

  // Each condition has its own limit, so that loose matches cannot displace closer ones.
  const closeMatches = await union(
    select(
      [isAnyOf(places.searchName, joinWords(terms.map(getAllWords)))],
      MAX_SCANNED_NAME_MATCHES,
    ),
    prefixMatches,
    select(terms.map(matchInName), MAX_SCANNED_PARTIAL_MATCHES),
  );
  if (closeMatches.length >= MAX_CANDIDATES_PER_CONDITION) {
    return closeMatches;
  }
  return [...closeMatches, ...(await select(terms.map(matchLoosely), MAX_SCANNED_PARTIAL_MATCHES))];
}
