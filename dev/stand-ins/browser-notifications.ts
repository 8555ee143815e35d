import type { Notifications } from '@/services/notifications/notifications';

import { createBrowserPermission } from './browser-permission';
import { logCall } from './log-call';

export function createBrowserNotifications(): Notifications {
  return {
    ...createBrowserPermission('preview.notificationPermission'),
    replaceReminders: (reminders) => logCall('notifications.replaceReminders', reminders),
    clearReminders: () => logCall('notifications.clearReminders'),
  };
}
