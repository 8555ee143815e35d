import { resumeReading } from '@/domain/books/book-status';
import type { SessionEntry } from '@/domain/reading/session-log';
import { createTimer, type TimerState } from '@/domain/reading/timer';
import { logTimerSession } from '@/domain/reading/timer-session';

import { type BookChange, updateBook } from './book-actions';
import { selectBook } from '../library-state';
import type { LibraryStore } from '../library-store';
import { writeRecordBestEffort, writeRecord } from '../library-writes';

/** Moves the book to Reading first, if it is not there. */
export function startTimer(store: LibraryStore, bookId: string): void {
  const state = store.getState();
  if (state.timer !== null) throw new Error(`A timer exists for book ${state.timer.bookId}`);
  if (selectBook(state, bookId)?.status !== 'reading') updateBook(store, bookId, resumeReading);
  writeRecord(store, 'timer', createTimer(bookId, new Date()));
}

export function updateTimer(
  store: LibraryStore,
  transformTimer: (timer: TimerState, now: Date) => TimerState,
): void {
  const { timer } = store.getState();
  if (timer !== null) writeRecord(store, 'timer', transformTimer(timer, new Date()));
}

export function discardTimer(store: LibraryStore): void {
  writeRecord(store, 'timer', null);
}

/** Writes the session before it clears the timer, so an interruption loses no reading time. */
export function saveTimerSession(
  store: LibraryStore,
  timer: TimerState,
  entry: SessionEntry,
): BookChange {
  const change = updateBook(store, timer.bookId, (book, context) =>
    logTimerSession(book, timer, entry, context),
  );
  clearObsoleteTimer(store);
  return change;
}

/** For a timer with nothing left to save. After a failed write, the next launch clears it again. */
export function clearObsoleteTimer(store: LibraryStore): void {
  writeRecordBestEffort(store, 'timer', null);
}

/** Restores `timer` after its session is undone, unless another has started since. */
export function restoreTimer(store: LibraryStore, timer: TimerState): void {
  if (store.getState().timer === null) writeRecord(store, 'timer', timer);
}
