import type { Structure } from '../schemas/structure.ts';
import type { StructureImport, StructureImportResult } from '../schemas/structureImport.ts';
import { applyImportPlan, type ImportOutcome } from './applyImportPlan.ts';
import { ImportFileError } from './errors.ts';
import { detectLayout, findLayoutProblem, listColumnNames } from './layout.ts';
import { planImport } from './planImport.ts';
import { readRows } from './readRows.ts';

interface ResolvedImport {
  records: ImportOutcome['records'];
  result: Omit<StructureImportResult, 'unbound'>;
}

/** Runs every step of an import except the write. Throws `ImportFileError`. */
export function resolveImport(
  { region, rows, columns, mergeRows }: StructureImport,
  fleetStructures: readonly Structure[],
  createId: () => string,
): ResolvedImport {
  const detectedLayout = detectLayout(rows, region);
  const layout = { ...detectedLayout, columns: columns ?? detectedLayout.columns };
  const problem = findLayoutProblem(layout);
  if (problem !== null) {
    throw new ImportFileError('invalid_columns', problem);
  }
  const { structures, rejected } = readRows(rows, layout, region);
  const stored = fleetStructures.filter(structure => structure.region === region);
  const plan = planImport(structures, stored);
  const { records, duplicates } = applyImportPlan(plan, new Set(mergeRows), createId);
  const result = {
    imported: plan.additions.length,
    updated: plan.updates.length,
    unchanged: plan.unchangedCount,
    rejected,
    duplicates,
    otherLimitColumns: listColumnNames(layout, 'otherLimit'),
  };
  return { records, result };
}
