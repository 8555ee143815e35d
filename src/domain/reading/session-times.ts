import type { Session } from './session';
import { type LocalDate, MS_PER_MINUTE, parseLocalDate, toLocalDate } from '../local-date';

export type SessionTimes = Pick<
  Session,
  'startedAt' | 'endedAt' | 'startLocalDate' | 'endLocalDate'
>;

/** A session entered by hand counts on `date` alone. It ends now, or at noon when backdated. */
export function createSessionTimes(
  date: LocalDate,
  minutes: number | null,
  now: Date,
): SessionTimes {
  const today = toLocalDate(now);
  if (date > today) throw new RangeError(`date ${date} is after the current date ${today}`);
  const endInstant = date === today ? now : parseLocalDate(date);
  return {
    startedAt: new Date(endInstant.getTime() - (minutes ?? 0) * MS_PER_MINUTE).toISOString(),
    endedAt: endInstant.toISOString(),
    startLocalDate: date,
    endLocalDate: date,
  };
}
