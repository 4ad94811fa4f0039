import { describe, expect, it } from 'vitest';
import { DECK, ONE_WAY } from '../support/restrictedMap.ts';
import { listSegments, planPaths } from '../support/scenario.ts';
import { BYPASS_PATH, drawFlyover, drawShortBypass, MAIN_PATH } from './maps.ts';

describe('a short trip', () => {
  it('prefers a slightly longer approved road', async () => {
    const scenario = { ...drawShortBypass(), segments: listSegments('ABJKEF') };
    expect((await planPaths(scenario))[0]).toBe(BYPASS_PATH);
  });
});

describe('a line with a height', () => {
  it('does not bind the deck that crosses it', async () => {
    const segments = [{ along: 'TW', maxHeightM: 4 }];
    expect(await planPaths({ ...drawFlyover(), segments })).toEqual([MAIN_PATH]);
  });

  it.each([
    [30, 10],
    [30, 20],
    [100, 24],
  ])('binds when it is %i m long and %i m beside its road', async (lengthM, distanceM) => {
    const drawing = `
      A-1------2-B
           56`;
    const segments = [{ along: '56', maxHeightM: 4 }];
    expect(
      await planPaths({ drawing, cellM: [lengthM, distanceM], ways: { AB: {} }, segments }),
    ).toEqual([]);
  });
});

describe('a banned side road 15 m from the main road', () => {
  const map = {
    drawing: `
      A-1-B-----------E-2-F
          J-----------K`,
    cellM: [50, 15],
    segments: [{ along: 'JK', prohibited: true }],
  };

  it('leaves the main road open', async () => {
    expect(await planPaths({ ...map, ways: { ABEF: {}, BJKE: {} } })).toEqual(['BE']);
  });

  it('is no way round a closure', async () => {
    const ways = { AB: {}, BE: { ...DECK, maxweight: '5' }, EF: {}, BJKE: {} };
    expect(await planPaths({ ...map, ways })).toEqual([]);
  });
});

describe('a coarse line', () => {
  it('covers a road that winds within 25 m of it', async () => {
    const drawing = `
         B   D   F   H   J   L
      A1-----------------------2N
           C   E   G   I   K`.replaceAll('-', ' ');
    const scenario = {
      drawing,
      cellM: [300, 20],
      ways: { ABCDEFGHIJKLN: {} },
      segments: listSegments('AN'),
    };
    expect(await planPaths(scenario)).toHaveLength(1);
  });

  it('drawn on one carriageway covers the other within 25 m', async () => {
    const drawing = `
      A------------B
      D------------C`;
    const map = { drawing, cellM: [700, 20], ways: { AB: ONE_WAY, CD: ONE_WAY } };
    const scenario = { ...map, segments: listSegments('AB'), origin: 'C', destination: 'D' };
    expect(await planPaths(scenario)).toEqual(['CD']);
  });
});

describe('lines that cross a road', () => {
  it('do not put it on the network', async () => {
    const drawing = `
                        PRT
      A1----------------BCD----------------2E
                        QSU`;
    const ways = { ABCDE: {}, PBQ: {}, RCS: {}, TDU: {} };
    const segments = listSegments('PQ', 'RS', 'TU');
    expect(await planPaths({ drawing, cellM: [112, 300], ways, segments })).toEqual([]);
  });
});
