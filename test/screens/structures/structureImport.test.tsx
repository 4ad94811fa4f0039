import { screen } from '@testing-library/react-native';
import { millBridge, railOverpass, riverBridge } from '../../standIns';
import { openMenuItem, pressControl, renderApp, runAndFlush } from '../support';

const HEADER = 'ID,Name,Lat,Lon,Mass';
const NEW_ROW = ',Weir Bridge,-39,176,30';
const STRICTER_ROW = `,River Br,${riverBridge.lat},${riverBridge.lon},40`;
const STRUCTURES = [riverBridge, millBridge, { ...railOverpass, externalId: 'R1', maxMassT: 20 }];

async function chooseFile(lines, fileOverrides = {}) {
  const app = await renderApp({ records: { structures: STRUCTURES } });
  const bytes = Buffer.from(lines.join('\n'));
  app.filePicker.file = {
    name: 'bridges.csv',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    ...fileOverrides,
  };
  await openMenuItem('Structures');
  await pressControl('Import CSV');
  await pressControl('Choose a CSV file');
  return app;
}

function findStructure(app, name) {
  return app.backend.listRecords('structures').find(structure => structure.name === name);
}

test('an imported structure appears in the list', async () => {
  await chooseFile([HEADER, NEW_ROW]);
  await pressControl('Import 1 structure');
  await pressControl('Done');
  expect(screen.getByRole('button', { name: 'Weir Bridge' })).toBeVisible();
});

test('the result lists a rejected row by its number', async () => {
  await chooseFile([HEADER, NEW_ROW, ',Bad,176,-39,']);
  await pressControl('Import 1 structure');
  expect(screen.getByText('Row 3')).toBeVisible();
  expect(screen.getByText(/are swapped/)).toBeVisible();
});

test('reads every batch of a long file', async () => {
  const rows = Array.from({ length: 2500 }, (_, index) => `,B,${-39 - index / 1000},176,`);
  await chooseFile([HEADER, ...rows]);
  expect(await screen.findByText('Import 2,500 structures', {}, { timeout: 60_000 })).toBeVisible();
});

test('previews the change to a structure with a known agency id', async () => {
  await chooseFile([HEADER, `R1,,${railOverpass.lat},${railOverpass.lon},25`]);
  expect(screen.getByText('Mass limit: 20 t → 25 t')).toBeVisible();
  expect(screen.getByText('May open a road')).toBeVisible();
});

describe('columns', () => {
  test('a corrected unit is used', async () => {
    const app = await chooseFile([HEADER, ',Weir Bridge,-39,176,900']);
    await pressControl('Mass: Mass limit in tonnes');
    await pressControl('kg', 'radio');
    await pressControl('Apply');
    await pressControl('Import 1 structure');
    expect(findStructure(app, 'Weir Bridge').maxMassT).toBe(0.9);
  });

  test('one that may be a limit is read once it is identified', async () => {
    const app = await chooseFile(['ID,Name,Lat,Lon,Limit', NEW_ROW]);
    await pressControl('Check this column');
    await pressControl('Mass limit', 'radio');
    await pressControl('Apply');
    await pressControl('Import 1 structure');
    expect(findStructure(app, 'Weir Bridge').maxMassT).toBe(30);
  });

  test('an unknown position column can be assigned', async () => {
    await chooseFile(['ID,Name,Ahopae,Lon,Mass', NEW_ROW]);
    await pressControl('Ahopae: Leave out');
    await pressControl('Latitude', 'radio');
    await pressControl('Apply');
    expect(screen.getByRole('button', { name: 'Import 1 structure' })).toBeEnabled();
  });
});

describe('duplicates', () => {
  test('a stricter one is merged by default', async () => {
    const app = await chooseFile([HEADER, STRICTER_ROW]);
    await pressControl('Import 1 structure');
    expect(findStructure(app, riverBridge.name).maxMassT).toBe(40);
  });

  test('leaving a stricter one out asks first', async () => {
    const app = await chooseFile([HEADER, STRICTER_ROW, NEW_ROW]);
    await pressControl('Row 2 · River Br', 'checkbox');
    await pressControl('Import 1 structure');
    expect(screen.getByText('Leave out a stricter limit?')).toBeOnTheScreen();
    expect(app.api.getCalls('importStructures')).toEqual([]);
  });

  test('"Merge all" includes one that is not stricter', async () => {
    const app = await chooseFile([
      HEADER,
      STRICTER_ROW,
      `M1,Mill,${millBridge.lat},${millBridge.lon},`,
    ]);
    await pressControl('Merge all');
    await pressControl('Import 2 structures');
    expect(findStructure(app, millBridge.name).externalId).toBe('M1');
  });

  test('a stricter one that arose after the preview can be merged from the result', async () => {
    const app = await chooseFile([HEADER, NEW_ROW]);
    app.backend.putRecord('structures', {
      ...millBridge,
      id: 'other',
      name: 'Weir',
      lat: -39,
      lon: 176,
    });
    await pressControl('Import 1 structure');
    await pressControl('Merge now');
    expect(findStructure(app, 'Weir').maxMassT).toBe(30);
  });
});

describe('failures', () => {
  test('a file over 20 MB is refused before it is read', async () => {
    const readBytes = jest.fn();
    await chooseFile([], { sizeBytes: 30e6, readBytes });
    expect(screen.getByText(/more than 20 MB/)).toBeVisible();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('a file that cannot be opened says so', async () => {
    await chooseFile([], { readBytes: () => Promise.reject(new Error('EACCES')) });
    expect(screen.getByText(/could not be opened/)).toBeVisible();
  });

  test('offline, the import waits for a connection', async () => {
    const app = await chooseFile([HEADER, NEW_ROW]);
    await runAndFlush(() => app.connectivity.setOnline(false));
    expect(screen.getByRole('button', { name: 'Import 1 structure' })).toBeDisabled();
  });

  test('a refusal keeps the preview open', async () => {
    const app = await chooseFile([HEADER, NEW_ROW]);
    app.api.failNext('importStructures', 'forbidden');
    await pressControl('Import 1 structure');
    expect(screen.getByText('Only a fleet manager can do this.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import 1 structure' })).toBeEnabled();
  });
});

test('shows the progress of the upload', async () => {
  const app = await chooseFile([HEADER, NEW_ROW]);
  app.api.delayNext('importStructures');
  await pressControl('Import 1 structure');
  const [[, { onProgress }]] = app.api.getCalls('importStructures');
  await runAndFlush(() => onProgress(0.4));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});
