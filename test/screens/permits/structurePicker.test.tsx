import { expandBoundingBox, getBoundingBox } from '@spanwise/core';
import { screen, waitFor } from '@testing-library/react-native';
import {
  cranePermit,
  createStructureFields,
  millBridge,
  ORIGIN,
  railOverpass,
  riverBridgeCondition,
} from '../../standIns';
import { enterText, getMapProps, pressControl, pressMap, renderApp, runAndFlush } from '../support';
import { getSourceProperties } from '../support/mapSources';
import { getSentPatches, openRecord, pressHeaderBack } from '../support/records';

const gorgeBridge = { id: 'map-1', ...createStructureFields({ name: 'Gorge Bridge' }) };

async function editPermit() {
  const app = await renderApp();
  app.api.setHandler('findMapStructures', (_, { query = 'gorge' }) =>
    /gorge/i.test(query) ? [gorgeBridge] : [],
  );
  await openRecord('Permits', cranePermit.reference);
  await pressControl('Edit');
  return app;
}

async function pasteExclusions(text) {
  await pressControl('Exclude structures');
  await pressControl('Paste a list', 'radio');
  await enterText('The permit’s list', text);
  await pressControl('Find structures');
}

async function saveAndGetPatch(app) {
  await pressControl('Save');
  return getSentPatches(app)[0];
}

test('excludes a structure of the fleet', async () => {
  const app = await editPermit();
  await pressControl('Exclude structures');
  await pressControl(railOverpass.name, 'checkbox');
  await pressControl('Exclude 1 structure');

  expect(await saveAndGetPatch(app)).toEqual({
    excludedStructureIds: [railOverpass.id, millBridge.id],
    version: 1,
  });
});

test('the form names a picked structure that only the map has', async () => {
  await editPermit();
  await pressControl('Exclude structures');
  await enterText('Search by name or agency ID', 'gorge');
  await pressControl(gorgeBridge.name, 'checkbox');
  await pressControl('Exclude 1 structure');

  expect(screen.getByRole('button', { name: 'Remove Gorge Bridge' })).toBeOnTheScreen();
});

test('excludes a structure that is tapped on the map', async () => {
  const app = await editPermit();
  await pressControl('Exclude structures');
  await pressControl('Map', 'radio');
  const box = expandBoundingBox(getBoundingBox([ORIGIN]), 6000);
  await runAndFlush(() => getMapProps().onIdle({ box, center: ORIGIN, zoom: 13 }));
  await waitFor(() => expect(getSourceProperties('trip-structures')).not.toEqual([]));
  await pressMap(ORIGIN, {
    sourceId: 'trip-structures',
    properties: { structureId: gorgeBridge.id },
  });
  await pressControl('Exclude 1 structure');

  expect((await saveAndGetPatch(app)).excludedStructureIds).toContain(gorgeBridge.id);
});

test('a pasted list selects fleet and map structures', async () => {
  const app = await editPermit();
  await pasteExclusions('rail overpass\nGorge Bridge\nMill Bridge');
  await pressControl('Exclude 2 structures');

  expect((await saveAndGetPatch(app)).excludedStructureIds).toEqual([
    railOverpass.id,
    gorgeBridge.id,
    millBridge.id,
  ]);
});

test('asks before leaving out an unmatched line', async () => {
  await editPermit();
  await pasteExclusions('Rail Overpass\nLost Creek');
  expect(screen.getByText('Not found')).toBeOnTheScreen();

  await pressControl('Exclude 1 structure');

  expect(screen.getByText('1 line has no structure')).toBeOnTheScreen();
});

test('a partial name is matched only once the manager chooses', async () => {
  await editPermit();
  await pasteExclusions('Rail');
  expect(screen.getByText('0 of 1 matched')).toBeOnTheScreen();

  await pressControl(railOverpass.name, 'checkbox');

  expect(screen.getByText('1 of 1 matched')).toBeOnTheScreen();
});

test('says when the map could not be searched for a pasted line', async () => {
  const app = await editPermit();
  await runAndFlush(() => app.connectivity.setOnline(false));
  await pasteExclusions('Gorge Bridge');

  expect(
    screen.getByText('The map’s structures could not be searched for every line.'),
  ).toBeOnTheScreen();
});

test('asks before discarding a selection', async () => {
  await editPermit();
  await pressControl('Exclude structures');
  await pressControl(railOverpass.name, 'checkbox');
  await pressHeaderBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('adds a conditional crossing', async () => {
  const app = await editPermit();
  await pressControl('Add conditional crossings');
  await pressControl(railOverpass.name, 'checkbox');
  await pressControl('Set its condition');
  await enterText('Crossing speed', '20');
  await pressControl('Single vehicle', 'radio');
  await pressControl('Pilot required', 'switch');
  await pressControl('Apply condition');

  const terms = { speedLimitKmh: 20, laneRule: 'single_vehicle', pilotRequired: true, note: null };
  expect((await saveAndGetPatch(app)).conditions).toEqual([
    { structureId: railOverpass.id, ...terms },
    riverBridgeCondition,
  ]);
});

test('edits a condition', async () => {
  const app = await editPermit();
  await pressControl('Edit the condition for River Bridge');
  await enterText('Note for the driver', 'Phone the yard first');
  await pressControl('Apply condition');

  expect((await saveAndGetPatch(app)).conditions).toEqual([
    { ...riverBridgeCondition, note: 'Phone the yard first' },
  ]);
});

test('says that a condition does not open an excluded structure', async () => {
  await editPermit();
  await pressControl('Exclude structures');
  await pressControl('River Bridge', 'checkbox');
  await pressControl('Exclude 1 structure');

  expect(screen.getByText('Also excluded, so it stays closed')).toBeOnTheScreen();
});

test('removes an exclusion', async () => {
  const app = await editPermit();
  await pressControl('Remove Mill Bridge');

  expect(await saveAndGetPatch(app)).toEqual({ excludedStructureIds: [], version: 1 });
});

test('shows a 422 error of one condition', async () => {
  const app = await editPermit();
  const fieldErrors = { 'conditions.0.speedLimitKmh': ['Too slow.'] };
  app.api.failNext('updateRecord', 'invalid', {
    code: 'invalid',
    message: 'Invalid.',
    fieldErrors,
  });
  await enterText('Reference', 'HH-1002');
  await pressControl('Save');

  expect(screen.getByText('River Bridge: Too slow.')).toBeOnTheScreen();
});
