import { buildChangeContext, TODAY } from '@test/builders/change-context';
import { buildGoal, buildMonthlyPageGoal } from '@test/builders/stats';

import { appendGoal, applyGoalFields, listActiveGoals, listPastGoals } from '../goal';
import { goalFormSchema } from '../goal-form';

const FIELDS = { type: 'books', target: 3, period: 'month' } as const;

describe('appendGoal', () => {
  it.each([
    ['year', '2026-01-01'],
    ['month', '2026-10-01'],
  ] as const)('starts a goal for the %s on %s', (period, expectedStart) => {
    const [goal] = appendGoal([], { ...FIELDS, period }, buildChangeContext());

    expect(goal?.start).toBe(expectedStart);
  });

  it('rejects a third active goal', () => {
    const goals = [buildGoal(), buildMonthlyPageGoal()];

    expect(() => appendGoal(goals, FIELDS, buildChangeContext())).toThrow(RangeError);
  });

  it('moves the replaced goal to the past goals', () => {
    const goals = [buildGoal({ id: 'replaced' }), buildMonthlyPageGoal()];

    const nextGoals = appendGoal(goals, FIELDS, buildChangeContext(), 'replaced');

    expect(listPastGoals(nextGoals, TODAY)).toMatchObject([{ id: 'replaced' }]);
  });
});

it.each([
  ['2026-10-31', 1],
  ['2026-11-01', 0],
])('on %s counts %i active goals for October', (today, expectedCount) => {
  expect(listActiveGoals([buildMonthlyPageGoal()], today)).toHaveLength(expectedCount);
});

it('lists past goals from the latest period', () => {
  const goals = [
    buildMonthlyPageGoal({ id: 'june-2025', start: '2025-06-01' }),
    buildMonthlyPageGoal({ id: 'march-2026', start: '2026-03-01' }),
    buildGoal({ id: '2025', start: '2025-01-01' }),
  ];

  const goalIds = listPastGoals(goals, TODAY).map(({ id }) => id);

  expect(goalIds).toEqual(['march-2026', '2025', 'june-2025']);
});

it('moves the start when an edit changes the period', () => {
  expect(applyGoalFields(buildGoal(), FIELDS, TODAY).start).toBe('2026-10-01');
});

it.each(['', '0', '-3', '2.5', 'ten', '1000000'])('rejects the target "%s"', (target) => {
  const { error } = goalFormSchema.safeParse({ ...FIELDS, target });

  expect(error?.issues[0]?.message).toBe('Enter a whole number from 1 to 999,999.');
});
