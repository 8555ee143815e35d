import { useMemo, useState } from 'react';

import type { Book } from '@/domain/books/book';
import type { Activity } from '@/domain/reading/activity';
import {
  HISTORY_PAGE_DAY_COUNT,
  type HistoryDay,
  listHistoryDays,
  listRecentActiveDates,
} from '@/domain/reading/history';

interface RecentHistory {
  days: HistoryDay[];
  loadNextPage: () => void;
}

/** The history from the latest day back, loaded a page of days at a time. */
export function useRecentHistory(books: readonly Book[], activity: Activity): RecentHistory {
  const [dayCount, setDayCount] = useState(HISTORY_PAGE_DAY_COUNT);
  const dates = useMemo(() => listRecentActiveDates(activity, dayCount), [activity, dayCount]);
  const days = useMemo(() => listHistoryDays(books, dates), [books, dates]);

  function loadNextPage(): void {
    if (dates.length === dayCount) setDayCount(dayCount + HISTORY_PAGE_DAY_COUNT);
  }

  return { days, loadNextPage };
}
