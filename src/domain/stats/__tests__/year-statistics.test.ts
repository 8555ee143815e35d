import { buildBook, buildSession } from '@test/builders/book';
import { TODAY } from '@test/builders/change-context';
import { buildSeries } from '@test/builders/journal';
import { buildFinishedBook, buildFinishedBooks, buildRereadBook } from '@test/builders/stats';

import type { Book } from '../../books/book';
import { buildActivity } from '../../reading/activity';
import { listSelectableYears } from '../selectable-years';
import { calculateYearStatistics } from '../year-statistics';

const SERIES = buildSeries({ id: 'tide', name: 'Tide Cycle', totalVolumes: 3 });

function calculateStatistics(books: Book[]) {
  return calculateYearStatistics(
    { books, series: [SERIES], activity: buildActivity(books) },
    '2026',
  );
}

it('compares January with December and with the previous January', () => {
  const { months } = calculateStatistics([
    ...buildFinishedBooks(1, '2026-01-15'),
    ...buildFinishedBooks(2, '2025-12-31'),
    ...buildFinishedBooks(3, '2025-01-01'),
  ]);

  expect(months[0]).toMatchObject({
    totals: { finishedCount: 1 },
    previousMonthTotals: { finishedCount: 2 },
    previousYearTotals: { finishedCount: 3 },
  });
});

describe('rankings', () => {
  it('ranks genres by finished books, ignoring case', () => {
    const books = ['Crime', 'Fantasy', 'fantasy'].map((genre) =>
      buildFinishedBook(TODAY, { genre }),
    );

    expect(calculateStatistics(books).genres.entries).toEqual([
      { name: 'Fantasy', finishedCount: 2 },
      { name: 'Crime', finishedCount: 1 },
    ]);
  });

  it('counts a book for each of its authors', () => {
    const book = buildFinishedBook(TODAY, { authors: ['N. Okoye', 'A. Lindqvist'] });

    expect(calculateStatistics([book]).authors.entries).toEqual([
      { name: 'A. Lindqvist', finishedCount: 1 },
      { name: 'N. Okoye', finishedCount: 1 },
    ]);
  });

  it('omits abandoned books and those of other years', () => {
    const books = [buildBook({ status: 'dnf' }), buildFinishedBook('2025-12-31')];

    expect(calculateStatistics(books).authors.entries).toEqual([]);
  });
});

describe('series completion', () => {
  it('counts distinct books, so five read-throughs of three volumes give 3 of 3', () => {
    const { series, totals } = calculateStatistics([
      buildRereadBook(['2026-01-05', '2026-06-05'], { seriesId: SERIES.id, seriesNumber: 1 }),
      buildRereadBook(['2026-02-05', '2026-07-05'], { seriesId: SERIES.id, seriesNumber: 2 }),
      buildFinishedBook('2026-08-05', { seriesId: SERIES.id, seriesNumber: 3 }),
    ]);

    expect(totals.finishedCount).toBe(5);
    expect(series).toEqual([{ name: 'Tide Cycle', finishedCount: 3, totalCount: 3 }]);
  });

  it('omits a series that was not read in the year', () => {
    const book = buildFinishedBook('2025-08-05', { seriesId: SERIES.id, seriesNumber: 1 });

    expect(calculateStatistics([book]).series).toEqual([]);
  });
});

it('counts the finished books that lack each kind of data', () => {
  const sessions = [buildSession({ minutes: 20 })];
  const audioSessions = [buildSession({ endPage: 0, minutes: 20 })];

  const { missingCounts } = calculateStatistics([
    buildFinishedBook(TODAY, { sessions, seriesId: SERIES.id }),
    buildFinishedBook(TODAY, { sessions: audioSessions, format: 'audio', pageCount: null }),
    buildFinishedBook(TODAY, { pageCount: null }),
  ]);

  expect(missingCounts).toEqual({ pageCount: 1, minutes: 1, pace: 2, series: 2 });
});

it('offers this year, last year and every year with reading', () => {
  const activity = buildActivity([buildFinishedBook('2009-03-01')]);

  expect(listSelectableYears(activity, TODAY)).toEqual(['2009', '2025', '2026']);
});
