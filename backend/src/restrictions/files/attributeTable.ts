import type { FileFeature } from './fileLayer.ts';
import { NetworkFileError, quoteValues } from './networkFileError.ts';

const CLAUSE = /^(.+?)(!?=)(.*)$/;
/** Saving as a shapefile cuts longer field names: `access_code` becomes `access_cod`. */
const MAX_DBF_FIELD_NAME_LENGTH = 10;

export type FieldReader = (feature: FileFeature) => string;

/** An absent value, which a shapefile's numeric column gives as NaN, is the empty string. */
function toText(value: unknown): string {
  if (value === null || value === undefined || Number.isNaN(value)) {
    return '';
  }
  return typeof value === 'string' || typeof value === 'bigint'
    ? String(value).trim()
    : JSON.stringify(value);
}

export function includesValue(values: readonly string[] | undefined, text: string): boolean {
  return values?.some(value => value.trim().toLowerCase() === text.toLowerCase()) ?? false;
}

/** Field names and values are compared without regard to case. */
export class AttributeTable {
  private readonly fieldNames = new Set<string>();

  constructor(features: readonly FileFeature[]) {
    for (const { properties } of features) {
      Object.keys(properties ?? {}).forEach(name => this.fieldNames.add(name));
    }
  }

  findField(name: string): FieldReader | null {
    const acceptedNames = [name, name.slice(0, MAX_DBF_FIELD_NAME_LENGTH)];
    const spellings = [...this.fieldNames].filter(field => includesValue(acceptedNames, field));
    if (spellings.length === 0) {
      return null;
    }
    return ({ properties }) =>
      spellings.map(field => toText(properties?.[field])).find(text => text !== '') ?? '';
  }

  requireField(name: string): FieldReader {
    const reader = this.findField(name);
    if (!reader) {
      throw new NetworkFileError(
        `It has no field ${JSON.stringify(name)}. Its fields are: ${quoteValues(this.fieldNames) || 'none'}.`,
      );
    }
    return reader;
  }

  /** `FIELD=VALUE` clauses on one field are alternatives. All other clauses must hold together. */
  createFilter(clauses: readonly string[] = []): (feature: FileFeature) => boolean {
    const tests = new Map<string, { read: FieldReader; isNegated: boolean; values: string[] }>();
    for (const clause of clauses) {
      const [, field, operator, value] = CLAUSE.exec(clause) ?? [];
      if (!operator) {
        throw new NetworkFileError(`--where ${clause} must be FIELD=VALUE or FIELD!=VALUE.`);
      }
      const key = field.toLowerCase() + operator;
      const values = [...(tests.get(key)?.values ?? []), value];
      tests.set(key, { read: this.requireField(field), isNegated: operator === '!=', values });
    }
    return feature =>
      [...tests.values()].every(
        ({ read, isNegated, values }) => includesValue(values, read(feature)) !== isNegated,
      );
  }
}
