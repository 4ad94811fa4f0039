import { expandBoundingBox, getBoundingBox, offsetPoint } from '@spanwise/core';
import { expect, it } from 'vitest';
import { createRestrictedMap, FLEET_ID } from '../support/restrictedMap.ts';
import { drawRoad } from './maps.ts';

async function getFeatures(tags, records, { zoom = 15, northM = 0 } = {}) {
  const map = await createRestrictedMap(drawRoad(tags), records);
  const box = expandBoundingBox(getBoundingBox([offsetPoint(map.points[1], 0, northM)]), 1000);
  return map.catalog.getOverlays({ fleetId: FLEET_ID, networks: ['HPMV'], box, zoom }).features;
}

it('draws the consecutive ways of a network as one simplified line', async () => {
  const features = await getFeatures({}, { segments: [{ along: 'AB' }, { along: 'BD' }] });
  expect(features).toMatchObject([{ properties: { overlay: 'network', network: 'HPMV' } }]);
  expect(features[0].geometry.coordinates).toHaveLength(2);
});

it('draws the heights and dangerous-goods bans of the road data', async () => {
  const features = await getFeatures({ maxheight: '4.4', hazmat: 'no' });
  expect(features.map(feature => feature.properties)).toEqual(
    expect.arrayContaining([
      { overlay: 'height', maxHeightM: 4.4 },
      { overlay: 'dangerous_goods' },
    ]),
  );
});

it('draws only the limits of a network that the fleet cannot use', async () => {
  const segments = [
    { along: 'AB', network: '50MAX', maxHeightM: 4 },
    { along: 'CD', network: '50MAX', prohibited: true },
  ];
  const features = await getFeatures({}, { segments });
  expect(features.map(feature => feature.properties.overlay)).toEqual(['height']);
});

it('draws a short ban as a point at low zoom', async () => {
  const records = { segments: [{ along: 'BC', prohibited: true }] };
  expect(await getFeatures({}, records, { zoom: 6 })).toMatchObject([
    { geometry: { type: 'Point' }, properties: { overlay: 'network_ban' } },
  ]);
});

it('omits what is outside the box', async () => {
  expect(await getFeatures({}, { segments: [{ along: 'AD' }] }, { northM: 5000 })).toEqual([]);
});
