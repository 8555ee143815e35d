import { getISODay } from 'date-fns/getISODay';

import { addLocalDays, type LocalDate, parseLocalDate } from '../local-date';
import { getPeriodEnd, getPeriodStart } from '../period';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const monday = findMonday(date);
  return WEEKDAY_NAMES.map((_, index) => addLocalDays(monday, index));
}

/** Returns the whole weeks that cover a month (`YYYY-MM`), including adjacent months' dates. */
export function listMonthWeeks(monthKey: string): LocalDate[][] {
  const firstDate = getPeriodStart(monthKey);
  const lastDate = getPeriodEnd(monthKey);
  const weeks: LocalDate[][] = [];
  for (let date = findMonday(firstDate); date <= lastDate; date = addLocalDays(date, 7)) {
    weeks.push(listWeekDates(date));
  }
  return weeks;
}

function findMonday(date: LocalDate): LocalDate {
  return addLocalDays(date, 1 - getISODay(parseLocalDate(date)));
}
