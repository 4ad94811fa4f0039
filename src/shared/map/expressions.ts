import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** Interpolates between sizes for a country (zoom 5), a district (10) and a street (15). */
export function scaleByZoom(
  country: number,
  district: number,
  street: number,
): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 5, country, 10, district, 15, street];
}

export function matchProperty(name: string, value: string): ExpressionSpecification {
  return ['==', ['get', name], value];
}
