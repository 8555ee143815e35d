import { z } from 'zod';

import { type Goal, goalSchema } from './goal';

const MAX_TARGET = 999_999;
const TARGET_MESSAGE = 'Enter a whole number from 1 to 999,999.';

export const SUGGESTED_TARGETS: Record<Goal['type'], Record<Goal['period'], number[]>> = {
  books: { year: [12, 24, 36, 52], month: [1, 2, 4, 8] },
  pages: { year: [3000, 6000, 12_000, 20_000], month: [300, 600, 1000, 1500] },
};

export const goalFormSchema = goalSchema.pick({ type: true, period: true }).extend({
  target: z
    .string()
    .trim()
    .regex(/^\d+$/, TARGET_MESSAGE)
    .transform(Number)
    .refine((target) => target >= 1 && target <= MAX_TARGET, TARGET_MESSAGE),
});
export type GoalFormValues = z.input<typeof goalFormSchema>;

export function createGoalFormValues(goal: Goal | undefined): GoalFormValues {
  if (goal === undefined) return { type: 'books', period: 'year', target: '' };
  return { type: goal.type, period: goal.period, target: String(goal.target) };
}
