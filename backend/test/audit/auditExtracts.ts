/** `npm run test:routes -- DIRECTORY`: audits random trips on every extract in a directory. */
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { interpolatePoint, REGION_RULES } from '@spanwise/core';
import { createRandom } from '../../../test/standIns/random.ts';
import { auditRoute } from './auditRoute.ts';
import { loadExtract } from './loadExtract.ts';
import {
  createRandomRecords,
  createRandomStops,
  createRandomTerms,
  loadRecords,
  pickItem,
  pickPosition,
} from './randomTrips.ts';

const TRIPS_PER_FLEET = 250;
const TRIPS_PER_VEHICLE = 10;
const MAIN_ROAD = /^(motorway|trunk|primary|secondary|tertiary)/;
const STREET = /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|service)/;
const MIN_STRUCTURE_SEGMENT_M = 10;

/** Positive on one side of the segment's line, and negative on the other. */
function getSide({ nodes: [start, end] }, point) {
  return (
    (end.lon - start.lon) * (point.lat - start.lat) -
    (end.lat - start.lat) * (point.lon - start.lon)
  );
}

/** The positions at which roads on the ground pass beneath a segment of a deck. */
function findPositionsBeneath(map, deck) {
  return map.findSegmentsNear(deck.nodes[0], 70).flatMap(segment => {
    const { bridge, tunnel, layer, highway } = segment.way.tags;
    const [startSide, endSide] = segment.nodes.map(node => getSide(deck, node));
    const isCrossing =
      startSide * endSide < 0 &&
      getSide(segment, deck.nodes[0]) * getSide(segment, deck.nodes[1]) < 0;
    if (!isCrossing || (bridge ?? tunnel ?? layer) !== undefined || !STREET.test(highway)) {
      return [];
    }
    const fraction = startSide / (startSide - endSide);
    return [
      { ...interpolatePoint(...segment.nodes, fraction), segment, fraction, isBeneathDeck: true },
    ];
  });
}

function createFleetRecords(random, { map, region }, streets) {
  const segments = streets.filter(segment => segment.lengthM >= MIN_STRUCTURE_SEGMENT_M);
  const decks = segments.filter(({ way }) => way.tags.bridge === 'yes');
  const pickPositions = (items, rate) =>
    items.filter(() => random() < rate).map(segment => pickPosition(random, [segment]));
  const ways = map.ways.filter(
    way => MAIN_ROAD.test(way.tags.highway) && !way.nodes.includes(undefined),
  );
  return createRandomRecords(random, map, {
    positions: [
      ...pickPositions(decks, Math.min(0.1, 100 / decks.length)),
      ...pickPositions(segments, 0.0005),
      ...decks.flatMap(deck => findPositionsBeneath(map, deck)).filter(() => random() < 0.1),
    ],
    waysByNetwork: { [REGION_RULES[region].networks[0]]: ways },
    limitRate: 0.001,
  });
}

/** Half of the stops are on main roads. The reach of a trip varies from a suburb to a region. */
function createTripStops(random, map, streets) {
  const center = pickItem(random, streets);
  const { lat, lon } = center.nodes[0];
  const reachDeg = pickItem(random, [0.01, 0.05, 0.2, 0.6]);
  const indexes = map.index.search(lon - reachDeg, lat - reachDeg, lon + reachDeg, lat + reachDeg);
  const sample = Array.from({ length: 100 }, () => map.segments[pickItem(random, indexes)]);
  const pools = [
    sample.filter(isStreet),
    sample.filter(({ way }) => MAIN_ROAD.test(way.tags.highway)),
  ];
  return createRandomStops(random, () =>
    pickPosition(random, [center, ...pickItem(random, pools)], random()),
  );
}

function isStreet({ way }) {
  return STREET.test(way.tags.highway) && way.tags.area !== 'yes';
}

function* generateTrips(random, extract) {
  const { map, region, catalog } = extract;
  const streets = map.segments.filter(isStreet);
  for (let revision = 1; ; revision++) {
    const records = createFleetRecords(random, extract, streets);
    loadRecords(catalog, records, region, revision);
    let terms;
    for (let index = 0; index < TRIPS_PER_FLEET; index++) {
      terms = index % TRIPS_PER_VEHICLE === 0 ? createRandomTerms(random, records, region) : terms;
      yield { records, terms, stops: createTripStops(random, map, streets) };
    }
  }
}

async function auditExtract(extractPath, tripCount, seed) {
  const extract = await loadExtract(extractPath);
  const { map, planner } = extract;
  const trips = generateTrips(createRandom(seed), extract);
  const totals = { trips: tripCount, routed: 0, routes: 0, violations: 0 };
  for (let index = 0; index < tripCount; index++) {
    const { records, terms, stops } = trips.next().value;
    const { routes } = planner.calculateRoutes(terms, stops);
    const recheckViolations =
      routes.length > 0 ? planner.checkRoute(terms, routes[0]).violations : [];
    const violations = [
      ...routes.flatMap(route => auditRoute({ map, records, ...terms, ...stops }, route)),
      ...recheckViolations.map(({ rule }) => `${rule} when checked again`),
    ];
    violations.forEach(violation => console.error(`${extractPath}, trip ${index}: ${violation}`));
    totals.routed += Math.sign(routes.length);
    totals.routes += routes.length;
    totals.violations += violations.length;
  }
  return totals;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { trips: { type: 'string', default: '10000' }, seed: { type: 'string', default: '1' } },
});
const [directory] = positionals;
const fileNames = directory
  ? (await readdir(directory)).filter(name => name.endsWith('.osm.pbf'))
  : [];
if (fileNames.length === 0 || !/^\d+$/.test(values.trips) || !/^\d+$/.test(values.seed)) {
  console.error('Usage: npm run test:routes -- [--trips N] [--seed N] DIRECTORY_OF_OSM_PBF_FILES');
  process.exit(2);
}
const totalsByFile = {};
for (const fileName of fileNames) {
  console.log(`Auditing ${fileName}`);
  const tripCount = Math.ceil(Number(values.trips) / fileNames.length);
  totalsByFile[fileName] = await auditExtract(
    join(directory, fileName),
    tripCount,
    Number(values.seed),
  );
}
console.table(totalsByFile);
process.exitCode = Object.values(totalsByFile).some(({ violations }) => violations > 0) ? 1 : 0;
