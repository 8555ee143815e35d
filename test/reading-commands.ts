import fc from 'fast-check';

import type { Book } from '@/domain/books/book';
import { moveToStatus, startReading } from '@/domain/books/book-status';
import type { ChangeContext } from '@/domain/change-context';
import { addLocalDays, MS_PER_DAY, toLocalDate } from '@/domain/local-date';
import { finishBook } from '@/domain/reading/finish-book';
import { calculateProgress } from '@/domain/reading/progress';
import { updateReadThrough } from '@/domain/reading/read-throughs';
import { deleteSession, editSession, logSession } from '@/domain/reading/session-log';
import { addBook, deleteBooks, undoBookChange, updateBook } from '@/store/actions/book-actions';
import type { LibraryStore } from '@/store/library-store';

interface CommandValues {
  /** Selects a book, a session or a read-through, modulo their count. */
  index: number;
  pageCount: number;
  minutes: number | null;
  /** How many days the entry is backdated by. */
  ageInDays: number;
}

type CommandTransform = (book: Book, values: CommandValues, context: ChangeContext) => Book;

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

function getEntryDate({ ageInDays }: CommandValues, context: ChangeContext) {
  return addLocalDays(toLocalDate(context.now), -ageInDays);
}

const TRANSFORMS = {
  logSession(book, values, context) {
    const endPage = calculateProgress(book).currentPage + values.pageCount;
    const entry = { endPage, minutes: values.minutes, date: getEntryDate(values, context) };
    return logSession(book, entry, context);
  },
  editSession(book, values, context) {
    const session = pickItem(book.sessions, values.index);
    if (session === undefined) return book;
    const endPage = session.startPage + values.pageCount;
    const entry = { endPage, minutes: values.minutes, date: getEntryDate(values, context) };
    return editSession(book, session.id, entry, context);
  },
  deleteSession(book, { index }) {
    const session = pickItem(book.sessions, index);
    return session === undefined ? book : deleteSession(book, session.id);
  },
  editFinishDate(book, values, context) {
    const readThrough = pickItem(book.readThroughs, values.index);
    if (readThrough?.outcome !== 'finished') return book;
    return updateReadThrough(book, readThrough.id, { endedOn: getEntryDate(values, context) });
  },
  clearFinishDate(book, { index }) {
    const readThrough = pickItem(book.readThroughs, index);
    return readThrough ? updateReadThrough(book, readThrough.id, { endedOn: null }) : book;
  },
  finishBook: (book, _, context) => finishBook(book, context),
  rereadBook: (book, _, context) => startReading(finishBook(book, context), context),
  abandonBook: (book, _, context) => moveToStatus(startReading(book, context), 'dnf', context),
  switchFormat: (book) => ({ ...book, format: book.format === 'audio' ? 'print' : 'audio' }),
} satisfies Record<string, CommandTransform>;

type TransformName = keyof typeof TRANSFORMS;

export interface ReadingCommand extends CommandValues {
  name: TransformName | 'addBook' | 'deleteBook';
  /** How far the clock advances before the command. */
  elapsedDayCount: number;
  isUndone: boolean;
}

const TRANSFORM_NAMES = Object.keys(TRANSFORMS) as TransformName[];

export const readingCommandArbitrary = fc.record<ReadingCommand>({
  name: fc.constantFrom(...TRANSFORM_NAMES, 'addBook', 'deleteBook'),
  index: fc.nat(20),
  pageCount: fc.nat(80),
  minutes: fc.option(fc.nat(90)),
  ageInDays: fc.nat(40),
  elapsedDayCount: fc.nat(15),
  isUndone: fc.constantFrom(false, false, false, true),
});

/** Applies `command` through the store's actions. It needs Jest's fake timers. */
export function runReadingCommand(store: LibraryStore, command: ReadingCommand) {
  jest.setSystemTime(Date.now() + command.elapsedDayCount * MS_PER_DAY);
  const book = pickItem(store.getState().books, command.index);
  if (book === undefined || command.name === 'addBook') {
    addBook(store, { title: 'Salt Roads', pageCount: 320, status: 'tbr', source: 'manual' });
  } else if (command.name === 'deleteBook') {
    deleteBooks(store, [book.id]);
  } else {
    applyTransform(store, book.id, TRANSFORMS[command.name], command);
  }
}

function applyTransform(
  store: LibraryStore,
  bookId: string,
  transformBook: CommandTransform,
  command: ReadingCommand,
) {
  try {
    const change = updateBook(store, bookId, (book, context) =>
      transformBook(book, command, context),
    );
    if (command.isUndone) undoBookChange(store, change);
  } catch (error) {
    // A random entry can put pages out of order. The domain refuses it, and nothing is written.
    const isRefusal = error instanceof RangeError && error.message.includes('is below startPage');
    if (!isRefusal) throw error;
  }
}
