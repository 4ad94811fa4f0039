import { beforeAll, describe, expect, it } from 'vitest';
import { createRandom } from '../../../test/standIns/random.ts';
import { RoutePlanner } from '../../src/planning/index.ts';
import { RestrictionCatalog } from '../../src/restrictions/index.ts';
import { importOsmData } from '../support/drawnMap.ts';
import { createTripTerms } from '../support/scenario.ts';
import { traceRoute } from './auditRoute.ts';
import { findOpenPaths } from './bruteForce.ts';
import { createRandomOsmData } from './randomMap.ts';
import { createRandomRecords, loadRecords, pickPosition } from './randomTrips.ts';
import { RawMap } from './RawMap.ts';

const MAP_COUNT = Number(process.env.RANDOM_MAP_COUNT ?? 20);
/** In these, a route's last junctions make less progress than they cost. */
const REGRESSION_SEEDS = [71, 332];
const TRIPS_PER_MAP = 5;
/** The length of primary road that costs as much as the sharpest turn on a grid. */
const MAX_TURN_COST_M = 350;

function sumLengthsM(moves) {
  return moves.reduce((sumM, move) => sumM + move.lengthM, 0);
}

function getOverlap(moves, otherMoves) {
  const sharedM = moves.reduce((sumM, { segment, isForward, lengthM }) => {
    const other = otherMoves.find(move => move.segment === segment && move.isForward === isForward);
    return sumM + Math.min(lengthM, other?.lengthM ?? 0);
  }, 0);
  return sharedM / Math.min(sumLengthsM(moves), sumLengthsM(otherMoves));
}

function hasLoop(moves) {
  return new Set(moves.map(move => move.endNode)).size < moves.length;
}

/** Every road is alike and approved, so that a cost is a length plus its turns. */
async function planUniformTrips(seed) {
  const random = createRandom(seed);
  const { nodes, ways } = createRandomOsmData(random);
  const data = {
    nodes: nodes.map(node => ({ ...node, tags: {} })),
    ways: ways.map(way => ({ ...way, tags: { highway: 'primary' } })),
  };
  const map = new RawMap(data);
  const records = createRandomRecords(random, map, {
    positions: [],
    waysByNetwork: { HPMV: map.ways },
    limitRate: 0,
  });
  const { graph } = await importOsmData(data);
  const catalog = new RestrictionCatalog(graph);
  loadRecords(catalog, records, 'NZ', 1);
  const planner = new RoutePlanner(graph, catalog);
  const terms = createTripTerms();
  return Array.from({ length: TRIPS_PER_MAP }, (_, index) => {
    const [origin, destination] = [1, 2].map(() => pickPosition(random, map.segments));
    const trip = { map, records, ...terms, origin, destination };
    const paths = planner.calculateRoutes(terms, trip).routes.map(route => traceRoute(trip, route));
    return { label: `seed ${seed}, trip ${index}`, trip, paths };
  });
}

describe('alternatives on random maps', () => {
  const outcomes = [];
  const listLabels = isFaulty => outcomes.filter(isFaulty).map(({ label }) => label);

  beforeAll(async () => {
    for (const seed of new Set([...Array(MAP_COUNT).keys(), ...REGRESSION_SEEDS])) {
      outcomes.push(...(await planUniformTrips(seed)));
    }
  });

  it('have no loop', () => {
    expect(listLabels(({ paths }) => paths.some(hasLoop))).toEqual([]);
  });

  it('share at most 75% with each earlier route', () => {
    const isNearCopy = (moves, index, paths) =>
      paths.slice(0, index).some(earlier => getOverlap(moves, earlier) > 0.751);
    expect(listLabels(({ paths }) => paths.some(isNearCopy))).toEqual([]);
  });

  it('are offered whenever brute force finds one that is certainly within the limits', () => {
    const qualifies = (moves, paths) =>
      sumLengthsM(moves) + MAX_TURN_COST_M * (moves.length - 1) <= 1.25 * sumLengthsM(paths[0]) &&
      !hasLoop(moves) &&
      paths.every(offered => getOverlap(moves, offered) < 0.74);
    const lacksAlternative = ({ trip, paths }) =>
      paths.length < 3 && [...findOpenPaths(trip)].some(moves => qualifies(moves, paths));
    expect(listLabels(lacksAlternative)).toEqual([]);
  });
});
