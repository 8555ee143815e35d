import { buildBook, buildReadThrough, buildSession } from '@test/builders/book';
import { TODAY } from '@test/builders/change-context';
import { buildFinishedBook } from '@test/builders/stats';

import { calculateDailyTotals } from '../daily-totals';

it("counts a session's pages and minutes on the day it began", () => {
  const dates = { startLocalDate: '2026-09-30', endLocalDate: '2026-10-01' };
  const sessions = [buildSession({ ...dates, endPage: 40, minutes: 50 })];

  const totalsByDate = calculateDailyTotals([buildBook({ status: 'reading', sessions })]);

  expect(totalsByDate.get('2026-09-30')).toMatchObject({ loggedPages: 40, minutes: 50 });
  expect(totalsByDate.get('2026-10-01')).toMatchObject({ loggedPages: 0, minutes: 0 });
});

it('ignores a session without a page or a minute', () => {
  const sessions = [buildSession({ endPage: 0, minutes: 0 })];

  expect(calculateDailyTotals([buildBook({ status: 'reading', sessions })]).size).toBe(0);
});

it('counts the unlogged part of a finished read-through on its finish date', () => {
  const sessions = [buildSession({ startLocalDate: '2026-09-20', endPage: 120 })];

  const totalsByDate = calculateDailyTotals([buildFinishedBook(TODAY, { sessions })]);

  expect(totalsByDate.get('2026-09-20')).toMatchObject({ loggedPages: 120, unloggedPages: 0 });
  expect(totalsByDate.get(TODAY)).toMatchObject({ loggedPages: 0, unloggedPages: 200 });
});

it('credits no pages before the startPage of a read-through', () => {
  const readThroughs = [buildReadThrough({ outcome: 'finished', endedOn: TODAY, startPage: 100 })];

  const totalsByDate = calculateDailyTotals([buildBook({ status: 'finished', readThroughs })]);

  expect(totalsByDate.get(TODAY)?.unloggedPages).toBe(220);
});

it('counts a finished book without a pageCount as a book and no pages', () => {
  const totalsByDate = calculateDailyTotals([buildFinishedBook(TODAY, { pageCount: null })]);

  expect(totalsByDate.get(TODAY)).toMatchObject({ finishedCount: 1, unloggedPages: 0 });
});

it('counts only the logged pages of an abandoned book', () => {
  const book = buildBook({ status: 'dnf', sessions: [buildSession({ endPage: 30 })] });

  const totals = calculateDailyTotals([book]).get(TODAY);

  expect(totals).toMatchObject({ finishedCount: 0, loggedPages: 30, unloggedPages: 0 });
});

it('counts an audiobook toward books, minutes and streaks, and never pages or pace', () => {
  const sessions = [buildSession({ endPage: 0, minutes: 45 })];

  const totalsByDate = calculateDailyTotals([
    buildFinishedBook(TODAY, { format: 'audio', sessions }),
  ]);

  expect(totalsByDate.get(TODAY)).toEqual({
    finishedCount: 1,
    minutes: 45,
    streakSessionCount: 1,
    loggedPages: 0,
    unloggedPages: 0,
    timedPages: 0,
    timedMinutes: 0,
  });
});

it('keeps the pages and streak day of a session logged before the format became audio', () => {
  const sessions = [buildSession({ endPage: 50 })];
  const book = buildBook({ status: 'reading', format: 'audio', sessions });

  const totals = calculateDailyTotals([book]).get(TODAY);

  expect(totals).toMatchObject({ loggedPages: 50, streakSessionCount: 1 });
});
