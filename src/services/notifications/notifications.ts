import type { PermissionStatus } from '../permission-status';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

/** Local notifications. No server is involved. */
export interface Notifications {
  /** Does not prompt. Android reports `denied`, not `undetermined`, before the first request. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces all scheduled reminders, skipping past dates. iOS keeps at most 64. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  clearReminders(): Promise<void>;
}
