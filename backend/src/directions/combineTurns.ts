/** The map draws one turn at a large intersection as several junctions. The driver needs one. */
import { getTurnAngleDeg } from '@spanwise/core';
import { isRoundabout } from '../roads/index.ts';
import type { Instruction } from './instruction.ts';
import { getEntryBearingDeg, getExitBearingDeg, type MeasuredLeg } from './measuredLeg.ts';
import { isLink } from './roadComparison.ts';
import { getTurnDirection, MAX_SLIGHT_DEG } from './turnDirection.ts';

/** The widest median or intersection. */
const MAX_INTERSECTION_M = 30;
const MAX_SLIP_LANE_M = 120;
/** Two turns to one side that add up to this lead back the way the vehicle came. */
const MIN_U_TURN_DEG = 150;

function getAngleDeg(leg: MeasuredLeg, firstJunction: number, lastJunction: number): number {
  return getTurnAngleDeg(
    getEntryBearingDeg(leg, firstJunction),
    getExitBearingDeg(leg, lastJunction),
  );
}

function getSide({ direction }: Instruction): string | undefined {
  return ['left', 'right'].find(side => direction.endsWith(side));
}

function isTurnOrFork({ type }: Instruction): boolean {
  return type === 'turn' || type === 'fork';
}

/** A short link that cuts a corner is given as one turn onto the road that it leads to. */
export function extendThroughSlipLane(leg: MeasuredLeg, instruction: Instruction): Instruction {
  const { graph, edges, offsetsM } = leg;
  const { firstJunction } = instruction;
  let lastJunction = firstJunction;
  while (lastJunction < edges.length && isLink(graph, edges[lastJunction])) {
    lastJunction++;
  }
  const isSlipLane =
    lastJunction > firstJunction &&
    lastJunction < edges.length &&
    offsetsM[lastJunction] - offsetsM[firstJunction] <= MAX_SLIP_LANE_M &&
    !isRoundabout(graph, edges[lastJunction]);
  if (!isSlipLane) {
    return instruction;
  }
  const angleDeg = getAngleDeg(leg, firstJunction, lastJunction);
  const turn: Instruction = {
    type: 'turn',
    direction: getTurnDirection(angleDeg),
    firstJunction,
    lastJunction,
  };
  // A link that leaves on one side to turn to the other needs both instructions.
  const changesSide =
    getSide(instruction) && getSide(turn) && getSide(instruction) !== getSide(turn);
  return Math.abs(angleDeg) > MAX_SLIGHT_DEG && !changesSide ? turn : instruction;
}

/** Returns null unless the two are turns to the same side within one intersection. */
export function combineTurns(
  leg: MeasuredLeg,
  first: Instruction,
  second: Instruction,
): Instruction | null {
  const { firstJunction } = first;
  const { lastJunction } = second;
  const isOneIntersection =
    leg.offsetsM[second.firstJunction] - leg.offsetsM[firstJunction] <= MAX_INTERSECTION_M;
  if (
    !isOneIntersection ||
    !isTurnOrFork(first) ||
    !isTurnOrFork(second) ||
    getSide(first) !== getSide(second)
  ) {
    return null;
  }
  const angleDeg = getAngleDeg(leg, firstJunction, lastJunction);
  const exceedsHalfCircle =
    getSide(first) === (angleDeg < 0 ? 'right' : 'left') && Math.abs(angleDeg) > 90;
  if (exceedsHalfCircle || Math.abs(angleDeg) >= MIN_U_TURN_DEG) {
    return { type: 'turn', direction: 'u_turn', firstJunction, lastJunction };
  }
  return Math.abs(angleDeg) > MAX_SLIGHT_DEG
    ? { type: 'turn', direction: getTurnDirection(angleDeg), firstJunction, lastJunction }
    : { ...first, lastJunction };
}
