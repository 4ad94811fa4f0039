import { NetworkFileError, quoteValues } from './networkFileError.ts';

export type Attributes = Record<string, unknown>;

export interface FileFeature {
  /** A GeoJSON geometry that has not been validated. */
  geometry?: unknown;
  properties?: Attributes | null;
}

export interface FileLayer {
  /** An EPSG code, WKT or a PROJ string. Null when the file states none. */
  crs: string | null;
  features: FileFeature[];
}

/** The layers of one file can have opposite meanings, so none is chosen by default. */
export function selectLayerNames(available: string[], requested: readonly string[] = []): string[] {
  if (available.length === 0) {
    throw new NetworkFileError('It has no feature layer.');
  }
  if (available.length === 1 && requested.length === 0) {
    return available;
  }
  const selected = available.filter(name => requested.includes(name));
  if (selected.length === 0 || selected.length < new Set(requested).size) {
    throw new NetworkFileError(`Choose from its layers with --layer: ${quoteValues(available)}.`);
  }
  return selected;
}
