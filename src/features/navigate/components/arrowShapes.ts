// Arrow geometry on a 64 × 64 grid. Turns are drawn to the right and mirrored for the left.
import type { Maneuver, TurnDirection } from '@spanwise/core';
import { getTurnSide } from '../speech/maneuverPhrases';

export const ARROW_GRID_SIZE = 64;

interface ArrowPath {
  path: string;
  /** The end of `path`, and its direction in degrees clockwise from up. */
  head: { x: number; y: number; angleDeg: number };
  /** The road that is not taken. */
  contextPath?: string;
}

export type ArrowManeuver = Pick<Maneuver, 'type' | 'direction' | 'drivingSide'>;

const STRAIGHT = { path: 'M32 60V20', head: { x: 32, y: 20, angleDeg: 0 } };
const SLIGHT_TURN = { path: 'M23 60V40Q23 33 28 28L37 19', head: { x: 37, y: 19, angleDeg: 45 } };
const TURN = { path: 'M13 60V34Q13 22 25 22H42', head: { x: 42, y: 22, angleDeg: 90 } };
const SHARP_TURN = { path: 'M14 60V21Q14 6 25 17L41 33', head: { x: 41, y: 33, angleDeg: 135 } };
const U_TURN = { path: 'M14 60V24A15 15 0 0 1 44 24V38', head: { x: 44, y: 38, angleDeg: 180 } };

const TURN_PATHS: Record<TurnDirection, ArrowPath> = {
  straight: STRAIGHT,
  slight_left: SLIGHT_TURN,
  slight_right: SLIGHT_TURN,
  left: TURN,
  right: TURN,
  sharp_left: SHARP_TURN,
  sharp_right: SHARP_TURN,
  u_turn: U_TURN,
};

const RAMP = {
  path: 'M18 60V47Q18 40 24 34L39 21',
  head: { x: 39, y: 21, angleDeg: 48 },
  contextPath: 'M18 47V6',
};

const JUNCTION_PATHS: Partial<Record<Maneuver['type'], ArrowPath>> = {
  on_ramp: RAMP,
  off_ramp: RAMP,
  fork: {
    path: 'M30 60V44Q30 36 35 30L44 19',
    head: { x: 44, y: 19, angleDeg: 39 },
    contextPath: 'M30 44Q30 36 25 30L9 10',
  },
  merge: {
    path: 'M16 60V55Q16 47 23 43L32 37Q39 33 39 25V20',
    head: { x: 39, y: 20, angleDeg: 0 },
    contextPath: 'M39 60V25',
  },
};

const TURN_ANGLES_DEG: Record<Exclude<TurnDirection, 'u_turn'>, number> = {
  sharp_left: -120,
  left: -90,
  slight_left: -45,
  straight: 0,
  slight_right: 45,
  right: 90,
  sharp_right: 115,
};
/** Less than 180, so that the exit does not overlap the entry. */
const U_TURN_EXIT_DEG = 130;
const RING_RADIUS = 13;
const EXIT_RADIUS = 23;

/** Draws clockwise circulation, as in left-hand traffic. */
function createRoundaboutPath(exitAngleDeg: number): ArrowPath {
  const exitX = Math.sin((exitAngleDeg * Math.PI) / 180);
  const exitY = -Math.cos((exitAngleDeg * Math.PI) / 180);
  // The ring moves away from the exit, which keeps the arrowhead inside the grid.
  const centerX = 32 - 10 * exitX;
  const centerY = 29 - 11 * exitY;
  const entry = `${centerX} ${centerY + RING_RADIUS}`;
  const exit = `${centerX + RING_RADIUS * exitX} ${centerY + RING_RADIUS * exitY}`;
  const head = {
    x: centerX + EXIT_RADIUS * exitX,
    y: centerY + EXIT_RADIUS * exitY,
    angleDeg: exitAngleDeg,
  };
  const createArc = (isLarge: boolean) => `A${RING_RADIUS} ${RING_RADIUS} 0 ${Number(isLarge)} 1`;
  return {
    path: `M${centerX} 62L${entry}${createArc(exitAngleDeg > 0)} ${exit}L${head.x} ${head.y}`,
    head,
    contextPath: `M${exit}${createArc(exitAngleDeg <= 0)} ${entry}`,
  };
}

export function getArrowShape({
  type,
  direction,
  drivingSide,
}: ArrowManeuver): ArrowPath & { isMirrored: boolean } {
  const isRightHandTraffic = drivingSide === 'right';
  if (type === 'roundabout') {
    const sign = isRightHandTraffic ? -1 : 1;
    const exitAngleDeg =
      direction === 'u_turn' ? U_TURN_EXIT_DEG : sign * TURN_ANGLES_DEG[direction];
    return { ...createRoundaboutPath(exitAngleDeg), isMirrored: isRightHandTraffic };
  }
  const side = getTurnSide(direction);
  if (side === 'straight') {
    return { ...TURN_PATHS[direction], isMirrored: isRightHandTraffic };
  }
  return { ...(JUNCTION_PATHS[type] ?? TURN_PATHS[direction]), isMirrored: side === 'left' };
}
