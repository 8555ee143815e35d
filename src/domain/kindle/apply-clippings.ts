import type { Clipping } from './parse-clippings';
import type { BookClippings } from './plan-kindle-import';
import type { Book, Note } from '../books/book';
import { createReadThroughsForStatus } from '../books/book-status';
import { createBook } from '../books/create-book';
import type { ChangeContext } from '../change-context';
import { parseLocalDate, toLocalDate } from '../local-date';
import { hashText } from '../text/hash-text';

/** The fields of a new book that the file does not contain. */
export interface KindleBookChoices {
  status: 'tbr' | 'finished';
  owned: boolean;
}

/** Returns the library book, or a new e-book that has `choices`, with the clippings added. */
export function applyClippings(
  addition: BookClippings,
  choices: KindleBookChoices,
  context: ChangeContext,
): Book {
  const book = addition.libraryBook ?? createKindleBook(addition, choices, context);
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
  { status, owned }: KindleBookChoices,
  context: ChangeContext,
): Book {
  // The file does not say when a book was finished.
  const readThroughs = createReadThroughsForStatus(status, context).map((readThrough) => ({
    ...readThrough,
    endedOn: null,
  }));
  return createBook(
    { ...kindleBook, status, owned, readThroughs, format: 'ebook', source: 'import' },
    context,
  );
}

function createCommonFields(
  { text, page, addedOn }: Clipping,
  { now, createId }: ChangeContext,
): Omit<Note, 'body'> {
  const createdAt = addedOn !== null && addedOn < toLocalDate(now) ? parseLocalDate(addedOn) : now;
  return { id: createId(), page, createdAt: createdAt.toISOString(), sourceHash: hashText(text) };
}
