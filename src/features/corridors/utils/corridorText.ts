import {
  decodePolyline,
  formatDistance,
  measureLine,
  type RoadSpan,
  type UnitSystem,
} from '@spanwise/core';
import { i18n } from '../../../i18n';

export function formatCorridorLength(polyline: string, units: UnitSystem): string {
  return formatDistance(measureLine(decodePolyline(polyline)).lengthM, units);
}

/** Returns text such as "Quarry Road to Wharf Street", or an empty string when no road has a name. */
export function suggestCorridorName(roads: readonly RoadSpan[]): string {
  const names = roads.flatMap(road => road.name ?? []);
  const first = names[0] ?? '';
  const last = names.at(-1) ?? '';
  return first === last ? first : i18n.t('corridors:fields.defaultName', { first, last });
}
