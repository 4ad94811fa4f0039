import type { Feature, LineString, Point, Polygon, Position } from 'geojson';
import { createOSMStream } from 'osm-pbf-parser-node';
import type { OsmTags } from '../osm/writeOsmPbf';

const AREA_KINDS = ['urban', 'park', 'water', 'land'] as const;
type FeatureKind =
  (typeof AREA_KINDS)[number] | 'motorway' | 'mainRoad' | 'street' | 'rail' | 'river' | 'locality';

export type MapFeature = Feature<
  Point | LineString | Polygon,
  { kind: FeatureKind; name?: string; isBridge?: boolean }
>;

interface OsmElement {
  type?: string;
  id: number;
  lat: number;
  lon: number;
  refs: number[];
  tags?: OsmTags;
}

/** The first rule that matches a way's tags gives its kind. */
const WAY_RULES: [kind: FeatureKind, key: string, values: RegExp][] = [
  ['motorway', 'highway', /^motorway/],
  ['mainRoad', 'highway', /^(trunk|primary|secondary|tertiary)/],
  ['street', 'highway', /^(unclassified|residential|living_street|service)$/],
  ['rail', 'railway', /^rail$/],
  ['river', 'waterway', /^river$/],
  ['water', 'natural', /^water$/],
  ['park', 'natural', /^wood$/],
  ['park', 'leisure', /^park$/],
  ['urban', 'landuse', /^(residential|industrial|commercial)$/],
  ['land', 'place', /^islet$/],
];

function readElements(extractPath: string) {
  return createOSMStream(extractPath) as AsyncIterable<OsmElement>;
}

function createWayFeature(
  { tags = {} }: OsmElement,
  kind: FeatureKind,
  coordinates: Position[],
): MapFeature {
  const isArea = AREA_KINDS.some(areaKind => areaKind === kind);
  return {
    type: 'Feature',
    geometry: isArea
      ? { type: 'Polygon', coordinates: [coordinates] }
      : { type: 'LineString', coordinates },
    properties: { kind, name: tags.name, isBridge: tags.bridge === 'yes' },
  };
}

/** Reads what the preview draws. It holds the features in memory, so it suits a city or a province. */
export async function readMapFeatures(extractPath: string): Promise<MapFeature[]> {
  const features: MapFeature[] = [];
  const positionsByNodeId = new Map<number, Position>();
  for await (const element of readElements(extractPath)) {
    const { type, id, lat, lon, tags = {} } = element;
    if (type === 'node') {
      positionsByNodeId.set(id, [lon, lat]);
    }
    if (type === 'node' && tags.place && tags.name) {
      features.push({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lon, lat] },
        properties: { kind: 'locality', name: tags.name },
      });
    }
    const rule =
      type === 'way' && WAY_RULES.find(([, key, values]) => values.test(tags[key] ?? ''));
    if (rule) {
      const coordinates = element.refs
        .map(nodeId => positionsByNodeId.get(nodeId))
        .filter(position => position !== undefined);
      if (coordinates.length >= 2) {
        features.push(createWayFeature(element, rule[0], coordinates));
      }
    }
  }
  return features;
}

export type RoadFeature = MapFeature & { geometry: LineString };

export function selectMainRoads(features: MapFeature[]): RoadFeature[] {
  return features.filter((feature): feature is RoadFeature =>
    ['motorway', 'mainRoad'].includes(feature.properties.kind),
  );
}
