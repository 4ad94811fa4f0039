import { decodePolyline, type LatLon, type LimitRule } from '@spanwise/core';
import type { RoadGraph } from '../../roads/index.ts';
import { bindStructure } from '../binding/bindStructure.ts';
import { matchLine } from '../matching/matchLine.ts';
import type { EdgeSpan } from '../spans.ts';
import type { NetworkFeature } from './networkData.ts';

export interface NetworkLimitSpan extends EdgeSpan {
  rule: Extract<LimitRule, 'height' | 'dangerous_goods' | 'network_ban'>;
  value: number | null;
}

export interface FeatureMatch {
  approved: EdgeSpan[];
  limits: NetworkLimitSpan[];
}

function toLimitSpans(
  spans: readonly EdgeSpan[],
  rule: NetworkLimitSpan['rule'],
  value: number | null = null,
): NetworkLimitSpan[] {
  return spans.map(({ edge, startM, endM }) => ({ edge, startM, endM, rule, value }));
}

function getLimitSpans(feature: NetworkFeature, spans: EdgeSpan[], heightSpans: EdgeSpan[]) {
  const { access, maxHeightM, dgProhibited } = feature;
  return [
    ...(access === 'prohibited' ? toLimitSpans(spans, 'network_ban') : []),
    ...(dgProhibited ? toLimitSpans(spans, 'dangerous_goods') : []),
    ...(maxHeightM === null ? [] : toLimitSpans(heightSpans, 'height', maxHeightM)),
  ];
}

/** A point is bound as a bridge is. It restricts a road but approves none. */
function matchPoint(graph: RoadGraph, feature: NetworkFeature, point: LatLon): FeatureMatch {
  const spans = bindStructure(graph, {
    ...point,
    region: graph.region,
    name: feature.name ?? '',
    kind: 'bridge',
    maxHeightM: feature.maxHeightM,
    maxMassT: null,
    riskLevel: 'none',
    restricted: false,
    externalId: null,
    appliesTo: null,
  });
  const decks = spans.filter(span => !span.facts.isClearanceOnly);
  return { approved: [], limits: getLimitSpans(feature, decks, spans) };
}

export function isSinglePoint(points: readonly LatLon[]): boolean {
  return points.every(({ lat, lon }) => lat === points[0].lat && lon === points[0].lon);
}

export function matchFeature(graph: RoadGraph, feature: NetworkFeature): FeatureMatch {
  const points = decodePolyline(feature.polyline);
  if (isSinglePoint(points)) {
    return matchPoint(graph, feature, points[0]);
  }
  const match = matchLine(graph, points);
  const spans = match.spans.concat(match.companionSpans);
  return {
    approved: feature.access === 'approved' ? spans : [],
    limits: getLimitSpans(feature, spans, spans),
  };
}
