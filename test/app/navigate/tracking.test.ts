import { describe, expect, it } from 'vitest';
import { createRoute, createStructure, toPoint } from './support/routes';
import { startDrive } from './support/startDrive';

function startDriveTo(offsetM, route = createRoute()) {
  const drive = startDrive(route);
  drive.driveEast(0, offsetM);
  return drive;
}

describe('poor fixes', () => {
  it.each([
    ['an inaccurate', [1100, 0], { accuracyM: 120 }],
    ['an out-of-order', [1020, 0], { timestampMs: 0 }],
    ['an impossible', [3000, 0], {}],
    ['a non-numeric', [NaN, 0], {}],
  ])('do not move progress: %s fix', (_, position, overrides) => {
    const drive = startDriveTo(1000);
    drive.sendFix(position, overrides);
    expect(drive.getState().progressM).toBeCloseTo(1000, -1);
  });

  it('do not count toward a deviation', () => {
    const drive = startDriveTo(1000);
    for (let index = 0; index < 20; index++) {
      drive.sendFix([1000, 90], { accuracyM: 100 });
    }
    expect(drive.listRequests()).toEqual([]);
  });

  it('do not block later fixes when the first fix was wrong', () => {
    const drive = startDrive(createRoute());
    drive.sendFix([0, 2_000_000]);
    drive.driveEast(0, 200);
    expect(drive.getState().progressM).toBeCloseTo(200, -1);
  });
});

describe('a loss of signal', () => {
  it('advances progress as an estimate', () => {
    const drive = startDriveTo(1000);
    drive.dispatchEvent({ type: 'fix_timeout', elapsedMs: 10_000 });
    expect(drive.getState()).toMatchObject({
      signal: 'estimated',
      progressM: expect.closeTo(1200, -1),
    });
  });

  it('is announced once when the estimate expires', () => {
    const drive = startDriveTo(1000);
    drive.dispatchEvent({ type: 'fix_timeout', elapsedMs: 31_000 });
    drive.dispatchEvent({ type: 'fix_timeout', elapsedMs: 32_000 });
    expect(drive.listStatuses()).toEqual(['signal_lost']);
  });

  it('is estimated through a long tunnel when the signal fades before the entrance', () => {
    const tunnel = createStructure(1100, { kind: 'tunnel', endM: 4000 });
    const drive = startDriveTo(1000, createRoute({ structures: [tunnel] }));
    drive.dispatchEvent({ type: 'fix_timeout', elapsedMs: 120_000 });
    expect(drive.getState().progressM).toBeCloseTo(3400, -1);
  });

  it('still gives a warning that comes into range', () => {
    const drive = startDriveTo(
      1000,
      createRoute({ structures: [createStructure(1900, { riskLevel: 'high' })] }),
    );
    drive.dispatchEvent({ type: 'fix_timeout', elapsedMs: 6000 });
    expect(drive.listAnnouncements('warning')).toHaveLength(1);
  });

  it('does not repeat a warning after the estimate overshoots', () => {
    const drive = startDriveTo(
      1000,
      createRoute({ structures: [createStructure(1900, { riskLevel: 'high' })] }),
    );
    drive.dispatchEvent({ type: 'fix_timeout', elapsedMs: 20_000 });
    drive.skipSeconds(20);
    drive.driveEast(1040, 2100);
    expect(drive.listAnnouncements('warning')).toHaveLength(1);
  });

  it('catches up when fixes return', () => {
    const drive = startDriveTo(1000);
    drive.skipSeconds(120);
    drive.sendFix([4000, 0]);
    expect(drive.getState().progressM).toBeCloseTo(4000, -1);
  });

  it('never ends the trip', () => {
    const drive = startDriveTo(4800);
    drive.dispatchEvent({ type: 'fix_timeout', elapsedMs: 25_000 });
    expect(drive.getState().tripState).toBe('navigating');
  });
});

describe('a route that overlaps itself', () => {
  const outAndBack = createRoute({
    path: [
      [0, 0],
      [2000, 0],
      [0, 0],
    ],
  });

  it('is joined at its start when it ends at the same point', () => {
    const drive = startDrive(outAndBack);
    drive.waitAt([5, 0], 3);
    expect(drive.getState().progressM).toBe(0);
  });

  it('does not finish when the vehicle first moves the wrong way at the start', () => {
    const drive = startDrive(outAndBack);
    drive.sendFix([10, 0], { headingDeg: 270 });
    expect(drive.getState().tripState).toBe('navigating');
  });

  it('is joined by heading', () => {
    const drive = startDrive(outAndBack);
    drive.sendFix([500, 0], { headingDeg: 270 });
    expect(drive.getState().progressM).toBeCloseTo(3500, -1);
  });

  it('is followed through the turn back', () => {
    const drive = startDrive(outAndBack);
    drive.drivePath([
      [0, 0],
      [2000, 0],
      [1500, 0],
    ]);
    expect(drive.getState().progressM).toBeCloseTo(2500, -1);
  });

  it('does not jump ahead where it crosses itself', () => {
    const path = [
      [0, 0],
      [1300, 0],
      [1300, 300],
      [1000, 300],
      [1000, -2000],
    ];
    const drive = startDriveTo(980, createRoute({ path }));
    drive.sendFix([1000, -15], { headingDeg: null });
    expect(drive.getState().progressM).toBeCloseTo(1000, -1);
  });
});

describe('arrival', () => {
  it('finishes the trip at the end of the route', () => {
    const drive = startDriveTo(5000);
    expect(drive.getState().tripState).toBe('finished');
    expect(drive.listStatuses()).toEqual(['arrived']);
  });

  it('is detected at a stop just past a turn', () => {
    const drive = startDriveTo(
      1000,
      createRoute({
        path: [
          [0, 0],
          [1000, 0],
          [1000, 12],
        ],
      }),
    );
    expect(drive.getState().tripState).toBe('finished');
  });

  it('is detected when the vehicle turns into a site that is set back from the road', () => {
    const drive = startDrive(createRoute({ destination: toPoint([5000, 200]) }));
    drive.drivePath(
      [
        [4000, 0],
        [4930, 0],
        [4930, 60],
      ],
      5,
    );
    expect(drive.getState().tripState).toBe('finished');
  });

  it('is not detected when the route passes the destination earlier', () => {
    const path = [
      [0, 0],
      [2000, 0],
      [2000, 15],
      [1000, 15],
    ];
    const drive = startDriveTo(1200, createRoute({ path }));
    expect(drive.getState().tripState).toBe('navigating');
  });
});

describe('a paused trip', () => {
  it('does not re-route from a rest area', () => {
    const drive = startDriveTo(1000);
    drive.dispatchEvent({ type: 'pause' });
    drive.drivePath(
      [
        [1000, 0],
        [1000, 150],
      ],
      5,
    );
    expect(drive.getState().tripState).toBe('paused');
    expect(drive.listRequests()).toEqual([]);
  });

  it('resumes by itself when the vehicle drives on', () => {
    const drive = startDriveTo(1000);
    drive.dispatchEvent({ type: 'pause' });
    drive.driveEast(1020, 1300);
    expect(drive.getState()).toMatchObject({
      tripState: 'navigating',
      progressM: expect.closeTo(1300, -1),
    });
  });
});
