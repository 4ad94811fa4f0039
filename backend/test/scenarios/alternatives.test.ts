import { describe, expect, it } from 'vitest';
import { planPaths, planTrip } from '../support/scenario.ts';
import { BYPASS_PATH, drawBypass, drawShortBypass, MAIN_PATH, REVERSED } from './maps.ts';

const FOUR_ROADS = {
  drawing: `
           P-----7-----Q

           J-----6-----K
    A1-B---------5---------E-2F



           M-----8-----N`,
  cellM: [300, 130],
  ways: { AB: {}, BE: {}, EF: {}, BJKE: {}, BPQE: {}, BMNE: {} },
};

describe('alternatives', () => {
  it('come best first, and at most three', async () => {
    expect(await planPaths(FOUR_ROADS)).toEqual(['BE', 'BJKE', 'BPQE']);
  });

  it('replace a closed road with the next best', async () => {
    const scenario = { ...FOUR_ROADS, structures: [{ at: 6, restricted: true }] };
    expect(await planTrip(scenario)).toMatchObject({
      paths: ['BE', 'BPQE', 'BMNE'],
      hiddenCount: 1,
    });
  });

  it.each([[[40, 20]], [[4000, 4000]]])('are found at a scale of %j m', async cellM => {
    expect(await planPaths({ ...drawShortBypass(), cellM })).toEqual([MAIN_PATH, BYPASS_PATH]);
  });

  it.each([
    [2400, [MAIN_PATH, BYPASS_PATH]],
    [3600, [MAIN_PATH, BYPASS_PATH]],
    [4300, [MAIN_PATH]],
  ])('with a bypass %i m off the main road are %j', async (offsetM, paths) => {
    expect(await planPaths({ ...drawShortBypass(), cellM: [1000, offsetM] })).toEqual(paths);
  });

  it.each([
    [12, 2],
    [22, 1],
  ])('with %i shared columns and 6 separate ones number %i', async (columnCount, routeCount) => {
    const drawing = `
           JK
      A1B-----E${'-'.repeat(columnCount - 2)}2F`;
    const ways = { AB: {}, BE: {}, EF: {}, BJKE: {} };
    expect(await planPaths({ drawing, cellM: [300, 300], ways })).toHaveLength(routeCount);
  });

  it('are found when the trip starts and ends on the junctions', async () => {
    const scenario = { ...FOUR_ROADS, origin: 'E', destination: 'B' };
    expect(await planPaths(scenario)).toEqual(['EB', 'EKJB', 'EQPB']);
  });

  it('all pass the via point', async () => {
    expect(await planPaths({ ...FOUR_ROADS, via: 7 })).toEqual(['BPQE']);
  });

  it('are found after a via point', async () => {
    expect(await planPaths({ ...FOUR_ROADS, origin: 'A', via: 1 })).toEqual([
      'ABE',
      'ABJKE',
      'ABPQE',
    ]);
  });
});

describe('hidden routes', () => {
  it('name the structure, its limit and the figure of the vehicle', async () => {
    const structures = [{ at: 5, name: 'Mill Bridge', maxMassT: 26 }];
    const { hiddenReasons } = await planTrip({ ...drawBypass(), structures });
    expect(hiddenReasons).toEqual([expect.stringMatching(/Mill Bridge.*26 t.*32 t/)]);
  });

  it('are counted once for each closed alternative', async () => {
    const structures = [5, 6, 7].map(at => ({ at, restricted: true }));
    expect(await planTrip({ ...FOUR_ROADS, structures })).toMatchObject({
      paths: ['BMNE'],
      hiddenCount: 3,
    });
  });

  it('leave out a closed road that would not have been offered', async () => {
    const structures = [{ at: 6, restricted: true }];
    expect((await planTrip({ ...drawBypass(), structures })).hiddenCount).toBe(0);
  });
});

describe('blocking structures', () => {
  const planClosed = (map, points) =>
    planTrip({ ...map, structures: points.map(at => ({ at, restricted: true })) });

  it('include each of several in series', async () => {
    const map = { drawing: 'A-1--5--B--6---7--2-C', ways: { AB: {}, BC: {} } };
    expect((await planClosed(map, [5, 6, 7])).blockingIds).toEqual(['5', '6', '7']);
  });

  it('include each of several in parallel', async () => {
    expect((await planClosed(FOUR_ROADS, [5, 6, 7, 8])).blockingIds).toEqual(['5', '6', '7', '8']);
  });

  it('include both of a pair on the other way round', async () => {
    const map = drawBypass();
    const drawing = map.drawing.replace('J-----6-----K', 'J--6-----7--K');
    expect((await planClosed({ ...map, drawing }, [5, 6, 7])).blockingIds).toEqual(['5', '6', '7']);
  });

  it.each([{}, REVERSED])('include one on each side of a stop of the trip %j', async trip => {
    const drawing = `
      J---5---1----6--K
      B-------C-------E
              2
              F`;
    const map = { drawing, ways: { BJKE: {}, BCE: {}, CF: {} }, ...trip };
    expect((await planClosed(map, [5, 6])).blockingIds).toEqual(['5', '6']);
  });

  it('include both ways round a ring that holds both stops', async () => {
    const drawing = `
      J--1--5--2--K
      B-----6-----E`;
    const map = { drawing, cellM: [50, 200], ways: { BJKEB: {} } };
    expect((await planClosed(map, [5, 6])).blockingIds).toEqual(['5', '6']);
  });

  it('leave out those on a dead end and beyond the ends of the trip', async () => {
    const drawing = `
      A-7--1--B--5--2--8-C
              6
              D`;
    const map = { drawing, ways: { ABC: {}, BD: {} } };
    expect((await planClosed(map, [5, 6, 7, 8])).blockingIds).toEqual(['5']);
  });

  it('leave out one that has an open way round', async () => {
    const map = drawBypass();
    const drawing = map.drawing.replace('E-2-F', 'E---7---2-F');
    expect((await planClosed({ ...map, drawing }, [5, 7])).blockingIds).toEqual(['7']);
  });

  it('include one on the way to the via point, once', async () => {
    const drawing = `
      A-1--B--2-C
           5
           7
           D`;
    const map = { drawing, ways: { ABC: {}, BD: {} }, via: 7 };
    expect(await planClosed(map, [5])).toMatchObject({
      blockingIds: ['5'],
      violations: [{ rule: 'restricted' }],
    });
  });

  it('list every rule that a structure breaks', async () => {
    const map = { drawing: 'A-1--5--2-B', ways: { AB: {} } };
    const structures = [{ at: 5, restricted: true, maxHeightM: 4, maxMassT: 30 }];
    expect((await planTrip({ ...map, structures })).brokenRules).toEqual([
      'height',
      'mass',
      'restricted',
    ]);
  });

  it('include one on a short trip that needs no network', async () => {
    const map = { ...drawBypass(), cellM: [40, 3000], segments: [] };
    expect((await planClosed(map, [5])).blockingIds).toEqual(['5']);
  });

  it('include a bridge that only the map knows', async () => {
    const ways = {
      AB: {},
      BC: { bridge: 'yes', maxweight: '8', 'bridge:name': 'Old Bridge' },
      CD: {},
    };
    const { blockingStructures } = await planTrip({ drawing: 'A-1-B-C-2-D', ways });
    expect(blockingStructures).toMatchObject([{ name: 'Old Bridge' }]);
  });

  it('include one on the approved road when the way round is off the network', async () => {
    const map = { ...drawBypass(), cellM: [500, 3000], segments: [{ along: 'AF' }] };
    expect(await planClosed(map, [5])).toMatchObject({
      blockingIds: ['5'],
      brokenRules: ['network_share', 'restricted'],
    });
  });

  it('include one on a long approved road when the short cut is off the network', async () => {
    const map = { ...drawBypass(), cellM: [500, 3000], segments: [{ along: 'ABJKEF' }] };
    expect((await planClosed(map, [6])).blockingIds).toEqual(['6']);
  });
});
