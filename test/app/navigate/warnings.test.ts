import { describe, expect, it } from 'vitest';
import { getActiveWarnings } from '../../../src/features/navigate/guidance/warnings';
import { createCondition, createRoute, createStructure } from './support/routes';
import { startDrive } from './support/startDrive';

const highRisk = createStructure(2000, { riskLevel: 'high' });

function listWarningDistancesM(drive) {
  return drive.listAnnouncements('warning').map(({ distanceM }) => Math.round(distanceM / 10) * 10);
}

function listActiveIds(drive) {
  return getActiveWarnings(drive.getState()).map(warning => warning.structureId);
}

function sendCheck(drive, route) {
  drive.dispatchEvent({
    type: 'route_checked',
    check: { route, violations: [], closedStructures: [] },
  });
}

describe('structure warnings', () => {
  it('are announced once, 800 m before the structure', () => {
    const drive = startDrive(createRoute({ structures: [highRisk] }));
    drive.driveEast(0, 2500, 2);
    expect(listWarningDistancesM(drive)).toEqual([800]);
  });

  it('are repeated at 200 m where there is a condition', () => {
    const structure = createStructure(2000, { condition: createCondition() });
    const drive = startDrive(createRoute({ structures: [structure] }));
    drive.driveEast(0, 2500, 2);
    expect(listWarningDistancesM(drive)).toEqual([800, 200]);
  });

  it('are announced at once when the trip starts within range', () => {
    const drive = startDrive(createRoute({ structures: [highRisk] }));
    drive.sendFix([1700, 0]);
    expect(listWarningDistancesM(drive)).toEqual([300]);
  });

  it('stay up while the vehicle is on the structure', () => {
    const drive = startDrive(createRoute({ structures: [{ ...highRisk, endM: 2600 }] }));
    drive.driveEast(0, 2580);
    expect(listActiveIds(drive)).toEqual([highRisk.id]);
  });

  it('are all given for structures that are close together', () => {
    const structures = [2000, 2005, 2100].map(startM =>
      createStructure(startM, { riskLevel: 'high' }),
    );
    const drive = startDrive(createRoute({ structures }));
    drive.driveEast(0, 1500, 2);
    expect(listWarningDistancesM(drive)).toEqual([800, 800, 800]);
  });

  it('clear separately', () => {
    const second = createStructure(2400, { riskLevel: 'high' });
    const drive = startDrive(createRoute({ structures: [highRisk, second] }));
    drive.driveEast(0, 2200);
    expect(listActiveIds(drive)).toEqual([second.id]);
  });

  it('use the distance along the route, not the straight line', () => {
    const path = [
      [0, 0],
      [2000, 0],
      [2000, 100],
      [0, 100],
    ];
    const drive = startDrive(
      createRoute({ path, structures: [createStructure(3600, { riskLevel: 'high' })] }),
    );
    drive.driveEast(0, 1000);
    expect(drive.listAnnouncements('warning')).toEqual([]);
  });

  it('are given again when the vehicle rejoins before a structure that it has passed', () => {
    const drive = startDrive(createRoute({ structures: [highRisk] }));
    drive.drivePath([
      [1000, 0],
      [2400, 0],
      [2400, 300],
      [1500, 300],
      [1500, 0],
      [1700, 0],
    ]);
    expect(drive.listAnnouncements('warning')).toHaveLength(2);
  });

  it('are not repeated after a check that changes nothing', () => {
    const drive = startDrive(createRoute({ structures: [highRisk] }));
    drive.driveEast(1000, 1400);
    sendCheck(drive, createRoute({ structures: [highRisk] }));
    expect(drive.listAnnouncements('warning')).toHaveLength(1);
  });

  it('are given again after a check that adds a condition', () => {
    const drive = startDrive(createRoute({ structures: [highRisk] }));
    drive.driveEast(1000, 1400);
    sendCheck(drive, createRoute({ structures: [{ ...highRisk, condition: createCondition() }] }));
    expect(drive.listAnnouncements('warning').at(-1).warning.severity).toBe(
      'restricted_conditional',
    );
  });
});
