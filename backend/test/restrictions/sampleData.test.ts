import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decodePolyline, encodePolyline, getBoundingBox } from '@spanwise/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readNetworkFiles } from '../../src/restrictions/files/index.ts';
import {
  CLOSED_FLAGS,
  matchNetwork,
  measureNetworkMatch,
  RestrictionCatalog,
} from '../../src/restrictions/index.ts';
import { importRoads } from '../../src/roads/import/index.ts';
import {
  getEdgePoints,
  getStructureSpans,
  RoadClass,
  toMapStructure,
} from '../../src/roads/index.ts';
import { createUpdate, FLEET_ID, HPMV_PERMIT, RIGID_TRUCK } from '../support/restrictedMap.ts';

const sampleDirectory = process.env.SAMPLE_DATA_DIR;

async function importSample(name, region) {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'spanwise-sample-'));
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  const extractPath = join(sampleDirectory, 'osm', `${name}.osm.pbf`);
  return (await importRoads({ extractPath, region, dataDirectory })).graph;
}

function createRules(graph, { features = [], permit, vehicle }) {
  const catalog = new RestrictionCatalog(graph);
  const match = matchNetwork(graph, { coversAllRoads: false, features });
  catalog.setNetworkSources([{ key: 'main', network: 'HPMV', name: 'main', match }]);
  catalog.updateFleet(FLEET_ID, createUpdate({}, { isFullSnapshot: true }));
  return catalog.getTripRules({
    fleetId: FLEET_ID,
    vehicle: { ...RIGID_TRUCK, ...vehicle },
    permit: { ...HPMV_PERMIT, ...permit },
    networks: ['HPMV'],
  });
}

describe.skipIf(!sampleDirectory)('on real data', () => {
  it('matches the LINZ lines of State Highway 1 to Wellington’s main roads', async () => {
    const graph = await importSample('nz-wellington-mainroads', 'NZ');
    const path = join(
      sampleDirectory,
      'agency/linz-wellington-roads/nz-road-centrelines-topo-150k.shp',
    );
    const data = await readNetworkFiles([path], 'NZ', { where: ['hway_num=1'] });
    const report = measureNetworkMatch(graph, data);
    expect(report.lineCount).toBe(39);
    expect(report.matchedLengthM / report.lineLengthM).toBeGreaterThan(0.98);
  });

  it('reprojects a UTM shapefile onto its publisher’s GeoJSON', async () => {
    const [projected, expected] = await Promise.all(
      ['dvrpc-highways-shp/highways.shp', 'dvrpc-highways.geojson'].map(async name => {
        const { features } = await readNetworkFiles([join(sampleDirectory, 'agency', name)], 'US');
        return getBoundingBox(features.flatMap(feature => decodePolyline(feature.polyline)));
      }),
    );
    for (const side of ['west', 'south', 'east', 'north']) {
      expect(projected[side]).toBeCloseTo(expected[side], 4);
    }
  });

  it('matches lines traced from Hamilton’s main roads to those roads and no others', async () => {
    const graph = await importSample('nz-hamilton', 'NZ');
    const edges = [...graph.lengthM.keys()].filter(edge => graph.lengthM[edge] > 0);
    const mainEdges = edges.filter(edge => graph.roadClass[edge] <= RoadClass.Primary);
    const features = mainEdges.map(edge => ({
      polyline: encodePolyline(getEdgePoints(graph, edge)),
      access: 'approved',
      maxHeightM: null,
      dgProhibited: false,
    }));
    const { offNetworkM } = createRules(graph, { features });
    expect(edges.filter(edge => offNetworkM[edge] === 0)).toEqual(mainEdges);
  });

  it.each([
    ['au-sydney-cbd', 'AU'],
    ['us-baltimore', 'US'],
  ])('closes each map structure of %s when a permit excludes it', async (name, region) => {
    const graph = await importSample(name, region);
    const openIndexes = [...graph.structures.type.keys()].filter(index => {
      const permit = { excludedStructureIds: [toMapStructure(graph, index).id] };
      const { flags } = createRules(graph, { permit });
      return getStructureSpans(graph, index).some(({ edge }) => !(flags[2 * edge] & CLOSED_FLAGS));
    });
    expect(openIndexes).toEqual([]);
  });

  it('gives every edge of Sydney the same flags whole as by position', async () => {
    const graph = await importSample('au-sydney-cbd', 'AU');
    const rules = createRules(graph, { vehicle: { heightM: 4.6, grossMassT: 60, dgClass: '3' } });
    const byPosition = rules.flags.map((_, directedEdge) =>
      rules.getSpanFlags(directedEdge, 0, graph.lengthM[directedEdge >> 1]),
    );
    expect(rules.flags).toEqual(byPosition);
  });
});
