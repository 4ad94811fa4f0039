import type { Region } from '../schemas/region.ts';
import type { ColumnRole, ImportColumn } from '../schemas/structureImport.ts';
import { parseLength, parseLengthUnit, parseMass } from '../units/index.ts';
import {
  classifyHeader,
  isDescriptiveMeasure,
  splitHeader,
  type HeaderMatch,
} from './classifyHeader.ts';
import { inferColumnUnit, type ColumnSample } from './columnUnits.ts';
import { isGridCoordinate } from './readPosition.ts';

/** Several columns can have one of these roles, and the strictest value applies. */
export const REPEATABLE_ROLES: readonly ColumnRole[] = [
  'maxHeightM',
  'maxMassT',
  'unit',
  'otherLimit',
  'restricted',
  'riskLevel',
  'ignored',
  'unclear',
];

const GRID_ROLES: Partial<Record<ColumnRole, ColumnRole>> = { lon: 'easting', lat: 'northing' };
const CLOSURE_VALUE = /^(closed|restricted|prohibited|do not cross)$/i;

function isLimitValue(value: string): boolean {
  const measure = parseLength(value, 'm') ?? parseMass(value, 't');
  return measure?.hasUnit === true || CLOSURE_VALUE.test(value);
}

function isClosureStatus({ values }: ColumnSample): boolean {
  const otherValues = values.filter(value => value.toLowerCase() !== 'open');
  return otherValues.length > 0 && otherValues.every(value => CLOSURE_VALUE.test(value));
}

/** For a column whose own header names no limit. `groupHeader` is the cell above that header. */
function mayHoldLimits({ header, values }: ColumnSample, groupHeader: string): boolean {
  const groupRole = classifyHeader(groupHeader).role;
  const hasLengthUnit = splitHeader(header).some(word => word !== 'in' && parseLengthUnit(word));
  const hasSignOfLimit =
    groupRole === 'maxHeightM' ||
    groupRole === 'maxMassT' ||
    hasLengthUnit ||
    values.some(isLimitValue);
  return hasSignOfLimit && !isDescriptiveMeasure(header);
}

function classifyColumn(sample: ColumnSample, groupHeader: string): HeaderMatch {
  const { role, rank } = classifyHeader(sample.header);
  const gridRole = GRID_ROLES[role];
  if (gridRole && sample.values.filter(isGridCoordinate).length > sample.values.length / 2) {
    return { role: gridRole, rank };
  }
  if (role === 'ignored' && isClosureStatus(sample)) {
    return { role: 'restricted', rank };
  }
  if (role === 'ignored' && mayHoldLimits(sample, groupHeader)) {
    return { role: 'unclear', rank };
  }
  return { role, rank };
}

function isPreferredMatch(match: HeaderMatch, matches: HeaderMatch[]): boolean {
  const sameRoleMatches = matches.filter(other => other.role === match.role);
  return sameRoleMatches.sort((first, second) => first.rank - second.rank)[0] === match;
}

export function detectColumns(
  samples: ColumnSample[],
  groupHeaders: string[],
  region: Region,
): ImportColumn[] {
  const matches = samples.map((sample, index) => classifyColumn(sample, groupHeaders[index] ?? ''));
  return matches.map((match, index) => {
    const isUsed = REPEATABLE_ROLES.includes(match.role) || isPreferredMatch(match, matches);
    const role = isUsed ? match.role : 'ignored';
    return { role, unit: inferColumnUnit(role, samples[index], region) };
  });
}
