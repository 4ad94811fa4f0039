import type { TurnDirection } from '@spanwise/core';

const MAX_STRAIGHT_DEG = 20;
export const MAX_SLIGHT_DEG = 45;
const MAX_PLAIN_DEG = 130;
const MAX_SHARP_DEG = 165;

/** `angleDeg` is positive to the right, and may exceed 180 degrees. */
export function getTurnDirection(angleDeg: number): TurnDirection {
  const magnitudeDeg = Math.abs(angleDeg);
  const side = angleDeg < 0 ? 'left' : 'right';
  if (magnitudeDeg <= MAX_STRAIGHT_DEG) {
    return 'straight';
  }
  if (magnitudeDeg <= MAX_SLIGHT_DEG) {
    return `slight_${side}`;
  }
  if (magnitudeDeg <= MAX_PLAIN_DEG) {
    return side;
  }
  return magnitudeDeg <= MAX_SHARP_DEG ? `sharp_${side}` : 'u_turn';
}
