export type Cells = readonly string[];

const MAX_QUOTED_LENGTH = 40;

const PRINTABLE_ASCII = /^[ -~]*$/;
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u2060\u00ad]/g;
/** With the `u` flag, `\p{Cs}` matches only an unpaired surrogate. */
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;
const DASHES = /[\u2010-\u2015\u2212]/g;
const DASH_PLACEHOLDER = /^[-\u2010-\u2015]+$/;
const EXPONENT_NOTATION = /^[+-]?\d+([.,]\d+)?e[+-]?\d{1,2}$/i;

/** Returns single-line text that can be stored. A missing cell or a lone dash becomes empty. */
export function cleanCell(cell: string | undefined = ''): string {
  const visibleText = PRINTABLE_ASCII.test(cell)
    ? cell
    : cell.replace(UNSTORABLE_CHARACTERS, ' ').replace(INVISIBLE_CHARACTERS, '').normalize('NFC');
  const text = visibleText.trim().replace(/\s+/g, ' ');
  return DASH_PLACEHOLDER.test(text) ? '' : text;
}

/** Replaces full-width forms and typographic dashes with their ASCII equivalents. */
export function normalizeSymbols(text: string): string {
  return PRINTABLE_ASCII.test(text)
    ? text
    : text.replace(/[º˚]/g, '°').replace(/´/g, "'").normalize('NFKC').replace(DASHES, '-');
}

/** Like `normalizeSymbols`, and also expands a spreadsheet's "4.35E+00". */
export function normalizeNumberText(text: string): string {
  const normalizedText = normalizeSymbols(text);
  return EXPONENT_NOTATION.test(normalizedText)
    ? String(Number(normalizedText.replace(',', '.')))
    : normalizedText;
}

/** Some exports write the identifier or code 2511 as "2511.0". */
export function removeZeroFraction(text: string): string {
  return text.replace(/^(\d+)[.,]0$/, '$1');
}

export function isBlankRow(cells: Cells): boolean {
  return cells.every(cell => cleanCell(cell) === '');
}

export function truncateText(text: string, maxLength: number): string {
  // The cut can split a surrogate pair, which `cleanCell` then removes.
  return text.length > maxLength ? `${cleanCell(text.slice(0, maxLength - 1))}…` : text;
}

/** Formats a cell or a header for a message. */
export function quoteText(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}
