import { type BookFields, createEnteredReadThroughs } from './book-fields';
import type { Book } from '../books/book';
import type { ChangeContext } from '../change-context';
import { getLatestReadThrough, setReadThroughs } from '../reading/read-throughs';
import type { ReadThrough } from '../reading/session';
import type { Series } from '../series/series';

/** False when `book` holds no more than the form could have entered: a status and a finish date. */
export function hasReadingHistory(book: Book): boolean {
  if (book.sessions.length > 0 || book.readThroughs.length > 1) return true;
  const readThrough = getLatestReadThrough(book);
  if (readThrough === undefined) return false;
  if (readThrough.startPage > 0) return true;
  const hasEnded = readThrough.outcome !== 'inProgress';
  return hasEnded && (readThrough.startedOn !== null || readThrough.outcome !== book.status);
}

export function findHighestLoggedPage(book: Book): number {
  const endPages = book.sessions.map((session) => session.endPage);
  const startPages = book.readThroughs.map((readThrough) => readThrough.startPage);
  return Math.max(0, ...endPages, ...startPages);
}

export function getBookFields(book: Book, allSeries: readonly Series[]): BookFields {
  return {
    title: book.title,
    authors: book.authors,
    isbn13: book.isbn13,
    pageCount: book.pageCount,
    genre: book.genre,
    seriesName: allSeries.find((series) => series.id === book.seriesId)?.name ?? null,
    seriesNumber: book.seriesNumber,
    coverUri: book.coverUri,
    status: book.status,
    shelfIds: book.shelfIds,
    finishedOn: book.finishedAt,
    format: book.format,
    durationMinutes: book.durationMinutes,
    estMinutes: book.estMinutes,
    // The value applies once the book leaves the wishlist, which makes it owned.
    owned: book.owned || book.status === 'wishlist',
  };
}

/** A book with reading history keeps its status and dates, whatever `fields` holds. */
export function editBook(
  book: Book,
  fields: Omit<BookFields, 'seriesName'> & Pick<Book, 'seriesId'>,
  context: ChangeContext,
): Book {
  const { status, finishedOn, owned, ...details } = fields;
  const correctedBook = correctStatus(book, { status, finishedOn }, context);
  return { ...correctedBook, ...details, owned: owned && correctedBook.status !== 'wishlist' };
}

/** Sets any status, outside the legal moves. A book with reading history is left unchanged. */
export function correctStatus(
  book: Book,
  entry: Pick<BookFields, 'status' | 'finishedOn'>,
  context: ChangeContext,
): Book {
  const hasNewFinishDate = entry.status === 'finished' && entry.finishedOn !== book.finishedAt;
  const isChanged = entry.status !== book.status || hasNewFinishDate;
  if (!isChanged || hasReadingHistory(book)) return book;
  const readThroughs = createEnteredReadThroughs(entry, context).map((readThrough) =>
    copyStartDate(book, readThrough),
  );
  return setReadThroughs({ ...book, status: entry.status }, readThroughs);
}

/** Copies `startedOn` from the open read-through of `book`, unless it is after `endedOn`. */
function copyStartDate(book: Book, readThrough: ReadThrough): ReadThrough {
  const { outcome, startedOn = null } = getLatestReadThrough(book) ?? {};
  if (outcome !== 'inProgress' || startedOn === null) return readThrough;
  const startsAfterEnd = readThrough.endedOn !== null && startedOn > readThrough.endedOn;
  return startsAfterEnd ? readThrough : { ...readThrough, startedOn };
}
