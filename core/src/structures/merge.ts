import type { PermitCondition, PermitFields } from '../schemas/permit.ts';
import type { AppliesTo, StructureFields } from '../schemas/structure.ts';

type PermitStructures = Pick<PermitFields, 'excludedStructureIds' | 'conditions'>;

const CENTRE_RULE_NOTE = 'Keep to the centre.';

/** Null means no limit. */
export function getLowerLimit(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.min(first, second);
}

/** The result binds every road that either structure bound. */
function mergeAppliesTo(target: StructureFields, duplicate: StructureFields): AppliesTo | null {
  if (target.appliesTo === duplicate.appliesTo) {
    return target.appliesTo;
  }
  // Without `appliesTo`, a bridge or culvert already binds everything that `on` does.
  const levels = [target.appliesTo, duplicate.appliesTo];
  const isDeck = target.kind === 'bridge' || target.kind === 'culvert';
  return isDeck && levels.includes(null) && levels.includes('on') ? null : 'both';
}

/** Keeps the name and position of `target`, and the stricter of each limit. */
export function mergeStructures<Target extends StructureFields>(
  target: Target,
  duplicate: StructureFields,
): Target {
  return {
    ...target,
    maxHeightM: getLowerLimit(target.maxHeightM, duplicate.maxHeightM),
    maxMassT: getLowerLimit(target.maxMassT, duplicate.maxMassT),
    riskLevel: duplicate.riskLevel === 'high' ? 'high' : target.riskLevel,
    restricted: target.restricted || duplicate.restricted,
    externalId: target.externalId ?? duplicate.externalId,
    appliesTo: mergeAppliesTo(target, duplicate),
  };
}

function mergeConditions(first: PermitCondition, second: PermitCondition): PermitCondition {
  const laneRules = [first.laneRule, second.laneRule];
  const laneRule = (['single_vehicle', 'centre'] as const).find(rule => laneRules.includes(rule));
  const notes = new Set([first.note, second.note].filter(note => note !== null));
  // A condition has one lane rule, so a second one is kept as a note.
  if (laneRule === 'single_vehicle' && laneRules.includes('centre')) {
    notes.add(CENTRE_RULE_NOTE);
  }
  return {
    structureId: first.structureId,
    speedLimitKmh: getLowerLimit(first.speedLimitKmh, second.speedLimitKmh),
    laneRule: laneRule ?? 'any',
    pilotRequired: first.pilotRequired || second.pilotRequired,
    note: notes.size > 0 ? [...notes].join(' ') : null,
  };
}

/** Moves the exclusion and the condition that `permit` has for `duplicateId` to `targetId`. */
export function mergePermitStructures<Target extends PermitStructures>(
  permit: Target,
  targetId: string,
  duplicateId: string,
): Target {
  const replaceId = (id: string) => (id === duplicateId ? targetId : id);
  const conditions = new Map<string, PermitCondition>();
  for (const condition of permit.conditions) {
    const structureId = replaceId(condition.structureId);
    const previous = conditions.get(structureId);
    conditions.set(
      structureId,
      previous ? mergeConditions(previous, condition) : { ...condition, structureId },
    );
  }
  return {
    ...permit,
    excludedStructureIds: [...new Set(permit.excludedStructureIds.map(replaceId))],
    conditions: [...conditions.values()],
  };
}
