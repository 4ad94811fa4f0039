import { describe, expect, it } from 'vitest';
import {
  findStructureIndex,
  getEdge,
  getGradeSeparationsAbove,
  getRoadStructure,
  getStructureSpans,
} from '../../../src/roads/index.ts';
import { importDrawnMap } from '../../support/drawnMap.ts';

const BRIDGE = { bridge: 'yes', layer: '1' };
const CROSSROADS = `
      P
      |
  A---1---B
      |
      Q`;

function listStructures({ graph }, type) {
  const structures = Array.from({ length: graph.structures.count }, (_, index) => ({
    ...getRoadStructure(graph, index),
    spans: getStructureSpans(graph, index),
  }));
  return structures.filter(structure => structure.type === type);
}

const importCrossing = (crossingTags, roadTags = {}) =>
  importDrawnMap({ drawing: CROSSROADS, ways: { AB: roadTags, PQ: crossingTags } });

describe('bridges', () => {
  it('joins the pieces of one bridge', async () => {
    const map = await importDrawnMap({
      drawing: 'A-B-C-D-E',
      ways: { AB: {}, BC: BRIDGE, DC: BRIDGE, DE: {} },
    });
    expect(listStructures(map, 'bridge').map(({ spans }) => spans.length)).toEqual([2]);
  });

  it('keeps apart adjoining bridges that have their own names', async () => {
    const ways = {
      AB: { ...BRIDGE, 'bridge:name': 'East Span' },
      BC: { ...BRIDGE, 'bridge:name': 'West Span' },
    };
    const map = await importDrawnMap({ drawing: 'A-B-C', ways });
    expect(listStructures(map, 'bridge').map(({ name }) => name)).toEqual([
      'East Span',
      'West Span',
    ]);
  });

  it.each([
    ['the same road', 'Coast Road', 1],
    ['another road', 'Hill Road', 2],
  ])('counts a deck beside the opposite deck of %s', async (_, name, expectedCount) => {
    const deck = { ...BRIDGE, oneway: 'yes', name: 'Coast Road' };
    const map = await importDrawnMap({
      drawing: 'A-B\nD-C',
      cellM: [50, 15],
      ways: { AB: deck, CD: { ...deck, name } },
    });
    expect(listStructures(map, 'bridge')).toHaveLength(expectedCount);
  });

  it.each([
    [{ waterway: 'river', name: 'Long River' }, 'AB Road bridge over Long River'],
    [{ railway: 'rail' }, 'AB Road bridge over the railway'],
    [{}, 'AB Road bridge over PQ Road'],
  ])('names a bridge over %j', async (tags, name) => {
    expect(listStructures(await importCrossing(tags, BRIDGE), 'bridge')).toMatchObject([{ name }]);
  });

  it.each(['NZ', 'US'])('derives the id from the way and the region %s', async region => {
    const { graph } = await importDrawnMap({
      drawing: 'A-B-C',
      ways: { AB: {}, BC: BRIDGE },
      region,
    });
    expect(findStructureIndex(graph, `map-${region.toLowerCase()}-bridge-2`)).toBe(0);
  });
});

describe('underpasses', () => {
  it.each([
    [BRIDGE, 'AB Road under PQ Road'],
    [{ bridge: 'yes' }, 'AB Road under PQ Road'],
    [{ layer: '1' }, 'AB Road under PQ Road'],
    [{ ...BRIDGE, railway: 'abandoned' }, 'AB Road under the railway'],
    [{ railway: 'rail' }, 'AB Road under the railway'],
    [{ ...BRIDGE, highway: 'footway' }, 'AB Road under a footbridge'],
    [{ man_made: 'pipeline', location: 'overhead' }, 'AB Road under a pipeline'],
    [{ waterway: 'canal', bridge: 'aqueduct' }, 'AB Road under an overhead structure'],
  ])('finds the road beneath %j', async (tags, name) => {
    expect(listStructures(await importCrossing(tags), 'underpass')).toMatchObject([
      {
        name,
        kind: 'overpass',
        spans: [{ startM: expect.closeTo(195, -1), endM: expect.closeTo(205, -1) }],
      },
    ]);
  });

  it('finds a sunken road beneath a path at ground level', async () => {
    const map = await importCrossing({ highway: 'cycleway' }, { layer: '-1' });
    expect(listStructures(map, 'underpass')).toHaveLength(1);
  });

  it.each([
    { highway: 'footway' },
    { railway: 'rail', tunnel: 'yes' },
    { waterway: 'stream', name: 'Short Stream' },
    { route: 'ferry', hgv: 'yes' },
  ])('finds none at %j', async tags => {
    expect(listStructures(await importCrossing(tags), 'underpass')).toEqual([]);
  });

  it('leaves a road in a tunnel to the tunnel', async () => {
    const { summary } = await importCrossing({}, { tunnel: 'yes' });
    expect(summary.structureCounts).toMatchObject({ tunnel: 1, underpass: 0 });
  });

  it('finds one where two pieces of a bridge meet above the road', async () => {
    const drawing = CROSSROADS.replace('1', 'M');
    const map = await importDrawnMap({ drawing, ways: { AB: {}, PM: BRIDGE, MQ: BRIDGE } });
    expect(listStructures(map, 'underpass')).toHaveLength(1);
  });

  it('finds none where a bridge ends on the road', async () => {
    const map = await importDrawnMap({
      drawing: CROSSROADS.replace('1', 'M'),
      ways: { AMB: {}, PM: BRIDGE },
    });
    expect(listStructures(map, 'underpass')).toEqual([]);
  });

  it('gives each crossing of the same two ways its own id', async () => {
    const drawing = `
        P     S
      A---------B
        Q-----R`;
    const map = await importDrawnMap({ drawing, ways: { AB: {}, PQRS: BRIDGE } });
    expect(listStructures(map, 'underpass').map(({ id }) => id)).toEqual([
      'map-nz-underpass-1-2',
      'map-nz-underpass-1-2_2',
    ]);
  });
});

describe('grade separations', () => {
  const listSeparations = graph =>
    [...graph.lengthM.keys()].flatMap(edge => getGradeSeparationsAbove(graph, edge));

  it('records which road is on top', async () => {
    const { graph, getDirectedEdge } = await importCrossing({ ...BRIDGE, layer: '2' }, BRIDGE);
    expect(listSeparations(graph)).toMatchObject([
      {
        lower: { edge: getEdge(getDirectedEdge('AB')) },
        upper: { edge: getEdge(getDirectedEdge('PQ')) },
      },
    ]);
  });

  it('records both orders when the map does not say', async () => {
    const { graph } = await importCrossing({});
    expect(listSeparations(graph)).toHaveLength(2);
  });
});

describe('crossings', () => {
  it('does not take a level crossing for an underpass', async () => {
    const { summary } = await importDrawnMap({
      drawing: CROSSROADS.replace('1', 'M'),
      ways: { AMB: {}, PMQ: { railway: 'rail' } },
      nodes: { M: { railway: 'level_crossing' } },
    });
    expect(summary.structureCounts).toMatchObject({ level_crossing: 1, underpass: 0 });
  });

  it('makes one level crossing of parallel tracks', async () => {
    const nodes = { B: { railway: 'level_crossing' }, C: { railway: 'level_crossing' } };
    const map = await importDrawnMap({
      drawing: 'A-----BC-----D',
      cellM: [5, 5],
      ways: { ABCD: {} },
      nodes,
    });
    expect(listStructures(map, 'level_crossing')).toMatchObject([
      { name: 'ABCD Road level crossing' },
    ]);
  });

  it.each([
    ['way', { ways: { ABC: { ford: 'yes' } } }],
    ['node', { ways: { ABC: {} }, nodes: { B: { ford: 'yes' } } }],
  ])('finds a ford tagged on a %s', async (_, elements) => {
    const map = await importDrawnMap({ drawing: 'A-B-C', ...elements });
    expect(listStructures(map, 'ford')).toMatchObject([
      { name: 'ABC Road ford', kind: 'crossing' },
    ]);
  });
});
