import { useEffect } from 'react';

import type { Book } from '@/domain/books/book';
import type { TimerState } from '@/domain/reading/timer';
import { hasTimerSession } from '@/domain/reading/timer-session';
import { useLibrary, useLibraryStore } from '@/providers/library-provider';
import { clearObsoleteTimer } from '@/store/actions/timer-actions';
import { selectBook } from '@/store/library-state';

export interface ActiveTimer {
  timer: TimerState;
  book: Book;
}

/**
 * Returns the running or paused timer. It clears a stored timer whose book is missing, or whose
 * session was saved just before the app was killed.
 */
export function useActiveTimer(): ActiveTimer | null {
  const store = useLibraryStore();
  const timer = useLibrary((state) => state.timer);
  const book = useLibrary((state) =>
    timer === null ? undefined : selectBook(state, timer.bookId),
  );
  const isActive = timer !== null && book !== undefined && !hasTimerSession(book, timer);

  const isObsolete = timer !== null && !isActive;
  useEffect(() => {
    if (isObsolete) clearObsoleteTimer(store);
  }, [isObsolete, store]);

  return isActive ? { timer, book } : null;
}
