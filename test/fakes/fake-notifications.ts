import type { Notifications, Reminder } from '@/services/notifications/notifications';

import { FakePermission } from './fake-permission';

export class FakeNotifications extends FakePermission implements Notifications {
  reminders: Reminder[] = [];

  async replaceReminders(reminders: Reminder[]) {
    this.reminders = reminders;
  }

  async clearReminders() {
    this.reminders = [];
  }
}
