import { describe, expect, it } from 'vitest';
import { BACKWARD } from '../../../src/roads/index.ts';
import { listNodeLimits, listWayLimits } from './support.ts';

const TANKER = { vehicle: { dgClass: '3' } };

describe('access', () => {
  it.each([
    [{ access: 'no' }, ['no_access']],
    [{ access: 'no', vehicle: 'yes' }, []],
    [{ vehicle: 'yes', motor_vehicle: 'no' }, ['no_access']],
    [{ motor_vehicle: 'no', hgv: 'designated' }, []],
    [{ motor_vehicle: 'yes', hgv: 'no' }, ['truck_ban']],
  ])('lets the most specific key of %j decide', (tags, expected) => {
    expect(listWayLimits(tags)).toEqual(expected);
  });

  it.each(['destination', 'delivery', 'local', 'private', 'forestry;delivery'])(
    'reads hgv=%s as local access',
    hgv => {
      expect(listWayLimits({ hgv })).toEqual(['local_access_only']);
    },
  );

  it.each([{ highway: 'track' }, { highway: 'service', service: 'parking_aisle' }])(
    'gives %j local access by default',
    tags => {
      expect(listWayLimits(tags)).toEqual(['local_access_only']);
    },
  );

  it('does not let a permission for cars admit trucks', () => {
    expect(listWayLimits({ access: 'no', motorcar: 'yes' })).toEqual(['no_access']);
  });

  it('does not let an unreadable value hide a general ban', () => {
    expect(listWayLimits({ hgv: 'ask', access: 'no' })).toEqual([
      'no_access',
      'truck_ban unreadable',
    ]);
  });

  it('keeps a ban to its direction', () => {
    expect(listWayLimits({ 'hgv:backward': 'no' })).toEqual([]);
    expect(listWayLimits({ 'hgv:backward': 'no' }, { direction: BACKWARD })).toEqual(['truck_ban']);
  });

  it('bans trucks only when every lane does', () => {
    expect(listWayLimits({ 'hgv:lanes': 'no|' })).toEqual([]);
    expect(listWayLimits({ 'hgv:lanes': 'no|no' })).toEqual(['truck_ban']);
  });
});

describe('conditional access', () => {
  it('reads every clause', () => {
    const tags = { 'hgv:conditional': 'no @ (length > 17); no@(weight>12.5); delivery @ (Sa,Su)' };
    expect(listWayLimits(tags)).toEqual(['length 17', 'local_access_only', 'mass 12.5']);
  });

  it('converts the unit of a condition', () => {
    expect(listWayLimits({ 'access:conditional': 'no @ (weight>26000 lbs)' })).toEqual([
      'mass 11.793',
    ]);
  });

  it('needs every term of an AND', () => {
    const tags = { 'hgv:conditional': 'no @ (weight>20 AND length>22)' };
    expect(listWayLimits(tags)).toEqual([]);
    expect(listWayLimits(tags, { vehicle: { lengthM: 60 } })).toEqual(['truck_ban']);
  });

  it('needs one term of an OR', () => {
    const tags = { 'hgv:conditional': 'no @ (weight>20 OR length>22)' };
    expect(listWayLimits(tags)).toEqual(['length 22', 'mass 20']);
  });

  it('does not read a list of hours as a ban on every vehicle', () => {
    const tags = { 'hgv:conditional': 'no @ (weight>50 AND Mo-Fr 06:00-09:00; Sa 08:00-12:00)' };
    expect(listWayLimits(tags)).toEqual(['mass 50']);
  });

  it('bans a vehicle exactly at a >= figure', () => {
    expect(listWayLimits({ 'hgv:conditional': 'no @ (weight>=46)' })).toEqual(['truck_ban']);
  });

  it('lifts a ban for the vehicles that a clause admits', () => {
    const tags = { hgv: 'no', 'hgv:conditional': 'yes @ (weight<12)' };
    expect(listWayLimits(tags, { vehicle: { grossMassT: 11.9 } })).toEqual([]);
    expect(listWayLimits(tags, { vehicle: { grossMassT: 12 } })).toEqual(['truck_ban']);
  });

  it('bans every truck when the condition cannot be read', () => {
    expect(listWayLimits({ 'hgv:conditional': 'no @ (weight>heavy)' })).toEqual(['truck_ban']);
  });

  it('applies a seasonal closure to a designated truck route', () => {
    expect(listWayLimits({ hgv: 'designated', 'access:conditional': 'no @ winter' })).toEqual([
      'no_access',
    ]);
  });
});

describe('dangerous goods', () => {
  const BANS = [
    { hazmat: 'no' },
    { 'hazmat:C': 'no' },
    { 'hazmat:water': 'no' },
    { 'hazmat:adr_tunnel_cat': 'D' },
    { 'hazmat:conditional': 'no @ (06:00-20:00)' },
    { 'access:conditional': 'no @ hazmat:placarded' },
  ];

  it.each(BANS)('bans a tanker under %j', tags => {
    expect(listWayLimits(tags, TANKER)).toEqual(['dangerous_goods']);
  });

  it.each([...BANS, { hazmat: 'destination' }, { hazmat: 'escorted' }])(
    'spares other loads under %j',
    tags => {
      expect(listWayLimits(tags)).toEqual([]);
    },
  );

  it('admits a local delivery where the tag does', () => {
    expect(listWayLimits({ hazmat: 'destination' }, TANKER)).toEqual([
      'dangerous_goods except destination',
    ]);
  });
});

describe('barriers', () => {
  it.each(['bollard', 'block', 'chain', 'yes', 'gate;boulder'])('blocks at %s', barrier => {
    expect(listNodeLimits({ barrier })).toEqual(['barrier']);
  });

  it.each(['cattle_grid', 'toll_booth', 'gate', 'gate;cattle_grid'])('passes %s', barrier => {
    expect(listNodeLimits({ barrier })).toEqual([]);
  });

  it.each([
    [{ barrier: 'bollard', motor_vehicle: 'yes' }, []],
    [{ barrier: 'gate', access: 'no' }, ['no_access']],
    [{ barrier: 'gate', access: 'private' }, ['local_access_only']],
  ])('puts the access tag of %j first', (tags, expected) => {
    expect(listNodeLimits(tags)).toEqual(expected);
  });

  it('does not let through traffic pass a locked gate', () => {
    expect(listNodeLimits({ barrier: 'gate', locked: 'yes' })).toEqual(['local_access_only']);
  });

  it('takes an unmeasured height bar to be too low', () => {
    expect(listNodeLimits({ barrier: 'height_restrictor' })).toEqual(['height below_legal_height']);
  });
});
