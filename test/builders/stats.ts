import type { Badge } from '@/domain/badges/badge';
import type { Book } from '@/domain/books/book';
import type { Goal } from '@/domain/goals/goal';
import type { LocalDate } from '@/domain/local-date';

import { buildBook, buildReadThrough } from './book';
import { createTestId, NOW } from './change-context';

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
