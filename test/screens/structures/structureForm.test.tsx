import { encodePolyline, expandBoundingBox, getBoundingBox, offsetPoint } from '@spanwise/core';
import { screen } from '@testing-library/react-native';
import { cranePermit, createStructureFields, millBridge, riverBridge } from '../../standIns';
import {
  enterText,
  getMapProps,
  openMenuItem,
  pressControl,
  pressMap,
  renderApp,
  runAndFlush,
} from '../support';
import { getCreatedFields, getSentPatches, openRecord, pressHeaderBack } from '../support/records';

const FREE_POINT = offsetPoint(riverBridge, 0, -900);
const NEAR_RIVER_BRIDGE = offsetPoint(riverBridge, 10, 0);

function createRoad(name, level, isBound, point) {
  return {
    name,
    level,
    isBound,
    point,
    polyline: encodePolyline([point, offsetPoint(point, 40, 0)]),
  };
}

const DECK = createRoad('Mill Road', 'on', true, offsetPoint(millBridge, 0, 0));
const ROAD_BENEATH = createRoad('Wharf Lane', 'under', false, offsetPoint(millBridge, 8, 0));

async function openPlacement() {
  const app = await renderApp();
  await openMenuItem('Structures');
  await pressControl('Add structure');
  return app;
}

async function fillNewStructure(point, texts = {}) {
  const app = await openPlacement();
  await pressMap(point);
  await pressControl('Use this position');
  for (const [label, text] of Object.entries({ Name: 'Weir Bridge', ...texts })) {
    await enterText(label, text);
  }
  return app;
}

async function editMillBridge() {
  const app = await renderApp();
  app.api.setHandler('previewBinding', () => ({ unbound: false, roads: [DECK, ROAD_BENEATH] }));
  await openRecord('Structures', millBridge.name);
  await pressControl('Edit structure');
  return app;
}

test('adds a structure at a point of the map', async () => {
  const app = await fillNewStructure(FREE_POINT, { Clearance: '14\'1"' });
  await pressControl('Overpass', 'radio');
  await pressControl('High risk', 'switch');
  await pressControl('Save');
  expect(getCreatedFields(app)).toMatchObject([
    { ...FREE_POINT, name: 'Weir Bridge', kind: 'overpass', maxHeightM: 4.2926, riskLevel: 'high' },
  ]);
});

test('adopts a structure of the map, with its id and limits', async () => {
  const mapStructure = createStructureFields({ id: 'map-nz-bridge-7', maxMassT: 30 });
  const app = await openPlacement();
  app.api.setHandler('findMapStructures', () => [mapStructure]);
  const box = expandBoundingBox(getBoundingBox([mapStructure]), 500);
  await runAndFlush(() => getMapProps().onIdle({ box, center: mapStructure, zoom: 14 }));
  await screen.findByText(/tap a dot/);
  await pressMap(mapStructure, { properties: { structureId: mapStructure.id } });
  await pressControl('Use this structure');
  await pressControl('Save');
  expect(getCreatedFields(app)).toEqual([mapStructure]);
});

test('refuses a point outside the region', async () => {
  await openPlacement();
  await pressMap({ lat: -33.87, lon: 151.21 });
  expect(screen.getByRole('button', { name: 'Use this position' })).toBeDisabled();
});

test('an unreadable limit blocks the save', async () => {
  const app = await fillNewStructure(FREE_POINT, { Clearance: 'low' });
  await pressControl('Save');
  expect(screen.getByText(/^Enter a figure like/)).toBeVisible();
  expect(getCreatedFields(app)).toEqual([]);
});

test('shows a refusal of the position beside the map', async () => {
  const app = await fillNewStructure(FREE_POINT);
  const response = { code: 'invalid_input', message: 'No.', fieldErrors: { lat: ['Move it.'] } };
  app.api.failNext('createRecord', 'invalid', response);
  await pressControl('Save');
  expect(screen.getByText('Move it.')).toBeVisible();
});

describe('selecting another road', () => {
  const expectedPatch = { lon: ROAD_BENEATH.point.lon, appliesTo: 'under', version: 1 };

  test('in the list moves the structure onto it', async () => {
    const app = await editMillBridge();
    await pressControl('Wharf Lane', 'radio');
    await pressControl('Save');
    expect(getSentPatches(app)).toEqual([expectedPatch]);
  });

  test('on the map moves the structure onto it', async () => {
    const app = await editMillBridge();
    await pressControl('Move on the map');
    await screen.findByText('Mill Road');
    await pressMap(FREE_POINT, { properties: { roadIndex: 1 } });
    await pressControl('Use this position');
    await pressControl('Save');
    expect(getSentPatches(app)).toEqual([expectedPatch]);
  });

  test('is a change that leaving asks about', async () => {
    await editMillBridge();
    await pressControl('Wharf Lane', 'radio');
    await pressHeaderBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a duplicate', () => {
  test('is merged with the stricter of each limit', async () => {
    const app = await fillNewStructure(NEAR_RIVER_BRIDGE, { 'Mass limit': '80', Clearance: '5' });
    await pressControl('Save');
    await pressControl('Merge');
    expect(app.backend.getRecord('structures', riverBridge.id)).toMatchObject({
      maxMassT: 60,
      maxHeightM: 5,
    });
  });

  test('prompts a merge offline', async () => {
    const app = await fillNewStructure(NEAR_RIVER_BRIDGE);
    await runAndFlush(() => app.connectivity.setOnline(false));
    await pressControl('Save');
    expect(screen.getByText('Merge with River Bridge?')).toBeOnTheScreen();
  });

  test('of a structure that another device just added prompts a merge', async () => {
    const app = await fillNewStructure(FREE_POINT);
    app.backend.putRecord('structures', createStructureFields({ id: 'other', ...FREE_POINT }));
    await pressControl('Save');
    expect(await screen.findByText('Merge with Quarry Bridge?')).toBeOnTheScreen();
  });

  test('made by moving a structure takes over its exclusion', async () => {
    const app = await editMillBridge();
    await pressControl('Move on the map');
    await pressMap(NEAR_RIVER_BRIDGE);
    await pressControl('Use this position');
    await pressControl('Save');
    await pressControl('Merge');
    expect(app.backend.getRecord('permits', cranePermit.id).excludedStructureIds).toEqual([
      riverBridge.id,
    ]);
    expect(screen.getByRole('heading', { name: riverBridge.name })).toBeVisible();
  });
});
