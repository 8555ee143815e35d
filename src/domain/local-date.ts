import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`. It is fixed when recorded, and sorts as text. */
export type LocalDate = string;

/** An instant in ISO 8601 form, in UTC. It sorts as text. */
export type Timestamp = string;

export const localDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

/** A form's date field, which accepts `today` and earlier dates. */
export function createDateFieldSchema(today: LocalDate): typeof localDateSchema {
  return localDateSchema.refine((date) => date <= today, "The date can't be in the future.");
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  const offsetMs = instant.getTimezoneOffset() * MS_PER_MINUTE;
  return new Date(instant.getTime() - offsetMs).toISOString().slice(0, 10);
}

/** Like `toLocalDate`, for a stored `timestamp`. */
export function getTimestampDate(timestamp: Timestamp): LocalDate {
  return toLocalDate(new Date(timestamp));
}

/** Returns local noon of `date`. Midnight does not exist on some clock-change days. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

// Date.parse reads `YYYY-MM-DD` as UTC, where every day lasts MS_PER_DAY.
export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns `YYYY-MM`. */
export function getMonthKey(date: LocalDate): string {
  return date.slice(0, 7);
}

/** Returns `YYYY`. */
export function getYearKey(date: LocalDate): string {
  return date.slice(0, 4);
}
