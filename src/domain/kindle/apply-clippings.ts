import type { Clipping } from './parse-clippings';
import type { BookClippings } from './plan-kindle-import';
import type { Book, Note } from '../books/book';
import { createReadThroughsForStatus } from '../books/book-status';
import { createBook } from '../books/create-book';
import type { ChangeContext } from '../change-context';
import { parseLocalDate, toLocalDate } from '../local-date';

export type NewKindleBookStatus = 'tbr' | 'finished';

/** Returns the library book, or a new e-book in `status`, with the clippings added. */
export function applyClippings(
  addition: BookClippings,
  status: NewKindleBookStatus,
  context: ChangeContext,
): Book {
  const book = addition.libraryBook ?? createKindleBook(addition, status, context);
  const quotes = addition.quotes.map((clipping) => ({
    ...createCommonFields(clipping, context),
    text: clipping.text,
    fromPhoto: false,
  }));
  const notes = addition.notes.map((clipping) => ({
    ...createCommonFields(clipping, context),
    body: clipping.text,
  }));
  return {
    ...book,
    quotes: book.quotes.concat(quotes),
    notes: book.notes.concat(notes),
    updatedAt: context.now.toISOString(),
  };
}

function createKindleBook(
  { kindleBook }: BookClippings,
  status: NewKindleBookStatus,
  context: ChangeContext,
): Book {
  // The file does not say when a book was finished.
  const readThroughs = createReadThroughsForStatus(status, context).map((readThrough) => ({
    ...readThrough,
    endedOn: null,
  }));
  return createBook(
    { ...kindleBook, status, readThroughs, format: 'ebook', source: 'import' },
    context,
  );
}

function createCommonFields(
  { page, addedOn }: Clipping,
  { now, createId }: ChangeContext,
): Omit<Note, 'body'> {
  const createdAt = addedOn !== null && addedOn < toLocalDate(now) ? parseLocalDate(addedOn) : now;
  return { id: createId(), page, createdAt: createdAt.toISOString() };
}
