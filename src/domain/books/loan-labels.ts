import type { Loan } from './book';
import { countDaysBetween, type LocalDate } from '../local-date';
import { formatShortDate } from '../text/format-date';
import { formatCount } from '../text/format-number';

/** Gives `Since 5 Oct · 4 days` for an open loan and `5 Oct – 9 Oct` for a returned one. */
export function formatLoanPeriod({ lentAt, returnedAt }: Loan, today: LocalDate): string {
  const lentText = formatShortDate(lentAt, today);
  if (returnedAt !== null) return `${lentText} – ${formatShortDate(returnedAt, today)}`;
  const dayCount = countDaysBetween(lentAt, today);
  return dayCount <= 0 ? 'Since today' : `Since ${lentText} · ${formatCount(dayCount, 'day')}`;
}
