import type * as NotifeeLibrary from '@notifee/react-native';
import escapeHtml from 'escape-html';
import pLimit from 'p-limit';
import type { ForegroundService, TripNotification } from '../shared/services/location';

const CHANNEL_ID = 'navigation';
const NOTIFICATION_ID = 'trip';

/** Must be called while the bundle loads, because Android can start the service with no activity. */
export function createAndroidForegroundService(library: typeof NotifeeLibrary): ForegroundService {
  const notifee = library.default;
  // Displaying the notification after a stop would start the service again, so calls run in order.
  const runInOrder = pLimit(1);
  /** Null while the service is not running. */
  let currentNotification: TripNotification | null = null;

  // The pending task keeps JavaScript timers running while the activity is paused.
  notifee.registerForegroundService(() => new Promise(() => {}));
  notifee.onBackgroundEvent(() => Promise.resolve());

  async function displayNotification({ title, body }: TripNotification) {
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      // Android renders both as HTML, and they can hold a structure's name.
      title: escapeHtml(title),
      body: escapeHtml(body),
      android: {
        channelId: CHANNEL_ID,
        asForegroundService: true,
        foregroundServiceTypes: [
          library.AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
        ongoing: true,
        onlyAlertOnce: true,
        pressAction: { id: 'default' },
        smallIcon: 'ic_notification',
      },
    });
  }

  async function startService(notification: TripNotification) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: notification.channelName,
      importance: library.AndroidImportance.LOW,
    });
    await displayNotification(notification);
    currentNotification = notification;
  }

  async function refreshNotification() {
    if (currentNotification) {
      await displayNotification(currentNotification);
    }
  }

  async function updateNotification(notification: TripNotification) {
    if (currentNotification) {
      currentNotification = notification;
      await displayNotification(notification);
    }
  }

  async function stopService() {
    currentNotification = null;
    await notifee.stopForegroundService();
  }

  return {
    async startService(notification) {
      // The service needs no permission, and must run even if the prompt is never answered.
      await runInOrder(startService, notification);
      await notifee.requestPermission();
      await runInOrder(refreshNotification);
    },
    updateNotification: notification => runInOrder(updateNotification, notification),
    stopService: () => runInOrder(stopService),
  };
}

/** On iOS, background location updates keep the process running. */
export const iosForegroundService: ForegroundService = {
  startService: () => Promise.resolve(),
  updateNotification: () => Promise.resolve(),
  stopService: () => Promise.resolve(),
};
