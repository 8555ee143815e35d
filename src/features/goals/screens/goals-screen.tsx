import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { canAddGoal, listActiveGoals, listPastGoals } from '@/domain/goals/goal';
import { useProGate } from '@/features/pro';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';
import { useLibrary } from '@/providers/library-provider';

import { GoalLimitSheet } from '../components/goal-limit-sheet';
import { GoalList } from '../components/goal-list';

export function GoalsScreen(): ReactNode {
  const navigation = useRootNavigation();
  const today = useToday();
  const goals = useLibrary((state) => state.goals);
  const { canCreatePro } = useProGate();
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  const activeGoals = listActiveGoals(goals, today);

  function requestNewGoal(): void {
    if (canAddGoal(activeGoals, canCreatePro)) navigation.navigate('GoalEditor');
    else setIsLimitSheetOpen(true);
  }

  return (
    <Screen>
      <ScreenHeader title="Goals" />
      <GoalList activeGoals={activeGoals} pastGoals={listPastGoals(goals, today)} today={today} />
      <ScreenFooter>
        <Button label="New goal" icon="add" onPress={requestNewGoal} />
      </ScreenFooter>
      {isLimitSheetOpen && (
        <GoalLimitSheet activeGoals={activeGoals} onClose={() => setIsLimitSheetOpen(false)} />
      )}
    </Screen>
  );
}
