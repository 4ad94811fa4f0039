import type { Place } from '@spanwise/core';
import { parseStructureName } from './roadProfile.ts';
import { getText, type Tags } from './tags.ts';

export type PlaceLabel = Pick<Place, 'name' | 'kind' | 'locality'>;

export const TOWN_TYPES = ['city', 'town'];
/** Localities in which an address can lie. */
export const SETTLEMENT_TYPES = [...TOWN_TYPES, 'suburb', 'village', 'hamlet', 'borough'];
const LOCALITY_TYPES = [...SETTLEMENT_TYPES, 'quarter', 'neighbourhood', 'locality', 'island'];

const SITE_KEYS = [
  ...['aeroway', 'amenity', 'building', 'craft', 'harbour', 'healthcare', 'industrial', 'landuse'],
  ...['leisure', 'man_made', 'military', 'office', 'place', 'shop', 'tourism'],
];
const SITE_VALUES_BY_KEY = Object.entries({
  highway: ['services', 'rest_area'],
  power: ['plant', 'substation', 'generator'],
  railway: ['station', 'yard'],
  waterway: ['dam', 'dock', 'boatyard'],
});

function isSite(tags: Tags): boolean {
  return (
    SITE_KEYS.some(key => tags[key] !== undefined) ||
    SITE_VALUES_BY_KEY.some(([key, values]) => values.includes(tags[key] ?? ''))
  );
}

/** The gazetteer entries of an element: a named building with an address gives two. */
export function parsePlaceLabels(tags: Tags): PlaceLabel[] {
  const labels: PlaceLabel[] = [];
  const name = getText(tags.name);
  const locality = getText(tags['addr:suburb'] ?? tags['addr:hamlet'] ?? tags['addr:city']);
  if (name && LOCALITY_TYPES.includes(tags.place ?? '')) {
    labels.push({ name, kind: 'locality', locality: null });
  } else if (name && isSite(tags)) {
    labels.push({ name, kind: 'site', locality });
  }
  const structureName = tags.highway && parseStructureName(tags);
  if (structureName && structureName !== name) {
    labels.push({ name: structureName, kind: 'site', locality });
  }
  const houseNumber = getText(tags['addr:housenumber']);
  const street = getText(tags['addr:street'] ?? tags['addr:place']);
  if (houseNumber && street) {
    labels.push({ name: `${houseNumber} ${street}`, kind: 'address', locality });
  }
  return labels;
}
