import { screen } from '@testing-library/react-native';
import { crane, createStructureFields, manager, railOverpass, riverBridge } from '../standIns';
import { createScreenTestApp, mountApp, openMenuItem, pressControl, runAndFlush } from './support';

async function renderWithOfflineEdit(makeEdit) {
  const app = await createScreenTestApp();
  app.connectivity.setOnline(false);
  await makeEdit(app.context.fleetData.getState());
  return mountApp(app);
}

function renderWithClearanceEdit() {
  return renderWithOfflineEdit(state =>
    state.updateRecord('structures', railOverpass, { maxHeightM: 5.25 }),
  );
}

async function openDecision(app) {
  await runAndFlush(() => app.connectivity.setOnline(true));
  await pressControl('1 edit needs a decision');
  return app;
}

async function openConflict() {
  const app = await renderWithClearanceEdit();
  app.backend.putRecord('structures', { id: railOverpass.id, maxHeightM: 4.15 });
  return openDecision(app);
}

test('the notice on Home leads to the waiting edit and its changes', async () => {
  await renderWithClearanceEdit();
  await pressControl('Offline · 1 edit waiting');
  expect(screen.getByLabelText(/^Clearance\. Before: 4\.80? m\. After: 5\.25 m$/)).toBeVisible();
});

test('the list empties after reconnecting', async () => {
  const { connectivity } = await renderWithClearanceEdit();
  await openMenuItem('Waiting edits');
  await runAndFlush(() => connectivity.setOnline(true));
  expect(screen.getByText('Everything is sent')).toBeVisible();
});

test('a conflict shows both versions', async () => {
  await openConflict();
  expect(screen.getByLabelText('Clearance. Theirs: 4.15 m. Yours: 5.25 m')).toBeVisible();
});

test('"Keep theirs" discards the edit after confirmation', async () => {
  const { backend } = await openConflict();
  await pressControl('Keep theirs');
  await pressControl('Discard');
  expect(screen.getByText('Everything is sent')).toBeVisible();
  expect(backend.getRecord('structures', railOverpass.id).maxHeightM).toBe(4.15);
});

test('"Use yours" saves the edit over the newer version', async () => {
  const { backend } = await openConflict();
  await pressControl('Use yours');
  expect(backend.getRecord('structures', railOverpass.id).maxHeightM).toBe(5.25);
});

test('a duplicate structure can be merged', async () => {
  const fields = createStructureFields({
    lat: riverBridge.lat,
    lon: riverBridge.lon,
    maxMassT: 30,
  });
  const app = await renderWithOfflineEdit(state => state.createRecord('structures', fields));
  await openDecision(app);
  await pressControl('Merge');
  expect(app.backend.getRecord('structures', riverBridge.id).maxMassT).toBe(30);
});

test('an edit by a demoted manager is kept with a role message', async () => {
  const app = await renderWithOfflineEdit(state =>
    state.updateRecord('vehicles', crane, { widthM: 3 }),
  );
  app.backend.putRecord('members', { id: manager.id, role: 'driver' });
  await openDecision(app);
  expect(screen.getByText(/manager/)).toBeVisible();
});
