import { basename } from 'node:path';
import {
  getDistanceM,
  getPointAtOffset,
  interpolatePoint,
  measureLine,
  type LatLon,
  type Region,
} from '@spanwise/core';
import { readMapFeatures, selectMainRoads, type RoadFeature } from '../baseMap/readMapFeatures';
import type { DemoArea, DemoStructure } from './demoArea';

const MAX_STRUCTURE_COUNT = 60;
const MIN_STRUCTURE_SPACING_M = 150;
const MAJOR_BRIDGE_LENGTH_M = 100;
/** The start and the suggested destination are about this far either side of the excluded bridge. */
const APPROACH_DISTANCE_M = 1200;

function describeRoad({ geometry, properties }: RoadFeature) {
  const line = measureLine(geometry.coordinates.map(([lon, lat]) => ({ lat, lon })));
  return { ...properties, line, midpoint: getPointAtOffset(line, line.lengthM / 2) };
}
type Road = ReturnType<typeof describeRoad>;

function sortByDistance(roads: Road[], point: LatLon): Road[] {
  return roads.toSorted(
    (a, b) => getDistanceM(a.midpoint, point) - getDistanceM(b.midpoint, point),
  );
}

function getMedianPoint(roads: Road[]): LatLon {
  const getMedian = (axis: keyof LatLon) =>
    roads.map(road => road.midpoint[axis]).sort((a, b) => a - b)[Math.floor(roads.length / 2)];
  return { lat: getMedian('lat'), lon: getMedian('lon') };
}

/** Major bridges come first, and within each group the most central. */
function selectBridges(roads: Road[]): Road[] {
  const bridges: Road[] = [];
  for (const road of sortByDistance(
    roads.filter(({ isBridge }) => isBridge),
    getMedianPoint(roads),
  )) {
    const isSeparate = bridges.every(
      bridge => getDistanceM(bridge.midpoint, road.midpoint) > MIN_STRUCTURE_SPACING_M,
    );
    if (isSeparate && bridges.length < MAX_STRUCTURE_COUNT) {
      bridges.push(road);
    }
  }
  const isMajor = (bridge: Road) => bridge.line.lengthM >= MAJOR_BRIDGE_LENGTH_M;
  return [...bridges.filter(isMajor), ...bridges.filter(bridge => !isMajor(bridge))];
}

const MADE_UP_RULES: Partial<DemoStructure>[] = [
  { craneRule: 'excluded' },
  { craneRule: 'conditional', restricted: true },
  { riskLevel: 'high' },
];

export async function readExtractArea(extractPath: string, region: Region): Promise<DemoArea> {
  const mapFeatures = await readMapFeatures(extractPath);
  const roads = selectMainRoads(mapFeatures).map(describeRoad);
  const bridges = selectBridges(roads);
  const namedRoads = roads.filter(road => road.name && road.kind === 'mainRoad' && !road.isBridge);

  const { line, midpoint } = bridges[0] ?? roads[0];
  const [startRoad, destinationRoad] = [line.points[0], line.points[line.points.length - 1]].map(
    end => {
      const approach = interpolatePoint(
        midpoint,
        end,
        APPROACH_DISTANCE_M / getDistanceM(midpoint, end),
      );
      return sortByDistance(namedRoads, approach)[0];
    },
  );

  return {
    region,
    mapFeatures,
    description: `The roads are from ${basename(extractPath)}. The network, the permits and the bridge conditions are made up.`,
    attribution: '© OpenStreetMap contributors',
    startPosition: startRoad.midpoint,
    suggestedDestinations: [String(destinationRoad.name)],
    structures: bridges.map((bridge, index) => ({
      name: `${bridge.name ?? 'Ramp'} bridge`,
      kind: 'bridge',
      ...bridge.midpoint,
      ...MADE_UP_RULES[index],
    })),
  };
}
