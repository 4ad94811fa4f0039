import { describe, expect, it } from 'vitest';
import { createClosedStructure, createRoute } from './support/routes';
import { startDrive } from './support/startDrive';

function driveNorthTo(northM, closedPath) {
  const drive = startDrive(createRoute(), [createClosedStructure(closedPath)]);
  drive.drivePath(
    [
      [0, 0],
      [1000, 0],
      [1000, northM],
    ],
    4,
  );
  return drive;
}

describe('the closed-structure alarm', () => {
  const northbound = [
    [1000, 1500],
    [1000, 1530],
  ];

  it('sounds at 800 m and again at 200 m', () => {
    const announcements = driveNorthTo(1480, northbound).listAnnouncements('closed_structure');
    expect(announcements.map(({ distanceM }) => distanceM)).toEqual([
      expect.closeTo(800, -1),
      expect.closeTo(200, -1),
    ]);
  });

  it('sounds before the deviation is confirmed', () => {
    const { alarm, tripState } = driveNorthTo(52, [
      [1000, 150],
      [1000, 180],
    ]).getState();
    expect([alarm.structure.name, tripState]).toEqual(['Low Overpass', 'navigating']);
  });

  it('stays up while the vehicle is stopped', () => {
    const drive = driveNorthTo(1400, northbound);
    drive.waitAt([1000, 1400], 10);
    expect(drive.getState().alarm.distanceM).toBeCloseTo(100, -1);
  });

  it('clears when the vehicle turns away', () => {
    const drive = driveNorthTo(1200, northbound);
    drive.drivePath([
      [1000, 1200],
      [1100, 1200],
    ]);
    expect(drive.getState().alarm).toBeNull();
  });

  it.each([
    [
      'a closed road that passes beneath',
      [
        [990, 1500],
        [1020, 1500],
      ],
    ],
    [
      'a road that is closed only in the other direction',
      [
        [1000, 1530],
        [1000, 1500],
      ],
    ],
    [
      'a parallel road',
      [
        [1300, 1500],
        [1300, 1530],
      ],
    ],
  ])('is silent for %s', (_, closedPath) => {
    expect(driveNorthTo(2000, closedPath).listAnnouncements('closed_structure')).toEqual([]);
  });

  it('is silent on a route that turns off before the structure', () => {
    const path = [
      [0, 0],
      [1000, 0],
      [1000, 2000],
    ];
    const drive = startDrive(createRoute({ path }), [
      createClosedStructure([
        [1100, 0],
        [1130, 0],
      ]),
    ]);
    drive.drivePath(path);
    expect(drive.listAnnouncements('closed_structure')).toEqual([]);
  });
});
