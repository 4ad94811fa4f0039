import type { Place, Region } from '@spanwise/core';
import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const places = pgTable(
  'places',
  {
    region: text().$type<Region>().notNull(),
    name: text().notNull(),
    kind: text().$type<Place['kind']>().notNull(),
    locality: text(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    /** The search words of `name` without spaces, so that "Terapa" matches "Te Rapa". */
    searchName: text().notNull(),
    /** The search words of `name`, and the locality tokens of `locality`. */
    tokens: text().array().notNull(),
  },
  // Addresses outnumber all other places and match only with a house number, so they are apart.
  table => [
    index('places_search_name').on(table.searchName.op('text_pattern_ops')),
    index('places_tokens')
      .using('gin', table.tokens)
      .where(sql`${table.kind} <> 'address'`),
    index('places_address_tokens')
      .using('gin', table.tokens)
      .where(sql`${table.kind} = 'address'`),
  ],
);

/** The vocabulary of `places`. Typos and prefixes are resolved here, where there are far fewer rows. */
export const placeWords = pgTable(
  'place_words',
  {
    region: text().$type<Region>().notNull(),
    word: text().notNull(),
    placeCount: integer().notNull(),
  },
  table => [
    index('place_words_word').on(table.word.op('text_pattern_ops'), table.region, table.placeCount),
    // On an expression, because the planner would also use a plain trigram index for equality.
    index('place_words_trigrams').using('gin', sql`lower(${table.word}) gin_trgm_ops`),
  ],
);
