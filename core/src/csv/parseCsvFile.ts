import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { isBlankRow } from './cells.ts';
import { assertFileSize, assertRowCount, ImportFileError } from './errors.ts';
import { findHeaderRow, MAX_HEADER_ROW } from './headerRow.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 100_000;

/** Excel hides this line, so it has no row number. */
const SEPARATOR_DIRECTIVE = /^"?sep=."?\n/i;
/** The first characters of an XLSX, ODS, Numbers, XLS or PDF file. */
const DOCUMENT_SIGNATURES = ['PK\x03\x04', 'ÐÏ\x11à', '%PDF'];

/**
 * Returns the delimiter that reveals the most known headers. Papa Parse's own guess compares field
 * counts, which title rows and decimal commas distort, so it is used only without a known header.
 */
function findDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const guess = Papa.parse(sample, { delimitersToGuess: DELIMITERS, skipEmptyLines: true });
  let best = { delimiter: guess.meta.delimiter, score: 1 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: MAX_HEADER_ROW });
    const { score } = findHeaderRow(data);
    if (score > best.score) {
      best = { delimiter, score };
    }
  }
  return best.delimiter;
}

function createQuoteError(rowNumber: number): ImportFileError {
  const message = `Row ${rowNumber} has a quotation mark (") that is not closed, so the rows after it cannot be told apart. Correct that row and choose the file again.`;
  return new ImportFileError('malformed_quotes', message);
}

function parseRows(text: string, delimiter: string): string[][] {
  const rows: string[][] = [];
  let rowNumber = 0;
  let filledRowCount = 0;
  // Papa Parse takes a quotation mark after a space for text.
  Papa.parse<string[]>(text.replace(new RegExp(`([${delimiter}]) +(?="[^"])`, 'g'), '$1'), {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      rowNumber++;
      if (errors.some(error => error.type === 'Quotes')) {
        throw createQuoteError(rowNumber);
      }
      if (!isBlankRow(cells)) {
        rows[rowNumber - 1] = cells;
        filledRowCount++;
        assertRowCount(filledRowCount - MAX_HEADER_ROW);
      }
    },
  });
  return Array.from(rows, cells => cells ?? []);
}

/**
 * Returns the rows as a spreadsheet shows them, so that row number n has index n - 1. A blank row
 * has no cells. Throws `ImportFileError`.
 */
export function parseCsvFile(bytes: Uint8Array): string[][] {
  assertFileSize(bytes.length);
  const fileText = ensureString(bytes);
  if (DOCUMENT_SIGNATURES.some(signature => fileText.startsWith(signature))) {
    const message = 'This is not a CSV file. Open it in your spreadsheet app and save it as CSV.';
    throw new ImportFileError('not_csv', message);
  }
  const text = fileText.replace(/\r\n?/g, '\n').replace(SEPARATOR_DIRECTIVE, '');
  return parseRows(text, findDelimiter(text));
}
