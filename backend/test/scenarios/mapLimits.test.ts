import { describe, expect, it } from 'vitest';
import { planPaths, planTrip } from '../support/scenario.ts';
import { BYPASS_PATH, drawBypass, drawOnlyRoad, MAIN_PATH, REVERSED } from './maps.ts';

const VEHICLE_FIELDS = {
  height: 'heightM',
  width: 'widthM',
  length: 'lengthM',
  mass: 'grossMassT',
  axle_load: 'maxAxleLoadT',
  axle_count: 'axleCount',
};

describe.each([
  [{ maxheight: '3.9' }, 'height', 3.8, 3.801],
  [{ maxheight: `12'9"` }, 'height', 3.78, 3.79],
  [{ maxheight: '14 ft 2 in' }, 'height', 4.21, 4.22],
  [{ maxheight: '4,6' }, 'height', 4.5, 4.51],
  [{ maxheight: '6.55' }, 'height', 6.45, 6.5],
  [{ maxheight: '4.1', 'maxheight:physical': '4.7' }, 'height', 4, 4.01],
  [{ maxwidth: '3.5', 'maxwidth:physical': '2.9' }, 'width', 2.9, 2.91],
  [{ maxwidth: '7.5 m' }, 'width', 7.5, 8],
  [{ maxlength: '53.5' }, 'length', 53.5, 60],
  [{ maxweight: '399' }, 'mass', 399, 400],
  [{ maxweight: '30 st' }, 'mass', 27.2, 27.3],
  [{ maxweight: '66,000 lbs' }, 'mass', 29.9, 30],
  [{ maxweight: '25500 kg' }, 'mass', 25.5, 25.501],
  [{ maxweight: '50', 'maxweightrating:hgv': '26' }, 'mass', 26, 27],
  [{ maxweight: '26', 'maxweight:hgv': '50' }, 'mass', 26, 27],
  [{ 'maxweight:conditional': '18 @ (Sa,Su 22:00-05:00)' }, 'mass', 18, 19],
  [{ maxaxleload: '8.2' }, 'axle_load', 8.2, 8.21],
  [{ maxaxles: '6' }, 'axle_count', 6, 30],
  [{ 'hgv:conditional': 'no @ (weight>60); no @ (length>15)' }, 'length', 15, 15.1],
  [{ 'motor_vehicle:conditional': 'no @ (weight>=36)' }, 'mass', 35.9, 36],
])('a road tagged %j', (tags, rule, fittingValue, excessiveValue) => {
  const planWith = value =>
    planTrip({ ...drawBypass(tags), vehicle: { [VEHICLE_FIELDS[rule]]: value } });

  it(`admits ${rule} ${fittingValue}`, async () => {
    expect(await planWith(fittingValue)).toMatchObject({ paths: [MAIN_PATH], hiddenCount: 0 });
  });

  it(`refuses ${rule} ${excessiveValue} and gives the reason`, async () => {
    expect(await planWith(excessiveValue)).toMatchObject({
      paths: [BYPASS_PATH],
      violations: [
        { rule, name: expect.stringContaining('CD Road'), vehicleValue: excessiveValue },
      ],
    });
  });
});

describe('tags that are not limits', () => {
  it.each([{ width: '2' }, { height: '3' }, { 'maxweight:bus': '8' }, { maxweight: 'none' }])(
    'ignores %j',
    async tags => {
      expect(await planPaths(drawOnlyRoad(tags))).toEqual([MAIN_PATH]);
    },
  );
});

describe('a clearance below the legal height', () => {
  it.each([
    ['below_default', BYPASS_PATH],
    ['default', MAIN_PATH],
  ])('maxheight=%s leads along %s', async (maxheight, path) => {
    expect(await planPaths(drawBypass({ maxheight }))).toEqual([path]);
  });
});

describe('a mass limit with no unit', () => {
  it.each([
    ['US', BYPASS_PATH],
    ['AU', MAIN_PATH],
  ])('in %s leads 32 t along %s', async (region, path) => {
    const scenario = { ...drawBypass({ maxweight: '34' }), region, segments: [] };
    expect(await planPaths(scenario)).toEqual([path]);
  });
});

describe.each(['maxheight', 'maxweight', 'maxlength', 'maxweight:hgv'])('%s by direction', key => {
  it.each([
    ['forward', 'EDCB'],
    ['backward', 'EKJB'],
  ])('%s leads a trip against the node order along %s', async (direction, path) => {
    const map = drawBypass({ [`${key}:${direction}`]: '4' });
    expect(await planPaths({ ...map, ...REVERSED })).toEqual([path]);
  });
});

describe('a limit on a node', () => {
  const map = { ...drawBypass(), ways: { ABCDEF: {}, BJKE: {} } };

  it.each([{ maxheight: '4.25' }, { maxwidth: '2.3' }, { maxweight: '30' }])(
    '%j binds in the middle of a way',
    async tags => {
      expect(await planPaths({ ...map, nodes: { D: tags } })).toEqual([BYPASS_PATH]);
    },
  );

  it('admits a vehicle that fits', async () => {
    expect(await planPaths({ ...map, nodes: { D: { maxheight: '4.3' } } })).toEqual([MAIN_PATH]);
  });

  it('binds every road through a junction', async () => {
    expect(await planTrip({ ...map, nodes: { E: { maxheight: '4' } } })).toMatchObject({
      paths: [],
      brokenRules: ['height'],
    });
  });

  it.each([
    ['A-N-1-----2-B', ['']],
    ['A-1--N----2-B', []],
    ['A-1-----2-N-B', ['']],
  ])('binds only the driven part of %s', async (drawing, paths) => {
    const scenario = { drawing, ways: { ANB: {} }, nodes: { N: { maxheight: '3' } } };
    expect(await planPaths(scenario)).toEqual(paths);
  });
});

describe('a limit on the first or last road', () => {
  it.each(['ABC', 'DEF'])('binds on %s, within local access', async wayName => {
    const map = drawOnlyRoad();
    const ways = { ...map.ways, [wayName]: { maxweight: '12' } };
    expect(await planTrip({ ...map, ways })).toMatchObject({ paths: [], brokenRules: ['mass'] });
  });
});

describe('a short limit on a long trip', () => {
  it.each([
    ['31', BYPASS_PATH],
    ['32', MAIN_PATH],
  ])('of %s t leads 32 t along %s', async (maxweight, path) => {
    const drawing = `
          J${'-'.repeat(2002)}K
      A-1-B${'-'.repeat(1000)}CD${'-'.repeat(1000)}E-2-F`;
    const scenario = { ...drawBypass({ maxweight }), drawing, cellM: [20, 20_000] };
    expect(await planPaths(scenario)).toEqual([path]);
  });
});

describe('a mass limit that exempts local traffic', () => {
  const map = drawBypass({ maxweight: '7.5', 'maxweight:conditional': 'none @ destination' });

  it('binds through traffic', async () => {
    expect(await planTrip(map)).toMatchObject({ paths: [BYPASS_PATH], brokenRules: ['mass'] });
  });

  it.each([
    [{ destination: 5 }, 'BC'],
    [{ origin: 5 }, 'DE'],
  ])('is lifted for %j inside it', async (trip, path) => {
    expect(await planPaths({ ...map, ...trip })).toEqual([path]);
  });

  it('does not lift the rating of a structure', async () => {
    const scenario = {
      drawing: 'A-1-C--5--2-D',
      ways: { AC: {}, CD: map.ways.CD },
      structures: [{ at: 5, maxMassT: 20 }],
    };
    expect(await planTrip(scenario)).toMatchObject({ paths: [], blockingIds: ['5'] });
  });

  it('does not lift a height limit on the same road', async () => {
    const scenario = { ...drawBypass({ ...map.ways.CD, maxheight: '3' }), destination: 5 };
    expect(await planTrip(scenario)).toMatchObject({ paths: [], brokenRules: ['height'] });
  });
});
