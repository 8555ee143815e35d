import {
  countReadThroughDays,
  getReadThroughStatus,
  type ReadThroughDates,
} from './read-through-history';
import type { ReadThrough } from './session';
import { STATUS_LABELS } from '../books/book-labels';
import type { LocalDate } from '../local-date';
import { formatShortDate } from '../text/format-date';
import { formatCount } from '../text/format-number';

export function formatReadThroughDates(
  { startedOn, endedOn }: ReadThroughDates,
  today: LocalDate,
): string {
  if (startedOn === null) return endedOn === null ? 'No date' : formatShortDate(endedOn, today);
  const startText = formatShortDate(startedOn, today);
  if (endedOn === null) return `Started ${startText}`;
  return endedOn === startedOn ? startText : `${startText} – ${formatShortDate(endedOn, today)}`;
}

/** Gives `Finished in 12 days`, or the status alone when the duration is unknown. */
export function describeReadThroughOutcome(readThrough: ReadThrough): string {
  const dayCount = countReadThroughDays(readThrough);
  const label = STATUS_LABELS[getReadThroughStatus(readThrough)];
  if (readThrough.outcome !== 'finished' || dayCount === null) return label;
  return `${label} in ${formatCount(dayCount, 'day')}`;
}
