import type { LatLon } from '../schemas/primitives.ts';
import type { StructureFields } from '../schemas/structure.ts';
import type { Cells } from './cells.ts';

/** What a row states. Undefined is a blank or missing cell, and a null limit is a stated "none". */
export type RowValues = LatLon & Partial<Omit<StructureFields, 'region'>>;

/** Returns one entry for each structure in the row. Throws `RowError`. */
export type RowReader = (cells: Cells) => RowValues[];

export interface ImportedStructure {
  /** As a spreadsheet numbers it. */
  row: number;
  values: RowValues;
  /** `values` with a default for each field that the row does not state. */
  fields: StructureFields;
}

/** A field that `values` does not state keeps its value in `base`, so a blank never lifts a limit. */
export function applyRowValues(base: StructureFields, values: RowValues): StructureFields {
  return {
    region: base.region,
    name: values.name ?? base.name,
    kind: values.kind ?? base.kind,
    lat: values.lat,
    lon: values.lon,
    maxHeightM: values.maxHeightM === undefined ? base.maxHeightM : values.maxHeightM,
    maxMassT: values.maxMassT === undefined ? base.maxMassT : values.maxMassT,
    riskLevel: values.riskLevel ?? base.riskLevel,
    restricted: values.restricted ?? base.restricted,
    externalId: base.externalId ?? values.externalId ?? null,
    appliesTo: values.appliesTo ?? base.appliesTo,
  };
}
