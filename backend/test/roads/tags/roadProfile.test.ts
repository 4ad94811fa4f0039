import { describe, expect, it } from 'vitest';
import { DirectionMask, EdgeFlag } from '../../../src/roads/index.ts';
import { parseRoad } from './support.ts';

const FERRY = { highway: undefined, route: 'ferry', motor_vehicle: 'yes' };

describe('parseRoadProfile', () => {
  it.each([
    { highway: 'footway' },
    { highway: 'construction' },
    { highway: 'pedestrian' },
    { highway: 'service', area: 'yes' },
    { highway: undefined, route: 'ferry', foot: 'yes' },
    { ...FERRY, motor_vehicle: 'no' },
  ])('does not take %j for a road', tags => {
    expect(parseRoad(tags)).toBeNull();
  });

  it.each([
    [{}, DirectionMask.Both],
    [{ oneway: 'yes' }, DirectionMask.Forward],
    [{ oneway: '-1' }, DirectionMask.Backward],
    [{ junction: 'roundabout' }, DirectionMask.Forward],
    [{ highway: 'motorway_link' }, DirectionMask.Forward],
    [{ highway: 'motorway', oneway: 'no' }, DirectionMask.Both],
    [{ oneway: 'no', 'oneway:hgv': 'yes' }, DirectionMask.Forward],
    [{ 'oneway:conditional': '-1 @ (07:00-09:00)' }, DirectionMask.Backward],
    [{ oneway: 'alternating' }, DirectionMask.Both],
    [{ oneway: 'reversible' }, 0],
  ])('reads the open directions of %j', (tags, expectedMask) => {
    expect(parseRoad(tags).openDirectionMask).toBe(expectedMask);
  });

  it.each([
    [{ bridge: 'viaduct' }, EdgeFlag.Bridge],
    [{ bridge: 'no' }, 0],
    [{ covered: 'yes' }, EdgeFlag.Tunnel],
    [{ ford: 'yes' }, EdgeFlag.Ford],
    [{ surface: 'fine_gravel' }, EdgeFlag.Unsealed],
    [{ oneway: 'alternating' }, EdgeFlag.Alternating],
    [{ access: 'no' }, EdgeFlag.NoMotorVehicles],
    [{ hgv: 'no' }, 0],
  ])('reads the flags of %j', (tags, expectedFlags) => {
    expect(parseRoad(tags).flags).toBe(expectedFlags);
  });

  it.each([
    [{ maxspeed: '80' }, [80, 80]],
    [{ maxspeed: 'NZ:urban' }, [50, 50]],
    [{ maxspeed: '70 mph', 'maxspeed:hgv': '50 mph' }, [80.4672, 80.4672]],
    [{ maxspeed: '100', 'maxspeed:backward': '60' }, [100, 60]],
    [{ maxspeed: '100', 'maxspeed:advisory': '35', 'maxspeed:bus': '80' }, [100, 100]],
    [{ maxspeed: 'signals' }, [null, null]],
  ])('reads the speed limits of %j', (tags, expectedKmh) => {
    expect(parseRoad(tags).directions.map(direction => direction.speedLimitKmh)).toEqual(
      expectedKmh,
    );
  });

  it.each(['3:30', '03:30:00', '210', 'PT3H30M'])('reads the ferry duration %s', duration => {
    expect(parseRoad({ ...FERRY, duration }).ferryDurationS).toBe(12_600);
  });

  it('keeps the first of several road numbers', () => {
    expect(parseRoad({ ref: 'SH1;SH3' }).roadNumber).toBe('SH 1');
  });
});
