import { z } from 'zod';

import type { ChangeContext } from '../change-context';
import { type LocalDate, localDateSchema, toLocalDate } from '../local-date';
import { getPeriodEnd, getPeriodKey, getPeriodStart, type PeriodKey } from '../period';
import { compareText } from '../text/compare-text';

const FREE_GOAL_LIMIT = 1;
const PRO_GOAL_LIMIT = 2;

export const goalSchema = z.object({
  id: z.string(),
  type: z.enum(['books', 'pages']),
  target: z.int().positive(),
  period: z.enum(['year', 'month']),
  /** The first day of the calendar year or month. */
  start: localDateSchema,
  /** False once another goal has replaced it. A goal also ends with its period. */
  active: z.boolean(),
  /** The `target` at the latest celebration, so that only a higher one is celebrated again. */
  celebratedTarget: z.int().positive().optional(),
});
export type Goal = z.infer<typeof goalSchema>;

export type GoalFields = Pick<Goal, 'type' | 'target' | 'period'>;

export function getGoalPeriodKey(goal: Goal): PeriodKey {
  return getPeriodKey(goal.start, goal.period);
}

function isGoalActive(goal: Goal, today: LocalDate): boolean {
  return goal.active && getGoalPeriodKey(goal) >= getPeriodKey(today, goal.period);
}

export function listActiveGoals(goals: readonly Goal[], today: LocalDate): Goal[] {
  return goals.filter((goal) => isGoalActive(goal, today));
}

export function canAddGoal(activeGoals: readonly Goal[], canCreatePro: boolean): boolean {
  return activeGoals.length < (canCreatePro ? PRO_GOAL_LIMIT : FREE_GOAL_LIMIT);
}

/** Replacing one of two goals creates a second goal, which needs Pro. */
export function canReplaceGoal(activeGoals: readonly Goal[], canCreatePro: boolean): boolean {
  return canCreatePro || activeGoals.length <= FREE_GOAL_LIMIT;
}

/** Returns the ended and replaced goals, with the latest period first. */
export function listPastGoals(goals: readonly Goal[], today: LocalDate): Goal[] {
  return goals
    .filter((goal) => !isGoalActive(goal, today))
    .sort((first, second) => compareText(getGoalEnd(second), getGoalEnd(first)));
}

export function getGoalEnd(goal: Goal): LocalDate {
  return getPeriodEnd(getGoalPeriodKey(goal));
}

/** Returns a goal for the year or month that contains `today`. */
export function createGoal(id: string, fields: GoalFields, today: LocalDate): Goal {
  return { id, ...fields, start: getPeriodStart(getPeriodKey(today, fields.period)), active: true };
}

/** Appends a new goal. The goal with `replacedGoalId` ends, and stays among the past goals. */
export function appendGoal(
  goals: readonly Goal[],
  fields: GoalFields,
  context: ChangeContext,
  replacedGoalId?: string,
): Goal[] {
  const today = toLocalDate(context.now);
  const otherGoals = goals.map((goal) =>
    goal.id === replacedGoalId ? { ...goal, active: false } : goal,
  );
  if (listActiveGoals(otherGoals, today).length >= PRO_GOAL_LIMIT) {
    throw new RangeError(`goals already has ${PRO_GOAL_LIMIT} active entries`);
  }
  return [...otherGoals, createGoal(context.createId(), fields, today)];
}

/** A different type or period measures something else, so it resets `celebratedTarget`. */
export function applyGoalFields(goal: Goal, fields: GoalFields, today: LocalDate): Goal {
  const hasSameMeasure = fields.type === goal.type && fields.period === goal.period;
  return hasSameMeasure ? { ...goal, ...fields } : createGoal(goal.id, fields, today);
}
