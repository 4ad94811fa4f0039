import { VEHICLE_RANGES } from '@spanwise/core';

const MAX_WHEEL_PITCH = 30;
/** In wheel pitches. */
const MIN_GROUP_GAP = 1.2;

export interface AxleLayout {
  wheelRadius: number;
  /** The x coordinates of each group's wheels, front to rear. */
  wheelXsByGroup: number[][];
}

function isAxleCount(value: number | null | undefined): value is number {
  return value != null && value >= 1 && value <= VEHICLE_RANGES.axleCount.max;
}

/** The axles to draw in each group. The arguments may be incomplete or invalid form values. */
export function getGroupSizes(
  groups: readonly { axleCount?: number | null }[],
  axleCount: number | null | undefined,
): number[] {
  if (groups.length > 0) {
    return groups.map(group => (isAxleCount(group.axleCount) ? group.axleCount : 1));
  }
  const { min } = VEHICLE_RANGES.axleCount;
  const totalCount = isAxleCount(axleCount) ? Math.max(min, axleCount) : min;
  const frontCount = totalCount >= 4 ? 2 : 1;
  return [frontCount, totalCount - frontCount];
}

/** Spreads the groups evenly from `startX` to `endX`, and shrinks the wheels to fit. */
export function layOutAxles(
  groupSizes: readonly number[],
  startX: number,
  endX: number,
): AxleLayout {
  const width = endX - startX;
  const wheelCount = groupSizes.reduce((total, size) => total + size, 0);
  const gapCount = groupSizes.length - 1;
  const pitch = Math.min(MAX_WHEEL_PITCH, width / (wheelCount + gapCount * MIN_GROUP_GAP));
  const gap = (width - wheelCount * pitch) / Math.max(1, gapCount);

  const wheelXsByGroup: number[][] = [];
  let groupX = startX;
  for (const size of groupSizes) {
    const firstWheelX = groupX + pitch / 2;
    wheelXsByGroup.push(Array.from({ length: size }, (_, index) => firstWheelX + index * pitch));
    groupX += size * pitch + gap;
  }
  return { wheelRadius: pitch * 0.46, wheelXsByGroup };
}
