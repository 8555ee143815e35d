import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { getGoalPeriodKey, type Goal } from '@/domain/goals/goal';
import { describeGoalOutcome, formatGoalProgress } from '@/domain/goals/goal-labels';
import { calculateGoalProgress } from '@/domain/goals/goal-progress';
import type { LocalDate } from '@/domain/local-date';
import { formatPeriod } from '@/domain/period';
import { useLibrary } from '@/providers/library-provider';

import { GoalSummary } from './goal-summary';
import { useDeleteGoal } from '../hooks/use-delete-goal';

export function PastGoalCard({ goal, today }: { goal: Goal; today: LocalDate }): ReactNode {
  const activity = useLibrary((state) => state.activity);
  const requestDeletion = useDeleteGoal();
  const progress = calculateGoalProgress(goal, activity, today);
  const periodName = formatPeriod(getGoalPeriodKey(goal));
  return (
    <Card>
      <GoalSummary
        progress={progress}
        title={formatGoalProgress(goal, progress)}
        description={`${periodName} · ${describeGoalOutcome(goal, progress)}`}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Delete goal: ${goal.type} in ${periodName}`}
            onPress={() => requestDeletion(goal.id)}
          />
        }
      />
    </Card>
  );
}
