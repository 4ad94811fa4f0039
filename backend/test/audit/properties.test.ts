import { beforeAll, describe, expect, it } from 'vitest';
import { createRandom } from '../../../test/standIns/random.ts';
import { RoutePlanner } from '../../src/planning/index.ts';
import { RestrictionCatalog } from '../../src/restrictions/index.ts';
import { importOsmData } from '../support/drawnMap.ts';
import { auditRoute } from './auditRoute.ts';
import { isRouteRequired } from './bruteForce.ts';
import { createRandomOsmData } from './randomMap.ts';
import {
  createRandomRecords,
  createRandomStops,
  createRandomTerms,
  loadRecords,
  pickPosition,
} from './randomTrips.ts';
import { RawMap } from './RawMap.ts';

const MAP_COUNT = Number(process.env.RANDOM_MAP_COUNT ?? 100);
const TRIPS_PER_MAP = 15;

async function planRandomTrips(seed) {
  const random = createRandom(seed);
  const data = createRandomOsmData(random);
  const map = new RawMap(data);
  const pickStop = () => pickPosition(random, map.segments);
  const pickWays = rate => map.ways.filter(() => random() < rate);
  const records = createRandomRecords(random, map, {
    positions: Array.from({ length: 4 }, pickStop),
    waysByNetwork: { HPMV: pickWays(0.7), HEAVY_HAUL: pickWays(0.5) },
    limitRate: 0.04,
  });
  const { graph } = await importOsmData(data);
  const catalog = new RestrictionCatalog(graph);
  loadRecords(catalog, records, 'NZ', 1);
  const planner = new RoutePlanner(graph, catalog);
  return Array.from({ length: TRIPS_PER_MAP }, (_, index) => {
    const terms = createRandomTerms(random, records, 'NZ');
    const stops = createRandomStops(random, pickStop);
    const trip = { map, records, ...terms, ...stops };
    return {
      label: `seed ${seed}, trip ${index}`,
      trip,
      planner,
      terms,
      ...planner.calculateRoutes(terms, stops),
    };
  });
}

describe('trips on random maps', () => {
  const outcomes = [];
  const listLabels = isFaulty => outcomes.filter(isFaulty).map(({ label }) => label);

  beforeAll(async () => {
    for (let seed = 0; seed < MAP_COUNT; seed++) {
      outcomes.push(...(await planRandomTrips(seed)));
    }
  });

  it.each([undefined, 'blocked', 'network_share'])('often have the no-route cause %s', cause => {
    expect(listLabels(({ noRoute }) => noRoute?.cause === cause).length).toBeGreaterThan(
      outcomes.length / 50,
    );
  });

  it('never get a route that breaks a rule', () => {
    const violations = outcomes.flatMap(({ label, trip, routes }) =>
      routes.flatMap(route => auditRoute(trip, route)).map(violation => `${label}: ${violation}`),
    );
    expect(violations).toEqual([]);
  });

  it.each([
    ['maxheight', { vehicle: { heightM: 6.5 } }],
    ['structure', { vehicle: { grossMassT: 400 } }],
    ['network line', { vehicle: { dgClass: '3' } }],
    ['network share', { permit: { networks: [] } }],
  ])('fail the audit with "%s" when it is given %j', (reason, { vehicle, permit }) => {
    const violations = outcomes.flatMap(({ trip, routes }) => {
      const changed = {
        ...trip,
        vehicle: { ...trip.vehicle, ...vehicle },
        permit: { ...trip.permit, ...permit },
      };
      return routes.flatMap(route => auditRoute(changed, route));
    });
    expect(violations).toContainEqual(expect.stringContaining(reason));
  });

  it('get a route whenever brute force finds one', () => {
    expect(listLabels(({ trip, routes }) => routes.length === 0 && isRouteRequired(trip))).toEqual(
      [],
    );
  });

  it('name an obstacle whenever the structures alone prevent a route', () => {
    const isUnexplained = ({ trip, noRoute }) =>
      noRoute !== null &&
      noRoute.cause !== 'blocked' &&
      isRouteRequired({ ...trip, records: { ...trip.records, structuresByWay: new Map() } });
    expect(listLabels(isUnexplained)).toEqual([]);
  });

  it('get routes that pass when they are checked again', () => {
    const failsCheck = ({ planner, terms, routes }) =>
      routes.some(route => planner.checkRoute(terms, route).violations.length > 0);
    expect(listLabels(failsCheck)).toEqual([]);
  });
});
