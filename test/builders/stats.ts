import type { Badge } from '@/domain/badges/badge';
import type { Book } from '@/domain/books/book';
import type { Goal } from '@/domain/goals/goal';
import { addLocalDays, type LocalDate } from '@/domain/local-date';

import { buildBook, buildReadThrough, buildSession } from './book';
import { createTestId, NOW, TODAY } from './change-context';

/** Builds a goal of 12 books in 2026. */
export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    id: createTestId(),
    type: 'books',
    target: 12,
    period: 'year',
    start: '2026-01-01',
    active: true,
    ...overrides,
  };
}

/** Builds a goal of 620 pages in October 2026, which is 20 a day. */
export function buildMonthlyPageGoal(overrides: Partial<Goal> = {}): Goal {
  return buildGoal({
    type: 'pages',
    target: 620,
    period: 'month',
    start: '2026-10-01',
    ...overrides,
  });
}

export function buildBadge(overrides: Partial<Badge> = {}): Badge {
  return { code: 'firstBook', earnedAt: NOW.toISOString(), finish: 'standard', ...overrides };
}

export function buildFinishedBook(endedOn: LocalDate | null, overrides: Partial<Book> = {}) {
  return buildRereadBook([endedOn], overrides);
}

/** Builds a book with one finished read-through per date. */
export function buildRereadBook(finishDates: (LocalDate | null)[], overrides: Partial<Book> = {}) {
  const readThroughs = finishDates.map((endedOn, index) =>
    buildReadThrough({ id: `read-through-${index + 1}`, outcome: 'finished', endedOn }),
  );
  return buildBook({ status: 'finished', readThroughs, ...overrides });
}

export function buildFinishedBooks(bookCount: number, endedOn: LocalDate = TODAY) {
  return Array.from({ length: bookCount }, (_, index) =>
    buildFinishedBook(endedOn, { title: `Volume ${index + 1}` }),
  );
}

/** Builds a book in Reading with a session of 10 pages on each of `dates`. */
export function buildBookReadOn(dates: readonly LocalDate[]) {
  const sessions = dates.map((startLocalDate, index) =>
    buildSession({ startLocalDate, startPage: index * 10, endPage: (index + 1) * 10 }),
  );
  return buildBook({ status: 'reading', sessions });
}

/** Builds a book that was read on each of `dayCount` days, up to and including today. */
export function buildBookWithStreak(dayCount: number) {
  return buildBookReadOn(
    Array.from({ length: dayCount }, (_, index) => addLocalDays(TODAY, index + 1 - dayCount)),
  );
}
