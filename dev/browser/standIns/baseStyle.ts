import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapViewProps } from '../../../src/shared/services/map';

type Appearance = MapViewProps['appearance'];

const PALETTES = {
  day: {
    land: '#E9EDE4',
    urban: '#F3F1EC',
    park: '#CFE5C3',
    water: '#A5CDEB',
    rail: '#A0A4AE',
    casing: '#C9CCD3',
    street: '#FFFFFF',
    mainRoad: '#FFE9A8',
    motorway: '#FFC274',
    text: '#39404E',
    halo: '#FFFFFF',
  },
  night: {
    land: '#111927',
    urban: '#172133',
    park: '#14302B',
    water: '#0B2C4A',
    rail: '#48536B',
    casing: '#0B111C',
    street: '#2E3B54',
    mainRoad: '#4C5D7E',
    motorway: '#6C7BA0',
    text: '#C2CBDD',
    halo: '#0B111C',
  },
};
type Palette = (typeof PALETTES)[Appearance];

const BASE_SOURCE = { source: 'base', 'source-layer': 'base' };

function matchKinds(...kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

/** `widthPx` is the width at zoom 15. */
function createLineLayer(
  id: string,
  kind: string,
  color: string,
  widthPx: number,
): LayerSpecification {
  return {
    id,
    type: 'line',
    ...BASE_SOURCE,
    filter: matchKinds(kind),
    minzoom: kind === 'street' ? 10.5 : 0,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        9,
        widthPx / 7,
        15,
        widthPx,
        18,
        widthPx * 3.5,
      ],
    },
  };
}

function createLabelLayers(palette: Palette): LayerSpecification[] {
  const paint = {
    'text-color': palette.text,
    'text-halo-color': palette.halo,
    'text-halo-width': 1.5,
  };
  const name: ExpressionSpecification = ['get', 'name'];
  return [
    {
      id: 'base-road-labels',
      type: 'symbol',
      ...BASE_SOURCE,
      minzoom: 12.5,
      paint,
      filter: matchKinds('street', 'mainRoad', 'motorway', 'river'),
      layout: {
        'symbol-placement': 'line',
        'text-field': name,
        'text-size': 12,
        'text-font': ['Inter-Regular'],
      },
    },
    {
      id: 'base-locality-labels',
      type: 'symbol',
      ...BASE_SOURCE,
      maxzoom: 15,
      paint,
      filter: matchKinds('locality'),
      layout: { 'text-field': name, 'text-size': 13, 'text-font': ['Inter-SemiBold'] },
    },
  ];
}

export function createBaseLayers(appearance: Appearance): LayerSpecification[] {
  const palette = PALETTES[appearance];
  const areaLayers = (['urban', 'park', 'water', 'land'] as const).map(
    (kind): LayerSpecification => ({
      id: `base-${kind}`,
      type: 'fill',
      ...BASE_SOURCE,
      filter: matchKinds(kind),
      paint: { 'fill-color': palette[kind] },
    }),
  );
  return [
    { id: 'base-background', type: 'background', paint: { 'background-color': palette.land } },
    ...areaLayers,
    createLineLayer('base-river', 'river', palette.water, 10),
    createLineLayer('base-street-casing', 'street', palette.casing, 7),
    createLineLayer('base-street', 'street', palette.street, 5),
    createLineLayer('base-main-road-casing', 'mainRoad', palette.casing, 13),
    createLineLayer('base-main-road', 'mainRoad', palette.mainRoad, 10),
    createLineLayer('base-rail', 'rail', palette.rail, 3),
    createLineLayer('base-motorway', 'motorway', palette.motorway, 9),
    ...createLabelLayers(palette),
  ];
}

/** The style has no `glyphs`, so maplibre-gl draws labels with the page's fonts. */
export function createBaseStyle(appearance: Appearance): StyleSpecification {
  return {
    version: 8,
    sources: {
      base: {
        type: 'vector',
        tiles: [`${location.origin}/preview/tiles/{z}/{x}/{y}`],
        maxzoom: 14,
      },
    },
    layers: createBaseLayers(appearance),
  };
}
