import type { MapViewProps } from '../../shared/services/map';

export const STYLE_URLS: Record<MapViewProps['appearance'], string> = {
  day: 'mapbox://styles/mapbox/navigation-day-v1',
  night: 'mapbox://styles/mapbox/navigation-night-v1',
};

/** Both styles use this font stack, so their offline packs include its glyphs. */
export const LABEL_FONT_STACK = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
