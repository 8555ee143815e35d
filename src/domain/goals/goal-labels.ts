import type { Goal } from './goal';
import type { GoalProgress } from './goal-progress';
import { formatCount, formatNumber } from '../text/format-number';

function formatGoalAmount(goal: Goal, amount: number): string {
  return formatCount(amount, goal.type === 'books' ? 'book' : 'page');
}

/** Gives `30 books this year`. */
export function formatGoalTarget(goal: Goal): string {
  return `${formatGoalAmount(goal, goal.target)} this ${goal.period}`;
}

/** Gives `24 of 30 books`. */
export function formatGoalProgress(goal: Goal, { amount }: GoalProgress): string {
  return `${formatNumber(amount)} of ${formatGoalAmount(goal, goal.target)}`;
}

export function describeSchedule(goal: Goal, { isReached, scheduleOffset }: GoalProgress): string {
  if (isReached) return 'Goal reached';
  if (scheduleOffset === 0) return 'Right on schedule';
  const direction = scheduleOffset > 0 ? 'ahead of' : 'behind';
  return `${formatGoalAmount(goal, Math.abs(scheduleOffset))} ${direction} schedule`;
}

/** States the pace that reaches the target by the end of the period. */
export function describeRequiredPace(goal: Goal, progress: GoalProgress): string {
  if (progress.isReached) return 'Raise the target if you fancy more.';
  const remainingAmount = goal.target - progress.amount;
  const daysPerUnit = Math.floor(progress.remainingDayCount / remainingAmount);
  if (daysPerUnit > 1) {
    return `Aim for ${formatGoalAmount(goal, 1)} every ${daysPerUnit} days.`;
  }
  const dailyAmount = Math.ceil(remainingAmount / progress.remainingDayCount);
  return `Aim for ${formatGoalAmount(goal, dailyAmount)} a day.`;
}

/** For a past goal. */
export function describeGoalOutcome(goal: Goal, { isReached }: GoalProgress): string {
  if (isReached) return 'Reached';
  return goal.active ? 'Ended' : 'Replaced';
}
