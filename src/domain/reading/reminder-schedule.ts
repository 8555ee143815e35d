import { addLocalDays, type LocalDate, toLocalDate } from '../local-date';

export const DEFAULT_REMINDER_TIME = '20:00';

// A repeating notification cannot skip a day, so each day has its own. iOS keeps at most 64.
const SCHEDULED_DAY_COUNT = 60;

/** `time` is a local `HH:MM`. */
export function getReminderInstant(date: LocalDate, time: string): Date {
  return new Date(`${date}T${time}:00`);
}

/** Returns the coming reminders. Today has none once it has reading or `time` has passed. */
export function listReminderInstants(time: string, hasReadToday: boolean, now: Date): Date[] {
  const today = toLocalDate(now);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addLocalDays(today, index))
    .filter((date) => date !== today || !hasReadToday)
    .map((date) => getReminderInstant(date, time))
    .filter((instant) => instant > now);
}
