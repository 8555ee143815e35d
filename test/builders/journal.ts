import type { Book, Loan, Note } from '@/domain/books/book';
import type { Series } from '@/domain/series/series';

import { buildBook } from './book';
import { createTestId, NOW } from './change-context';

const SERIES_ID = 'series-1';

export function buildNote(overrides: Partial<Note> = {}): Note {
  return {
    id: createTestId(),
    body: 'Watch the blue ledger.',
    page: 88,
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

export function buildLoan(overrides: Partial<Loan> = {}): Loan {
  return {
    id: createTestId(),
    borrower: 'Mum',
    lentAt: '2026-10-05',
    returnedAt: null,
    ...overrides,
  };
}

/** Builds "Earthsea Cycle", whose six volumes the sample catalogue has. */
export function buildSeries(overrides: Partial<Series> = {}): Series {
  return {
    id: SERIES_ID,
    name: 'Earthsea Cycle',
    totalVolumes: null,
    followed: false,
    ...overrides,
  };
}

/** Builds a book, titled by its number, in the series of `buildSeries`. */
export function buildVolume(seriesNumber: number | null, overrides: Partial<Book> = {}): Book {
  return buildBook({
    title: `Volume ${seriesNumber}`,
    authors: ['Ursula K. Le Guin'],
    seriesId: SERIES_ID,
    seriesNumber,
    ...overrides,
  });
}
