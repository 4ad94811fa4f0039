import type { Lane, Maneuver, TurnDirection } from '@spanwise/core';

const DIRECTIONS_BY_MARKING = new Map<string, TurnDirection>([
  ['left', 'left'],
  ['slight_left', 'slight_left'],
  ['sharp_left', 'sharp_left'],
  ['right', 'right'],
  ['slight_right', 'slight_right'],
  ['sharp_right', 'sharp_right'],
  ['reverse', 'u_turn'],
]);

/** The arrows that can stand for a maneuver's direction, best first. */
const MATCHING_ARROWS: Record<TurnDirection, TurnDirection[]> = {
  straight: ['straight'],
  slight_left: ['slight_left', 'left', 'straight'],
  left: ['left', 'slight_left', 'sharp_left'],
  sharp_left: ['sharp_left', 'left'],
  slight_right: ['slight_right', 'right', 'straight'],
  right: ['right', 'slight_right', 'sharp_right'],
  sharp_right: ['sharp_right', 'right'],
  u_turn: ['u_turn'],
};

function parseLaneDirections(laneText: string): TurnDirection[] {
  // `through`, `none`, `merge_to_*` and an unmarked lane all lead straight on.
  const markings = laneText.split(';').map(marking => marking.trim());
  return [...new Set(markings.map(marking => DIRECTIONS_BY_MARKING.get(marking) ?? 'straight'))];
}

/** Reads a `turn:lanes` value. Returns null when none of its lanes leads the way of the maneuver. */
export function buildLanes(turnLanes: string, { direction, drivingSide }: Maneuver): Lane[] | null {
  const laneDirections = turnLanes.split('|').map(parseLaneDirections);
  const acrossTraffic: TurnDirection = drivingSide === 'left' ? 'right' : 'left';
  const arrows = [
    ...MATCHING_ARROWS[direction],
    ...(direction === 'u_turn' ? [acrossTraffic] : []),
  ];
  const activeArrow = arrows.find(arrow => laneDirections.some(lane => lane.includes(arrow)));
  if (!activeArrow) {
    return null;
  }
  return laneDirections.map(directions => ({
    directions,
    isActive: directions.includes(activeArrow),
  }));
}
