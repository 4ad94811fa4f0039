import { featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { measureLine } from '@spanwise/core';
import { expect, test } from 'vitest';
import { createEndpointSource } from '../../src/shared/map/endpointSource';
import { createOverlaySources } from '../../src/shared/map/overlaySource';
import { createRouteSource, getRouteColor } from '../../src/shared/map/routeSource';
import {
  createClusteredStructureSource,
  createTripStructureSource,
  MARKER_STYLES,
} from '../../src/shared/map/structureSource';
import { route } from '../standIns';

test('all the layers together form a valid style', () => {
  const sources = [
    ...Object.values(createOverlaySources([], {}, 'metric')),
    createRouteSource([route]),
    createClusteredStructureSource([]),
    createTripStructureSource([]),
    createEndpointSource(route),
  ];
  const style = {
    version: 8,
    sources: Object.fromEntries(
      sources.map(({ id, data, cluster }) => [
        id,
        {
          type: 'geojson',
          data,
          ...(cluster && { cluster: true, clusterProperties: cluster.properties }),
        },
      ]),
    ),
    layers: sources.flatMap(source => source.layers),
  };
  expect(validateStyleMin(style)).toEqual([]);
});

test('an off-network span is drawn over its own length of the route', () => {
  const offNetworkSpans = [{ name: null, startM: 2500, endM: 3700 }];
  const { features } = createRouteSource([{ ...route, offNetworkSpans }]).data;
  const { geometry } = features.find(({ properties }) => properties.part === 'off_network');
  const points = geometry.coordinates.map(([lon, lat]) => ({ lat, lon }));
  expect(measureLine(points).lengthM).toBeCloseTo(1200, 0);
});

test.each([0, 1, 2])('three routes have three colors while route %i is selected', selectedIndex => {
  const colors = [0, 1, 2].map(routeIndex => getRouteColor(routeIndex, selectedIndex));
  expect(new Set(colors).size).toBe(3);
});

test.each([
  ['closed', true],
  ['warned', true],
  ['open', false],
])('a cluster whose worst structure is %s has a badge: %s', (status, expected) => {
  const badge = createClusteredStructureSource([]).layers.find(
    ({ id }) => id === 'structures-badge',
  );
  const cluster = {
    type: 'Point',
    properties: { point_count: 2, maxRank: MARKER_STYLES[status].rank },
  };
  expect(featureFilter(badge.filter, badge.id).filter({ zoom: 10 }, cluster)).toBe(expected);
});
