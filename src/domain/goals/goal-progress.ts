import { getGoalEnd, getGoalPeriodKey, type Goal, listActiveGoals } from './goal';
import { countDaysBetween, type LocalDate } from '../local-date';
import { type Activity, calculatePeriodTotals } from '../reading/activity';

export interface GoalProgress {
  /** Books finished or pages logged in the goal's period. */
  amount: number;
  /** From 0 to 1. */
  fraction: number;
  isReached: boolean;
  /** Books or pages ahead of an even pace. It is negative when behind. */
  scheduleOffset: number;
  /** Includes today. */
  remainingDayCount: number;
}

export function calculateGoalProgress(
  goal: Goal,
  activity: Activity,
  today: LocalDate,
): GoalProgress {
  const totals = calculatePeriodTotals(activity, getGoalPeriodKey(goal));
  const amount = goal.type === 'books' ? totals.finishedCount : totals.loggedPages;

  const dayCount = countDaysBetween(goal.start, getGoalEnd(goal)) + 1;
  const elapsedDayCount = clampNumber(countDaysBetween(goal.start, today), 0, dayCount);
  // Today's portion of `target` is due at midnight, so any amount between these two is on schedule.
  const dueAmount = Math.floor((goal.target * elapsedDayCount) / dayCount);
  const nextDueAmount = Math.floor((goal.target * (elapsedDayCount + 1)) / dayCount);

  return {
    amount,
    fraction: Math.min(1, amount / goal.target),
    isReached: amount >= goal.target,
    scheduleOffset: amount - clampNumber(amount, dueAmount, nextDueAmount),
    remainingDayCount: dayCount - elapsedDayCount,
  };
}

/** Returns an active goal that has reached a target not yet celebrated. */
export function findUncelebratedGoal(
  goals: readonly Goal[],
  activity: Activity,
  today: LocalDate,
): Goal | undefined {
  return listActiveGoals(goals, today).find(
    (goal) =>
      goal.target > (goal.celebratedTarget ?? 0) &&
      calculateGoalProgress(goal, activity, today).isReached,
  );
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
