// Estimates progress while no usable fix arrives. A loss of signal is never a deviation.
import type { Route } from '@spanwise/core';
import { createSpanLookup, getValueAtOffset, type SpanLookup } from './spanLookup';
import { createTransition, isMatched, type GuidanceState, type Transition } from './state';

export const FIX_TIMEOUT_MS = 3000;
const MAX_ESTIMATE_DURATION_S = 30;
/** The signal can fade before a tunnel's entrance, and takes time to return after its exit. */
const TUNNEL_MARGIN_M = 200;
const MAX_TUNNEL_DURATION_S = 900;

/** Maps an offset in or just before a tunnel to the offset of the tunnel's exit. */
export function createTunnelLookup(route: Route): SpanLookup<number | null> {
  const spans = route.structures
    .filter(structure => structure.kind === 'tunnel')
    .map(({ startM, endM }) => ({ startM: startM - TUNNEL_MARGIN_M, endM, value: endM }));
  return createSpanLookup(spans, exitsM => (exitsM.length > 0 ? Math.max(...exitsM) : null));
}

function getMaxEstimateDurationS({ prepared, tracking }: GuidanceState, speedMps: number): number {
  const { offsetM } = tracking.match;
  const tunnelExitM = getValueAtOffset(prepared.tunnelExitsM, offsetM);
  if (tunnelExitM === null) {
    return MAX_ESTIMATE_DURATION_S;
  }
  const tunnelDurationS = (tunnelExitM + TUNNEL_MARGIN_M - offsetM) / speedMps;
  return Math.max(MAX_ESTIMATE_DURATION_S, Math.min(tunnelDurationS, MAX_TUNNEL_DURATION_S));
}

export function estimateProgress(state: GuidanceState, elapsedMs: number): Transition {
  const { lastFix } = state.fixFilter;
  if (lastFix === null || elapsedMs < FIX_TIMEOUT_MS || state.signal === 'lost') {
    return createTransition(state);
  }
  const speedMps = lastFix.speedMps ?? 0;
  const elapsedS = elapsedMs / 1000;
  if (elapsedS > getMaxEstimateDurationS(state, speedMps)) {
    return createTransition(
      { ...state, signal: 'lost' },
      { type: 'status', status: 'signal_lost' },
    );
  }
  if (!isMatched(state)) {
    return createTransition(state);
  }
  const estimatedM = state.tracking.match.offsetM + speedMps * elapsedS;
  const progressM = Math.max(state.progressM, Math.min(estimatedM, state.prepared.line.lengthM));
  return createTransition({ ...state, signal: 'estimated', progressM });
}
