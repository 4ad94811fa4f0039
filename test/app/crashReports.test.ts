import { expect, test } from 'vitest';
import {
  createCrashReport,
  recordUncaughtErrors,
  reportCrash,
  sendStoredCrashReport,
} from '../../src/features/crash/crashReports';
import { createTestApp, flushPromises } from '../standIns';

const APP_INFO = { version: '1.0.0', platform: 'ios' };

function createError(message, frames) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames].join('\n');
  return error;
}

test('a report omits every line of the message', () => {
  const error = createError('No route\n    at -37.78, 175.28', [
    '    at drawRoute (main.jsbundle:1:200)',
  ]);
  expect(createCrashReport(error, APP_INFO)).toEqual({
    errorName: 'TypeError',
    stackFrames: ['at drawRoute (main.jsbundle:1:200)'],
    appVersion: '1.0.0',
    platform: 'ios',
  });
});

test('a report omits the install directory', () => {
  const error = createError('', [
    '    at drawRoute (address at /var/containers/1F2E-77AB/Spanwise.app/main.jsbundle:1:200)',
  ]);
  expect(createCrashReport(error, APP_INFO).stackFrames).toEqual([
    'at drawRoute (main.jsbundle:1:200)',
  ]);
});

test('a thrown value that is no Error is reported by its type only', () => {
  expect(createCrashReport('driver@example.com', APP_INFO)).toMatchObject({
    errorName: 'string',
    stackFrames: [],
  });
});

test('a report that could not be sent is sent once after a restart', async () => {
  const app = await createTestApp({ isOnline: false });
  await expect(reportCrash(app, new RangeError())).rejects.toMatchObject({ kind: 'unreachable' });
  const restartedApp = await app.restart({ isOnline: true });
  await sendStoredCrashReport(restartedApp);
  await sendStoredCrashReport(restartedApp);
  expect(restartedApp.api.getCalls('reportCrash')).toMatchObject([[{ errorName: 'RangeError' }]]);
});

test('an uncaught error is stored before the default handler ends the process', async () => {
  const app = await createTestApp();
  let wasStoredAtExit = false;
  let handler = () => {
    wasStoredAtExit = app.disk.items.has('crashReport');
  };
  recordUncaughtErrors(
    { getGlobalHandler: () => handler, setGlobalHandler: next => (handler = next) },
    app,
  );
  handler(new TypeError(), true);
  await flushPromises();
  expect(wasStoredAtExit).toBe(true);
});
