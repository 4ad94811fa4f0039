import { offsetPoint } from '@spanwise/core';
import { expect, test } from 'vitest';
import { insertPoint } from '../../../src/features/corridors/utils/insertPoint';

test('points that are tapped in any order end up in travel order', () => {
  const points = [0, 1, 2, 3, 4].map(index =>
    offsetPoint({ lat: -38, lon: 175 }, index * 2000, (index % 2) * 500),
  );
  const tappedPoints = [0, 4, 3, 1, 2].map(index => points[index]);

  expect(tappedPoints.reduce(insertPoint, [])).toEqual(points);
});
