import type { LatLon, Place, Region } from '@spanwise/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/connection.ts';
import { places } from '../db/schema/gazetteer.ts';
import { getAllWords, type SearchTerm } from './searchTerms.ts';
import { joinWords, toLocalityToken } from './searchWords.ts';
import { startsWith } from './startsWith.ts';

/** Bounds the work for a query such as "road", which matches a large part of the table. */
const MAX_SCANNED_PARTIAL_MATCHES = 1000;
const MAX_SCANNED_NAME_MATCHES = 20_000;
const MAX_CANDIDATES_PER_CONDITION = 40;
const SHORT_PREFIX = /^\D{1,2}$/;

export interface SearchScope {
  region: Region;
  near?: LatLon;
}

export type PlaceCategory = 'addresses' | 'names';

function getNameTokens(term: SearchTerm): string[] {
  return [...new Set([...term.equivalents, ...term.completions])];
}

function getLooseTokens(term: SearchTerm): string[] {
  const words = getAllWords(term);
  return [...words, ...words.map(toLocalityToken)];
}

function toTokenParameters(tokenLists: string[][]): Record<string, string[]> {
  return Object.fromEntries(tokenLists.map((tokens, index) => [`tokens${index}`, tokens]));
}

/** The distance is null when the `lat` and `lon` parameters are, which leaves the order to the name. */
function selectMatches(queryable: Queryable, conditions: SQL[], scanLimit: number) {
  const matches = queryable
    .select()
    .from(places)
    .where(and(...conditions))
    .limit(scanLimit)
    .as('matches');
  const { name, kind, locality, lat, lon } = matches;
  const spaceCount = sql`length(${name}) - length(replace(${name}, ' ', ''))`;
  const near = sql`point(${sql.placeholder('lon')}, ${sql.placeholder('lat')})`;
  return queryable
    .select({ name, kind, locality, lat, lon })
    .from(matches)
    .orderBy(sql`${kind} <> 'locality'`, spaceCount, sql`point(${lon}, ${lat}) <-> ${near}`, name)
    .limit(MAX_CANDIDATES_PER_CONDITION);
}

function prepareStatements(queryable: Queryable, category: PlaceCategory, termCount: number) {
  const scope = [
    eq(places.region, sql.placeholder('region')),
    category === 'addresses' ? sql`${places.kind} = 'address'` : sql`${places.kind} <> 'address'`,
  ];
  const select = (conditions: SQL[], scanLimit = MAX_SCANNED_PARTIAL_MATCHES) =>
    selectMatches(queryable, [...scope, ...conditions], scanLimit);
  const hasName = sql`${places.searchName} = any(${sql.placeholder('names')})`;
  const hasPrefix = startsWith(places.searchName, sql.placeholder('prefix'));
  const hasTokens = Array.from(
    { length: termCount },
    (_, index) => sql`${places.tokens} && ${sql.placeholder(`tokens${index}`)}`,
  );
  const suffix = `${category}_${termCount}`;
  return {
    prefix: select([hasPrefix]).prepare(`prefix_matches_${suffix}`),
    exact: select([hasName], MAX_SCANNED_NAME_MATCHES).prepare(`exact_matches_${suffix}`),
    // Each condition has its own limit, so that loose matches cannot displace closer ones.
    close: union(
      select([hasName], MAX_SCANNED_NAME_MATCHES),
      select([hasPrefix]),
      select(hasTokens),
    ).prepare(`close_matches_${suffix}`),
    loose: select(hasTokens).prepare(`loose_matches_${suffix}`),
  };
}

/** Any other common name, such as "Sandy Creek", can begin a locality's name, which ranks higher. */
function isCommonStreetName(exactMatches: Place[]): boolean {
  return (
    exactMatches.length >= MAX_CANDIDATES_PER_CONDITION &&
    exactMatches.every(({ kind }) => kind === 'street' || kind === 'address')
  );
}

export function createCandidateSelector(queryable: Queryable) {
  const statementsByTermCount: Record<PlaceCategory, ReturnType<typeof prepareStatements>[]> = {
    addresses: [],
    names: [],
  };

  /** Returns places that match every term, unranked and possibly repeated. */
  return async function selectCandidates(
    { region, near }: SearchScope,
    terms: SearchTerm[],
    category: PlaceCategory,
  ): Promise<Place[]> {
    const prepared = statementsByTermCount[category];
    prepared[terms.length] ??= prepareStatements(queryable, category, terms.length);
    const statements = prepared[terms.length];
    const prefix = terms.map(term => term.word).join('');
    const parameters = { region, prefix, lat: near?.lat ?? null, lon: near?.lon ?? null };
    // One or two letters begin too many words, so they match only the start of a name.
    if (SHORT_PREFIX.test(prefix)) {
      return statements.prefix.execute(parameters);
    }

    // For a name as common as "Main Street", the other conditions would only read the same rows again.
    if (terms.length > 1) {
      const names = joinWords(terms.map(term => term.equivalents));
      const exactMatches = await statements.exact.execute({ ...parameters, names });
      if (isCommonStreetName(exactMatches)) {
        return exactMatches;
      }
    }

    const closeMatches = await statements.close.execute({
      ...parameters,
      ...toTokenParameters(terms.map(getNameTokens)),
      names: joinWords(terms.map(getAllWords)),
    });
    if (closeMatches.length >= MAX_CANDIDATES_PER_CONDITION) {
      return closeMatches;
    }
    const looseMatches = await statements.loose.execute({
      ...parameters,
      ...toTokenParameters(terms.map(getLooseTokens)),
    });
    return [...closeMatches, ...looseMatches];
  };
}
