import type { Book, BookStatus } from '@/domain/books/book';
import { createBook } from '@/domain/books/create-book';
import { parseLocalDate } from '@/domain/local-date';
import type { Quote } from '@/domain/quotes/quote';
import type { ReadThrough, Session } from '@/domain/reading/session';

import { buildChangeContext, createTestId, NOW, TODAY } from './change-context';

/** The default of both `ReadThrough.id` and `Session.readThroughId`, so that the two match. */
const READ_THROUGH_ID = 'read-through-1';

export function buildReadThrough(overrides: Partial<ReadThrough> = {}): ReadThrough {
  return {
    id: READ_THROUGH_ID,
    startedOn: null,
    endedOn: null,
    outcome: 'inProgress',
    startPage: 0,
    ...overrides,
  };
}

/** The instants and `endLocalDate` follow `startLocalDate` unless they are overridden. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const date = overrides.startLocalDate ?? TODAY;
  const timestamp = parseLocalDate(date).toISOString();
  return {
    id: createTestId(),
    readThroughId: READ_THROUGH_ID,
    startPage: 0,
    endPage: 10,
    minutes: null,
    startedAt: timestamp,
    endedAt: timestamp,
    startLocalDate: date,
    endLocalDate: date,
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    id: createTestId(),
    text: 'The tide keeps its own ledger.',
    page: 141,
    createdAt: NOW.toISOString(),
    fromPhoto: false,
    ...overrides,
  };
}

const READ_THROUGHS_BY_STATUS: Record<BookStatus, ReadThrough[]> = {
  wishlist: [],
  tbr: [],
  reading: [buildReadThrough()],
  finished: [buildReadThrough({ outcome: 'finished', endedOn: TODAY })],
  dnf: [buildReadThrough({ outcome: 'dnf', endedOn: TODAY })],
};

/** Builds "Salt Roads", 320 pages, on TBR. Other statuses get a matching read-through. */
export function buildBook(overrides: Partial<Book> = {}): Book {
  const status = overrides.status ?? 'tbr';
  const book = createBook(
    {
      title: 'Salt Roads',
      authors: ['N. Okoye'],
      pageCount: 320,
      source: 'manual',
      status,
      readThroughs: overrides.readThroughs ?? READ_THROUGHS_BY_STATUS[status],
    },
    buildChangeContext(),
  );
  return { ...book, ...overrides };
}
