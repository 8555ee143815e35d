import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import { formatMinutes } from '@/domain/text/format-number';

/** Gives completed minutes, to follow "for" or "after": `12 min` or `less than a minute`. */
export function formatElapsedTime(elapsedMs: number): string {
  const minutes = millisecondsToMinutes(elapsedMs);
  return minutes === 0 ? 'less than a minute' : formatMinutes(minutes);
}
