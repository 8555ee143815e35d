import { TODAY } from '@test/builders/change-context';
import {
  buildBadge,
  buildBookWithStreak,
  buildFinishedBook,
  buildFinishedBooks,
} from '@test/builders/stats';

import { buildActivity } from '../../reading/activity';
import { measureCurrentProgress } from '../badge-progress';
import { findNewBadgeCodes } from '../find-new-badge-codes';

const buildStreakBooks = (dayCount: number) => [buildBookWithStreak(dayCount)];
const buildPageBooks = (pageCount: number) => [buildFinishedBook(TODAY, { pageCount })];

describe.each([
  ['firstBook', 1, buildFinishedBooks],
  ['books10', 10, buildFinishedBooks],
  ['books50', 50, buildFinishedBooks],
  ['books100', 100, buildFinishedBooks],
  ['streak7', 7, buildStreakBooks],
  ['streak30', 30, buildStreakBooks],
  ['pages1000', 1000, buildPageBooks],
] as const)('%s', (code, target, buildBooks) => {
  it(`is earned at ${target}`, () => {
    const activity = buildActivity(buildBooks(target));

    expect(findNewBadgeCodes([], activity, [TODAY])).toContain(code);
  });

  it(`is not earned at ${target - 1}`, () => {
    const activity = buildActivity(buildBooks(target - 1));

    expect(findNewBadgeCodes([], activity, [TODAY])).not.toContain(code);
  });
});

it('awards a badge only once', () => {
  const activity = buildActivity(buildFinishedBooks(2));

  expect(findNewBadgeCodes([buildBadge({ code: 'firstBook' })], activity, [])).toEqual([]);
});

it('shows no progress toward a streak badge after the streak breaks', () => {
  const activity = buildActivity(buildStreakBooks(5));

  expect(measureCurrentProgress('streak7', activity, '2026-10-11')).toBe(0);
});
