import type { StructureFields } from '../schemas/structure.ts';
import type { StructureImportResult } from '../schemas/structureImport.ts';
import { mergeStructures } from '../structures/merge.ts';
import type { ImportPlan, PlannedStructure } from './planImport.ts';

export interface ImportOutcome {
  /** The added and the changed structures. */
  records: { id: string; fields: StructureFields }[];
  duplicates: StructureImportResult['duplicates'];
}

/** Merges the duplicates on `mergeRows`, and gives each addition an id. */
export function applyImportPlan(
  plan: ImportPlan,
  mergeRows: ReadonlySet<number>,
  createId: () => string,
): ImportOutcome {
  const addedIds = new Map<PlannedStructure, string>();
  function getId(structure: PlannedStructure): string {
    const id = structure.stored?.id ?? addedIds.get(structure) ?? createId();
    addedIds.set(structure, id);
    return id;
  }

  const written = [...plan.additions, ...plan.updates.map(update => update.target)];
  const writtenFields = new Map(written.map(structure => [structure, structure.fields]));
  const duplicates = plan.duplicates.map(({ row, fields, target, isStricter, changedFields }) => {
    const isMerged = changedFields.length > 0 && mergeRows.has(row);
    if (isMerged) {
      writtenFields.set(
        target,
        mergeStructures(writtenFields.get(target) ?? target.fields, fields),
      );
    }
    return { row, name: fields.name, duplicateOf: getId(target), isStricter, isMerged };
  });
  const records = [...writtenFields].map(([structure, fields]) => ({
    id: getId(structure),
    fields,
  }));
  return { records, duplicates };
}
