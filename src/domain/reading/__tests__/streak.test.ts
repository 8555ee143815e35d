import { buildBook, buildSession } from '@test/builders/book';
import { TODAY } from '@test/builders/change-context';
import { buildBookReadOn, buildFinishedBook } from '@test/builders/stats';

import { buildActivity } from '../activity';
import {
  calculateCurrentStreak,
  calculateLongestStreak,
  calculateStreakContaining,
} from '../streak';

describe('the current streak on 9 October', () => {
  it.each([
    ['includes today', ['2026-10-07', '2026-10-08', '2026-10-09'], 3],
    ['lasts until today ends', ['2026-10-07', '2026-10-08'], 2],
    ['breaks after a day without reading', ['2026-10-06', '2026-10-07'], 0],
    ['restarts after a gap', ['2026-10-07', '2026-10-09'], 1],
    ['counts a day with two sessions once', ['2026-10-09', '2026-10-09'], 1],
  ])('%s', (_, dates, expectedStreak) => {
    const activity = buildActivity([buildBookReadOn(dates)]);

    expect(calculateCurrentStreak(activity, '2026-10-09')).toBe(expectedStreak);
  });

  it.each([
    ['one page', { endPage: 1, minutes: null }, 1],
    ['one minute', { endPage: 0, minutes: 1 }, 1],
    ['no page or minute', { endPage: 0, minutes: 0 }, 0],
  ])('measures a session of %s', (_, fields, expectedStreak) => {
    const book = buildBook({ status: 'reading', sessions: [buildSession(fields)] });

    expect(calculateCurrentStreak(buildActivity([book]), TODAY)).toBe(expectedStreak);
  });

  it('counts both days of a session that crosses midnight', () => {
    const session = buildSession({ startLocalDate: '2026-10-08', endLocalDate: '2026-10-09' });
    const book = buildBook({ status: 'reading', sessions: [session] });

    expect(calculateCurrentStreak(buildActivity([book]), '2026-10-09')).toBe(2);
  });

  it('ignores a finish without a session', () => {
    expect(calculateCurrentStreak(buildActivity([buildFinishedBook(TODAY)]), TODAY)).toBe(0);
  });
});

describe('earlier streaks', () => {
  const activity = buildActivity([
    buildBookReadOn(['2025-12-30', '2025-12-31', '2026-01-01', '2026-01-03', '2026-01-04']),
  ]);

  it('finds the longest across the end of a year', () => {
    expect(calculateLongestStreak(activity)).toBe(3);
  });

  it.each([
    ['2025-12-31', 3],
    ['2026-01-02', 0],
    ['2026-01-03', 2],
  ])('measures the streak that contains %s as %i', (date, expectedStreak) => {
    expect(calculateStreakContaining(activity, date)).toBe(expectedStreak);
  });
});
