import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../../App';
import { createTestApp, flushPromises } from '../../standIns';
import { createViewStandIns, DATE_PICKER_TEST_ID, MAP_TEST_ID } from './viewStandIns';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs `action` inside `act`, then waits for the promises and renders that it started. */
export async function runAndFlush(action = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

/** Renders an app from `createScreenTestApp` or `app.restart`. */
export async function mountApp(app) {
  render(<App context={app.context} initialMetrics={PHONE_METRICS} />);
  await runAndFlush();
  return app;
}

export async function createScreenTestApp(options = {}) {
  const puckPositions = [];
  const app = await createTestApp({ ...options, views: createViewStandIns(puckPositions) });
  return Object.assign(app, { puckPositions });
}

/** Renders the real App on stand-ins. See `createTestApp` for the options and the result. */
export async function renderApp(options = {}) {
  return mountApp(await createScreenTestApp(options));
}

/** With several matches, presses the last, which is the one in an open dialog or sheet. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
  await runAndFlush();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await runAndFlush();
}

export async function openMenuItem(name) {
  await pressControl('Menu');
  await pressControl(name);
}

/** The `MapViewProps` of the visible map. */
export function getMapProps() {
  return screen.getAllByTestId(MAP_TEST_ID).at(-1).props;
}

export function pressMap(point, feature = null) {
  return runAndFlush(() => getMapProps().onPress({ point, feature }));
}

export function confirmDate(date) {
  return runAndFlush(() => screen.getByTestId(DATE_PICKER_TEST_ID).props.onConfirm(date));
}
