import { useEffect, useState } from 'react';

import { type LocalDate, toLocalDate } from '@/domain/local-date';

import { useOnForeground } from './use-on-foreground';

// Polling also catches a changed clock, which a timeout until midnight would miss. A changed time
// zone requires a reload: see TimeZoneReloader.
const POLL_INTERVAL_MS = 30_000;

/** Returns today's date, and re-renders when it changes. */
export function useToday(): LocalDate {
  const [today, setToday] = useState(getToday);
  useOnForeground(() => setToday(getToday()));
  useEffect(() => {
    const intervalId = setInterval(() => setToday(getToday()), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return today;
}

function getToday(): LocalDate {
  return toLocalDate(new Date());
}
