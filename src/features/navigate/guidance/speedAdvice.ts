import { REGION_RULES, type Route } from '@spanwise/core';
import { createSpanLookup, getValueAtOffset, type Span, type SpanLookup } from './spanLookup';
import { isOnRoute, type GuidanceState } from './state';

const CONDITION_RANGE_M = 200;
export const KMH_PER_MPS = 3.6;
/** Covers the error of a GPS speed. */
const OVERSPEED_TOLERANCE_KMH = 2;

export interface SpeedAdvice {
  limitKmh: number;
  source: 'structure' | 'permit' | 'heavy_vehicle' | 'road';
}

function createSpeedSpans(
  source: SpeedAdvice['source'],
  limitKmh: number | null,
  startM = -Infinity,
  endM = Infinity,
): Span<SpeedAdvice>[] {
  return limitKmh === null ? [] : [{ startM, endM, value: { limitKmh, source } }];
}

function findLowestSpeed(candidates: SpeedAdvice[]): SpeedAdvice | null {
  return candidates.sort((first, second) => first.limitKmh - second.limitKmh).at(0) ?? null;
}

export function createSpeedAdviceLookup(route: Route): SpanLookup<SpeedAdvice | null> {
  const conditionSpans = route.structures.flatMap(({ condition, startM, endM }) =>
    createSpeedSpans(
      'structure',
      condition?.speedLimitKmh ?? null,
      startM - CONDITION_RANGE_M,
      endM + CONDITION_RANGE_M,
    ),
  );
  const roadSpans = route.speedLimits.flatMap(({ limitKmh, startM }, index) =>
    createSpeedSpans('road', limitKmh, startM, route.speedLimits.at(index + 1)?.startM),
  );
  const spans = [
    ...createSpeedSpans('permit', route.permitSpeedLimitKmh),
    ...createSpeedSpans('heavy_vehicle', REGION_RULES[route.region].heavyVehicleSpeedCapKmh),
    ...conditionSpans,
    ...roadSpans,
  ];
  return createSpanLookup(spans, findLowestSpeed);
}

/** Off the route the road is unknown, so only the permit's limit for the whole trip is advised. */
export function getSpeedAdvice(state: GuidanceState): SpeedAdvice | null {
  const { speedAdvice } = state.prepared;
  if (isOnRoute(state)) {
    return getValueAtOffset(speedAdvice, state.progressM);
  }
  const wholeTripAdvice = getValueAtOffset(speedAdvice, -Infinity);
  return wholeTripAdvice?.source === 'permit' ? wholeTripAdvice : null;
}

export function getCurrentSpeedKmh({ fixFilter, signal }: GuidanceState): number | null {
  const speedMps = fixFilter.lastFix?.speedMps ?? null;
  return speedMps === null || signal !== 'good' ? null : speedMps * KMH_PER_MPS;
}

export function isOverAdvisedSpeed(state: GuidanceState): boolean {
  const speedKmh = getCurrentSpeedKmh(state);
  const advice = getSpeedAdvice(state);
  return (
    speedKmh !== null && advice !== null && speedKmh > advice.limitKmh + OVERSPEED_TOLERANCE_KMH
  );
}
