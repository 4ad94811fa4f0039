import { describe, expect, it } from 'vitest';
import { listManeuvers } from './support.ts';

const MAIN_ROAD = { name: 'Main Road' };
const SIDE_STREET = { highway: 'residential' };
const CROSSROADS = `
      N
      |
  W---X---E
      |
      S`;

describe('turns', () => {
  const crossroads = {
    drawing: CROSSROADS,
    ways: { WX: {}, XE: {}, NXS: { name: 'Cross Street', ref: 'SH3' } },
  };

  it.each([
    ['WXN', 'left'],
    ['WXS', 'right'],
  ])('gives %s as a %s turn onto the named road', async (drive, direction) => {
    expect(await listManeuvers(crossroads, drive)).toMatchObject([
      {
        type: 'turn',
        direction,
        distanceFromStartM: 200,
        roadName: 'Cross Street',
        roadNumber: 'SH 3',
      },
    ]);
  });

  it('says nothing where only the name changes', async () => {
    expect(await listManeuvers(crossroads, 'WXE')).toEqual([]);
  });

  it('says nothing at a bend', async () => {
    expect(await listManeuvers({ drawing: CROSSROADS, ways: { WX: {}, XN: {} } }, 'WXN')).toEqual(
      [],
    );
  });

  it('says nothing at a bend with a driveway on it', async () => {
    const ways = { WXN: {}, XE: { highway: 'service', service: 'driveway' } };
    expect(await listManeuvers({ drawing: CROSSROADS, ways }, 'WXN')).toEqual([]);
  });

  it('says nothing where the map draws one road twice', async () => {
    const ways = { ABCD: MAIN_ROAD, CB: MAIN_ROAD };
    expect(await listManeuvers({ drawing: 'A-B-C-D', ways }, 'ABCD')).toEqual([]);
  });

  it('gives a turn where the same road turns and another goes straight on', async () => {
    const map = { drawing: CROSSROADS, ways: { WXN: MAIN_ROAD, XE: SIDE_STREET } };
    expect(await listManeuvers(map, 'WXN')).toMatchObject([
      { type: 'turn', direction: 'left', roadName: 'Main Road' },
    ]);
  });

  it('gives two turns across a median as one U-turn', async () => {
    const carriageway = { ...MAIN_ROAD, oneway: 'yes' };
    const map = {
      drawing: `
        A---B---C
        F---E---D`,
      cellM: [50, 15],
      ways: { ABC: carriageway, DEF: carriageway, BE: {} },
    };
    expect(await listManeuvers(map, 'ABEF')).toMatchObject([
      { type: 'turn', direction: 'u_turn', drivingSide: 'left' },
    ]);
  });

  it('gives a slip lane as one turn onto the road that it leads to', async () => {
    const map = {
      drawing: `
                  N
                  C

                 b
              a
        W-B-------X---E`,
      cellM: [8, 8],
      ways: {
        WBXE: {},
        XCN: MAIN_ROAD,
        BabC: { highway: 'primary_link', oneway: 'yes', name: null },
      },
    };
    expect(await listManeuvers(map, 'WBCN')).toMatchObject([
      { type: 'turn', direction: 'left', roadName: 'Main Road' },
    ]);
  });
});

describe('forks', () => {
  const drawing = `
                    L
    A-----B---------M
                    R`;
  const createFork = ways => ({ drawing, cellM: [50, 90], ways });

  it.each([
    ['ABL', 'slight_left'],
    ['ABR', 'slight_right'],
  ])('gives %s as %s, whichever branch keeps the name', async (drive, direction) => {
    expect(await listManeuvers(createFork({ ABL: {}, BR: {} }), drive)).toMatchObject([
      { type: 'fork', direction },
    ]);
  });

  it('gives the middle of three branches as straight', async () => {
    const map = createFork({ AB: {}, BL: {}, BM: {}, BR: {} });
    expect(await listManeuvers(map, 'ABM')).toMatchObject([
      { type: 'fork', direction: 'straight' },
    ]);
  });

  it('says nothing where a side street leaves the main road at a narrow angle', async () => {
    expect(await listManeuvers(createFork({ ABM: {}, BR: SIDE_STREET }), 'ABM')).toEqual([]);
  });
});

describe('motorways', () => {
  const motorway = { highway: 'motorway', name: 'Coast Motorway' };
  const ramp = { highway: 'motorway_link', name: null };
  const interchange = {
    drawing: `
                  N
                  R
      A---B---------------C---D`,
    cellM: [50, 80],
    ways: {
      AB: { ...motorway, 'turn:lanes': 'slight_left;through||' },
      BCD: motorway,
      BR: { ...ramp, destination: 'Port;Airport;City' },
      RC: ramp,
      RN: MAIN_ROAD,
    },
  };

  it('says nothing to a driver who stays on', async () => {
    expect(await listManeuvers(interchange, 'ABCD')).toEqual([]);
  });

  it('gives the side and the signposted destination of an exit', async () => {
    const [exit] = await listManeuvers(interchange, 'ABRN');
    expect(exit).toMatchObject({
      type: 'off_ramp',
      direction: 'slight_left',
      toward: 'Port, Airport',
      roadName: 'Main Road',
    });
  });

  it('marks the lanes that lead to the exit', async () => {
    const [exit] = await listManeuvers(interchange, 'ABRN');
    expect(exit.lanes).toEqual([
      { directions: ['slight_left', 'straight'], isActive: true },
      { directions: ['straight'], isActive: false },
      { directions: ['straight'], isActive: false },
    ]);
  });

  it('gives a ramp and then a merge on joining', async () => {
    expect(await listManeuvers(interchange, 'NRCD')).toMatchObject([
      { type: 'on_ramp', direction: 'left', roadName: 'Coast Motorway' },
      { type: 'merge', direction: 'slight_right', roadName: 'Coast Motorway' },
    ]);
  });
});

describe('ferries', () => {
  it('gives boarding and leaving', async () => {
    const ways = {
      AB: {},
      BC: { route: 'ferry', hgv: 'yes', name: 'Strait Ferry' },
      CD: MAIN_ROAD,
    };
    expect(await listManeuvers({ drawing: 'A-B~~~~C-D', ways }, 'ABCD')).toMatchObject([
      { type: 'ferry', roadName: 'Strait Ferry' },
      { type: 'turn', direction: 'straight', roadName: 'Main Road' },
    ]);
  });
});
