import { buildBook, buildSession } from '@test/builders/book';
import { TODAY } from '@test/builders/change-context';
import { buildReadingBook } from '@test/builders/reading';

import { buildActivity, updateActivity } from '../activity';
import { listCurrentBooks } from '../current-books';
import { listHistoryDays, listRecentActiveDates } from '../history';

const book = buildReadingBook({ '2026-08-30': 10, '2026-09-02': 20, '2026-10-01': 30 });

it('lists the latest active dates across months', () => {
  expect(listRecentActiveDates(buildActivity([book]), 2)).toEqual(['2026-10-01', '2026-09-02']);
});

it('lists no date whose sessions were deleted', () => {
  expect(listRecentActiveDates(updateActivity(buildActivity([book]), [book], []), 2)).toEqual([]);
});

it('returns only the entries of the requested dates', () => {
  expect(listHistoryDays([book], ['2026-09-03', '2026-09-02'])).toMatchObject([
    { date: '2026-09-02', entries: [{ session: { endPage: 20 } }] },
  ]);
});

it('orders a day by finish, then latest session', () => {
  const sessions = [buildSession({ endPage: 10 }), buildSession({ startPage: 10, endPage: 320 })];

  const [day] = listHistoryDays([buildBook({ status: 'finished', sessions })], [TODAY]);

  expect(day?.entries.map(({ session }) => session)).toEqual([null, sessions[1], sessions[0]]);
});

it('includes a finish that has no sessions', () => {
  expect(listHistoryDays([buildBook({ status: 'finished' })], [TODAY])).toHaveLength(1);
});

it('lists current books from the most recently read', () => {
  const latestBook = buildReadingBook({ '2026-10-02': 5 });

  expect(listCurrentBooks([book, buildBook(), latestBook])).toEqual([latestBook, book]);
});
