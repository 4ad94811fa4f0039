export { inferColumnUnit, type ColumnSample } from './columnUnits.ts';
export { REPEATABLE_ROLES } from './detectColumns.ts';
export { assertFileSize, ImportFileError } from './errors.ts';
export { detectLayout, findLayoutProblem, listColumnNames, type TableLayout } from './layout.ts';
export { parseCsvFile } from './parseCsvFile.ts';
export {
  planImport,
  type ImportPlan,
  type PlannedAddition,
  type PlannedDuplicate,
  type PlannedUpdate,
} from './planImport.ts';
export { readRows, type RowReading } from './readRows.ts';
export { resolveImport } from './resolveImport.ts';
