/**
 * Test maps drawn as text. A letter is a map node and a digit is a free point, such as an origin;
 * every other character is decoration. A way is named by its nodes in order. The drawing is written
 * as a real extract and read by the real import.
 */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getDistanceM, offsetPoint, type LatLon, type Place, type Region } from '@spanwise/core';
import {
  writeOsmPbf,
  type OsmData,
  type OsmMember,
  type OsmTags,
} from '../../../dev/osm/writeOsmPbf.ts';
import { importRoads, type ImportSummary } from '../../src/roads/import/index.ts';
import {
  BACKWARD,
  getDirection,
  getEdge,
  getEdgePoints,
  readGraphFile,
  type RoadGraph,
} from '../../src/roads/index.ts';

/** Null removes a default tag. */
export type DrawnTags = Record<string, string | null>;

export interface DrawnTurnRestriction {
  from: string;
  /** A node's letter, or the names of ways. */
  via: string | string[];
  to: string;
  tags: OsmTags;
}

export interface DrawnMap {
  drawing: string;
  /** Meters per column and per row. */
  cellM?: [number, number];
  /** A way is a primary road named "AB Road", unless it is a railway, waterway or ferry. */
  ways: Record<string, DrawnTags>;
  nodes?: Record<string, OsmTags>;
  turnRestrictions?: DrawnTurnRestriction[];
  /** The tags of a route relation, by the name of its one way. */
  routeRelations?: Record<string, OsmTags>;
  region?: Region;
}

export interface ImportedMap {
  graph: RoadGraph;
  points: Record<string, LatLon>;
  places: Place[];
  summary: ImportSummary;
  /** The directed edge that passes the given nodes in order, for example "AB". */
  getDirectedEdge: (nodeNames: string) => number;
}

const TOP_LEFT_CORNERS: Record<Region, LatLon> = {
  NZ: { lat: -38.5, lon: 175.5 },
  AU: { lat: -34.5, lon: 146 },
  US: { lat: 39, lon: -98 },
};
const NON_ROAD_KEYS = ['railway', 'waterway', 'route', 'man_made', 'building', 'landuse'];

function locatePoints({ drawing, cellM = [50, 100], region = 'NZ' }: DrawnMap) {
  const points: Record<string, LatLon> = {};
  for (const [row, line] of drawing.split('\n').entries()) {
    for (const [column, character] of [...line].entries()) {
      if (character in points) {
        throw new Error(`The drawing has "${character}" twice.`);
      }
      if (/[a-z\d]/i.test(character)) {
        points[character] = offsetPoint(
          TOP_LEFT_CORNERS[region],
          column * cellM[0],
          -row * cellM[1],
        );
      }
    }
  }
  return points;
}

function getWayTags(name: string, tags: DrawnTags): OsmTags {
  const isRoad = !NON_ROAD_KEYS.some(key => key in tags);
  const entries = Object.entries(
    isRoad ? { highway: 'primary', name: `${name} Road`, ...tags } : tags,
  );
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => entry[1] !== null),
  );
}

function getId(names: string[], name: string): number {
  if (!names.includes(name)) {
    throw new Error(`The map has no node or way "${name}".`);
  }
  return names.indexOf(name) + 1;
}

function toOsmData(map: DrawnMap, points: Record<string, LatLon>): OsmData {
  const nodeNames = Object.keys(points).filter(name => !/\d/.test(name));
  const wayNames = Object.keys(map.ways);
  const toMember = (name: string, role: string): OsmMember =>
    name.length === 1
      ? { type: 'node', ref: getId(nodeNames, name), role }
      : { type: 'way', ref: getId(wayNames, name), role };
  const restrictions = (map.turnRestrictions ?? []).map(({ from, via, to, tags }) => ({
    members: [
      toMember(from, 'from'),
      ...[via].flat().map(name => toMember(name, 'via')),
      toMember(to, 'to'),
    ],
    tags: { type: 'restriction', ...tags },
  }));
  const routes = Object.entries(map.routeRelations ?? {}).map(([name, tags]) => ({
    members: [toMember(name, '')],
    tags: { type: 'route', ...tags },
  }));
  return {
    nodes: nodeNames.map(name => ({
      id: getId(nodeNames, name),
      ...points[name],
      tags: map.nodes?.[name],
    })),
    ways: wayNames.map(name => ({
      id: getId(wayNames, name),
      nodeIds: [...name].map(nodeName => getId(nodeNames, nodeName)),
      tags: getWayTags(name, map.ways[name]),
    })),
    relations: [...restrictions, ...routes].map((relation, index) => ({
      id: index + 1,
      ...relation,
    })),
  };
}

/** Of several edges that pass the points in order, the shortest. */
function findDirectedEdge(graph: RoadGraph, points: LatLon[]): number | undefined {
  const passesPoints = (directedEdge: number) => {
    const edgePoints = getEdgePoints(graph, getEdge(directedEdge));
    if (getDirection(directedEdge) === BACKWARD) {
      edgePoints.reverse();
    }
    const positions = points.map(point =>
      edgePoints.findIndex(other => getDistanceM(point, other) < 1),
    );
    return positions.every((position, index) => position > (positions[index - 1] ?? -1));
  };
  return [...graph.headNode.keys()]
    .filter(passesPoints)
    .sort((a, b) => graph.lengthM[getEdge(a)] - graph.lengthM[getEdge(b)])[0];
}

/** Writes the map as an extract and returns the position of each letter and digit. */
export async function writeDrawnMap(path: string, map: DrawnMap): Promise<Record<string, LatLon>> {
  const points = locatePoints(map);
  await writeOsmPbf(path, toOsmData(map, points));
  return points;
}

/** Imports any OpenStreetMap data, and reads the graph back from its file. */
export async function importOsmData(data: OsmData, region: Region = 'NZ') {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'spanwise-map-'));
  try {
    const extractPath = join(dataDirectory, 'map.osm.pbf');
    await writeOsmPbf(extractPath, data);
    const { graphFileName, places, summary } = await importRoads({
      extractPath,
      region,
      dataDirectory,
    });
    const graph = await readGraphFile(join(dataDirectory, graphFileName));
    return { graph, places: [...places], summary };
  } finally {
    await rm(dataDirectory, { recursive: true });
  }
}

export async function importDrawnMap(map: DrawnMap): Promise<ImportedMap> {
  const points = locatePoints(map);
  const imported = await importOsmData(toOsmData(map, points), map.region);
  const getDirectedEdge = (nodeNames: string) => {
    const nodePoints = [...nodeNames].map(name => points[name]);
    const directedEdge = findDirectedEdge(imported.graph, nodePoints);
    if (directedEdge === undefined) {
      throw new Error(`No single edge passes the nodes "${nodeNames}".`);
    }
    return directedEdge;
  };
  return { ...imported, points, getDirectedEdge };
}
