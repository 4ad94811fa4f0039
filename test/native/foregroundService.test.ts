import { expect, test, vi } from 'vitest';
import { createAndroidForegroundService } from '../../src/native/foregroundService';

const NOTIFICATION = { channelName: 'Navigation', title: 'Navigating', body: 'Turn left' };

function createFixture() {
  const calls = [];
  const notifee = {
    registerForegroundService: vi.fn(),
    onBackgroundEvent: vi.fn(),
    requestPermission: vi.fn(),
    createChannel: vi.fn(),
    displayNotification: async ({ body }) => calls.push(body),
    stopForegroundService: async () => calls.push('stop'),
  };
  return {
    calls,
    notifee,
    service: createAndroidForegroundService({
      default: notifee,
      AndroidForegroundServiceType: {},
      AndroidImportance: {},
    }),
  };
}

test('no update follows a stop', async () => {
  const { service, calls } = createFixture();
  await Promise.all([
    service.startService(NOTIFICATION),
    service.stopService(),
    service.updateNotification(NOTIFICATION),
  ]);
  expect(calls).toEqual(['Turn left', 'stop']);
});

test('a name is not rendered as HTML', async () => {
  const { service, calls } = createFixture();
  await service.startService({ ...NOTIFICATION, body: 'Bridge <b>A&B' });
  expect(calls[0]).toBe('Bridge &lt;b&gt;A&amp;B');
});

test('the service runs while the notification prompt is unanswered', async () => {
  const { service, calls, notifee } = createFixture();
  notifee.requestPermission.mockReturnValue(new Promise(() => {}));
  void service.startService(NOTIFICATION);
  await service.updateNotification({ ...NOTIFICATION, body: 'Turn right' });
  expect(calls).toEqual(['Turn left', 'Turn right']);
});
