import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createTaskQueue } from '../create-task-queue';
import { toPermissionStatus } from '../permission-status';
import type { Notifications, Reminder } from './notifications';

const CHANNEL_ID = 'reminders';

// iOS truncates a trigger date to seconds, and rejects one that is then in the past.
const MIN_LEAD_TIME_MS = 2000;

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reading reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await createChannel();
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  for (const { date, title, body } of reminders) {
    if (date.getTime() - Date.now() < MIN_LEAD_TIME_MS) continue;
    await ExpoNotifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createExpoNotifications(): Notifications {
  // Interleaved replacements would leave the reminders of both lists scheduled.
  const enqueue = createTaskQueue();
  return {
    getPermissionStatus: () => ExpoNotifications.getPermissionsAsync().then(toPermissionStatus),
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannel();
      return toPermissionStatus(await ExpoNotifications.requestPermissionsAsync());
    },
    replaceReminders: (reminders) => enqueue(() => replaceReminders(reminders)),
    clearReminders: () => enqueue(() => ExpoNotifications.cancelAllScheduledNotificationsAsync()),
  };
}
