import { appendGoal, applyGoalFields, type Goal, type GoalFields } from '@/domain/goals/goal';
import { toLocalDate } from '@/domain/local-date';

import type { LibraryStore } from '../library-store';
import { writeRecordBestEffort, writeRecord } from '../library-writes';

export function addGoal(store: LibraryStore, fields: GoalFields, replacedGoalId?: string): void {
  const context = store.createChangeContext();
  writeRecord(store, 'goals', appendGoal(store.getState().goals, fields, context, replacedGoalId));
}

export function updateGoal(store: LibraryStore, goalId: string, fields: GoalFields): void {
  const today = toLocalDate(store.createChangeContext().now);
  const goals = mapGoal(store, goalId, (goal) => applyGoalFields(goal, fields, today));
  writeRecord(store, 'goals', goals);
}

export function deleteGoal(store: LibraryStore, goalId: string): void {
  const remainingGoals = store.getState().goals.filter((goal) => goal.id !== goalId);
  writeRecord(store, 'goals', remainingGoals);
}

/** Never throws, so the celebration also closes on a full disk. */
export function markGoalCelebrated(store: LibraryStore, goalId: string): void {
  const goals = mapGoal(store, goalId, (goal) => ({ ...goal, celebratedTarget: goal.target }));
  writeRecordBestEffort(store, 'goals', goals);
}

function mapGoal(store: LibraryStore, goalId: string, transformGoal: (goal: Goal) => Goal): Goal[] {
  return store.getState().goals.map((goal) => (goal.id === goalId ? transformGoal(goal) : goal));
}
