// Plans random trips on the real backend, each with a wrong turn along real roads.
import { join } from 'node:path';
import {
  decodePolyline,
  getBearingAtOffset,
  getDistanceM,
  getPointAtOffset,
  measureLine,
  projectOntoSegment,
  sliceLine,
} from '@spanwise/core';
import { randomLcg } from 'd3-random';
import { runRoadImport } from '../../../../backend/src/imports/roadImport';
import { startTestServer } from '../../../../backend/test/support/testServer';
import { selectMainRoads } from '../../../../dev/baseMap/readMapFeatures';
import { DEMO_MANAGER_EMAIL } from '../../../../dev/demoFleet/demoArea';
import { readExtractArea } from '../../../../dev/demoFleet/extractArea';
import { writeDistrict } from '../../../../dev/district/writeDistrict';
import { addDemoData } from '../../../../dev/stack/addDemoData';

const TRIP_RANGE_M = { min: 2000, max: 25_000 };
const MIN_WRONG_TURN_DISTANCE_M = 500;
const MAX_ATTEMPTS_PER_TRIP = 200;

/** Measures every segment, so that it does not depend on the index that guidance uses. */
export function getDistanceToLineM({ points }, point) {
  return Math.min(
    ...points.slice(1).map((end, index) => projectOntoSegment(point, points[index], end).distanceM),
  );
}

/** Gives every structure a warning: a permit condition, or else a high risk. */
async function createTripTerms(manager) {
  const structures = await manager.get('/structures');
  structures.sort((first, second) => first.lat - second.lat);
  for (const { id } of structures) {
    await manager.patch(`/structures/${id}`, { riskLevel: 'high', restricted: false });
  }
  const conditions = structures
    .filter((_, index) => index % 2 === 0)
    .map(({ id }) => ({
      structureId: id,
      speedLimitKmh: 10,
      laneRule: 'centre',
      pilotRequired: false,
    }));
  const permit = (await manager.get('/permits')).find(
    ({ excludedStructureIds }) => excludedStructureIds.length > 0,
  );
  await manager.patch(`/permits/${permit.id}`, { conditions, excludedStructureIds: [] });
  return { vehicleId: permit.vehicleId, permitId: permit.id, networks: permit.networks };
}

/** Returns null when the random points give no warned route, or no path that leaves it. */
async function planTrip(calculateRoute, pickPoint) {
  const [origin, destination] = [pickPoint(), pickPoint()];
  const distanceM = getDistanceM(origin, destination);
  const isInRange = distanceM >= TRIP_RANGE_M.min && distanceM <= TRIP_RANGE_M.max;
  const route = isInRange ? await calculateRoute(origin, destination) : null;
  if (!route?.warnings.length) {
    return null;
  }
  const line = measureLine(decodePolyline(route.polyline));
  const turnOffsetM = line.lengthM / 3;
  const turnOrigin = {
    ...getPointAtOffset(line, turnOffsetM),
    headingDeg: getBearingAtOffset(line, turnOffsetM),
  };
  const otherRoute = await calculateRoute(turnOrigin, pickPoint());
  if (!otherRoute) {
    return null;
  }
  const wrongPath = measureLine([
    ...sliceLine(line, 0, turnOffsetM),
    ...decodePolyline(otherRoute.polyline),
  ]);
  const leavesRoute = getDistanceToLineM(line, otherRoute.destination) >= MIN_WRONG_TURN_DISTANCE_M;
  const missesDestination = getDistanceToLineM(wrongPath, destination) >= MIN_WRONG_TURN_DISTANCE_M;
  return leavesRoute && missesDestination ? { route, line, wrongPath, turnOffsetM } : null;
}

async function planTripsInArea(manager, area, tripCount) {
  const terms = await createTripTerms(manager);
  const points = selectMainRoads(area.mapFeatures).flatMap(({ geometry }) =>
    geometry.coordinates.map(([lon, lat]) => ({ lat, lon })),
  );
  const random = randomLcg(tripCount);
  const pickPoint = () => points[Math.floor(random() * points.length)];
  const calculateRoute = async (origin, destination) =>
    (await manager.post('/routes/calculate', { ...terms, origin, destination })).routes.at(0);

  const trips = [];
  for (
    let attempt = 0;
    attempt < tripCount * MAX_ATTEMPTS_PER_TRIP && trips.length < tripCount;
    attempt++
  ) {
    const trip = await planTrip(calculateRoute, pickPoint);
    if (trip) {
      trips.push({ ...trip, seed: random() });
    }
  }
  return trips;
}

/** Uses the demo district when `extractPath` is undefined. */
export async function planTrips({ extractPath, region, tripCount }) {
  const server = await startTestServer({ US_CORRIDORS_ENABLED: 'true' });
  try {
    const storage = {
      databaseUrl: server.variables.DATABASE_URL,
      dataDirectory: server.variables.DATA_DIR,
    };
    const roadsPath = extractPath ?? join(storage.dataDirectory, 'district.osm.pbf');
    if (!extractPath) {
      await writeDistrict(roadsPath);
    }
    await runRoadImport(storage, { region, extractPath: roadsPath });
    const area = await readExtractArea(roadsPath, region);
    await addDemoData(area, storage);
    return await planTripsInArea(await server.signIn(DEMO_MANAGER_EMAIL), area, tripCount);
  } finally {
    await server.close();
  }
}
