import type { LimitRule, StructureUnknown } from '@spanwise/core';
import type { RoadGraph } from '../../roads/index.ts';
import { areTouching, isEntered, isRangeEntered, type Interval } from '../spans.ts';
import type { LimitInterval } from './edgeLimits.ts';
import { getPhysicalType, type StructureInterval } from './edgeStructures.ts';

/** A limit mapped as a single node stands at the portal or abutment, or a little before it. */
const SIGN_TOLERANCE_M = 15;

/** What lies along one edge, or along a whole route. */
export interface Surroundings {
  structures: readonly StructureInterval[];
  limits: readonly LimitInterval[];
  networkGaps: readonly Interval[];
}

export function isLimitAtStructure(limit: Interval, structure: Interval): boolean {
  return limit.startM === limit.endM
    ? areTouching(limit, structure, SIGN_TOLERANCE_M)
    : isEntered(structure, limit);
}

function hasFigure(
  structure: StructureInterval,
  rule: LimitRule,
  field: 'maxHeightM' | 'maxMassT',
  { structures, limits }: Surroundings,
): boolean {
  const { facts, mapStructureIndex } = structure;
  return (
    facts[field] !== null ||
    limits.some(
      limit =>
        limit.terms.rule === rule &&
        limit.terms.value !== null &&
        isLimitAtStructure(limit, structure),
    ) ||
    (facts.source === 'fleet' &&
      mapStructureIndex !== null &&
      structures.some(
        other => other.mapStructureIndex === mapStructureIndex && other.facts[field] !== null,
      ))
  );
}

/** Whether a fleet's record gives the figure for a height that the map only calls ordinary. */
export function isClearanceMeasured(
  limit: LimitInterval,
  structures: readonly StructureInterval[],
) {
  return (
    limit.terms.unknown?.type === 'unknown_clearance' &&
    structures.some(
      structure => structure.facts.maxHeightM !== null && isLimitAtStructure(limit, structure),
    )
  );
}

function isOffNetwork({ startM, endM }: Interval, { networkGaps }: Surroundings): boolean {
  return networkGaps.some(gap => isRangeEntered(startM, endM, gap.startM, gap.endM));
}

/** What is not known about a structure, whether or not it matters to the vehicle. */
export function findStructureUnknown(
  graph: RoadGraph,
  structure: StructureInterval,
  surroundings: Surroundings,
): StructureUnknown | null {
  switch (getPhysicalType(graph, structure)) {
    case 'tunnel':
    case 'underpass':
      return hasFigure(structure, 'height', 'maxHeightM', surroundings)
        ? null
        : { type: 'unknown_clearance' };
    case 'bridge':
      return isOffNetwork(structure, surroundings) &&
        !hasFigure(structure, 'mass', 'maxMassT', surroundings)
        ? { type: 'unrated_bridge' }
        : null;
    case 'ford':
      return { type: 'ford' };
    case 'level_crossing':
      return null;
  }
}
