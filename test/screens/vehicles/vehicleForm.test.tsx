import { fireEvent, screen } from '@testing-library/react-native';
import { crane, driver } from '../../standIns';
import { enterText, openMenuItem, pressControl, renderApp, runAndFlush } from '../support';
import { getCreatedFields, getSentPatches, openRecord, pressHeaderBack } from '../support/records';

const VALID_TEXTS = {
  Name: 'Crane 9',
  Height: '4',
  Width: '2.5',
  Length: '12',
  'Gross mass': '36',
  'Axle count': '3',
  'Heaviest axle': '12',
};

async function fillNewVehicle(texts = {}, options = {}) {
  const app = await renderApp(options);
  await openMenuItem('Vehicles');
  await pressControl('Add vehicle');
  for (const [label, text] of Object.entries({ ...VALID_TEXTS, ...texts })) {
    await enterText(label, text);
  }
  return app;
}

async function editCrane(units = 'metric') {
  const app = await renderApp();
  await runAndFlush(() => app.context.settings.getState().updateSettings({ units }));
  await openRecord('Vehicles', crane.label);
  await pressControl('Edit');
  return app;
}

async function applyCranePreset() {
  const app = await fillNewVehicle();
  await pressControl('Start from a preset');
  await pressControl('4-axle all-terrain crane');
  return app;
}

describe('validation', () => {
  test.each([
    ['Height', '7.0', 'Height must be 1–6.5 m.'],
    ['Width', '1.4', 'Width must be 1.5–8 m.'],
    ['Length', '61', 'Length must be 3–60 m.'],
    ['Gross mass', '401', 'Gross mass must be 1–400 t.'],
    ['Axle count', '1', 'Axle count must be 2–30.'],
    ['Height', '', 'Height is required.'],
    ['Height', 'tall', 'Enter a figure like 4.3 m or 14′1″.'],
  ])('%s "%s" blocks the save', async (label, text, expectedMessage) => {
    const app = await fillNewVehicle({ [label]: text });
    await pressControl('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getCreatedFields(app)).toEqual([]);
  });

  test('states the range in imperial units', async () => {
    await editCrane('imperial');
    await enterText('Height', `23'`);
    await pressControl('Save');

    expect(screen.getByText('Height must be 3′4″–21′3″.')).toBeOnTheScreen();
  });

  test('rejects axle groups that do not add up to the axle count', async () => {
    await editCrane();
    await pressControl('Add axle group');
    await enterText('Group 1 axles', '3');
    await enterText('Group 1 mass', '36');
    await pressControl('Save');

    expect(screen.getByText('The axle groups add up to 3.')).toBeOnTheScreen();
  });

  test('clears a cross-field error when the other field is corrected', async () => {
    await editCrane();
    await pressControl('Add axle group');
    await enterText('Group 1 axles', '4');
    await enterText('Group 1 mass', '52');
    await pressControl('Save');
    expect(screen.getByText('An axle in group 1 carries more than this.')).toBeOnTheScreen();

    await enterText('Group 1 mass', '48');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('measure fields', () => {
  test.each([
    ['4,3', 4.3],
    ['4.3 m', 4.3],
    [`14'1"`, 4.2926],
  ])('saves a height of %s as %d m', async (text, expected) => {
    const app = await fillNewVehicle({ Height: text });
    await pressControl('Save');

    expect(getCreatedFields(app)).toMatchObject([{ heightM: expected }]);
  });

  test('keeps a trailing decimal point while typing', async () => {
    await fillNewVehicle({ Height: '4.' });

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('4.');
  });

  test('a cleared field stays blank', async () => {
    await editCrane();
    await enterText('Height', '');

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('');
  });

  test('sends no untouched measure from an imperial form', async () => {
    const app = await editCrane('imperial');
    await enterText('Name', 'Crane 1A');
    await pressControl('Save');

    expect(getSentPatches(app)).toEqual([{ label: 'Crane 1A', version: 1 }]);
  });

  test('retyping the displayed text restores the exact value', async () => {
    const app = await editCrane('imperial');
    await enterText('Height', '14′');
    await enterText('Height', '14′2″');
    await pressControl('Save');

    expect(getSentPatches(app)).toEqual([]);
  });

  test('shows how decimal feet were read', async () => {
    await editCrane('imperial');
    await enterText('Height', '13.6');

    expect(screen.getByText('Read as 13′8″')).toBeOnTheScreen();
  });
});

describe('presets', () => {
  test('a preset cannot be saved unconfirmed', async () => {
    const app = await applyCranePreset();
    await pressControl('Save');

    expect(screen.getByText('Check the preset’s figures, then tick this box.')).toBeOnTheScreen();
    expect(getCreatedFields(app)).toEqual([]);
  });

  test('a preset replaces typed measures and keeps the name', async () => {
    const app = await applyCranePreset();
    expect(screen.getByLabelText('Gross mass')).toHaveDisplayValue('48');
    await pressControl('I have checked these figures', 'checkbox');
    await pressControl('Save');

    expect(getCreatedFields(app)).toMatchObject([
      { label: 'Crane 9', grossMassT: 48, axleCount: 4 },
    ]);
  });
});

describe('saving', () => {
  test('offers the permit as the next step', async () => {
    await fillNewVehicle();
    await pressControl('Save');
    await pressControl('Add permit');

    expect(screen.getByRole('button', { name: 'Vehicle: Crane 9' })).toBeOnTheScreen();
  });

  test('saves handling, dangerous goods and drivers', async () => {
    const app = await fillNewVehicle();
    await pressControl('Low clearance', 'radio');
    await pressControl('Dangerous goods: None');
    await pressControl('Class 3: Flammable liquids', 'radio');
    await pressControl(driver.displayName, 'checkbox');
    await pressControl('Save');

    expect(getCreatedFields(app)).toMatchObject([
      { handling: 'low_clearance', dgClass: '3', assignedMemberIds: [driver.id] },
    ]);
  });

  test('a double press creates one vehicle', async () => {
    const app = await fillNewVehicle();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await runAndFlush(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getCreatedFields(app)).toHaveLength(1);
  });

  test('shows a 422 error on its field', async () => {
    const app = await fillNewVehicle();
    const fieldErrors = { widthM: ['Too wide for this fleet.'] };
    app.api.failNext('createRecord', 'invalid', {
      code: 'invalid',
      message: 'Invalid.',
      fieldErrors,
    });
    await pressControl('Save');

    expect(screen.getByText('Too wide for this fleet.')).toBeOnTheScreen();
  });

  test('a refused form can be saved again', async () => {
    const app = await fillNewVehicle();
    app.api.failNext('createRecord', 'forbidden');
    await pressControl('Save');
    expect(screen.getByText('Only a fleet manager can do this.')).toBeOnTheScreen();

    await pressControl('Save');

    expect(screen.getByText('Vehicle saved')).toBeOnTheScreen();
  });

  test('an offline save says that it is queued', async () => {
    const app = await fillNewVehicle();
    await runAndFlush(() => app.connectivity.setOnline(false));
    await pressControl('Save');

    expect(screen.getByText(/^Saved on this phone/)).toBeOnTheScreen();
  });

  test('does not overwrite a height that changed while the form was open', async () => {
    const app = await editCrane();
    app.backend.putRecord('vehicles', { id: crane.id, heightM: 4.6 });
    await runAndFlush(() => app.context.fleetData.getState().synchronizeData());
    await enterText('Height', '4.1');
    await pressControl('Save');

    expect(app.backend.getRecord('vehicles', crane.id).heightM).toBe(4.6);
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a question', async () => {
    await editCrane();
    await pressHeaderBack();

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });

  test('an untouched new form closes without a question', async () => {
    await renderApp();
    await openMenuItem('Vehicles');
    await pressControl('Add vehicle');
    await pressHeaderBack();

    expect(screen.getByRole('button', { name: crane.label })).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await editCrane();
    await enterText('Height', '4.1');
    await pressHeaderBack();
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('4.1');
  });

  test('"Discard" closes a changed form', async () => {
    await editCrane();
    await enterText('Height', '4.1');
    await pressHeaderBack();
    await pressControl('Discard');

    expect(screen.getByText('4.3 m')).toBeOnTheScreen();
  });
});
