import { calculateDailyTotals, type TotalsByDate } from './daily-totals';
import { addTotals, createEmptyTotals, type ReadingTotals } from './reading-totals';
import type { Book } from '../books/book';
import { getMonthKey, type LocalDate } from '../local-date';

/**
 * An in-memory index of the library's daily totals, which goals, streaks, badges, statistics and
 * recaps all read. Days are grouped by month, so an update copies only the months it touches.
 */
export interface Activity {
  allTime: ReadingTotals;
  daysByMonth: Record<string, Record<LocalDate, ReadingTotals>>;
}

export function buildActivity(books: readonly Book[]): Activity {
  const emptyActivity = { allTime: createEmptyTotals(), daysByMonth: {} };
  return applyDailyTotals(emptyActivity, calculateDailyTotals(books), 1);
}

/** Replaces the contribution of `previousBooks` with that of `nextBooks`. */
export function updateActivity(
  activity: Activity,
  previousBooks: readonly Book[],
  nextBooks: readonly Book[],
): Activity {
  const remainder = applyDailyTotals(activity, calculateDailyTotals(previousBooks), -1);
  return applyDailyTotals(remainder, calculateDailyTotals(nextBooks), 1);
}

export function getDayTotals(activity: Activity, date: LocalDate): ReadingTotals {
  return activity.daysByMonth[getMonthKey(date)]?.[date] ?? createEmptyTotals();
}

/** `periodKey` is a year (`YYYY`) or a month (`YYYY-MM`). An undated finish is in no period. */
export function calculatePeriodTotals(activity: Activity, periodKey: string): ReadingTotals {
  return Object.entries(activity.daysByMonth)
    .filter(([monthKey]) => monthKey.startsWith(periodKey))
    .flatMap(([, days]) => Object.values(days))
    .reduce((sum, dayTotals) => addTotals(sum, dayTotals), createEmptyTotals());
}

/** Returns the earliest month (`YYYY-MM`) that has a session or a dated finish. */
export function findFirstActiveMonth(activity: Activity): string | undefined {
  return Object.keys(activity.daysByMonth)
    .sort()
    .find((monthKey) => {
      const { finishedCount, streakSessionCount } = calculatePeriodTotals(activity, monthKey);
      return finishedCount > 0 || streakSessionCount > 0;
    });
}

function applyDailyTotals(activity: Activity, totalsByDate: TotalsByDate, sign: 1 | -1): Activity {
  let allTime = activity.allTime;
  const changedMonths: Activity['daysByMonth'] = {};
  totalsByDate.forEach((totals, date) => {
    allTime = addTotals(allTime, totals, sign);
    if (date === null) return;
    const monthKey = getMonthKey(date);
    const days = changedMonths[monthKey] ?? { ...activity.daysByMonth[monthKey] };
    days[date] = addTotals(days[date] ?? createEmptyTotals(), totals, sign);
    changedMonths[monthKey] = days;
  });
  return { allTime, daysByMonth: { ...activity.daysByMonth, ...changedMonths } };
}
