/** Plans a trip on a drawn map, through the real import and the real planner. */
import { decodePolyline, getDistanceM } from '@spanwise/core';
import { RoutePlanner } from '../../src/planning/index.ts';
import { RestrictionCatalog } from '../../src/restrictions/index.ts';
import { importDrawnMap } from './drawnMap.ts';
import { createSource, createUpdate, FLEET_ID, HPMV_PERMIT, RIGID_TRUCK } from './restrictedMap.ts';

const NODE_TOLERANCE_M = 1.2;

export function createTripTerms({ vehicle, permit, networks, ...terms } = {}) {
  const fullPermit = {
    ...HPMV_PERMIT,
    fleetId: FLEET_ID,
    region: terms.region ?? 'NZ',
    validFrom: '2030-03-01',
    validTo: '2030-03-31',
    speedLimitKmh: null,
    ...permit,
  };
  return {
    vehicle: { id: 'vehicle', type: 'truck', ...RIGID_TRUCK, ...vehicle },
    permit: fullPermit,
    networks: networks ?? fullPermit.networks,
    nowMs: terms.nowMs ?? Date.parse('2030-03-10T00:00:00Z'),
    timeZone: terms.timeZone ?? 'Pacific/Auckland',
    importedAt: '2030-01-01T00:00:00.000Z',
  };
}

/** The letters of the map nodes that `polyline` passes, in order. */
export function getPath({ points }, polyline) {
  const nodeNames = Object.keys(points).filter(name => !/\d/.test(name));
  return decodePolyline(polyline)
    .map(point => nodeNames.find(name => getDistanceM(point, points[name]) < NODE_TOLERANCE_M))
    .filter((name, index, names) => name !== names[index - 1])
    .join('');
}

/** Every way is on the permit's network, unless the scenario has `segments` or `sources`. */
export async function createScenario(scenario) {
  const map = await importDrawnMap(scenario);
  const { structures, sources = [] } = scenario;
  const defaultSegments = scenario.sources ? [] : listSegments(...Object.keys(scenario.ways));
  const segments = scenario.segments ?? defaultSegments;
  const catalog = new RestrictionCatalog(map.graph);
  catalog.setNetworkSources(sources.map(source => createSource(map, source)));
  catalog.updateFleet(FLEET_ID, createUpdate(map, { isFullSnapshot: true, structures, segments }));
  const planner = new RoutePlanner(map.graph, catalog);
  return { map, catalog, planner, terms: createTripTerms(scenario) };
}

export function listSegments(...lines) {
  return lines.map(along => ({ along }));
}

/** The trip runs from point 1 to point 2, unless the scenario has `origin` or `destination`. */
export async function planTrip(scenario) {
  const context = await createScenario(scenario);
  const { map, planner, terms } = context;
  const { origin = 1, destination = 2, via, headingDeg } = scenario;
  const response = planner.calculateRoutes(terms, {
    origin: { ...map.points[origin], headingDeg },
    destination: map.points[destination],
    via: map.points[via],
  });
  const violations =
    response.noRoute?.violations ?? response.hiddenRoutes.flatMap(route => route.violations);
  const [route] = response.routes;
  return {
    ...context,
    ...response,
    route,
    paths: response.routes.map(({ polyline }) => getPath(map, polyline)),
    violations,
    brokenRules: [...new Set(violations.map(({ rule }) => rule))].sort(),
    blockingIds: response.blockingStructures.map(({ id }) => id).sort(),
    severities: route?.warnings.map(({ severity }) => severity),
  };
}

export async function planPaths(scenario) {
  return (await planTrip(scenario)).paths;
}
