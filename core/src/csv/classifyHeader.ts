import type { ColumnRole, ColumnUnit } from '../schemas/structureImport.ts';
import { normalizeSearchText } from '../searchText.ts';
import { parseLengthUnit, parseMassUnit } from '../units/index.ts';
import { normalizeSymbols } from './cells.ts';
import {
  DIMENSION_WORDS,
  FILLER_WORDS,
  HEADER_SYNONYMS,
  HEIGHT_WORDS,
  LIMIT_FRAGMENT,
  LIMIT_WORDS,
  MASS_WORDS,
  METADATA_WORDS,
  OTHER_LIMIT_WORDS,
  QUALIFIER_WORDS,
  SITE_WORDS,
  UNIT_WORDS,
} from './headerWords.ts';

export interface HeaderMatch {
  role: ColumnRole;
  /** Of two columns with one role, the lower rank is preferred. */
  rank: number;
}

const MAX_HEADER_LENGTH = 200;

const MATCH_BY_SYNONYM = new Map(
  HEADER_SYNONYMS.flatMap(([role, synonyms]) =>
    [...synonyms].map((synonym, rank): [string, HeaderMatch] => [synonym, { role, rank }]),
  ),
);

const UNIT_SUFFIXES: ColumnUnit[] = ['mm', 'cm', 'ft', 'kg', 'lb', 'm', 't'];

function isMeasureWord(word: string): boolean {
  return HEIGHT_WORDS.has(word) || MASS_WORDS.has(word);
}

/** Splits "maxheightm", which is "maxHeightM" after a change of case. */
function splitUnitSuffix(word: string): string[] {
  const unit = UNIT_SUFFIXES.find(
    suffix => word.endsWith(suffix) && isMeasureWord(word.slice(0, -suffix.length)),
  );
  return unit ? [word.slice(0, -unit.length), unit] : [word];
}

export function splitHeader(header: string): string[] {
  const text = normalizeSymbols(header.slice(0, MAX_HEADER_LENGTH))
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/°|\by\/n\b/gi, ' ');
  return normalizeSearchText(text).split(' ').filter(Boolean).flatMap(splitUnitSuffix);
}

function findSynonym(words: string[]): HeaderMatch | undefined {
  const mainWords = words.filter(word => !FILLER_WORDS.has(word) && !parseLengthUnit(word));
  return MATCH_BY_SYNONYM.get(words.join('')) ?? MATCH_BY_SYNONYM.get(mainWords.join(''));
}

function isHeightWord(word: string): boolean {
  return HEIGHT_WORDS.has(word) || parseLengthUnit(word) !== null;
}

function isMassWord(word: string): boolean {
  return MASS_WORDS.has(word) || word === 'in' || parseMassUnit(word) !== null;
}

/** In a header, "st" is more often a street than a short ton. */
function isMassUnit(word: string): boolean {
  return word !== 'st' && parseMassUnit(word) !== null;
}

function suggestsLimit(word: string): boolean {
  return (
    isMassUnit(word) || isMeasureWord(word) || LIMIT_WORDS.has(word) || LIMIT_FRAGMENT.test(word)
  );
}

/** A height or mass is recognized only when every word of its header is known. */
function classifyLimitHeader(words: string[]): ColumnRole {
  const hasAny = (vocabulary: ReadonlySet<string>) => words.some(word => vocabulary.has(word));
  const mainWords = words.filter(word => !LIMIT_WORDS.has(word) && !QUALIFIER_WORDS.has(word));
  if (hasAny(METADATA_WORDS) || (hasAny(SITE_WORDS) && !words.some(isMeasureWord))) {
    return 'ignored';
  }
  if (hasAny(UNIT_WORDS) && mainWords.every(word => UNIT_WORDS.has(word) || isMeasureWord(word))) {
    return 'unit';
  }
  if (hasAny(OTHER_LIMIT_WORDS) || (hasAny(DIMENSION_WORDS) && hasAny(LIMIT_WORDS))) {
    return 'otherLimit';
  }
  const namesMass = hasAny(MASS_WORDS) || (hasAny(LIMIT_WORDS) && words.some(isMassUnit));
  if (namesMass && mainWords.every(isMassWord)) {
    return 'maxMassT';
  }
  if (hasAny(HEIGHT_WORDS) && mainWords.every(isHeightWord)) {
    return 'maxHeightM';
  }
  return words.some(suggestsLimit) ? 'unclear' : 'ignored';
}

export function classifyHeader(header: string): HeaderMatch {
  const words = splitHeader(header);
  return findSynonym(words) ?? { role: classifyLimitHeader(words), rank: 0 };
}

/** True when the header names a measure that limits no vehicle, such as a span or a deck width. */
export function isDescriptiveMeasure(header: string): boolean {
  return splitHeader(header).some(
    word => DIMENSION_WORDS.has(word) || SITE_WORDS.has(word) || METADATA_WORDS.has(word),
  );
}
