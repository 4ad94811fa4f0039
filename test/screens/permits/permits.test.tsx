import { screen } from '@testing-library/react-native';
import {
  crane,
  craneCorridor,
  cranePermit,
  DRIVER_EMAIL,
  expiredPermit,
  tanker,
  tankerPermit,
  TODAY,
} from '../../standIns';
import { confirmDate, enterText, openMenuItem, pressControl, renderApp } from '../support';
import {
  getButtonNames,
  getCreatedFields,
  getSentPatches,
  openRecord,
  pressHeaderBack,
} from '../support/records';

async function openNewPermit(options = {}) {
  const app = await renderApp(options);
  await openMenuItem('Permits');
  await pressControl('Add permit');
  return app;
}

async function fillRequiredFields(validTo = '2027-06-30') {
  await pressControl(/^Vehicle:/);
  await pressControl(crane.label, 'radio');
  await enterText('Reference', 'OW-7');
  await pressControl(/^Valid to:/);
  await confirmDate(validTo);
}

function getCheckboxNames() {
  return screen.queryAllByRole('checkbox').map(checkbox => checkbox.props.accessibilityLabel);
}

describe('list', () => {
  test.each([
    [{ validTo: '2027-12-31' }, /Valid/],
    [{ validTo: TODAY }, /Expires soon/],
    [{ validTo: '2027-03-02' }, /Expired/],
    [{ validFrom: '2027-03-04' }, /Expired.*Starts 4 Mar 2027/],
  ])('a permit with %j shows %s', async (dates, expectedText) => {
    await renderApp({ records: { permits: [{ ...cranePermit, ...dates }] } });
    await openMenuItem('Permits');

    expect(screen.getByRole('button', { name: cranePermit.reference })).toHaveTextContent(
      expectedText,
    );
  });

  test('filters expired permits', async () => {
    await renderApp();
    await openMenuItem('Permits');
    await pressControl('Expired (1)', 'radio');

    expect(getButtonNames()).toEqual([expiredPermit.reference, 'Add permit']);
  });

  test('asks for a vehicle first when there is none', async () => {
    await renderApp({ records: { vehicles: [], permits: [] } });
    await openMenuItem('Permits');

    expect(getButtonNames()).toEqual(['Add vehicle']);
  });
});

describe('detail', () => {
  test('a driver sees the conditions and no edit control', async () => {
    await renderApp({ email: DRIVER_EMAIL });
    await openRecord('Permits', cranePermit.reference);

    expect(screen.getByText('10 km/h, centre of bridge')).toBeOnTheScreen();
    expect(getButtonNames()).toEqual(['Plan route']);
  });

  test('"Plan route" opens Plan with the permit and its vehicle', async () => {
    await renderApp();
    await openRecord('Permits', tankerPermit.reference);
    await pressControl('Plan route');

    expect(getButtonNames()).toEqual(
      expect.arrayContaining([`Vehicle: ${tanker.label}`, `Permit: ${tankerPermit.reference}`]),
    );
  });

  test('an expired permit offers no route', async () => {
    await renderApp();
    await openRecord('Permits', expiredPermit.reference);

    expect(getButtonNames()).toEqual(['Edit', 'Renew', 'Delete permit']);
  });

  test('deletes a permit after confirmation', async () => {
    const app = await renderApp();
    await openRecord('Permits', expiredPermit.reference);
    await pressControl('Delete permit');
    await pressControl('Delete');

    expect(app.backend.listRecords('permits')).toEqual([cranePermit, tankerPermit]);
  });
});

describe('form', () => {
  test('creates a permit that starts today', async () => {
    const app = await openNewPermit();
    await fillRequiredFields();
    await pressControl('HPMV', 'checkbox');
    await pressControl('Save');

    expect(getCreatedFields(app)).toMatchObject([
      {
        vehicleId: crane.id,
        reference: 'OW-7',
        networks: ['HPMV'],
        validFrom: TODAY,
        validTo: '2027-06-30',
      },
    ]);
  });

  test('an empty form names each missing value', async () => {
    await openNewPermit();
    await pressControl('Save');

    expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
      'Choose one.',
      'Reference is required.',
      'Choose a date.',
      'Choose at least one network.',
      'Not saved. Check the marked fields.',
    ]);
  });

  test('an untouched form closes without a question', async () => {
    await openNewPermit();
    await pressHeaderBack();

    expect(getButtonNames()).toContain('Add permit');
  });

  test('rejects a last day before the first day', async () => {
    await openNewPermit();
    await fillRequiredFields('2027-03-02');
    await pressControl('HPMV', 'checkbox');
    await pressControl('Save');

    expect(screen.getByText('The last day cannot be before the first day.')).toBeOnTheScreen();
  });

  test('an unreadable top speed is an error, not "no limit"', async () => {
    const app = await renderApp({ records: { permits: [{ ...cranePermit, speedLimitKmh: 70 }] } });
    await openRecord('Permits', cranePermit.reference);
    await pressControl('Edit');
    await enterText('Top speed', 'slow');
    await pressControl('Save');

    expect(screen.getByText('Enter a figure like 10 km/h or 5 mph.')).toBeOnTheScreen();
    expect(getSentPatches(app)).toEqual([]);
  });

  test('a fleet in NZ only is not offered US corridors', async () => {
    await openNewPermit({ regionFlags: { usCorridors: true } });

    expect(getCheckboxNames()).toEqual(['Heavy Haul', 'HPMV', '50MAX']);
  });

  test.each([
    [true, ['US corridors']],
    [false, []],
  ])('with the US flag %s, the US networks are %j', async (usCorridors, expected) => {
    await openNewPermit({ regionsEnabled: ['NZ', 'US'], regionFlags: { usCorridors } });
    await pressControl('HPMV', 'checkbox');
    await pressControl('United States', 'radio');

    expect(getCheckboxNames()).toEqual(expected);
  });

  test('offers the route editor for a network without lines, and saves first', async () => {
    const app = await openNewPermit({ regionsEnabled: ['AU'] });
    await fillRequiredFields();
    await pressControl('Add the permit’s route');

    expect(getCreatedFields(app)).toMatchObject([{ networks: ['NHVR_GAZETTED'] }]);
    expect(screen.getByText('Where does it start?')).toBeOnTheScreen();
  });
});

describe('renewal', () => {
  async function openRenewal() {
    const app = await renderApp({ records: { networkSegments: [craneCorridor] } });
    await openRecord('Permits', cranePermit.reference);
    await pressControl('Renew');
    return app;
  }

  test('copies the structures into the following period', async () => {
    const app = await openRenewal();
    await pressControl('Save');

    const { excludedStructureIds, conditions } = cranePermit;
    expect(getCreatedFields(app)[0]).toMatchObject({
      validFrom: '2028-01-01',
      excludedStructureIds,
      conditions,
    });
  });

  test('copies the corridors to the new permit', async () => {
    const app = await openRenewal();
    await pressControl('Save');

    const [permit, corridor] = getCreatedFields(app);
    expect(corridor).toMatchObject({ permitId: permit.id, polyline: craneCorridor.polyline });
    expect(app.backend.listRecords('networkSegments')).toHaveLength(2);
  });
});
