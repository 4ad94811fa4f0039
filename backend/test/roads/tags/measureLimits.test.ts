import { describe, expect, it } from 'vitest';
import { BACKWARD } from '../../../src/roads/index.ts';
import { createTagContext, listWayLimits, parseRoad } from './support.ts';

describe('spellings', () => {
  it.each([
    ['4.15', 4.15],
    ['4,15', 4.15],
    ['4,150', 4.15],
    ['4.15  Metres', 4.15],
    ['4.15m.', 4.15],
    ['415 cm', 4.15],
    [`12'9"`, 3.886],
    [`12' 9''`, 3.886],
    ['12’9”', 3.886],
    [`12'9`, 3.886],
    ['12 ft 9 in', 3.886],
    ['12.75 feet', 3.886],
    ['~4', 4],
    ['4.8;4.4', 4.4],
    ['4.9||4.7', 4.7],
    ['default|4.7', 4.7],
    ['7.5 m', 7.5],
  ])('reads the height %s', (text, expectedM) => {
    expect(listWayLimits({ maxheight: text })).toEqual([`height ${expectedM}`]);
  });

  it.each([
    ['26', 26],
    ['26 T', 26],
    ['8,5', 8.5],
    ['8,500 kg', 8.5],
    ['12t mgw', 12],
    ['390', 390],
    ['15 st', 13.608],
    ['15 tons', 13.608],
    ['30,000 lbs', 13.608],
  ])('reads the mass %s', (text, expectedT) => {
    expect(listWayLimits({ maxweight: text })).toEqual([`mass ${expectedT}`]);
  });

  it.each([
    [{ maxweight: '15' }, 'mass 13.608'],
    [{ maxweight: '15 T' }, 'mass 13.608'],
    [{ maxweight: '30,000' }, 'mass 13.608'],
    [{ maxlength: '50' }, 'length 15.24'],
  ])('takes the lower reading of %j in the US', (tags, expected) => {
    expect(listWayLimits(tags, { region: 'US' })).toEqual([expected]);
  });

  it.each(['low', '14', '0', '-3.8', '4 t', 'unknown', `14"3'`])(
    'keeps the height %s as unreadable',
    text => {
      expect(listWayLimits({ maxheight: text })).toEqual(['height unreadable']);
    },
  );

  it('distrusts a unitless mass in the thousands', () => {
    expect(listWayLimits({ maxweight: '8500' })).toEqual(['mass unreadable']);
  });

  it('keeps the figure of a list that is partly unreadable', () => {
    expect(listWayLimits({ maxwidth: '3;tight' })).toEqual(['width 3', 'width unreadable']);
  });

  it('reports the key of an unreadable value', () => {
    const context = createTagContext();
    parseRoad({ 'maxwidth:physical': 'tight', maxheight: '4' }, context);
    expect([...context.unreadableKeys]).toEqual(['maxwidth:physical']);
  });

  it.each([
    [{ maxheight: 'default' }, ['height legal_height']],
    [{ 'maxheight:signed': 'no' }, ['height legal_height']],
    [{ maxheight: 'below_default' }, ['height below_legal_height']],
    [{ maxheight: 'none' }, []],
    [{ maxweight: 'unsigned' }, []],
  ])('gives %j its meaning', (tags, expected) => {
    expect(listWayLimits(tags)).toEqual(expected);
  });
});

describe('keys', () => {
  it.each([
    ['maxwidth', 'width'],
    ['maxlength', 'length'],
    ['maxweight:hgv', 'mass'],
    ['maxweightrating', 'mass'],
    ['maxweightrating:hgv', 'mass'],
    ['maxgcweight', 'mass'],
    ['maxaxleload', 'axle_load'],
    ['maxbogieweight', 'axle_group_load'],
    ['maxaxles', 'axle_count'],
    ['maxheight:left', 'height'],
  ])('reads %s with no other limit present', (key, rule) => {
    expect(listWayLimits({ [key]: '6' })).toEqual([`${rule} 6`]);
  });

  it.each(['width', 'height', 'maxweight:psv', 'maxheight:note', 'source:maxheight'])(
    'ignores %s',
    key => {
      expect(listWayLimits({ [key]: '3' })).toEqual([]);
    },
  );

  it('keeps the lower of a signed and a physical height', () => {
    expect(listWayLimits({ maxheight: '5', 'maxheight:physical': '4.6' })).toEqual(['height 4.6']);
  });

  it('prefers a measured height to an unsigned one', () => {
    expect(listWayLimits({ maxheight: 'default', 'maxheight:physical': '5.6' })).toEqual([
      'height 5.6',
    ]);
  });

  it('does not read a kingpin length as overall length', () => {
    expect(listWayLimits({ 'maxlength:hgv_articulated': `38'` })).toEqual(['length unreadable']);
  });

  it('keeps a limit to its direction', () => {
    const tags = { 'maxweight:backward': '18' };
    expect(listWayLimits(tags)).toEqual([]);
    expect(listWayLimits(tags, { direction: BACKWARD })).toEqual(['mass 18']);
  });
});

describe('conditions', () => {
  it('treats a timed limit as always on', () => {
    const tags = {
      'maxweight:conditional': '12 @ (Mo-Fr 07:00-09:00,15:00-18:00; Sa 08:00-12:00)',
    };
    expect(listWayLimits(tags)).toEqual(['mass 12']);
  });

  it('does not let hours lift a limit', () => {
    const tags = { maxweight: '12', 'maxweight:conditional': 'none @ (22:00-05:00)' };
    expect(listWayLimits(tags)).toEqual(['mass 12']);
  });

  it.each([
    [2, 'mass 14'],
    [3, 'mass 21'],
    [30, 'mass 32'],
  ])('selects the clause for %i axles', (axleCount, expected) => {
    const tags = { 'maxweight:conditional': '14 @ (axles=2); 21 @ (axles=3); 32 @ (axles>=4)' };
    expect(listWayLimits(tags, { vehicle: { axleCount } })).toEqual([expected]);
  });

  it('lets a clause raise the plain limit for the vehicles that it names', () => {
    const tags = { maxweight: '14', 'maxweight:conditional': '50 @ (axles>=7)' };
    expect(listWayLimits(tags)).toEqual(['mass 50']);
    expect(listWayLimits(tags, { vehicle: { axleCount: 6 } })).toEqual(['mass 14']);
  });

  it('marks a limit that local trips are exempt from', () => {
    const tags = { maxweight: '12', 'maxweight:conditional': 'none @ (destination; delivery)' };
    expect(listWayLimits(tags)).toEqual(['mass 12 except destination']);
  });

  it('reads a local exemption that is stated in the key', () => {
    const tags = { maxweight: '12', 'maxweight:destination': 'none' };
    expect(listWayLimits(tags)).toEqual(['mass 12 except destination']);
  });

  it('keeps a limit for dangerous goods to such loads', () => {
    const tags = { 'maxweight:hazmat': '12' };
    expect(listWayLimits(tags)).toEqual([]);
    expect(listWayLimits(tags, { vehicle: { dgClass: '3' } })).toEqual(['mass 12']);
  });

  it('keeps the higher limit that binds local trips', () => {
    const tags = { maxweight: '12', 'maxweight:conditional': '30 @ destination' };
    expect(listWayLimits(tags)).toEqual(['mass 12 except destination', 'mass 30']);
  });

  it.each([
    [{ bridge: 'yes', maxweight: '12', 'maxweight:conditional': 'none @ destination' }, 'mass 12'],
    [{ maxheight: '3.8', 'maxheight:conditional': 'none @ destination' }, 'height 3.8'],
    [{ 'maxwidth:physical': '2.2', 'maxwidth:conditional': 'none @ destination' }, 'width 2.2'],
  ])('never exempts local trips from the physical limit in %j', (tags, expected) => {
    expect(listWayLimits(tags)).toEqual([expected]);
  });

  it('ignores an exemption for other road users', () => {
    const tags = { maxweight: '12', 'maxweight:conditional': 'none @ agricultural' };
    expect(listWayLimits(tags)).toEqual(['mass 12']);
  });
});
