import { screen } from '@testing-library/react-native';
import { createScreenTestApp, mountApp, pressControl } from './support';

async function mountCrashingApp() {
  const app = await createScreenTestApp();
  const { services } = app.context;
  services.MapView = () => {
    throw new TypeError('Cannot draw River Bridge');
  };
  await mountApp(app);
  services.MapView = app.MapView;
  return app;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('the recovery screen reopens the app', async () => {
  await mountCrashingApp();
  expect(screen.getByText('Spanwise hit a problem')).toBeOnTheScreen();
  await pressControl('Reopen Spanwise');
  expect(screen.getByRole('button', { name: 'Plan route' })).toBeOnTheScreen();
});

test('a crash is reported once', async () => {
  const app = await mountCrashingApp();
  expect(app.api.getCalls('reportCrash')).toMatchObject([[{ errorName: 'TypeError' }]]);
});
