import { describe, expect, it } from 'vitest';
import { getCurrentInstruction } from '../../../src/features/navigate/guidance/prompts';
import { refreshAnnouncement } from '../../../src/features/navigate/guidance/refreshAnnouncement';
import { createManeuver, createRoute } from './support/routes';
import { startDrive } from './support/startDrive';

function listPromptDistancesM(drive, instructionIndex) {
  return drive
    .listAnnouncements('maneuver')
    .filter(({ instruction }) => instruction.index === instructionIndex)
    .map(({ distanceM }) => Math.round(distanceM / 10) * 10);
}

describe('turn prompts', () => {
  const route = createRoute({ turns: [createManeuver(2000)] });

  it('play at 1000, 300 and 50 m', () => {
    const drive = startDrive(route);
    drive.driveEast(0, 2100, 2);
    expect(listPromptDistancesM(drive, 0)).toEqual([1000, 300, 50]);
  });

  it('start with the distance to a maneuver that is out of range', () => {
    const drive = startDrive(route);
    drive.driveEast(0, 500);
    expect(drive.listAnnouncements('continue')).toEqual([{ type: 'continue', distanceM: 2000 }]);
  });

  it('play once while the position jitters across a band boundary', () => {
    const drive = startDrive(route);
    drive.driveEast(0, 1690, 2);
    for (let index = 0; index < 30; index++) {
      drive.sendFix([index % 2 === 0 ? 1710 : 1690, 0], { speedMps: null });
    }
    expect(listPromptDistancesM(drive, 0)).toEqual([1000, 290]);
  });

  it('keep the instruction while the vehicle waits at the junction', () => {
    const drive = startDrive(route);
    drive.driveEast(1900, 1990, 10);
    drive.sendFix([2020, 0], { speedMps: 0, headingDeg: null, accuracyM: 10 });
    expect(getCurrentInstruction(drive.getState()).index).toBe(0);
  });

  it('give only the nearest band on a short step, with the true distance', () => {
    const drive = startDrive(createRoute({ turns: [createManeuver(2000), createManeuver(2155)] }));
    drive.driveEast(0, 2200, 2);
    expect(listPromptDistancesM(drive, 1)).toEqual([140, 50]);
  });

  it('skip a band that the next one would follow at once', () => {
    const drive = startDrive(createRoute({ turns: [createManeuver(330)] }));
    drive.driveEast(0, 400, 2);
    expect(listPromptDistancesM(drive, 0)).toEqual([300, 50]);
  });

  it('chain a maneuver that follows closely', () => {
    const drive = startDrive(createRoute({ turns: [createManeuver(500), createManeuver(600)] }));
    drive.driveEast(0, 100);
    expect(drive.listAnnouncements('maneuver')[0].instruction.isChained).toBe(true);
  });

  it('include a turn at the start when the first fix is a little past it', () => {
    const drive = startDrive(createRoute({ turns: [createManeuver(6)] }));
    drive.sendFix([20, 0], { speedMps: 0, headingDeg: null, accuracyM: 15 });
    expect(listPromptDistancesM(drive, 0)).toEqual([10]);
  });

  it('skip passed maneuvers when the trip starts part-way', () => {
    const drive = startDrive(createRoute({ turns: [createManeuver(500), createManeuver(3000)] }));
    drive.driveEast(2400, 2500);
    expect(drive.listAnnouncements('maneuver').map(({ instruction }) => instruction.index)).toEqual(
      [1],
    );
  });

  it('stop while the vehicle is off the route', () => {
    const drive = startDrive(route);
    drive.drivePath([
      [0, 0],
      [500, 0],
      [500, 200],
      [2500, 200],
    ]);
    expect(drive.listAnnouncements('maneuver')).toEqual([]);
  });

  it('have the current distance after waiting in the queue', () => {
    const drive = startDrive(route);
    drive.driveEast(900, 1200);
    const [prompt] = drive.listAnnouncements('maneuver');
    expect(refreshAnnouncement(drive.getState(), prompt).distanceM).toBeCloseTo(800, -1);
  });

  it('are stale after the maneuver is passed', () => {
    const drive = startDrive(route);
    drive.driveEast(1800, 2100);
    const [prompt] = drive.listAnnouncements('maneuver');
    expect(refreshAnnouncement(drive.getState(), prompt)).toBeNull();
  });
});
