import {
  getBearingAtOffset,
  getPointAtOffset,
  offsetPoint,
  type MeasuredLine,
} from '@spanwise/core';
import type { LocationFix } from '../../../src/shared/services/location';

const MIN_HEADING_SPEED_MPS = 1.5;
const EXACT_FIX_ACCURACY_M = 5;

// Standard deviations of a noisy fix. The position error applies to each axis.
const POSITION_NOISE_M = 10;
const HEADING_NOISE_DEG = 8;
const SPEED_NOISE_MPS = 0.3;

export function createFix(
  path: MeasuredLine,
  offsetM: number,
  speedMps: number,
  timestampMs: number,
): LocationFix {
  return {
    ...getPointAtOffset(path, offsetM),
    timestampMs,
    accuracyM: EXACT_FIX_ACCURACY_M,
    headingDeg: speedMps < MIN_HEADING_SPEED_MPS ? null : getBearingAtOffset(path, offsetM),
    speedMps,
  };
}

/** `sampleNormal` draws from the standard normal distribution. */
export function addNoise(fix: LocationFix, sampleNormal: () => number): LocationFix {
  const { headingDeg, speedMps } = fix;
  return {
    ...fix,
    ...offsetPoint(fix, sampleNormal() * POSITION_NOISE_M, sampleNormal() * POSITION_NOISE_M),
    accuracyM: 1.5 * POSITION_NOISE_M,
    headingDeg:
      headingDeg === null ? null : (headingDeg + sampleNormal() * HEADING_NOISE_DEG + 360) % 360,
    speedMps: speedMps === null ? null : Math.max(0, speedMps + sampleNormal() * SPEED_NOISE_MPS),
  };
}
