import type { RoadSpan, RouteFacts } from '../schemas/routeFacts.ts';

export const MIN_NETWORK_SHARE = 0.95;
/** The length at each end of a route that does not count toward the network share. */
export const LOCAL_ACCESS_ALLOWANCE_M = 2000;

export interface NetworkShare {
  /** From 0 to 1. It is 1 when no part of the route counts. */
  share: number;
  /** The off-network spans that count, clipped to exclude the allowance at each end. */
  gaps: RoadSpan[];
}

function clipSpans(spans: readonly RoadSpan[], startM: number, endM: number): RoadSpan[] {
  return spans
    .map(span => ({
      name: span.name,
      startM: Math.max(span.startM, startM),
      endM: Math.min(span.endM, endM),
    }))
    .filter(span => span.endM > span.startM);
}

export function sumSpanLengthsM(spans: readonly { startM: number; endM: number }[]): number {
  return spans.reduce((totalM, span) => totalM + span.endM - span.startM, 0);
}

export function getNetworkShare(
  facts: Pick<RouteFacts, 'distanceM' | 'offNetworkSpans' | 'ferrySpans'>,
): NetworkShare {
  const startM = LOCAL_ACCESS_ALLOWANCE_M;
  const endM = facts.distanceM - LOCAL_ACCESS_ALLOWANCE_M;
  const ferryM = sumSpanLengthsM(clipSpans(facts.ferrySpans, startM, endM));
  const countedM = Math.round(endM - startM - ferryM);
  if (countedM <= 0) {
    return { share: 1, gaps: [] };
  }
  const gaps = clipSpans(facts.offNetworkSpans, startM, endM);
  const onNetworkM = Math.max(0, countedM - Math.round(sumSpanLengthsM(gaps)));
  return { share: onNetworkM / countedM, gaps };
}
