import { encodePolyline, offsetPoint } from '@spanwise/core';
import { screen } from '@testing-library/react-native';
import { blockedResponse, craneCorridor, cranePermit, DRIVER_EMAIL, ORIGIN } from '../../standIns';
import {
  enterText,
  openMenuItem,
  pressControl,
  pressMap,
  renderApp,
  runAndFlush,
} from '../support';
import { getButtonNames, getCreatedFields, getSentPatches, openRecord } from '../support/records';

const END = offsetPoint(ORIGIN, 6000, 0);
const MIDDLE = offsetPoint(ORIGIN, 3000, 1000);
const CONFIRM_LABEL = 'These roads match the permit';

async function openEditor() {
  const app = await renderApp();
  await openMenuItem('Corridors');
  await pressControl('Add corridor');
  await pressControl(cranePermit.reference);
  return app;
}

async function tapPoints(...points) {
  for (const point of points) {
    await pressMap(point);
  }
}

function tapPointMarker(pointIndex) {
  return pressMap(ORIGIN, { sourceId: 'corridor-points', properties: { pointIndex } });
}

async function getTracedPoints(app) {
  await screen.findByRole('button', { name: CONFIRM_LABEL });
  return app.api.getCalls('traceCorridor').at(-1)[0].points;
}

describe('editor', () => {
  test('saves the traced line for the permit only', async () => {
    const app = await openEditor();
    await tapPoints(ORIGIN, END);
    await pressControl(CONFIRM_LABEL);
    await pressControl('Save');

    expect(getCreatedFields(app)).toMatchObject([
      {
        source: 'River Road',
        network: 'HEAVY_HAUL',
        permitId: cranePermit.id,
        polyline: encodePolyline([ORIGIN, END]),
      },
    ]);
  });

  test('saves a corridor of the whole fleet with its limits', async () => {
    const app = await openEditor();
    await tapPoints(ORIGIN, END);
    await pressControl(CONFIRM_LABEL);
    await pressControl('Whole fleet', 'radio');
    await enterText('Clearance', '4,9');
    await pressControl('No dangerous goods', 'switch');
    await pressControl('Save');

    expect(getCreatedFields(app)).toMatchObject([
      { permitId: null, maxHeightM: 4.9, dgProhibited: true },
    ]);
  });

  test('a third tap goes between the ends', async () => {
    const app = await openEditor();
    await tapPoints(ORIGIN, END, MIDDLE);

    expect(await getTracedPoints(app)).toEqual([ORIGIN, MIDDLE, END]);
  });

  test('moves a selected point', async () => {
    const app = await openEditor();
    await tapPoints(ORIGIN, END);
    await tapPointMarker(1);
    await tapPoints(MIDDLE);

    expect(await getTracedPoints(app)).toEqual([ORIGIN, MIDDLE]);
  });

  test('removes a selected point', async () => {
    const app = await openEditor();
    await tapPoints(ORIGIN, END, MIDDLE);
    await tapPointMarker(0);
    await pressControl('Remove');

    expect(await getTracedPoints(app)).toEqual([MIDDLE, END]);
  });

  test('undoes the last tap', async () => {
    const app = await openEditor();
    await tapPoints(ORIGIN, END, MIDDLE);
    await pressControl('Undo');

    expect(await getTracedPoints(app)).toEqual([ORIGIN, END]);
  });

  test('the previous line cannot be confirmed while a new one loads', async () => {
    const app = await openEditor();
    await tapPoints(ORIGIN, END);
    await getTracedPoints(app);
    app.api.delayNext('traceCorridor');
    await tapPoints(MIDDLE);

    expect(getButtonNames()).not.toContain(CONFIRM_LABEL);
  });

  test('lists what blocks the vehicle', async () => {
    const app = await openEditor();
    app.api.setHandler('traceCorridor', () => ({ ...blockedResponse, corridor: null }));
    await tapPoints(ORIGIN, END);

    expect(await screen.findByText(blockedResponse.blockingStructures[0].name)).toBeOnTheScreen();
    expect(getButtonNames()).not.toContain(CONFIRM_LABEL);
  });

  test('a trace that failed offline can be retried', async () => {
    const app = await openEditor();
    await runAndFlush(() => app.connectivity.setOnline(false));
    await tapPoints(ORIGIN, END);
    await screen.findByText('Connect to add a route.');
    await runAndFlush(() => app.connectivity.setOnline(true));
    await pressControl('Try again');

    expect(await screen.findByText('River Road')).toBeOnTheScreen();
  });

  test('asks before discarding points', async () => {
    await openEditor();
    await tapPoints(ORIGIN);
    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  async function openCorridor(options = {}, fields = {}) {
    const app = await renderApp({
      records: { networkSegments: [{ ...craneCorridor, ...fields }] },
      ...options,
    });
    await openRecord('Corridors', craneCorridor.source);
    return app;
  }

  test('a driver sees no edit control', async () => {
    await openCorridor({ email: DRIVER_EMAIL });

    expect(screen.getByText('5 km')).toBeOnTheScreen();
    expect(getButtonNames()).toEqual([]);
  });

  test('flags a line that matches no road', async () => {
    await openCorridor({}, { unmatched: true });

    expect(screen.getByText('Matches no road')).toBeOnTheScreen();
  });

  test('an edit sends only the changed field', async () => {
    const app = await openCorridor();
    await pressControl('Edit corridor');
    await enterText('Clearance', '5');
    await pressControl('Save');

    expect(getSentPatches(app)).toEqual([{ maxHeightM: 5, version: 1 }]);
  });

  test('deletes a corridor after confirmation', async () => {
    await openCorridor();
    await pressControl('Delete corridor');
    await pressControl('Delete');

    expect(screen.getByText('No corridors yet')).toBeOnTheScreen();
  });
});
