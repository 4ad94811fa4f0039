import {
  ARTERIAL_SPANS,
  ARTERIALS,
  BRIDGE_TAGS,
  INTERCHANGES_KM,
  MOTORWAY,
  RAIL_OVERPASSES_KM,
  RAILWAY,
  RIVER,
  ROUNDABOUTS_KM,
  type Arterial,
} from './layout';
import {
  createCurve,
  createRing,
  findNearestIndex,
  fromKilometers,
  getDistance,
  isNearAny,
  offsetCurve,
  splitLine,
  type Line,
  type Point,
  type Tags,
} from './plane';

export const ROUNDABOUT_RADIUS_M = 26;
const RIVER_BRIDGE_RADIUS_M = 95;
const RAMP_LENGTH_IN_POINTS = 16;

const INTERCHANGES = INTERCHANGES_KM.map(fromKilometers);

function getArterialSegmentTags(arterial: Arterial, midpoint: Point): Tags {
  if (isNearAny(midpoint, RIVER, RIVER_BRIDGE_RADIUS_M)) {
    return { ...BRIDGE_TAGS, ...arterial.riverBridgeTags };
  }
  const span = ARTERIAL_SPANS.find(
    ({ centerKm, radiusM }) => getDistance(fromKilometers(centerKm), midpoint) < radiusM,
  );
  return span?.tags ?? {};
}

export function createArterials(): Line[] {
  return ARTERIALS.flatMap(arterial =>
    splitLine({ points: createCurve(arterial.path), tags: arterial.tags }, midpoint =>
      getArterialSegmentTags(arterial, midpoint),
    ),
  );
}

export function createRoundabouts(): Line[] {
  return ROUNDABOUTS_KM.map(centerKm => ({
    points: createRing(fromKilometers(centerKm), ROUNDABOUT_RADIUS_M),
    tags: { highway: 'primary', junction: 'roundabout' },
  }));
}

export function createRailway(): Line[] {
  const overpasses = RAIL_OVERPASSES_KM.map(fromKilometers);
  return splitLine(
    { points: RAILWAY, tags: { railway: 'rail', name: 'Port Branch Line' } },
    midpoint => (isNearAny(midpoint, overpasses, 45) ? BRIDGE_TAGS : {}),
  );
}

function getMotorwaySegmentTags(midpoint: Point): Tags {
  if (isNearAny(midpoint, RIVER, RIVER_BRIDGE_RADIUS_M)) {
    return { ...BRIDGE_TAGS, 'bridge:name': 'Kestrel Viaduct' };
  }
  return isNearAny(midpoint, INTERCHANGES, 45) || isNearAny(midpoint, RAILWAY, 35)
    ? BRIDGE_TAGS
    : {};
}

/** The off-ramp and on-ramp of one carriageway, which meet the cross road on its left. */
function createRamps(carriageway: Point[], interchange: Point, arterialPoints: Point[]): Line[] {
  const index = findNearestIndex(carriageway, interchange);
  const halfLength = RAMP_LENGTH_IN_POINTS / 2;
  const verge = offsetCurve(carriageway, 55);
  const terminal =
    arterialPoints[findNearestIndex(arterialPoints, offsetCurve(carriageway, 85)[index])];
  const tags = { highway: 'motorway_link', oneway: 'yes' };
  return [
    {
      tags,
      points: [carriageway[index - RAMP_LENGTH_IN_POINTS], verge[index - halfLength], terminal],
    },
    {
      tags,
      points: [terminal, verge[index + halfLength], carriageway[index + RAMP_LENGTH_IN_POINTS]],
    },
  ];
}

export function createMotorway(arterials: Line[]): Line[] {
  const arterialPoints = arterials.flatMap(line => line.points);
  const tags = {
    highway: 'motorway',
    oneway: 'yes',
    name: 'Coast Motorway',
    ref: 'SH 101',
    maxspeed: '100',
    lanes: '2',
  };
  const carriageways = [offsetCurve(MOTORWAY, 11), offsetCurve(MOTORWAY.toReversed(), 11)];
  return carriageways.flatMap(points => [
    ...splitLine({ points, tags }, getMotorwaySegmentTags),
    ...INTERCHANGES.flatMap(interchange => createRamps(points, interchange, arterialPoints)),
  ]);
}
