import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '../schemas/structureImport.ts';
import { formatNumber } from '../units/index.ts';

type ImportFileErrorCode =
  'file_too_large' | 'not_csv' | 'empty_file' | 'malformed_quotes' | 'invalid_columns';

/** Refuses a whole file. `message` is shown to users. */
export class ImportFileError extends Error {
  readonly code: ImportFileErrorCode;

  constructor(code: ImportFileErrorCode, message: string) {
    super(message);
    this.name = 'ImportFileError';
    this.code = code;
  }
}

/** Rejects one row. `message` is shown to users. */
export class RowError extends Error {}

function createSizeError(limit: string): ImportFileError {
  const message = `This file has more than ${limit}. Split it into smaller files and import each one.`;
  return new ImportFileError('file_too_large', message);
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_MEGABYTES * 2 ** 20) {
    throw createSizeError(`${MAX_IMPORT_MEGABYTES} MB`);
  }
}

export function assertRowCount(dataRowCount: number): void {
  if (dataRowCount > MAX_IMPORT_ROWS) {
    throw createSizeError(`${formatNumber(MAX_IMPORT_ROWS)} rows`);
  }
}
