import { z } from 'zod';
import { idSchema } from './primitives.ts';
import { regionSchema } from './region.ts';

export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_COLUMNS = 1000;

export const columnRoleSchema = z.enum([
  'name',
  'externalId',
  'kind',
  'lat',
  'lon',
  'coordinates',
  'easting',
  'northing',
  'maxHeightM',
  'maxMassT',
  /** The unit of the bare numbers in the same row. */
  'unit',
  /** A limit that a structure has no field for, such as an axle load. It sets high risk. */
  'otherLimit',
  'restricted',
  'riskLevel',
  'appliesTo',
  'ignored',
  /** May hold a limit. A row with a value in it is rejected until the column gets another role. */
  'unclear',
]);
export type ColumnRole = z.infer<typeof columnRoleSchema>;

export const HEIGHT_COLUMN_UNITS = ['m', 'cm', 'mm', 'ft', 'in'] as const;
export const MASS_COLUMN_UNITS = ['t', 'kg', 'st', 'lb'] as const;

export const importColumnSchema = z.object({
  role: columnRoleSchema,
  /** The unit of a number that states none. With null, such a number rejects its row. */
  unit: z
    .enum([...HEIGHT_COLUMN_UNITS, ...MASS_COLUMN_UNITS])
    .nullable()
    .default(null),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;
export type ColumnUnit = NonNullable<ImportColumn['unit']>;

function isTextRow(row: unknown): boolean {
  return Array.isArray(row) && row.every(cell => typeof cell === 'string');
}

/** `z.array` would copy millions of cells, and create an issue for each one that is not text. */
const rowsSchema = z
  .custom<string[][]>(
    rows => Array.isArray(rows) && rows.every(isTextRow),
    'Send the file as an array of rows of text cells.',
  )
  .meta({ type: 'array', items: { type: 'array', items: { type: 'string' } } });

export const structureImportSchema = z.object({
  region: regionSchema,
  /** Every row of the file, including the header, any title and empty rows. */
  rows: rowsSchema,
  /** Replaces the detected role and unit of every column. */
  columns: z.array(importColumnSchema).max(MAX_IMPORT_COLUMNS).optional(),
  /** Numbers of the rows to merge into the structures that they duplicate. */
  mergeRows: z.array(z.int().positive()).max(MAX_IMPORT_ROWS).optional(),
});
export type StructureImport = z.infer<typeof structureImportSchema>;

const rejectedRowSchema = z.object({ row: z.int(), message: z.string() });
export type RejectedRow = z.infer<typeof rejectedRowSchema>;

export const structureImportResultSchema = z.object({
  /** The number of structures that were added. */
  imported: z.int(),
  /** The number of structures that a row with their agency id changed. */
  updated: z.int(),
  /** The number of structures that a row with their agency id did not change. */
  unchanged: z.int(),
  /** The number of added or changed structures that bind to no road. */
  unbound: z.int(),
  rejected: z.array(rejectedRowSchema),
  duplicates: z.array(
    z.object({
      row: z.int(),
      name: z.string(),
      duplicateOf: idSchema,
      /** True when the row has a restriction that `duplicateOf` lacked. */
      isStricter: z.boolean(),
      isMerged: z.boolean(),
    }),
  ),
  /** Headers of the columns that had the role `otherLimit`. */
  otherLimitColumns: z.array(z.string()),
});
export type StructureImportResult = z.infer<typeof structureImportResultSchema>;
