import { type Activity, getDayTotals } from './activity';
import { addLocalDays, countDaysBetween, type LocalDate } from '../local-date';

export function isReadingDay(activity: Activity, date: LocalDate): boolean {
  return getDayTotals(activity, date).streakSessionCount > 0;
}

/** Returns the days with reading, oldest first. */
export function listReadingDays(activity: Activity): LocalDate[] {
  return Object.values(activity.daysByMonth)
    .flatMap((days) => Object.keys(days))
    .filter((date) => isReadingDay(activity, date))
    .sort();
}

/** A streak lasts until today ends, so a day without reading so far does not break it. */
export function calculateCurrentStreak(activity: Activity, today: LocalDate): number {
  const lastDate = isReadingDay(activity, today) ? today : addLocalDays(today, -1);
  return countConsecutiveDays(activity, lastDate, -1);
}

/** Returns the length of the streak that contains `date`, or 0. */
export function calculateStreakContaining(activity: Activity, date: LocalDate): number {
  if (!isReadingDay(activity, date)) return 0;
  return countConsecutiveDays(activity, date, -1) + countConsecutiveDays(activity, date, 1) - 1;
}

export function calculateLongestStreak(activity: Activity): number {
  let longestStreak = 0;
  let streak = 0;
  let previousDate: LocalDate | null = null;
  for (const date of listReadingDays(activity)) {
    const isConsecutive = previousDate !== null && countDaysBetween(previousDate, date) === 1;
    streak = isConsecutive ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
    previousDate = date;
  }
  return longestStreak;
}

function countConsecutiveDays(activity: Activity, startDate: LocalDate, step: 1 | -1): number {
  let dayCount = 0;
  while (isReadingDay(activity, addLocalDays(startDate, dayCount * step))) dayCount += 1;
  return dayCount;
}
