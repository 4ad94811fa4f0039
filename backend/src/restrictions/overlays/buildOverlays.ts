import {
  METERS_PER_DEGREE,
  type BoundingBox,
  type Network,
  type OverlayCollection,
  type OverlayFeature,
} from '@spanwise/core';
import simplify from 'simplify-js';
import { COORDINATE_SCALE, getEdgeLimits, type RoadGraph } from '../../roads/index.ts';
import { memoizeByObject } from '../../memoize.ts';
import type { NetworkLimitSpan } from '../networks/matchFeature.ts';
import type { NetworkLayer } from '../networks/networkLayer.ts';
import { getWholeEdgeSpan } from '../spans.ts';
import { buildStrokes, getStrokePoints, indexByStroke, type Stroke } from './strokes.ts';

const MAX_FEATURE_COUNT = 4000;
const TILE_SIZE_PIXELS = 512;
/** A shorter network line is left out, and a shorter limit is drawn as a point. */
const MIN_LINE_PIXELS = 3;

interface OverlayItem {
  stroke: Stroke;
  properties: OverlayFeature['properties'];
}

function toLimitItems(graph: RoadGraph, spans: readonly NetworkLimitSpan[]): OverlayItem[] {
  const groups = new Map<string, NetworkLimitSpan[]>();
  for (const span of spans) {
    const key = `${span.rule}|${span.value}`;
    const group = groups.get(key) ?? [];
    group.push(span);
    groups.set(key, group);
  }
  return [...groups.values()].flatMap(group => {
    const properties = { overlay: group[0].rule, maxHeightM: group[0].value ?? undefined };
    return buildStrokes(graph, group).map(stroke => ({ stroke, properties }));
  });
}

const getRoadDataSearch = memoizeByObject((graph: RoadGraph) => {
  const spans: NetworkLimitSpan[] = [];
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    for (const { limit, startM, endM } of getEdgeLimits(graph, edge)) {
      const { rule, value } = limit;
      if (rule === 'dangerous_goods' || (rule === 'height' && value !== null)) {
        spans.push({ edge, startM, endM, rule, value });
      }
    }
  }
  return indexByStroke(graph, toLimitItems(graph, spans));
});

const getLayerSearch = memoizeByObject((layer: NetworkLayer) => {
  const { graph, wholeEdges, partialEdges, bans, limits } = layer;
  const wholeSpans = Array.from(wholeEdges, edge => getWholeEdgeSpan(graph, edge));
  const networkItems = buildStrokes(graph, wholeSpans.concat(partialEdges.getAllSpans())).map(
    (stroke): OverlayItem => ({ stroke, properties: { overlay: 'network' } }),
  );
  const limitItems = toLimitItems(graph, bans.getAllSpans().concat(limits.getAllSpans()));
  return indexByStroke(graph, networkItems.concat(limitItems));
});

function isNetworkLine(item: OverlayItem): boolean {
  return item.properties.overlay === 'network';
}

function belongsToNetwork(item: OverlayItem): boolean {
  return isNetworkLine(item) || item.properties.overlay === 'network_ban';
}

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

function toFeature(graph: RoadGraph, item: OverlayItem, pixelM: number): OverlayFeature {
  const { stroke, properties } = item;
  const points = getStrokePoints(graph, stroke, pixelM).map(({ lat, lon }) => ({ x: lon, y: lat }));
  const coordinates = simplify(points, pixelM / METERS_PER_DEGREE / 2).map(
    ({ x, y }): [number, number] => [roundCoordinate(x), roundCoordinate(y)],
  );
  const geometry: OverlayFeature['geometry'] =
    stroke.lengthM < MIN_LINE_PIXELS * pixelM
      ? { type: 'Point', coordinates: coordinates[0] }
      : { type: 'LineString', coordinates };
  return { type: 'Feature', geometry, properties };
}

/** Draws the roads that the data was matched to, which are those that routing uses. */
export function buildOverlays(
  graph: RoadGraph,
  layers: readonly { network: Network; layer: NetworkLayer }[],
  { networks, box, zoom }: { networks: readonly Network[]; box: BoundingBox; zoom: number },
): OverlayCollection {
  const pixelM = (360 * METERS_PER_DEGREE) / (TILE_SIZE_PIXELS * 2 ** zoom);
  const layerItems = layers.flatMap(({ network, layer }) =>
    getLayerSearch(layer)(box)
      .filter(item => networks.includes(network) || !belongsToNetwork(item))
      .map(({ stroke, properties }) => ({ stroke, properties: { ...properties, network } })),
  );
  const items = getRoadDataSearch(graph)(box).concat(layerItems);
  const networkLines = items
    .filter(item => isNetworkLine(item) && item.stroke.lengthM >= MIN_LINE_PIXELS * pixelM)
    .sort((first, second) => second.stroke.lengthM - first.stroke.lengthM);
  const restrictions = items.filter(item => !isNetworkLine(item));
  const groups = [networkLines, restrictions];
  return {
    type: 'FeatureCollection',
    features: groups
      .flatMap(group => group.slice(0, MAX_FEATURE_COUNT))
      .map(item => toFeature(graph, item, pixelM)),
    isTruncated: groups.some(group => group.length > MAX_FEATURE_COUNT),
  };
}
