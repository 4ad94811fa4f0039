import { describe, expect, it } from 'vitest';
import { createRestrictedMap, DECK } from '../../support/restrictedMap.ts';
import { drawFlyover, drawRoad } from '../maps.ts';

const TWO_NETWORKS = { networks: ['HPMV', '50MAX'] };

async function measureOffNetworkM(records) {
  return (await createRestrictedMap(drawRoad(), records)).measureOffNetworkM('ABCD');
}

async function findBrokenRules(records) {
  return (await createRestrictedMap(drawRoad(DECK), records)).drivePath('ABCD').brokenRules;
}

describe('which segments count', () => {
  it.each([
    ['on the permit and enabled', { permit: TWO_NETWORKS }, 0],
    ['on the permit but not enabled', { permit: TWO_NETWORKS, networks: ['HPMV'] }, 900],
    ['enabled but not on the permit', TWO_NETWORKS, 900],
  ])('a network that is %s', async (_, records, expectedM) => {
    const segments = [{ along: 'AD', network: '50MAX' }];
    expect(await measureOffNetworkM({ segments, ...records })).toBe(expectedM);
  });

  it.each([
    ['permit', 0],
    ['another-permit', 900],
  ])('a corridor of %s', async (permitId, expectedM) => {
    expect(await measureOffNetworkM({ segments: [{ along: 'AD', permitId }] })).toBe(expectedM);
  });

  it('reports only the networks that the route drives on', async () => {
    const segments = [{ along: 'AB' }, { along: 'CD', network: '50MAX' }];
    const map = await createRestrictedMap(drawRoad(), { segments, permit: TWO_NETWORKS });
    expect(map.drivePath('BCD').networksUsed).toEqual(['50MAX']);
  });
});

describe('which operator sources count', () => {
  const west = { name: 'west', features: [{ along: 'AC' }] };
  const east = { name: 'east', features: [{ along: 'CD' }] };
  const bans = { name: 'bans', features: [{ along: 'BC', access: 'prohibited' }] };

  it.each([
    ['the only source, unnamed', [west], [], 400],
    ['the only approving source, beside a list of bans', [west, bans], [], 400],
    ['the named one of two', [west, east], ['east'], 500],
    ['both when both are named', [west, east], ['east', 'west'], 0],
    ['neither of two when none is named', [west, east], [], 900],
    ['not the only source when the permit names another', [west], ['east'], 900],
  ])('%s', async (_, sources, networkSources, expectedM) => {
    expect(await measureOffNetworkM({ sources, permit: { networkSources } })).toBe(expectedM);
  });

  it('reports a network whose source the permit must name', async () => {
    const map = await createRestrictedMap(drawRoad(), { sources: [west, east] });
    expect(map.getRules()).toMatchObject({
      networksNeedingSource: ['HPMV'],
      hasNetworkData: false,
    });
  });

  it('applies a list of bans that the permit does not name', async () => {
    const permit = { networkSources: ['west'] };
    expect(await findBrokenRules({ sources: [west, east, bans], permit })).toEqual(['network_ban']);
  });

  it.each([
    [['west'], []],
    [[], ['network_ban']],
  ])(
    'with sources %j, the bans of another vehicle class give %j',
    async (networkSources, expected) => {
      const otherClass = { ...east, features: [...east.features, ...bans.features] };
      const records = { sources: [west, otherClass], permit: { networkSources } };
      expect(await findBrokenRules(records)).toEqual(expected);
    },
  );
});

describe('a ban', () => {
  const ban = { along: 'BC', prohibited: true };
  const otherApproval = { along: 'AD', network: '50MAX' };

  it.each([
    ['holds against an approval of its own network', [{ along: 'AD' }], false],
    ['yields to another counted network', [otherApproval], true],
    [
      'holds against a network that does not count',
      [{ along: 'AD', network: 'HEAVY_HAUL' }],
      false,
    ],
    ['holds where the other network covers only part', [{ ...otherApproval, along: 'A1' }], false],
    [
      'holds where the other network bans the road too',
      [otherApproval, { ...ban, id: 'other', network: '50MAX' }],
      false,
    ],
    ['yields to a corridor of the permit', [{ along: 'AD', permitId: 'permit' }], true],
    ['holds against a corridor of another permit', [{ along: 'AD', permitId: 'other' }], false],
  ])('%s', async (_, segments, expectedOpen) => {
    const records = { segments: [ban, ...segments], permit: TWO_NETWORKS };
    const map = await createRestrictedMap(drawRoad(), records);
    expect(map.isOpen('ABCD')).toBe(expectedOpen);
  });

  it('of a network that does not count has no effect', async () => {
    expect(await findBrokenRules({ segments: [{ ...ban, network: '50MAX' }] })).toEqual([]);
  });
});

describe('a network of every road except its bans', () => {
  const allRoads = {
    name: 'national',
    network: '50MAX',
    coversAllRoads: true,
    features: [{ along: '1', access: 'prohibited' }],
  };
  const records = { sources: [allRoads], permit: TWO_NETWORKS };

  it('approves roads that it does not list', async () => {
    expect(await measureOffNetworkM(records)).toBe(0);
  });

  it('closes the deck at a banned point and not the road beneath', async () => {
    const map = await createRestrictedMap(drawFlyover(), records);
    expect([map.isOpen('NOPQ'), map.isOpen('WE')]).toEqual([false, true]);
  });

  it('has a banned bridge opened by another counted network', async () => {
    expect(await findBrokenRules({ ...records, segments: [{ along: 'AD' }] })).toEqual([]);
  });
});

describe('limits on a network that does not count', () => {
  it.each([
    [{ maxHeightM: 4.29 }, {}, ['height']],
    [{ maxHeightM: 4.3 }, {}, []],
    [{ dgProhibited: true }, { dgClass: '2.1' }, ['dangerous_goods']],
    [{ dgProhibited: true }, {}, []],
  ])('%j with vehicle %j gives %j', async (limit, vehicle, expected) => {
    const line = { along: 'BC', ...limit };
    const segments = [{ ...line, network: '50MAX', permitId: 'other' }];
    const sources = [{ name: 'limits', network: '50MAX', features: [line] }];
    expect(await findBrokenRules({ segments, vehicle })).toEqual(expected);
    expect(await findBrokenRules({ sources, vehicle })).toEqual(expected);
  });
});
