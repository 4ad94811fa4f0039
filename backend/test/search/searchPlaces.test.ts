import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { applyMigrations, createDatabase } from '../../src/db/connection.ts';
import { replaceGazetteer } from '../../src/search/replaceGazetteer.ts';
import { createPlaceSearch, SEARCH_SESSION_SETTINGS } from '../../src/search/searchPlaces.ts';
import { createTestDatabase } from '../support/database.ts';

const createPlace = (name: string, kind: string, locality: string | null, lat = -38) => ({
  name,
  kind,
  locality,
  lat,
  lon: 175,
});

const PLACES = [
  createPlace('Ōtāhuhu', 'locality', null),
  createPlace('Ngāruawāhia', 'locality', null),
  createPlace('Cambridge', 'locality', null),
  createPlace('Cambridge Road', 'street', 'Hillcrest'),
  createPlace('Victoria Street', 'street', 'Whitiora', -37),
  createPlace('Victoria Street', 'street', 'Cambridge', -39),
  createPlace('Victoria Street West', 'street', 'Ōtāhuhu'),
  createPlace('Victoria Road', 'street', 'Hillcrest'),
  createPlace('12 Victoria Street', 'address', 'Whitiora'),
  createPlace('120 Victoria Street', 'address', 'Whitiora'),
  createPlace("Saint Mary's Terrace", 'street', 'Whitiora'),
  createPlace('Mt Eden Quarry', 'site', null),
  createPlace('Te Rapa Road', 'street', null),
  createPlace('Peachgrove Road', 'street', null),
  createPlace('Peach Grove Orchard', 'site', null),
  createPlace('Mill Street Bakery', 'site', 'Hillcrest'),
  createPlace('High Street', 'street', null),
  createPlace('Hill Street', 'street', null),
  createPlace('Mill Street', 'street', null),
  createPlace('State Highway 23', 'street', null),
  createPlace('I 695', 'street', null),
  createPlace('MD 26', 'street', null),
  createPlace('Route Cafe', 'site', null),
  createPlace('Køge Depot', 'site', null),
  createPlace('Fifth Avenue', 'street', null),
  createPlace('Hill Motors', 'site', null),
  createPlace('Hill Motors', 'site', null, -38.0005),
  ...Array.from({ length: 50 }, (_, index) =>
    createPlace('Queen Street', 'street', null, -40 - index / 10),
  ),
  ...Array.from({ length: 50 }, (_, index) =>
    createPlace('Sandy Creek', 'site', null, -40 - index / 10),
  ),
  createPlace('Sandy Creek North', 'locality', null),
];

let testDatabase;
let database;
let searchPlaces;
beforeAll(async () => {
  testDatabase = await createTestDatabase();
  await applyMigrations(testDatabase.url);
  database = createDatabase(testDatabase.url, {}, SEARCH_SESSION_SETTINGS);
  searchPlaces = createPlaceSearch(database);
  await replaceGazetteer(database, 'NZ', PLACES);
  await replaceGazetteer(database, 'AU', [createPlace('Wagga Wagga', 'locality', null)]);
});
afterAll(async () => {
  await database.$client.end();
  await testDatabase.drop();
});

const runSearch = (query: string, near?) => searchPlaces({ region: 'NZ', near }, query);

describe('the first result', () => {
  it.each([
    ['otahuhu', 'Ōtāhuhu'],
    ['otahuu', 'Ōtāhuhu'],
    ['Ngaaruawaahia', 'Ngāruawāhia'],
    ['naruawahea', 'Ngāruawāhia'],
    ['cambridge', 'Cambridge'],
    ['camb', 'Cambridge'],
    ['ca', 'Cambridge'],
    ['k', 'Køge Depot'],
    ['cambridge rd', 'Cambridge Road'],
    ['VICTORIA ST.', 'Victoria Street'],
    ['victoria stre', 'Victoria Street'],
    ['vicotria stret', 'Victoria Street'],
    ['victoria st w', 'Victoria Street West'],
    ['hgih street', 'High Street'],
    ['mill st', 'Mill Street'],
    ['st marys tce', "Saint Mary's Terrace"],
    ['mount eden', 'Mt Eden Quarry'],
    ['terapa rd', 'Te Rapa Road'],
    ['terapa', 'Te Rapa Road'],
    ['peach grove road', 'Peachgrove Road'],
    ['SH23', 'State Highway 23'],
    ['I-695', 'I 695'],
    ['i695', 'I 695'],
    ['interstate 695', 'I 695'],
    ['Route 26', 'MD 26'],
    ['5th ave', 'Fifth Avenue'],
    ['hill', 'Hill Street'],
    ['Mill Street, Hillcrest', 'Mill Street'],
    ['mill street bakery hillcrest', 'Mill Street Bakery'],
    ['Level 5, 120 Victoria St', '120 Victoria Street'],
    ['12 victoria st', '12 Victoria Street'],
    ['Unit 3/120 Victoria Street', '120 Victoria Street'],
    ['12 Victoria Street, Whitiora, Hamilton 3200, New Zealand', '12 Victoria Street'],
    ['999 Victoria Street', 'Victoria Street'],
  ])('for %j is %j', async (query, expectedName) => {
    expect((await runSearch(query))[0]?.name).toBe(expectedName);
  });

  it('is in the locality that the query names', async () => {
    const [place] = await runSearch('victoria st cambridge', { lat: -37, lon: 175 });
    expect(place).toMatchObject({ name: 'Victoria Street', locality: 'Cambridge' });
  });

  it('is the nearest of a name that more places have than a query selects', async () => {
    expect((await runSearch('queen st', { lat: -44.9, lon: 175 }))[0].lat).toBe(-44.9);
  });

  it('is a nearby locality with a longer name when many distant sites have the exact name', async () => {
    const [place] = await runSearch('sandy creek', { lat: -38, lon: 175 });
    expect(place.name).toBe('Sandy Creek North');
  });

  it.each([-37, -39])('is the nearer of two equal names from latitude %i', async lat => {
    expect((await runSearch('victoria street', { lat, lon: 175 }))[0].lat).toBe(lat);
  });
});

describe('coordinates', () => {
  it.each([
    '-37.7875, 175.2825',
    '−37.7875 175.2825',
    '(175.2825, -37.7875)',
    '37.7875° S, 175.2825° E',
    `37°47'15"S 175°16'57"E`,
    'geo:-37.7875,175.2825?z=15',
  ])('are read from %j', async query => {
    expect(await runSearch(query)).toMatchObject([
      { kind: 'coordinates', name: '-37.78750, 175.28250' },
    ]);
  });
});

describe('the results', () => {
  it('list a place once when the map has it twice', async () => {
    const names = (await runSearch('hill motors')).map(place => place.name);
    expect(names).toEqual(['Hill Motors']);
  });

  it('have no address without a house number', async () => {
    const kinds = (await runSearch('victoria')).map(place => place.kind);
    expect(new Set(kinds)).toEqual(new Set(['street']));
  });

  it('come from the gazetteer as it is after an import', async () => {
    const searchAustralia = () => searchPlaces({ region: 'AU' }, 'dubbo');
    expect(await searchAustralia()).toEqual([]);
    await replaceGazetteer(database, 'AU', [
      createPlace('Wagga Wagga', 'locality', null),
      createPlace('Dubbo', 'locality', null),
    ]);
    expect(await searchAustralia()).toMatchObject([{ name: 'Dubbo' }]);
  });

  it.each([
    '',
    '%',
    "'; drop table places; --",
    '\\',
    '{"}',
    'zzyzx street',
    'wagga',
    '95.0, 200.0',
  ])('are empty for %j', async query => {
    expect(await runSearch(query)).toEqual([]);
  });
});

describe('the search pool', () => {
  it('applies the session settings to each connection', async () => {
    const results = await Promise.all(
      [1, 2, 3].map(() => database.$client.query('show plan_cache_mode')),
    );
    expect(results.map(({ rows }) => rows[0].plan_cache_mode)).toEqual(
      Array(3).fill('force_generic_plan'),
    );
  });
});
