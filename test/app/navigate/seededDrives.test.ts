import { join } from 'node:path';
import { getPointAtOffset } from '@spanwise/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { listInstructions, PROMPT_BANDS } from '../../../src/features/navigate/guidance/prompts';
import { generateNoisyDrive } from './support/noisyDrive';
import { getDistanceToLineM, planTrips } from './support/plannedTrips';
import { startDrive } from './support/startDrive';

const { SAMPLE_DATA_DIR } = process.env;
const REAL_EXTRACTS = [
  { name: 'nz-hamilton', region: 'NZ' },
  { name: 'nz-wellington-mainroads', region: 'NZ' },
  { name: 'au-melbourne-outer-east', region: 'AU' },
  { name: 'us-baltimore', region: 'US' },
];
const AREAS = SAMPLE_DATA_DIR
  ? REAL_EXTRACTS.map(area => ({
      ...area,
      extractPath: join(SAMPLE_DATA_DIR, 'osm', `${area.name}.osm.pbf`),
      tripCount: 50,
    }))
  : [{ name: 'the demo district', region: 'NZ', tripCount: 20 }];

/** During an outage the vehicle can brake or accelerate away from its estimated position. */
const WARNING_TOLERANCE_M = 120;
/** The 40 m limit plus four standard deviations of noise. */
const CERTAIN_DEVIATION_M = 80;
const FIX_COUNT_IN_5_S = 6;

function driveRoute({ route, line, seed }) {
  const drive = startDrive(route);
  const trueDistancesByWarning = new Map(route.warnings.map(warning => [warning, []]));
  for (const { offsetM, event } of generateNoisyDrive(line, seed)) {
    const effectCount = drive.effects.length;
    drive.dispatchEvent(event);
    for (const { announcement } of drive.effects.slice(effectCount)) {
      if (announcement?.type === 'warning') {
        trueDistancesByWarning
          .get(announcement.warning)
          .push(announcement.warning.distanceFromStartM - offsetM);
      }
    }
  }
  const warnings = [...trueDistancesByWarning].map(([warning, distancesM]) => ({
    ...warning,
    distancesM,
    seed,
  }));
  return { drive, warnings, seed };
}

function isWrongTurnCaught({ route, line, wrongPath, turnOffsetM, seed }) {
  const drive = startDrive(route);
  let offRouteFixCount = 0;
  for (const { offsetM, event } of generateNoisyDrive(wrongPath, seed)) {
    drive.dispatchEvent(event);
    if (offsetM > turnOffsetM && drive.getState().fixFilter.lastFix === event.fix) {
      const isOffRoute =
        getDistanceToLineM(line, getPointAtOffset(wrongPath, offsetM)) > CERTAIN_DEVIATION_M;
      offRouteFixCount = isOffRoute ? offRouteFixCount + 1 : 0;
    }
    if (offRouteFixCount === FIX_COUNT_IN_5_S) {
      break;
    }
  }
  return drive.getState().tripState === 'rerouting';
}

/** The warning and its reminder become one when the trip starts about 200 m from the structure. */
function listAllowedCounts({ severity, distanceFromStartM }) {
  if (severity !== 'restricted_conditional') {
    return [1];
  }
  return distanceFromStartM < 200 + WARNING_TOLERANCE_M ? [1, 2] : [2];
}

/** A maneuver that follows another at once can be spoken only as part of that one's prompt. */
function hasExpectedPrompts(drive) {
  const prompted = drive.listAnnouncements('maneuver').map(({ instruction }) => instruction);
  const turns = listInstructions(drive.getState().prepared.route).filter(
    ({ maneuver }) => maneuver.type !== 'arrive',
  );
  return turns.every(({ index }) => {
    const promptCount = prompted.filter(instruction => instruction.index === index).length;
    const isChained = prompted.some(previous => previous.index === index - 1 && previous.isChained);
    return promptCount <= PROMPT_BANDS.length && (promptCount > 0 || isChained);
  });
}

describe.each(AREAS)('$tripCount noisy drives in $name', area => {
  let trips;
  let results;

  beforeAll(async () => {
    trips = await planTrips(area);
    expect(trips).toHaveLength(area.tripCount);
    results = trips.map(driveRoute);
  });

  const listFailedSeeds = hasFailed => results.filter(hasFailed).map(({ seed }) => seed);
  const listWarnings = () => results.flatMap(({ warnings }) => warnings);

  it('miss no warning and repeat none', () => {
    expect(
      listWarnings().filter(
        warning => !listAllowedCounts(warning).includes(warning.distancesM.length),
      ),
    ).toEqual([]);
  });

  it('give each warning about 800 m before its structure', () => {
    const mistimed = listWarnings().filter(
      ({ distancesM, distanceFromStartM }) =>
        Math.abs(distancesM[0] - Math.min(800, distanceFromStartM)) > WARNING_TOLERANCE_M,
    );
    expect(mistimed).toEqual([]);
  });

  it('speak every turn, at most once in each band', () => {
    expect(listFailedSeeds(({ drive }) => !hasExpectedPrompts(drive))).toEqual([]);
  });

  it('cause no false re-route', () => {
    expect(listFailedSeeds(({ drive }) => drive.listRequests().length > 0)).toEqual([]);
  });

  it('all arrive', () => {
    expect(listFailedSeeds(({ drive }) => drive.getState().tripState !== 'finished')).toEqual([]);
  });

  it('catch every wrong turn', () => {
    expect(trips.filter(trip => !isWrongTurnCaught(trip)).map(({ seed }) => seed)).toEqual([]);
  });
});
