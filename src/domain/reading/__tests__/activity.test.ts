import { buildBook, buildQuote, buildSession } from '@test/builders/book';
import { buildReadingBook } from '@test/builders/reading';
import { buildFinishedBook, buildRereadBook } from '@test/builders/stats';

import {
  buildActivity,
  calculatePeriodTotals,
  findFirstActiveMonth,
  updateActivity,
} from '../activity';
import { calculatePagesPerHour, countTotalPages } from '../reading-totals';

describe('periods', () => {
  it.each([
    ['2025', 10],
    ['2026', 90],
    ['2026-01', 50],
    ['2026-02', 40],
    ['2026-03', 0],
  ])('sums the calendar period %s to %i pages', (periodKey, expectedPages) => {
    const book = buildReadingBook({
      '2025-12-31': 10,
      '2026-01-01': 30,
      '2026-01-31': 60,
      '2026-02-01': 100,
    });

    const totals = calculatePeriodTotals(buildActivity([book]), periodKey);

    expect(countTotalPages(totals)).toBe(expectedPages);
  });

  it.each(['2024', '2026'])('counts a re-read book in %s', (yearKey) => {
    const activity = buildActivity([buildRereadBook(['2024-05-01', '2026-02-01'])]);

    expect(calculatePeriodTotals(activity, yearKey).finishedCount).toBe(1);
  });

  it('counts an undated finish all-time and in no period', () => {
    const activity = buildActivity([buildFinishedBook(null)]);

    expect(activity.allTime).toMatchObject({ finishedCount: 1, unloggedPages: 320 });
    expect(activity.undatedFinishCount).toBe(1);
    expect(activity.daysByMonth).toEqual({});
  });

  it('finds the first month with reading', () => {
    const books = [buildFinishedBook('2026-02-01'), buildReadingBook({ '2025-11-03': 10 })];

    expect(findFirstActiveMonth(buildActivity(books))).toBe('2025-11');
  });
});

describe('pace', () => {
  it('uses only sessions with both pages and minutes', () => {
    const sessions = [
      buildSession({ startPage: 0, endPage: 20, minutes: 30 }),
      buildSession({ startPage: 20, endPage: 200, minutes: null }),
      buildSession({ startPage: 200, endPage: 200, minutes: 90 }),
    ];

    const { allTime } = buildActivity([buildBook({ status: 'reading', sessions })]);

    expect(calculatePagesPerHour(allTime)).toBe(40);
  });

  it('is null without a timed session', () => {
    const { allTime } = buildActivity([buildReadingBook({ '2026-10-01': 10 })]);

    expect(calculatePagesPerHour(allTime)).toBeNull();
  });
});

describe('updateActivity', () => {
  it('changes no count when a quote is added to an old book', () => {
    const book = buildFinishedBook('2019-04-02', { updatedAt: '2019-04-02T12:00:00.000Z' });
    const quote = buildQuote();
    const quotedBook = { ...book, quotes: [quote], updatedAt: quote.createdAt };
    const activity = buildActivity([book]);

    expect(updateActivity(activity, [book], [quotedBook])).toEqual(activity);
  });

  it('removes the days and months that a deleted book leaves empty', () => {
    const book = buildReadingBook({ '2026-10-01': 10 });

    expect(updateActivity(buildActivity([book]), [book], [])).toEqual(buildActivity([]));
  });

  it('leaves the previous activity unchanged', () => {
    const book = buildReadingBook({ '2026-10-01': 10 });
    const activity = buildActivity([book]);

    updateActivity(activity, [book], [buildFinishedBook('2026-10-02')]);

    expect(activity).toEqual(buildActivity([book]));
  });
});
