import type { BadgeCode } from '@/constants/badges';

export type StatsRoutes = {
  Badge: { code: BadgeCode };
  /** Edits `goalId`. Without it, creates a goal, which ends `replacedGoalId` when saved. */
  GoalEditor: { goalId?: string; replacedGoalId?: string } | undefined;
  Goals: undefined;
  Recap: undefined;
};
