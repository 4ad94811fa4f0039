import { screen } from '@testing-library/react-native';
import { cranePermit, DRIVER_EMAIL, millBridge, railOverpass, riverBridge } from '../../standIns';
import {
  enterText,
  openMenuItem,
  pressControl,
  pressMap,
  renderApp,
  runAndFlush,
} from '../support';
import { getSourceProperties } from '../support/mapSources';
import { getButtonNames, openRecord } from '../support/records';

const paddockCulvert = { ...millBridge, id: 'culvert', name: 'Paddock Culvert', unbound: true };
const STRUCTURES = [riverBridge, railOverpass, millBridge, paddockCulvert];

async function openStructures(options = {}) {
  const app = await renderApp({ records: { structures: STRUCTURES }, ...options });
  await openMenuItem('Structures');
  return app;
}

function getListedNames() {
  return getButtonNames().filter(name => /Bridge|Overpass|Culvert/.test(name));
}

describe('the list', () => {
  test('is sorted by name', async () => {
    await openStructures();
    expect(getListedNames()).toEqual([
      'Mill Bridge',
      'Paddock Culvert',
      'Rail Overpass',
      'River Bridge',
    ]);
  });

  test.each([
    ['Restricted (1)', 'River Bridge'],
    ['High risk (1)', 'Rail Overpass'],
    ['Not on a road (1)', 'Paddock Culvert'],
  ])('filters by "%s"', async (filter, expectedName) => {
    await openStructures();
    await pressControl(filter, 'radio');
    expect(getListedNames()).toEqual([expectedName]);
  });

  test('finds one of 20,000 by its agency id', async () => {
    const structures = Array.from({ length: 20_000 }, (_, index) => ({
      ...millBridge,
      id: `structure-${index}`,
      name: `Bridge ${index}`,
      externalId: `BSN${index}X`,
    }));
    await openStructures({ records: { structures } });
    await enterText('Search by name or agency ID', 'bsn1234x');
    expect(getListedNames()).toEqual(['Bridge 1234']);
  });

  test('offers an import when it is empty', async () => {
    await openStructures({ records: { structures: [] } });
    expect(screen.getByText('No structures yet')).toBeVisible();
    expect(getButtonNames()).toContain('Import CSV');
  });

  test('has no edit controls for a driver', async () => {
    await openStructures({ email: DRIVER_EMAIL });
    expect(getButtonNames().filter(name => /Add|Import/.test(name))).toEqual([]);
  });
});

describe('the map', () => {
  test('keeps the filter of the list', async () => {
    await openStructures();
    await pressControl('Restricted (1)', 'radio');
    await pressControl('Map');
    expect(getSourceProperties('structures')).toMatchObject([{ name: 'River Bridge' }]);
  });

  test('shows the card of a pressed structure', async () => {
    await openStructures();
    await pressControl('Map');
    await pressMap(millBridge, { properties: { structureId: millBridge.id } });
    expect(getListedNames()).toEqual(['Mill Bridge']);
  });
});

describe('the detail screen', () => {
  test('names the bound road', async () => {
    await renderApp();
    await openRecord('Structures', riverBridge.name);
    expect(await screen.findByText('River Road')).toBeVisible();
  });

  test('says that the road needs a connection', async () => {
    const app = await renderApp();
    await runAndFlush(() => app.connectivity.setOnline(false));
    await openRecord('Structures', riverBridge.name);
    expect(screen.getByText('Connect to see which road this is on.')).toBeVisible();
  });

  test('retries a failed request for the road', async () => {
    const app = await renderApp();
    app.api.failNext('previewBinding', 'server');
    await openRecord('Structures', riverBridge.name);
    await pressControl('Try again');
    expect(await screen.findByText('River Road')).toBeVisible();
  });

  test('has no edit controls for a driver', async () => {
    await renderApp({ email: DRIVER_EMAIL });
    await openRecord('Structures', riverBridge.name);
    expect(getButtonNames().filter(name => /Edit|Delete/.test(name))).toEqual([]);
  });

  test('deletes a structure after a confirmation', async () => {
    const app = await renderApp();
    await openRecord('Structures', railOverpass.name);
    await pressControl('Delete structure');
    await pressControl('Delete');
    expect(app.backend.listRecords('structures')).not.toContainEqual(railOverpass);
  });

  test('lists the permits that prevent a deletion', async () => {
    await renderApp();
    await openRecord('Structures', millBridge.name);
    await pressControl('Delete structure');
    expect(screen.getByText('A permit names this structure')).toBeOnTheScreen();
    expect(getButtonNames()).toContain(cranePermit.reference);
    expect(getButtonNames()).not.toContain('Delete');
  });
});
