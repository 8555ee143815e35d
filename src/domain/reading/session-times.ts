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

/** Moves the end earlier when `minutes` is below `session.minutes`, which can remove a streak day. */
export function shortenSessionTimes(session: Session, minutes: number | null): SessionTimes {
  const removedMinutes = (session.minutes ?? 0) - (minutes ?? 0);
  if (removedMinutes <= 0) return session;
  const { startedAt, startLocalDate, endedAt, endLocalDate } = session;
  const endInstant = new Date(
    Math.max(Date.parse(startedAt), Date.parse(endedAt) - removedMinutes * MS_PER_MINUTE),
  );
  return {
    startedAt,
    endedAt: endInstant.toISOString(),
    startLocalDate,
    endLocalDate: toLocalDate(endInstant) > startLocalDate ? endLocalDate : startLocalDate,
  };
}
