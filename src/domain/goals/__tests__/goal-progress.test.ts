import { TODAY } from '@test/builders/change-context';
import { buildReadingBook } from '@test/builders/reading';
import {
  buildFinishedBook,
  buildFinishedBooks,
  buildGoal,
  buildMonthlyPageGoal,
  buildRereadBook,
} from '@test/builders/stats';

import { buildActivity } from '../../reading/activity';
import { describeRequiredPace, describeSchedule } from '../goal-labels';
import { calculateGoalProgress, findUncelebratedGoal } from '../goal-progress';

describe('amount', () => {
  it('counts each read-through finished in the period', () => {
    const book = buildRereadBook([null, '2025-12-31', '2026-01-01', '2026-06-01']);

    expect(calculateGoalProgress(buildGoal(), buildActivity([book]), TODAY).amount).toBe(2);
  });

  it('counts only logged pages toward a page goal', () => {
    const activity = buildActivity([buildReadingBook({ [TODAY]: 45 }), buildFinishedBook(TODAY)]);

    expect(calculateGoalProgress(buildMonthlyPageGoal(), activity, TODAY).amount).toBe(45);
  });
});

describe('schedule', () => {
  it.each([
    [100, '60 pages behind schedule'],
    [159, '1 page behind schedule'],
    [160, 'Right on schedule'],
    [180, 'Right on schedule'],
    [181, '1 page ahead of schedule'],
    [620, 'Goal reached'],
  ])('describes %i pages on day 9 of 20 a day as "%s"', (endPage, expectedText) => {
    const goal = buildMonthlyPageGoal();
    const activity = buildActivity([buildReadingBook({ [TODAY]: endPage }, { pageCount: 900 })]);

    const progress = calculateGoalProgress(goal, activity, TODAY);

    expect(describeSchedule(goal, progress)).toBe(expectedText);
  });

  it('is not behind on the first day', () => {
    const progress = calculateGoalProgress(buildMonthlyPageGoal(), buildActivity([]), '2026-10-01');

    expect(progress.scheduleOffset).toBe(0);
  });

  it.each([
    ['Aim for 1 book every 7 days.', buildGoal(), TODAY],
    ['Aim for 27 pages a day.', buildMonthlyPageGoal(), TODAY],
    ['Aim for 620 pages a day.', buildMonthlyPageGoal(), '2026-10-31'],
  ])('states the required pace "%s"', (expectedText, goal, today) => {
    const progress = calculateGoalProgress(goal, buildActivity([]), today);

    expect(describeRequiredPace(goal, progress)).toBe(expectedText);
  });
});

describe('celebration after three books', () => {
  const activity = buildActivity(buildFinishedBooks(3));

  it.each([
    ['a reached target', { target: 3 }],
    ['a raised target that is reached again', { target: 3, celebratedTarget: 2 }],
  ])('is due for %s', (_, fields) => {
    const goal = buildGoal(fields);

    expect(findUncelebratedGoal([goal], activity, TODAY)).toBe(goal);
  });

  it.each([
    ['an unreached target', { target: 4 }],
    ['a celebrated target', { target: 3, celebratedTarget: 3 }],
    ['a lowered target', { target: 2, celebratedTarget: 3 }],
    ['a replaced goal', { target: 3, active: false }],
  ])('is not due for %s', (_, fields) => {
    expect(findUncelebratedGoal([buildGoal(fields)], activity, TODAY)).toBeUndefined();
  });
});
