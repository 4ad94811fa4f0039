import type { Place, Region } from '@spanwise/core';
import { eq, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/connection.ts';
import { places, placeWords } from '../db/schema/gazetteer.ts';
import { toLocalityToken, toSearchWords } from './searchWords.ts';

const BATCH_SIZE = 20_000;

/** `rows` are keyed by SQL column name. One JSON parameter is much faster than a VALUES list. */
async function insertRows(transaction: Queryable, table: PgTable, rows: Iterable<object>) {
  const insertBatch = (batch: object[]) =>
    transaction.execute(
      sql`insert into ${table}
        select * from json_populate_recordset(null::${table}, ${JSON.stringify(batch)})`,
    );
  let batch = [];
  for (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_SIZE) {
      await insertBatch(batch);
      batch = [];
    }
  }
  await insertBatch(batch);
}

/** Also counts each word in `placeCounts`. */
function* generatePlaceRows(
  region: Region,
  regionPlaces: Iterable<Place>,
  placeCounts: Map<string, number>,
) {
  for (const place of regionPlaces) {
    const nameWords = toSearchWords(place.name);
    const localityWords = toSearchWords(place.locality ?? '');
    for (const word of [...nameWords, ...localityWords]) {
      placeCounts.set(word, (placeCounts.get(word) ?? 0) + 1);
    }
    const tokens = [...nameWords, ...localityWords.map(toLocalityToken)];
    yield { ...place, region, search_name: nameWords.join(''), tokens };
  }
}

export async function replaceGazetteer(
  transaction: Queryable,
  region: Region,
  regionPlaces: Iterable<Place>,
): Promise<void> {
  await transaction.delete(places).where(eq(places.region, region));
  await transaction.delete(placeWords).where(eq(placeWords.region, region));
  const placeCounts = new Map<string, number>();
  await insertRows(transaction, places, generatePlaceRows(region, regionPlaces, placeCounts));
  const wordRows = [...placeCounts].map(([word, count]) => ({ region, word, place_count: count }));
  await insertRows(transaction, placeWords, wordRows);
}

/** Merges the GIN pending lists and updates statistics. Until then, searches are slower. */
export async function vacuumGazetteer(connection: Queryable): Promise<void> {
  await connection.execute(sql`vacuum analyze ${places}, ${placeWords}`);
}
