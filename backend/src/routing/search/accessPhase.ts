/** A run of local-access roads must touch a stop. The phase tracks that along a route. */
export const AccessPhase = {
  /** Only local-access roads since the last stop. */
  Leaving: 0,
  Through: 1,
  /** On local-access roads that must lead to the next stop. */
  Entering: 2,
  Forbidden: 3,
} as const;

export function getNextAccessPhase(phase: number, isLocalAccess: boolean): number {
  if (isLocalAccess) {
    return phase === AccessPhase.Through ? AccessPhase.Entering : phase;
  }
  return phase === AccessPhase.Entering ? AccessPhase.Forbidden : AccessPhase.Through;
}
