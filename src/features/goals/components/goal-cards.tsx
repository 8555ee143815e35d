import type { ReactNode } from 'react';

import { TouchableCard } from '@/components/ui/card';
import { Chevron } from '@/components/ui/chevron';
import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { type Goal, listActiveGoals } from '@/domain/goals/goal';
import { describeSchedule, formatGoalProgress } from '@/domain/goals/goal-labels';
import { calculateGoalProgress, findUncelebratedGoal } from '@/domain/goals/goal-progress';
import type { LocalDate } from '@/domain/local-date';
import type { Activity } from '@/domain/reading/activity';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { GoalCelebration } from './goal-celebration';
import { GoalSummary } from './goal-summary';

interface GoalCardsProps {
  goals: readonly Goal[];
  activity: Activity;
  today: LocalDate;
}

/** A card for each active goal, or an invitation to set one. It also celebrates a reached goal. */
export function GoalCards({ goals, activity, today }: GoalCardsProps): ReactNode {
  const navigation = useRootNavigation();
  const activeGoals = listActiveGoals(goals, today);
  const uncelebratedGoal = findUncelebratedGoal(goals, activity, today);

  if (activeGoals.length === 0) {
    const hasPastGoals = goals.length > 0;
    return (
      <ListCard>
        <TouchableRow
          icon="flag"
          title="Set a reading goal"
          description={hasPastGoals ? 'Your last one has ended' : 'Books or pages, at your pace'}
          onPress={() => navigation.navigate(hasPastGoals ? 'Goals' : 'GoalEditor')}
        />
      </ListCard>
    );
  }

  return (
    <>
      {activeGoals.map((goal) => {
        const progress = calculateGoalProgress(goal, activity, today);
        const title = `${formatGoalProgress(goal, progress)} this ${goal.period}`;
        const description = describeSchedule(goal, progress);
        return (
          <TouchableCard
            key={goal.id}
            aria-label={`Goal: ${title}, ${description}`}
            onPress={() => navigation.navigate('Goals')}
          >
            <GoalSummary
              progress={progress}
              title={title}
              description={description}
              trailing={<Chevron />}
            />
          </TouchableCard>
        );
      })}
      {uncelebratedGoal && <GoalCelebration key={uncelebratedGoal.id} goal={uncelebratedGoal} />}
    </>
  );
}
