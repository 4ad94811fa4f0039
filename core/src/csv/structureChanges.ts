import { getDistanceM } from '../geometry/distance.ts';
import type { StructureFields } from '../schemas/structure.ts';
import { DUPLICATE_DISTANCE_M } from '../structures/duplicates.ts';
import { mergeStructures } from '../structures/merge.ts';

const RESTRICTION_FIELDS = [
  'maxHeightM',
  'maxMassT',
  'restricted',
  'riskLevel',
  'appliesTo',
] as const;
const COMPARED_FIELDS = [...RESTRICTION_FIELDS, 'kind', 'name', 'externalId'] as const;

type ComparedField = (typeof COMPARED_FIELDS)[number] | 'position';

export interface FieldChanges {
  before: StructureFields;
  after: StructureFields;
  changedFields: ComparedField[];
}

export function getFieldChanges(before: StructureFields, after: StructureFields): FieldChanges {
  const changedFields: ComparedField[] = COMPARED_FIELDS.filter(
    field => before[field] !== after[field],
  );
  if (before.lat !== after.lat || before.lon !== after.lon) {
    changedFields.push('position');
  }
  return { before, after, changedFields };
}

/** True when `structure` has a restriction that `other` lacks. */
export function isStricterThan(structure: StructureFields, other: StructureFields): boolean {
  const merged = mergeStructures(other, structure);
  return RESTRICTION_FIELDS.some(field => merged[field] !== other[field]);
}

/** True when the change can open a road that was closed to some vehicle. */
export function isRelaxation({ before, after }: FieldChanges): boolean {
  return (
    isStricterThan(before, after) ||
    before.kind !== after.kind ||
    getDistanceM(before, after) > DUPLICATE_DISTANCE_M
  );
}
