const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/g;

/** Lowercase words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .toLowerCase()
    .replace(SEPARATORS, ' ')
    .trim();
}
