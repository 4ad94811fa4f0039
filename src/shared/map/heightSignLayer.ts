import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { signColors } from '../constants/theme';

export const isHeightSign: ExpressionSpecification = ['has', 'figure'];

/** Draws each point that has a `figure` as a roundel. An offset would move it onto another road. */
export function createHeightSignLayer(
  source: string,
  collisionLayout: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification {
  return {
    source,
    id: `${source}-height-sign`,
    type: 'symbol',
    filter: isHeightSign,
    layout: {
      'icon-image': 'height-sign',
      'icon-size': ['step', ['length', ['to-string', ['get', 'figure']]], 0.72, 4, 0.85, 5, 1],
      'text-field': ['get', 'figure'],
      'text-size': 12,
      ...collisionLayout,
    },
    paint: { 'text-color': signColors.figure },
  };
}
