import { format } from 'date-fns/format';

import { addLocalDays, getYearKey, type LocalDate, parseLocalDate } from '../local-date';

/** Gives `5 Oct`, or `5 Oct 2024` outside the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const isCurrentYear = getYearKey(date) === getYearKey(today);
  return format(parseLocalDate(date), isCurrentYear ? 'd MMM' : 'd MMM yyyy');
}

/** Gives `Today`, `Yesterday` or the short date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addLocalDays(today, -1)) return 'Yesterday';
  return formatShortDate(date, today);
}
