import { describe, expect, it } from 'vitest';
import { createRoute, createViolation, toPoint } from './support/routes';
import { startDrive } from './support/startDrive';

const detour = createRoute({
  id: 'route-2',
  path: [
    [1000, 200],
    [1000, 500],
    [5000, 500],
    [5000, 0],
  ],
});

function driveWrongTurn(route = createRoute()) {
  const drive = startDrive(route);
  drive.drivePath([
    [0, 0],
    [1000, 0],
    [1000, 200],
  ]);
  return drive;
}

function driveBeside(distanceM, fixCount) {
  const drive = startDrive(createRoute());
  drive.driveEast(0, 1000);
  for (let index = 1; index <= fixCount; index++) {
    drive.sendFix([1000 + index * 20, distanceM]);
  }
  return drive;
}

describe('a deviation', () => {
  it.each([
    [41, 6, 'rerouting'],
    [41, 5, 'navigating'],
    [39, 60, 'navigating'],
  ])('of %i m over %i fixes leaves the trip %s', (distanceM, fixCount, expectedState) => {
    expect(driveBeside(distanceM, fixCount).getState().tripState).toBe(expectedState);
  });

  it('does not count a gap between fixes', () => {
    const drive = driveBeside(45, 1);
    drive.skipSeconds(30);
    drive.sendFix([1600, 45]);
    expect(drive.listRequests()).toEqual([]);
  });

  it('includes driving back along the route', () => {
    const drive = startDrive(createRoute());
    drive.drivePath([
      [0, 0],
      [1000, 0],
      [780, 0],
    ]);
    expect(drive.getState().tripState).toBe('rerouting');
  });

  it('is not detected on a ferry that leaves its mapped line', () => {
    const drive = startDrive(
      createRoute({ ferrySpans: [{ name: null, startM: 1000, endM: 4000 }] }),
    );
    drive.drivePath(
      [
        [0, 0],
        [1000, 0],
        [2500, 600],
        [4000, 0],
        [4200, 0],
      ],
      10,
    );
    expect(drive.listRequests()).toEqual([]);
  });

  it('holds progress', () => {
    const drive = driveWrongTurn();
    drive.drivePath([
      [1000, 200],
      [2000, 200],
    ]);
    expect(drive.getState().progressM).toBeLessThan(1020);
  });

  it('is not detected in the yard before the route is joined', () => {
    const drive = startDrive(createRoute({ origin: toPoint([0, 120]) }));
    drive.drivePath(
      [
        [0, 120],
        [80, 160],
        [0, 200],
        [0, 120],
      ],
      3,
    );
    expect(drive.listRequests()).toEqual([]);
  });

  it('is detected when the vehicle leaves without joining the route', () => {
    const drive = startDrive(createRoute({ origin: toPoint([0, 120]) }));
    drive.drivePath([
      [0, 120],
      [0, 600],
    ]);
    expect(drive.getState().tripState).toBe('rerouting');
  });
});

describe('a re-route request', () => {
  it('has the same vehicle, permit, networks and destination', () => {
    const { vehicleId, permitId, networks, destination } = createRoute();
    expect(driveWrongTurn().listRequests()[0].request).toMatchObject({
      vehicleId,
      permitId,
      networks,
      destination,
    });
  });

  it('has the present heading', () => {
    expect(driveBeside(45, 6).listRequests()[0].request.origin.headingDeg).toBe(90);
  });

  it('keeps a via point that is still ahead', () => {
    const via = toPoint([3000, 0]);
    const drive = driveWrongTurn(createRoute({ via, viaOffsetM: 3000 }));
    expect(drive.listRequests()[0].request.via).toEqual(via);
  });

  it('omits a via point that was reached', () => {
    const drive = driveWrongTurn(createRoute({ via: toPoint([500, 0]), viaOffsetM: 500 }));
    expect(drive.listRequests()[0].request.via).toBeNull();
  });

  it('is the only one in flight', () => {
    const drive = driveWrongTurn();
    drive.drivePath([
      [1000, 200],
      [1000, 900],
    ]);
    expect(drive.listRequests()).toHaveLength(1);
  });
});

describe('a re-route answer', () => {
  it('replaces the route and is counted', () => {
    const drive = driveWrongTurn();
    drive.answerRequest(detour);
    const { tripState, prepared, reroute } = drive.getState();
    expect([tripState, prepared.route.id, reroute.successCount]).toEqual([
      'navigating',
      'route-2',
      1,
    ]);
  });

  it('first discards the prompts of the previous route', () => {
    const drive = driveWrongTurn();
    const effectCount = drive.effects.length;
    drive.answerRequest(detour);
    expect(drive.effects[effectCount]).toEqual({ type: 'clear_announcements' });
  });

  it('is discarded after the vehicle rejoins', () => {
    const drive = driveWrongTurn();
    drive.drivePath([
      [1000, 200],
      [1300, 0],
      [1400, 0],
    ]);
    drive.answerRequest(detour);
    expect(drive.getState().prepared.route.id).toBe('route-1');
  });

  it('is discarded when a later request is in flight', () => {
    const drive = driveWrongTurn();
    drive.drivePath([
      [1000, 200],
      [1300, 0],
      [1500, 0],
      [1500, 200],
    ]);
    drive.answerRequest(detour, drive.listRequests()[0].requestId);
    expect(drive.getState().tripState).toBe('rerouting');
  });

  it('is discarded after the trip ends', () => {
    const drive = driveWrongTurn();
    drive.dispatchEvent({ type: 'end' });
    drive.answerRequest(detour);
    expect(drive.getState().tripState).toBe('abandoned');
  });
});

describe('a failed re-route', () => {
  it.each(['no_route', 'no_answer'])('with %s gives the way back to the route', failure => {
    const drive = driveWrongTurn();
    drive.failRequest(failure);
    expect(drive.listAnnouncements('return_to_route')).toEqual([
      { type: 'return_to_route', direction: 'behind', distanceM: expect.closeTo(200, -1) },
    ]);
  });

  it('says that the route runs the other way to a vehicle that drives back along it', () => {
    const drive = startDrive(createRoute());
    drive.drivePath([
      [0, 0],
      [1000, 0],
      [700, 0],
    ]);
    drive.failRequest();
    expect(drive.listAnnouncements('return_to_route')[0].direction).toBe('opposite');
  });

  it('is not retried while the vehicle is parked', () => {
    const drive = driveWrongTurn();
    drive.failRequest();
    drive.waitAt([1000, 200], 300);
    expect(drive.listRequests()).toHaveLength(1);
  });

  it('is retried silently after the vehicle has moved on', () => {
    const drive = driveWrongTurn();
    drive.failRequest();
    drive.drivePath([
      [1000, 200],
      [1000, 400],
    ]);
    expect(drive.listRequests()).toHaveLength(2);
    expect(drive.listStatuses()).toEqual(['rerouting']);
  });

  it('is retried on reconnecting', () => {
    const drive = driveWrongTurn();
    drive.failRequest('no_answer');
    drive.dispatchEvent({ type: 'retry_reroute' });
    expect(drive.listRequests()).toHaveLength(2);
  });

  it('ends when the vehicle rejoins farther along', () => {
    const drive = driveWrongTurn();
    drive.failRequest();
    drive.drivePath([
      [1000, 200],
      [3000, 200],
      [3000, 0],
      [3100, 0],
    ]);
    expect(drive.getState()).toMatchObject({
      returnTarget: null,
      progressM: expect.closeTo(3100, -1),
    });
  });

  it('does not end when the vehicle only crosses the route', () => {
    const drive = driveWrongTurn();
    drive.failRequest();
    drive.drivePath([
      [1000, 200],
      [2000, 200],
      [2000, -200],
    ]);
    expect(drive.listStatuses()).not.toContain('rejoined');
  });
});

describe('three re-routes', () => {
  function failThreeRequests(intervalS) {
    const drive = driveBeside(45, 6);
    for (let retryCount = 0; retryCount < 2; retryCount++) {
      drive.failRequest();
      drive.waitAt([1120, 45], intervalS);
      drive.dispatchEvent({ type: 'retry_reroute' });
    }
    drive.failRequest();
    drive.dispatchEvent({ type: 'retry_reroute' });
    return drive;
  }

  it.each([
    [29, 3],
    [30, 4],
  ])('within two minutes, %i s ago, leave %i requests', (elapsedS, expectedCount) => {
    const drive = failThreeRequests(10);
    drive.waitAt([1120, 45], elapsedS);
    expect(drive.listRequests()).toHaveLength(expectedCount);
  });

  it('over more than two minutes cause no pause', () => {
    expect(failThreeRequests(61).listRequests()).toHaveLength(4);
  });
});

describe('a route check under way', () => {
  function checkAt1000M(violations, route = createRoute()) {
    const drive = startDrive(createRoute());
    drive.driveEast(0, 1000);
    drive.dispatchEvent({
      type: 'route_checked',
      check: { route, violations, closedStructures: [] },
    });
    return drive;
  }

  it('announces a closure ahead', () => {
    const [announcement] = checkAt1000M([createViolation(3000)]).listAnnouncements('route_closed');
    expect(announcement.distanceM).toBeCloseTo(2000, -1);
  });

  it('re-routes around a closure while the vehicle stays on the route', () => {
    const drive = checkAt1000M([createViolation(3000)]);
    drive.driveEast(1020, 1100);
    drive.answerRequest(detour);
    expect(drive.getState().prepared.route.id).toBe('route-2');
  });

  it('ignores a closure behind', () => {
    expect(checkAt1000M([createViolation(500)]).listRequests()).toEqual([]);
  });

  it('ignores the result for a previous route', () => {
    expect(checkAt1000M([createViolation(3000)], detour).listRequests()).toEqual([]);
  });

  it('says to stop when there is no other route', () => {
    const drive = checkAt1000M([createViolation(3000)]);
    drive.failRequest();
    expect(drive.listStatuses()).toContain('no_detour');
  });

  it('repeats a closure at 800 and 200 m', () => {
    const drive = checkAt1000M([createViolation(3000)]);
    drive.driveEast(1002, 2990, 2);
    const distancesM = drive.listAnnouncements('route_closed').map(({ distanceM }) => distanceM);
    expect(distancesM).toEqual([2000, 800, 200].map(expectedM => expect.closeTo(expectedM, -1)));
  });

  it('announces a permit that has expired', () => {
    expect(checkAt1000M([{ rule: 'permit_dates' }]).listStatuses()).toContain('route_invalid');
  });
});
