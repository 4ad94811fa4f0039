import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { signColors } from '../constants/theme';
import type { MapLayer } from '../services/map';

export const isHeightSign: ExpressionSpecification = ['has', 'figure'];

/** Draws each point that has a `figure` as a roundel. An offset would move it onto another road. */
export function createHeightSignLayers(source: string, minzoom: number): MapLayer[] {
  const layer = { source, minzoom, filter: isHeightSign };
  return [
    {
      ...layer,
      id: `${source}-height-sign`,
      type: 'circle',
      paint: {
        'circle-radius': ['step', ['length', ['to-string', ['get', 'figure']]], 12, 4, 15, 5, 18],
        'circle-color': signColors.disc,
        'circle-stroke-color': signColors.ring,
        'circle-stroke-width': 3,
      },
    },
    {
      ...layer,
      id: `${source}-height-figure`,
      type: 'symbol',
      layout: {
        'text-field': ['get', 'figure'],
        'text-size': 12,
        'text-padding': 0,
        // Where signs overlap, the lowest clearance keeps its figure.
        'symbol-sort-key': ['to-number', ['get', 'maxHeightM']],
      },
      paint: { 'text-color': signColors.figure },
    },
  ];
}
