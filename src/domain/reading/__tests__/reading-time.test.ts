import { buildBook, buildSession } from '@test/builders/book';

import { calculateBookPace, estimateMinutesLeft } from '../reading-time';
import { createEmptyTotals } from '../reading-totals';

const LIBRARY_TOTALS = { ...createEmptyTotals(), timedPages: 30, timedMinutes: 60 };

describe('calculateBookPace', () => {
  it("uses only the book's timed sessions", () => {
    const sessions = [
      buildSession({ endPage: 50, minutes: 60 }),
      buildSession({ startPage: 50, endPage: 200 }),
    ];

    expect(calculateBookPace(buildBook({ status: 'reading', sessions }), LIBRARY_TOTALS)).toBe(50);
  });

  it("falls back to the library's pace", () => {
    expect(calculateBookPace(buildBook(), LIBRARY_TOTALS)).toBe(30);
  });

  it('returns null for an audiobook', () => {
    expect(calculateBookPace(buildBook({ format: 'audio' }), LIBRARY_TOTALS)).toBeNull();
  });
});

describe('estimateMinutesLeft after 160 pages in 100 minutes', () => {
  it.each([
    [{}, 40, 240],
    [{}, null, null],
    [{ pageCount: null }, 40, null],
    [{ estMinutes: 100 }, 40, 50],
    [{ format: 'audio', durationMinutes: 400 }, null, 300],
  ] as const)('for %j at pace %s is %s', (overrides, pagesPerHour, expectedMinutes) => {
    const sessions = [buildSession({ endPage: 160, minutes: 100 })];
    const book = buildBook({ status: 'reading', sessions, ...overrides });

    expect(estimateMinutesLeft(book, pagesPerHour)).toBe(expectedMinutes);
  });
});
