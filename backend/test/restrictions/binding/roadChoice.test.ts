import { describe, expect, it } from 'vitest';
import { isStructureUnbound } from '../../../src/restrictions/index.ts';
import { createRestrictedMap, DECK, ONE_WAY } from '../../support/restrictedMap.ts';
import { drawDividedRoad, drawRoad } from '../maps.ts';

/** Two-way roads 40 m apart. Point 1 is 10 m from the northern one, and point 2 is midway. */
function drawParallelRoads(northTags = {}, southTags = {}) {
  return {
    drawing: `
      A---B-C---D
           1
           2

      E---F-G---H`,
    cellM: [40, 10],
    ways: { AB: {}, BC: northTags, CD: {}, EF: {}, FG: southTags, GH: {} },
  };
}

async function findClosedPaths(drawnMap, fields, paths = ['ABCD', 'EFGH']) {
  const structures = [{ at: 1, restricted: true, ...fields }];
  const map = await createRestrictedMap(drawnMap, { structures });
  return paths.filter(path => !map.isOpen(path));
}

describe('between two roads', () => {
  it('binds the nearer road where the map shows no structure', async () => {
    expect(await findClosedPaths(drawParallelRoads())).toEqual(['ABCD']);
  });

  it('binds the nearer of two decks', async () => {
    expect(await findClosedPaths(drawParallelRoads(DECK, DECK))).toEqual(['ABCD']);
  });

  it.each([{}, DECK])('binds both of two equally near roads tagged %j', async tags => {
    expect(await findClosedPaths(drawParallelRoads(tags, tags), { at: 2 })).toEqual([
      'ABCD',
      'EFGH',
    ]);
  });

  it.each([
    ['bridge', DECK],
    ['culvert', DECK],
    ['tunnel', { tunnel: 'yes' }],
  ])('binds a %s to the farther road when that one is drawn as such', async (kind, tags) => {
    expect(await findClosedPaths(drawParallelRoads({}, tags), { kind })).toEqual(['EFGH']);
  });

  it('binds a crossing to the road at the rails', async () => {
    const drawnMap = {
      ...drawParallelRoads(),
      cellM: [20, 10],
      nodes: { F: { railway: 'level_crossing' } },
    };
    expect(await findClosedPaths(drawnMap, { kind: 'crossing' })).toEqual(['EFGH']);
  });

  it.each([
    ['Tōtara Road', 'TOTARA RD bridge No. 2'],
    ["O'Neill Street", 'ONeill St culvert'],
  ])('prefers %s for a structure named %s', async (roadName, name) => {
    const drawnMap = drawParallelRoads(DECK, { ...DECK, name: roadName });
    expect(await findClosedPaths(drawnMap, { name })).toEqual(['EFGH']);
  });

  it.each([
    ['SH2 river bridge', 'EFGH'],
    ['State Highway 2 bridge', 'EFGH'],
    ['SH 29 bridge', 'ABCD'],
  ])('compares whole road numbers with the name %s', async (name, expected) => {
    const drawnMap = drawParallelRoads({}, { ref: 'SH 2' });
    expect(await findClosedPaths(drawnMap, { name })).toEqual([expected]);
  });

  it('binds both a named road with no deck and the deck beside it', async () => {
    const drawnMap = drawParallelRoads(DECK, { name: 'Kiln Road' });
    expect(await findClosedPaths(drawnMap, { name: 'Kiln Road bridge' })).toEqual(['ABCD', 'EFGH']);
  });

  it('keeps the road that the point lies on when the name mentions another', async () => {
    const fields = { at: 'B', kind: 'overpass', name: 'Kiln Road overpass' };
    const drawnMap = drawParallelRoads({}, { name: 'Kiln Road' });
    expect(await findClosedPaths(drawnMap, fields)).toContain('ABCD');
  });
});

describe('on a divided road', () => {
  it.each([
    ['decks 16 m apart', 8, DECK],
    ['decks 56 m apart', 28, DECK],
    ['carriageways with no deck drawn', 12, {}],
  ])('binds both %s from a point on one', async (_, rowM, tags) => {
    expect(await findClosedPaths(drawDividedRoad(rowM, tags))).toEqual(['ABCD', 'EFGH']);
  });

  it('binds the other carriageway when only one is drawn as a deck', async () => {
    const drawnMap = drawDividedRoad(10, DECK);
    drawnMap.ways.FG = ONE_WAY;
    expect(await findClosedPaths(drawnMap)).toEqual(['ABCD', 'EFGH']);
  });

  it('does not bind a one-way street a block away', async () => {
    expect(await findClosedPaths(drawDividedRoad(50, DECK))).toEqual(['ABCD']);
  });

  it('does not bind a one-way road that runs the same way', async () => {
    const drawnMap = { ...drawDividedRoad(10), ways: { ABCD: ONE_WAY, HGFE: ONE_WAY } };
    expect(await findClosedPaths(drawnMap, {}, ['ABCD', 'HGFE'])).toEqual(['ABCD']);
  });
});

describe('along a road', () => {
  const junction = {
    drawing: `
      A----B-1-C----D----E
               F`,
    cellM: [8, 100],
  };

  it('binds every piece of a bridge that a side road joins part-way', async () => {
    const ways = { AB: {}, BC: DECK, CD: DECK, DE: {}, CF: {} };
    expect(await findClosedPaths({ ...junction, ways }, {}, ['FCDE'])).toEqual(['FCDE']);
  });

  it('leaves open a turn at a nearby junction that avoids the structure', async () => {
    const ways = { AC: {}, CE: {}, CF: {} };
    expect(await findClosedPaths({ ...junction, ways }, {}, ['ACE', 'FCE'])).toEqual(['ACE']);
  });

  it.each([
    ['AD', { to: 2 }, true],
    ['AD', { from: 3 }, true],
    ['DA', { to: 3 }, true],
    ['AD', { from: 2, to: 3 }, false],
    ['DA', { from: 3, to: 2 }, false],
  ])('on part of one edge, %s %j is open: %s', async (path, ends, expected) => {
    const structures = [{ at: 1, restricted: true }];
    const map = await createRestrictedMap({ ...drawRoad(), ways: { AD: {} } }, { structures });
    expect(map.isOpen(path, ends)).toBe(expected);
  });
});

describe('a point with no road within 50 m', () => {
  function drawDistantRoads(rowM, southTags) {
    return { ...drawParallelRoads({}, southTags), drawing: DISTANT_ROADS, cellM: [40, rowM] };
  }
  const DISTANT_ROADS = `
         1
    A---B-C---D
    E---F-G---H`;

  it.each([
    [45, false],
    [55, true],
  ])('at %i m is flagged: %s', async (rowM, expected) => {
    const { graph, points } = await createRestrictedMap(drawDistantRoads(rowM));
    expect(isStructureUnbound(graph, points[1])).toBe(expected);
  });

  it('binds the nearest deck within 150 m', async () => {
    expect(await findClosedPaths(drawDistantRoads(70, DECK))).toEqual(['EFGH']);
  });

  it('binds the nearest road where no deck is within 150 m', async () => {
    expect(await findClosedPaths(drawDistantRoads(100, DECK))).toEqual(['ABCD']);
  });

  it('binds the nearest road as well as the deck when it is not a bridge', async () => {
    const closedPaths = await findClosedPaths(drawDistantRoads(70, DECK), { kind: 'tunnel' });
    expect(closedPaths).toEqual(['ABCD', 'EFGH']);
  });

  it('binds nothing beyond 150 m', async () => {
    expect(await findClosedPaths(drawDistantRoads(160, DECK))).toEqual([]);
  });
});
