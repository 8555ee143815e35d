import type { Book, BookStatus } from './book';
import type { ChangeContext } from '../change-context';
import { toLocalDate } from '../local-date';
import { getLatestReadThrough, setReadThroughs, updateReadThrough } from '../reading/read-throughs';
import type { ReadThrough } from '../reading/session';

const NEXT_STATUSES: Record<BookStatus, readonly BookStatus[]> = {
  wishlist: ['tbr', 'reading', 'finished'],
  tbr: ['reading'],
  reading: ['finished', 'dnf', 'tbr'],
  finished: ['tbr'],
  dnf: ['tbr'],
};

export function getNextStatuses(status: BookStatus): readonly BookStatus[] {
  return NEXT_STATUSES[status];
}

/** Makes one legal status move, and starts or ends the read-through that it implies. */
export function moveToStatus(book: Book, status: BookStatus, context: ChangeContext): Book {
  if (!NEXT_STATUSES[book.status].includes(status)) {
    throw new RangeError(`status cannot move from ${book.status} to ${status}`);
  }
  const movedBook = { ...book, status, owned: book.owned || book.status === 'wishlist' };
  const readThrough = getLatestReadThrough(book);
  if (readThrough?.outcome !== 'inProgress') {
    const newReadThroughs = createReadThroughsForStatus(status, context);
    return setReadThroughs(movedBook, [...book.readThroughs, ...newReadThroughs]);
  }
  if (status === 'finished' || status === 'dnf') {
    const endedOn = toLocalDate(context.now);
    return updateReadThrough(movedBook, readThrough.id, { outcome: status, endedOn });
  }
  // The read-through stays open while the book is on TBR, so the reader keeps the position.
  return movedBook;
}

/** Chains legal moves to `reading`. A finished or abandoned book gets a new read-through. */
export function startReading(book: Book, context: ChangeContext): Book {
  if (book.status === 'reading') return book;
  const hasEnded = book.status === 'finished' || book.status === 'dnf';
  return moveToStatus(hasEnded ? moveToStatus(book, 'tbr', context) : book, 'reading', context);
}

/** Like `startReading`, but an abandoned read-through continues from its last position. */
export function resumeReading(book: Book, context: ChangeContext): Book {
  const readThrough = getLatestReadThrough(book);
  if (readThrough?.outcome !== 'dnf') return startReading(book, context);
  const reopened = updateReadThrough(book, readThrough.id, {
    outcome: 'inProgress',
    endedOn: null,
  });
  return startReading(reopened, context);
}

/** True for an abandoned book that was moved to TBR and has not been started since. */
export function isResumePending(book: Book): boolean {
  return book.status === 'tbr' && getLatestReadThrough(book)?.outcome === 'dnf';
}

/** True for a finished book that was moved to TBR and has not been started since. */
export function isRereadPending(book: Book): boolean {
  return book.status === 'tbr' && getLatestReadThrough(book)?.outcome === 'finished';
}

/** Chains legal moves to `finished`. A re-read that was never started adds no read-through. */
export function moveToFinished(book: Book, context: ChangeContext): Book {
  if (book.status === 'finished') return book;
  if (isRereadPending(book)) return { ...book, status: 'finished' };
  const finishedBook = moveToStatus(resumeReading(book, context), 'finished', context);
  const previousIds = new Set(book.readThroughs.map(({ id }) => id));
  const addedReadThrough = finishedBook.readThroughs.find(({ id }) => !previousIds.has(id));
  // The start date of a book that was never marked as being read is unknown.
  return addedReadThrough === undefined
    ? finishedBook
    : updateReadThrough(finishedBook, addedReadThrough.id, { startedOn: null });
}

/** Returns the read-through, dated today, that a book without an open one needs in `status`. */
export function createReadThroughsForStatus(
  status: BookStatus,
  context: ChangeContext,
): ReadThrough[] {
  if (status === 'wishlist' || status === 'tbr') return [];
  const id = context.createId();
  const today = toLocalDate(context.now);
  return status === 'reading'
    ? [{ id, startedOn: today, endedOn: null, outcome: 'inProgress', startPage: 0 }]
    : [{ id, startedOn: null, endedOn: today, outcome: status, startPage: 0 }];
}
