import { expect, test } from 'vitest';
import { getGroupSizes, layOutAxles } from '../../../src/features/vehicles/utils/axleLayout';

test.each([[[1, 1]], [[4]], [[1, 2, 3, 3]], [[2, 28]], [Array(30).fill(1)]])(
  'the wheels of groups %j fit without overlap',
  groupSizes => {
    const { wheelRadius, wheelXsByGroup } = layOutAxles(groupSizes, 0, 260);
    const edgeXs = [
      0,
      ...wheelXsByGroup.flat().flatMap(x => [x - wheelRadius, x + wheelRadius]),
      260,
    ];

    expect(edgeXs).toEqual(edgeXs.toSorted((first, second) => first - second));
  },
);

test('an invalid group is drawn as one axle', () => {
  expect(getGroupSizes([{ axleCount: NaN }, { axleCount: null }, { axleCount: 9999 }], 4)).toEqual([
    1, 1, 1,
  ]);
});

test('without groups, every axle is drawn', () => {
  expect(getGroupSizes([], 9)).toEqual([2, 7]);
});
