import { describe, expect, it } from 'vitest';
import { getArrowShape } from '../../../src/features/navigate/components/arrowShapes';

describe('a maneuver arrow', () => {
  it.each([
    ['left', false],
    ['right', true],
  ])('for a U-turn in %s-hand traffic is mirrored: %s', (drivingSide, expected) => {
    expect(getArrowShape({ type: 'turn', direction: 'u_turn', drivingSide }).isMirrored).toBe(
      expected,
    );
  });

  it.each([
    ['left', { isMirrored: false, head: { angleDeg: 90 } }],
    ['right', { isMirrored: true, head: { angleDeg: -90 } }],
  ])(
    'for a right exit from a roundabout circulates as %s-hand traffic does',
    (drivingSide, expected) => {
      expect(getArrowShape({ type: 'roundabout', direction: 'right', drivingSide })).toMatchObject(
        expected,
      );
    },
  );
});
