import * as ExpoNotifications from 'expo-notifications';

import { MS_PER_MINUTE } from '@/domain/local-date';

import { createTaskQueue } from '../create-task-queue';
import { formatElapsedTime } from './format-elapsed-time';
import type { LiveActivity } from './live-activity';

const CHANNEL_ID = 'reading-timer';

// A fixed identifier lets any later call, also after a relaunch, replace or dismiss the notification.
const NOTIFICATION_ID = 'reading-timer';

// expo-notifications has no chronometer, so the text must stay true as time passes.
function formatBody(elapsedMs: number, isRunning: boolean): string {
  if (!isRunning) return `Paused after ${formatElapsedTime(elapsedMs)}`;
  const time = new Date().toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
  if (elapsedMs < MS_PER_MINUTE) return `Reading since ${time}`;
  return `Reading · ${formatElapsedTime(elapsedMs)} as of ${time}`;
}

/** Without a handler, a notification posted while the app is open is dropped. */
function showTimerInForeground(): void {
  ExpoNotifications.setNotificationHandler({
    handleNotification: ({ request }) =>
      Promise.resolve({
        shouldShowList: request.identifier === NOTIFICATION_ID,
        shouldShowBanner: false,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
}

export function createAndroidLiveActivity(): LiveActivity {
  // Otherwise endTimer() could overtake a showTimer() that is waiting for the permission prompt.
  const enqueue = createTaskQueue();
  let hasRequestedPermission = false;

  async function ensurePermission(): Promise<boolean> {
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (granted || !canAskAgain || hasRequestedPermission) return granted;
    hasRequestedPermission = true;
    return (await ExpoNotifications.requestPermissionsAsync()).granted;
  }

  async function postNotification(title: string, body: string): Promise<void> {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reading timer',
      // By default, the lock screen hides notifications of a lower importance.
      importance: ExpoNotifications.AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    });
    if (!(await ensurePermission())) return;
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body, sticky: true, autoDismiss: false, sound: false },
      trigger: { channelId: CHANNEL_ID },
    });
  }

  showTimerInForeground();
  return {
    showTimer: (title, elapsedMs, isRunning) =>
      enqueue(() => postNotification(title, formatBody(elapsedMs, isRunning))),
    endTimer: () => enqueue(() => ExpoNotifications.dismissNotificationAsync(NOTIFICATION_ID)),
  };
}
