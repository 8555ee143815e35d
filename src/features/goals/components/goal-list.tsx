import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { VirtualList } from '@/components/ui/virtual-list';
import type { Goal } from '@/domain/goals/goal';
import { formatGoalTarget } from '@/domain/goals/goal-labels';
import type { LocalDate } from '@/domain/local-date';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { ActiveGoalCard } from './active-goal-card';
import { PastGoalCard } from './past-goal-card';

interface GoalListProps {
  activeGoals: readonly Goal[];
  pastGoals: readonly Goal[];
  today: LocalDate;
}

export function GoalList({ activeGoals, pastGoals, today }: GoalListProps): ReactNode {
  const navigation = useRootNavigation();
  const hasPastGoals = pastGoals.length > 0;
  const emptyState = activeGoals.length === 0 && (
    <EmptyState
      pose="reading"
      isCompact={hasPastGoals}
      title="Something to aim for"
      message="Choose a number of books or pages for this month or this year."
    />
  );
  if (emptyState && !hasPastGoals) return <ScrollContent>{emptyState}</ScrollContent>;

  return (
    <VirtualList
      items={pastGoals}
      getKey={(goal) => goal.id}
      renderItem={(goal) => <PastGoalCard goal={goal} today={today} />}
      header={
        <>
          {emptyState}
          {activeGoals.map((goal) => (
            <ActiveGoalCard
              key={goal.id}
              goal={goal}
              today={today}
              action={
                <IconButton
                  icon="create-outline"
                  label={`Edit goal: ${formatGoalTarget(goal)}`}
                  onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
                />
              }
            />
          ))}
          {hasPastGoals && <Section title="Past goals" />}
        </>
      }
    />
  );
}
