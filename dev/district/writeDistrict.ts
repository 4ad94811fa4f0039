import { offsetPoint, type LatLon } from '@spanwise/core';
import { writeOsmPbf, type OsmNode } from '../osm/writeOsmPbf';
import { addJunctions, removeIsolatedStreets } from './junctions';
import {
  COAST,
  DISTRICT_ORIGIN,
  FORESTS,
  ISLAND,
  RIVER,
  ROUNDABOUTS_KM,
  SITES,
  SUBURBS,
} from './layout';
import {
  createArterials,
  createMotorway,
  createRailway,
  createRoundabouts,
  ROUNDABOUT_RADIUS_M,
} from './mainRoads';
import {
  createRing,
  fromKilometers,
  getCentroid,
  getPointKey,
  isNearAny,
  offsetCurve,
  splitLine,
  type Line,
  type Point,
  type Tags,
} from './plane';
import { createStreets } from './streets';

const RIVER_HALF_WIDTH_M = 65;
const SEA_EAST_EDGE_M = 60_000;

export function toLatLon([x, y]: Point): LatLon {
  return offsetPoint(DISTRICT_ORIGIN, x, y);
}

function createTransportLines(): Line[] {
  const arterials = createArterials();
  const lines = addJunctions([
    ...arterials,
    ...createRoundabouts(),
    ...createRailway(),
    ...createStreets(),
  ]);
  const roundaboutCenters = ROUNDABOUTS_KM.map(fromKilometers);
  const clippedLines = lines.flatMap(line =>
    splitLine(line, midpoint =>
      isNearAny(midpoint, roundaboutCenters, ROUNDABOUT_RADIUS_M - 0.25) ? null : {},
    ),
  );
  return [...removeIsolatedStreets(clippedLines), ...createMotorway(arterials)];
}

function createAreas(): Line[] {
  const riverBanks = [
    ...offsetCurve(RIVER, RIVER_HALF_WIDTH_M),
    ...offsetCurve(RIVER.toReversed(), RIVER_HALF_WIDTH_M),
  ];
  const sea: Point[] = [
    ...COAST,
    [SEA_EAST_EDGE_M, COAST[COAST.length - 1][1]],
    [SEA_EAST_EDGE_M, COAST[0][1]],
  ];
  return [
    ...SUBURBS.map(({ outline }) => ({ points: outline, tags: { landuse: 'residential' } })),
    ...FORESTS.map(points => ({ points, tags: { natural: 'wood' } })),
    { points: [...riverBanks, riverBanks[0]], tags: { natural: 'water' } },
    { points: [...sea, sea[0]], tags: { natural: 'water' } },
    {
      points: createRing(fromKilometers(ISLAND.centerKm), ISLAND.radiusM, 0.08),
      tags: { place: 'islet' },
    },
    { points: RIVER, tags: { waterway: 'river', name: 'Kestrel River' } },
  ];
}

function findLevelCrossings(lines: Line[]): Point[] {
  const railKeys = new Set(
    lines.filter(line => line.tags.railway).flatMap(line => line.points.map(getPointKey)),
  );
  return lines
    .filter(line => line.tags.highway)
    .flatMap(line => line.points.filter(point => railKeys.has(getPointKey(point))));
}

/** Writes the demo district as an OpenStreetMap extract. The output is deterministic. */
export async function writeDistrict(outputPath: string) {
  const nodesByKey = new Map<string, OsmNode>();

  function addNode(point: Point, tags?: Tags): number {
    const key = getPointKey(point);
    const node = nodesByKey.get(key) ?? { id: nodesByKey.size + 1, ...toLatLon(point), tags };
    nodesByKey.set(key, node);
    return node.id;
  }

  const lines = [...createTransportLines(), ...createAreas()];
  findLevelCrossings(lines).forEach(point => addNode(point, { railway: 'level_crossing' }));
  SUBURBS.forEach(({ name, outline }) => addNode(getCentroid(outline), { place: 'suburb', name }));
  SITES.forEach(({ name, positionKm, tags }) =>
    addNode(fromKilometers(positionKm), { ...tags, name }),
  );
  const ways = lines.map(({ points, tags }, index) => ({
    id: index + 1,
    nodeIds: points.map(point => addNode(point)),
    tags,
  }));
  await writeOsmPbf(outputPath, { nodes: [...nodesByKey.values()], ways });
}
