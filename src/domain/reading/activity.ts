import { calculateDailyTotals, type TotalsByDate } from './daily-totals';
import {
  accumulateTotals,
  createEmptyTotals,
  hasReading,
  type ReadingTotals,
  sumTotals,
} from './reading-totals';
import type { Book } from '../books/book';
import { getMonthKey, type LocalDate } from '../local-date';
import { getPeriodUnit, listMonthKeys, type PeriodKey } from '../period';

/**
 * An in-memory index of the library's daily totals, which goals, streaks, badges, statistics and
 * recaps all read. Days are grouped by month, so an update copies only the months it touches.
 */
export interface Activity {
  allTime: ReadingTotals;
  /** Finishes that count in `allTime` and in no period. */
  undatedFinishCount: number;
  /** Has only the months and days with a session or a finish. */
  daysByMonth: Record<string, Record<LocalDate, ReadingTotals>>;
}

/** Runs at launch, so it keeps each day's totals instead of copying them as an update must. */
export function buildActivity(books: readonly Book[]): Activity {
  const totalsByDate = calculateDailyTotals(books);
  const daysByMonth: Activity['daysByMonth'] = {};
  const allTime = createEmptyTotals();
  totalsByDate.forEach((totals, date) => {
    accumulateTotals(allTime, totals, 1);
    if (date === null) return;
    const days = (daysByMonth[getMonthKey(date)] ??= {});
    days[date] = totals;
  });
  return { allTime, undatedFinishCount: totalsByDate.get(null)?.finishedCount ?? 0, daysByMonth };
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

/** Returns the totals of the period's active days. An undated finish is in no period. */
export function listDayTotals(activity: Activity, periodKey: PeriodKey): ReadingTotals[] {
  const monthKeys = getPeriodUnit(periodKey) === 'year' ? listMonthKeys(periodKey) : [periodKey];
  return monthKeys.flatMap((monthKey) => Object.values(activity.daysByMonth[monthKey] ?? {}));
}

export function calculatePeriodTotals(activity: Activity, periodKey: PeriodKey): ReadingTotals {
  return sumTotals(listDayTotals(activity, periodKey));
}

/** Returns the earliest month that has a session or a dated finish. */
export function findFirstActiveMonth(activity: Activity): PeriodKey | undefined {
  return Object.keys(activity.daysByMonth).sort()[0];
}

export function findLastActiveMonth(activity: Activity): PeriodKey | undefined {
  return Object.keys(activity.daysByMonth).sort().at(-1);
}

function applyDailyTotals(activity: Activity, totalsByDate: TotalsByDate, sign: 1 | -1): Activity {
  const allTime = { ...activity.allTime };
  const changedMonths: Activity['daysByMonth'] = {};
  totalsByDate.forEach((totals, date) => {
    accumulateTotals(allTime, totals, sign);
    if (date === null) return;
    const monthKey = getMonthKey(date);
    const days = changedMonths[monthKey] ?? { ...activity.daysByMonth[monthKey] };
    const dayTotals = { ...(days[date] ?? createEmptyTotals()) };
    accumulateTotals(dayTotals, totals, sign);
    if (hasReading(dayTotals)) days[date] = dayTotals;
    else delete days[date];
    changedMonths[monthKey] = days;
  });

  const daysByMonth = { ...activity.daysByMonth, ...changedMonths };
  for (const [monthKey, days] of Object.entries(changedMonths)) {
    if (Object.keys(days).length === 0) delete daysByMonth[monthKey];
  }
  const undatedChange = sign * (totalsByDate.get(null)?.finishedCount ?? 0);
  return { allTime, undatedFinishCount: activity.undatedFinishCount + undatedChange, daysByMonth };
}
