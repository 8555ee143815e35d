import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { MetricRow } from '@/components/ui/metric-row';
import { Notice } from '@/components/ui/notice';
import { getGoalPeriodKey, type Goal } from '@/domain/goals/goal';
import {
  describeRequiredPace,
  describeSchedule,
  formatGoalProgress,
} from '@/domain/goals/goal-labels';
import { calculateGoalProgress } from '@/domain/goals/goal-progress';
import type { LocalDate } from '@/domain/local-date';
import { formatPeriod } from '@/domain/period';
import { formatNumber } from '@/domain/text/format-number';
import { useLibrary } from '@/providers/library-provider';

import { GoalSummary } from './goal-summary';

interface ActiveGoalCardProps {
  goal: Goal;
  today: LocalDate;
  action?: ReactNode;
}

export function ActiveGoalCard({ goal, today, action }: ActiveGoalCardProps): ReactNode {
  const activity = useLibrary((state) => state.activity);
  const progress = calculateGoalProgress(goal, activity, today);
  const { amount, isReached, remainingDayCount, scheduleOffset } = progress;
  return (
    <Card>
      <GoalSummary
        progress={progress}
        title={formatGoalProgress(goal, progress)}
        description={`in ${formatPeriod(getGoalPeriodKey(goal))}`}
        trailing={action}
      />
      <Divider />
      <MetricRow
        metrics={[
          { value: formatNumber(amount), label: goal.type === 'books' ? 'finished' : 'logged' },
          { value: formatNumber(Math.max(0, goal.target - amount)), label: 'to go' },
          {
            value: formatNumber(remainingDayCount),
            label: remainingDayCount === 1 ? 'day left' : 'days left',
          },
        ]}
      />
      <Notice
        icon={isReached ? 'sparkles' : 'footsteps'}
        tone={scheduleOffset < 0 ? 'accent' : 'primary'}
        title={describeSchedule(goal, progress)}
        message={describeRequiredPace(goal, progress)}
      />
    </Card>
  );
}
