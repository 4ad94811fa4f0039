import type { Region } from '@spanwise/core';
import { FORWARD } from '../graph/edges.ts';

export type Tags = Readonly<Partial<Record<string, string>>>;

export interface TagContext {
  region: Region;
  /** Records that the value of `key` could not be read, for the import summary. */
  reportUnreadable: (key: string) => void;
}

/** A tag such as `maxweight:hgv:forward`, whose qualifiers are `hgv` and `forward`. */
export interface QualifiedTag {
  key: string;
  value: string;
  qualifiers: string[];
}

/** Transport modes and user groups that never include a truck or crane on a permit. */
export const OTHER_ROAD_USERS: ReadonlySet<string> = new Set([
  ...['agricultural', 'atv', 'bicycle', 'boat', 'bus', 'caravan', 'coach', 'disabled', 'emergency'],
  ...['foot', 'forestry', 'horse', 'hov', 'marine', 'military', 'minibus', 'mofa', 'moped'],
  ...['motorcar', 'motorcycle', 'motorhome', 'psv', 'school_bus', 'ship', 'taxi', 'tourist_bus'],
  ...['train', 'tram'],
]);

/** Qualifiers that describe a tag without setting a limit. */
const ANNOTATIONS: ReadonlySet<string> = new Set([
  ...['check_date', 'comment', 'date', 'description', 'fixme', 'note', 'proposed', 'reason'],
  ...['ref', 'source', 'type'],
]);

export function getDirectionName(direction: number): 'forward' | 'backward' {
  return direction === FORWARD ? 'forward' : 'backward';
}

/** True for any value but a negative one, as in `bridge=viaduct`. */
export function isTagSet(value: string | undefined): boolean {
  return value !== undefined && !['', 'no', 'false', '0', 'none'].includes(value);
}

export function getText(value: string | undefined): string | null {
  // Control characters include NUL, which PostgreSQL cannot store.
  return value?.replace(/[\p{Cc}\s]+/gu, ' ').trim() || null;
}

/** Splits a list of values (`;`) or of lanes (`|`). An empty lane gives an empty string. */
export function splitValues(value: string): string[] {
  return value.split(/[;|]/).map(item => item.trim());
}

/** The tags under `baseKey` that concern a truck traveling in `direction`. */
export function findQualifiedTags(tags: Tags, baseKey: string, direction: number): QualifiedTag[] {
  const oppositeName = getDirectionName(1 - direction);
  const isIrrelevant = (qualifier: string) =>
    qualifier === oppositeName || OTHER_ROAD_USERS.has(qualifier) || ANNOTATIONS.has(qualifier);
  const found: QualifiedTag[] = [];
  for (const key of Object.keys(tags)) {
    if (!key.startsWith(baseKey)) {
      continue;
    }
    const [firstPart, ...qualifiers] = key.split(':');
    if (firstPart === baseKey && !qualifiers.some(isIrrelevant)) {
      found.push({ key, value: tags[key] ?? '', qualifiers });
    }
  }
  return found;
}
