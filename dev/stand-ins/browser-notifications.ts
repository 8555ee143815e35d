import type { LiveActivity } from '@/services/live-activity/live-activity';
import type { Notifications } from '@/services/notifications/notifications';

import { createBrowserPermission } from './browser-permission';

// The preview has no lock screen, so these stand-ins print each call to the console.
function logCall(name: string, ...parameters: unknown[]): Promise<void> {
  console.info(name, ...parameters);
  return Promise.resolve();
}

export function createBrowserNotifications(): Notifications {
  return {
    ...createBrowserPermission('preview.notificationPermission'),
    replaceReminders: (reminders) => logCall('notifications.replaceReminders', reminders),
    clearReminders: () => logCall('notifications.clearReminders'),
  };
}

export function createBrowserLiveActivity(): LiveActivity {
  return {
    show: (...parameters) => logCall('liveActivity.show', ...parameters),
    end: () => logCall('liveActivity.end'),
  };
}
