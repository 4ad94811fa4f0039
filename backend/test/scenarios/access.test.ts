import { describe, expect, it } from 'vitest';
import { listSegments, planPaths, planTrip } from '../support/scenario.ts';
import { BYPASS_PATH, drawBypass, drawOnlyRoad, MAIN_PATH, REVERSED } from './maps.ts';

describe('access tags', () => {
  it.each([
    { access: 'no' },
    { vehicle: 'no' },
    { motor_vehicle: 'no', access: 'yes' },
    { hgv: 'no', motor_vehicle: 'yes' },
    { access: 'no', bus: 'yes' },
    { motor_vehicle: 'agricultural' },
    { 'hgv:forward': 'no' },
    { 'hgv:conditional': 'no @ (22:00-06:00)' },
    { hgv: 'no', 'hgv:conditional': 'yes @ (06:00-10:00)' },
    { highway: 'cycleway' },
    { highway: 'construction', construction: 'primary' },
    { oneway: '-1' },
    { oneway: 'reversible' },
  ])('%j closes the only road', async tags => {
    expect(await planPaths(drawOnlyRoad(tags))).toEqual([]);
  });

  it.each([
    { access: 'no', hgv: 'designated' },
    { vehicle: 'no', motor_vehicle: 'yes' },
    { 'hgv:backward': 'no' },
    { bicycle: 'no', foot: 'no' },
    { oneway: 'alternating' },
    { oneway: '-1', 'oneway:hgv': 'no' },
  ])('%j leaves the only road open', async tags => {
    expect(await planPaths(drawOnlyRoad(tags))).toEqual([MAIN_PATH]);
  });

  it.each([{ oneway: 'yes' }, { junction: 'roundabout' }, { highway: 'motorway' }])(
    '%j is never driven against its direction',
    async tags => {
      expect(await planPaths({ ...drawBypass(tags), ...REVERSED })).toEqual(['EKJB']);
    },
  );

  it('adds a delay for alternating traffic', async () => {
    const alternating = await planTrip(drawOnlyRoad({ oneway: 'alternating' }));
    const twoWay = await planTrip(drawOnlyRoad());
    expect(alternating.route.durationS).toBeGreaterThan(twoWay.route.durationS);
  });
});

describe('barriers', () => {
  it.each([
    { barrier: 'bollard' },
    { barrier: 'block' },
    { barrier: 'gate', access: 'no' },
    { barrier: 'gate', access: 'private' },
    { barrier: 'gate', locked: 'yes' },
    { barrier: 'lift_gate', hgv: 'no' },
    { barrier: 'height_restrictor' },
  ])('%j stops through traffic', async tags => {
    expect(await planPaths({ ...drawBypass(), nodes: { D: tags } })).toEqual([BYPASS_PATH]);
  });

  it.each([
    { barrier: 'cattle_grid' },
    { barrier: 'gate', motor_vehicle: 'yes' },
    { barrier: 'bollard', hgv: 'yes' },
    { barrier: 'height_restrictor', maxheight: '5' },
  ])('%j lets a truck through', async tags => {
    expect(await planPaths({ ...drawOnlyRoad(), nodes: { D: tags } })).toEqual([MAIN_PATH]);
  });

  it.each([
    [{ destination: 5 }, 'BJKED'],
    [{ origin: 5, destination: 1 }, 'DEKJB'],
  ])('leads %j round a locked gate to the open end of its street', async (trip, path) => {
    const nodes = { C: { barrier: 'gate', locked: 'yes' } };
    const scenario = { ...drawBypass(), ways: { ABCDEF: {}, BJKE: {} }, nodes, ...trip };
    expect(await planPaths(scenario)).toEqual([path]);
  });

  it('passes a private gate to reach the yard behind it', async () => {
    const scenario = {
      drawing: 'A-1-B--C--D-2-E',
      ways: { ABC: {}, CD: { highway: 'service' }, DE: { highway: 'service' } },
      nodes: { C: { barrier: 'gate', access: 'private' } },
    };
    expect(await planPaths(scenario)).toEqual(['BCD']);
  });
});

describe.each([
  { hgv: 'destination' },
  { hgv: 'delivery' },
  { hgv: 'local' },
  { access: 'private' },
])('a road tagged %j', tags => {
  it('is not driven through', async () => {
    expect(await planPaths(drawBypass(tags))).toEqual([BYPASS_PATH]);
  });

  it('is not driven through when it is the only link between two public roads', async () => {
    expect(await planTrip(drawOnlyRoad(tags))).toMatchObject({
      paths: [],
      brokenRules: ['local_access_only'],
    });
  });

  it.each([
    [{ origin: 5 }, 'DE'],
    [{ destination: 5 }, 'BC'],
    [{ via: 5 }, MAIN_PATH],
  ])('serves %j', async (trip, path) => {
    expect(await planPaths({ ...drawBypass(tags), ...trip })).toEqual([path]);
  });
});

describe('several local-access roads', () => {
  const local = { hgv: 'destination' };

  it('may follow each other at the end of a trip', async () => {
    const ways = { AB: {}, BC: local, CD: local, DE: { access: 'private' }, EF: local };
    expect(await planPaths({ ...drawOnlyRoad(), ways })).toEqual([MAIN_PATH]);
  });

  it('stay closed to a trip that ends on a separate one', async () => {
    const ways = { ABC: {}, CD: local, DE: {}, EF: local, BJKE: {} };
    expect(await planPaths({ ...drawBypass(), ways })).toEqual([BYPASS_PATH]);
  });
});

describe.each([
  { hazmat: 'no' },
  { hazmat: 'destination' },
  { 'hazmat:B': 'no' },
  { 'hazmat:E': 'no' },
  { 'hazmat:water': 'no' },
  { 'hazmat:conditional': 'no @ (07:00-19:00)' },
])('a road tagged %j', tags => {
  it('is closed to dangerous goods', async () => {
    expect(await planTrip({ ...drawBypass(tags), vehicle: { dgClass: '2.1' } })).toMatchObject({
      paths: [BYPASS_PATH],
      brokenRules: ['dangerous_goods'],
    });
  });

  it('is open to other loads', async () => {
    expect(await planPaths(drawBypass(tags))).toEqual([MAIN_PATH]);
  });
});

describe('a ferry', () => {
  const drawStrait = (ferryTags, terminalTags = {}) => ({
    drawing: `A1-----BC${'-'.repeat(40)}DE-----2F`,
    cellM: [500, 500],
    ways: {
      AB: {},
      BC: terminalTags,
      CD: { route: 'ferry', ...ferryTags },
      DE: terminalTags,
      EF: {},
    },
    segments: listSegments('ABC', 'DEF'),
  });

  it.each([{ hgv: 'yes' }, { motor_vehicle: 'yes' }, { motorcar: 'yes' }, { ferry: 'trunk' }])(
    'tagged %j is used, and does not count against the network share',
    async tags => {
      expect(await planPaths(drawStrait(tags))).toEqual([MAIN_PATH]);
    },
  );

  it.each([
    { motor_vehicle: 'no' },
    { foot: 'yes' },
    { motor_vehicle: 'yes', hgv: 'no' },
    { hgv: 'yes', maxweight: '20' },
    { hgv: 'yes', maxheight: '4.2' },
  ])('tagged %j is not used', async tags => {
    expect(await planPaths(drawStrait(tags))).toEqual([]);
  });

  it.each(['customers', 'private'])('is reached by terminal roads with access=%s', async access => {
    const scenario = drawStrait({ hgv: 'yes' }, { highway: 'service', access });
    expect(await planPaths(scenario)).toEqual([MAIN_PATH]);
  });

  it('with no access tag is used with a warning', async () => {
    expect(await planTrip(drawStrait({}))).toMatchObject({
      paths: [MAIN_PATH],
      severities: ['high_risk'],
    });
  });

  describe.each([{}, { route: null }])(
    'whose way has %j and whose relation admits trucks',
    tags => {
      const planWith = limits =>
        planTrip({
          ...drawStrait(tags),
          routeRelations: { CD: { route: 'ferry', hgv: 'yes', ...limits } },
        });

      it('is used with no warning', async () => {
        expect(await planWith({})).toMatchObject({ paths: [MAIN_PATH], severities: [] });
      });

      it('has the limits of the relation', async () => {
        expect(await planWith({ maxweight: '20' })).toMatchObject({
          paths: [],
          brokenRules: ['mass'],
        });
      });
    },
  );

  it('takes its tagged duration', async () => {
    const slow = await planTrip(drawStrait({ hgv: 'yes', duration: '03:30' }));
    const fast = await planTrip(drawStrait({ hgv: 'yes', duration: '01:30' }));
    expect(slow.route.durationS - fast.route.durationS).toBeCloseTo(7200, -2);
  });
});
