// Builds routes on a plane whose coordinates are meters east and north of a fixed point.
import {
  decodePolyline,
  encodePolyline,
  getPointAtOffset,
  getWarnings,
  measureLine,
  offsetPoint,
} from '@spanwise/core';
import { ORIGIN } from '../../../standIns/fleetFixtures';
import { route as fixtureRoute } from '../../../standIns/routeFixtures';

const VEHICLE = { heightM: 4.5, grossMassT: 50 };

export function toPoint([eastM, northM]) {
  return offsetPoint(ORIGIN, eastM, northM);
}

export function createManeuver(distanceFromStartM, overrides = {}) {
  return {
    type: 'turn',
    direction: 'left',
    distanceFromStartM,
    drivingSide: 'left',
    roadName: 'Quarry Road',
    roadNumber: null,
    ...overrides,
  };
}

export function createCondition(overrides = {}) {
  return {
    structureId: 'bridge',
    speedLimitKmh: 10,
    laneRule: 'centre',
    pilotRequired: false,
    note: null,
    ...overrides,
  };
}

export function createStructure(startM, overrides = {}) {
  return {
    id: `structure-${startM}`,
    name: 'Mill Bridge',
    kind: 'bridge',
    source: 'fleet',
    level: 'on',
    startM,
    endM: startM + 50,
    maxHeightM: null,
    maxMassT: null,
    riskLevel: 'none',
    restricted: false,
    condition: null,
    ...overrides,
  };
}

/** By default, a straight road of 5 km to the east. */
export function createRoute({
  path = [
    [0, 0],
    [5000, 0],
  ],
  turns = [],
  structures = [],
  ...overrides
} = {}) {
  const polyline = encodePolyline(path.map(toPoint));
  const line = measureLine(decodePolyline(polyline));
  const distanceM = Math.round(line.lengthM);
  const locatedStructures = structures.map(structure => ({
    ...getPointAtOffset(line, structure.startM),
    ...structure,
  }));
  return {
    ...fixtureRoute,
    origin: line.points[0],
    destination: line.points.at(-1),
    polyline,
    distanceM,
    durationS: Math.round(distanceM / 20),
    structures: locatedStructures,
    structureIds: structures.map(structure => structure.id),
    warnings: getWarnings({ structures: locatedStructures }, VEHICLE, 'NZ'),
    maneuvers: [
      createManeuver(0, { type: 'depart', direction: 'straight', roadName: 'Main Road' }),
      ...turns,
      createManeuver(distanceM, { type: 'arrive', direction: 'straight', roadName: null }),
    ],
    speedLimits: [{ startM: 0, limitKmh: 80 }],
    ...overrides,
  };
}

export function createViolation(startM, overrides = {}) {
  return {
    rule: 'excluded',
    name: 'Gorge Bridge',
    structureId: 'gorge-bridge',
    ...toPoint([startM, 0]),
    startM,
    limitValue: null,
    vehicleValue: null,
    ...overrides,
  };
}

/** The structure is at the first point of `closedPath`, which is drawn in the closed direction. */
export function createClosedStructure(closedPath, id = 'low-overpass') {
  return {
    id,
    name: 'Low Overpass',
    kind: 'overpass',
    ...toPoint(closedPath[0]),
    violations: [
      createViolation(0, {
        rule: 'height',
        name: 'Low Overpass',
        limitValue: 3.9,
        vehicleValue: 4.5,
      }),
    ],
    polylines: [encodePolyline(closedPath.map(toPoint))],
  };
}
