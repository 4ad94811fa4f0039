import type { RouteFacts, RouteLimit } from '../schemas/routeFacts.ts';

/** Offsets are rounded, so spans that touch on the road can be slightly apart. */
const CONTACT_TOLERANCE_M = 2;

interface LocalAccessRun {
  startM: number;
  endM: number;
  limits: RouteLimit[];
}

function groupIntoRuns(limits: readonly RouteLimit[]): LocalAccessRun[] {
  const runs: LocalAccessRun[] = [];
  for (const limit of [...limits].sort((first, second) => first.startM - second.startM)) {
    const run = runs.at(-1);
    if (run && limit.startM <= run.endM + CONTACT_TOLERANCE_M) {
      run.endM = Math.max(run.endM, limit.endM);
      run.limits.push(limit);
    } else {
      runs.push({ startM: limit.startM, endM: limit.endM, limits: [limit] });
    }
  }
  return runs;
}

/**
 * Returns the local-access limits that the route drives through: those whose unbroken run reaches
 * neither the origin, the destination, the via point nor a ferry terminal.
 */
export function findThroughTrafficLimits(
  localAccessLimits: readonly RouteLimit[],
  facts: Pick<RouteFacts, 'distanceM' | 'viaOffsetM' | 'ferrySpans'>,
): RouteLimit[] {
  if (localAccessLimits.length === 0) {
    return [];
  }
  const stopOffsetsM = [
    0,
    facts.viaOffsetM ?? 0,
    facts.distanceM,
    ...facts.ferrySpans.flatMap(span => [span.startM, span.endM]),
  ];
  const reachesStop = ({ startM, endM }: LocalAccessRun) =>
    stopOffsetsM.some(
      offsetM => offsetM >= startM - CONTACT_TOLERANCE_M && offsetM <= endM + CONTACT_TOLERANCE_M,
    );
  return groupIntoRuns(localAccessLimits)
    .filter(run => !reachesStop(run))
    .flatMap(run => run.limits);
}
