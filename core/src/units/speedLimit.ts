import { KMH_PER_UNIT } from './conversions.ts';
import { toDisplaySpeed } from './formatMeasure.ts';

/**
 * Rounds a limit down to whole km/h or whole mph, whichever is nearer. Whole mph keeps two decimals,
 * because 50 mph in whole km/h could not be told from 80 km/h, which must show as 49 mph.
 */
export function roundSpeedLimitKmh(speedKmh: number): number {
  const wholeKmh = toDisplaySpeed(speedKmh, 'metric').amount;
  const wholeMph = toDisplaySpeed(speedKmh, 'imperial').amount;
  return Math.max(wholeKmh, Number((wholeMph * KMH_PER_UNIT.mph).toFixed(2)));
}
