import { getYearKey, type LocalDate } from '../local-date';
import { type PeriodKey, shiftPeriod } from '../period';
import type { Activity } from '../reading/activity';

/** Returns this year, last year and every year with reading, oldest first. */
export function listSelectableYears(activity: Activity, today: LocalDate): PeriodKey[] {
  const currentYearKey = getYearKey(today);
  const activeYearKeys = Object.keys(activity.daysByMonth).map(getYearKey);
  return [...new Set([...activeYearKeys, shiftPeriod(currentYearKey, -1), currentYearKey])].sort();
}
