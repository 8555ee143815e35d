import { type ReactNode, useEffect } from 'react';

import { Fox } from '@/components/fox/fox';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Goal } from '@/domain/goals/goal';
import { formatGoalTarget } from '@/domain/goals/goal-labels';
import { playHaptic } from '@/lib/haptics';
import { useLibraryStore } from '@/providers/library-provider';
import { markGoalCelebrated } from '@/store/actions/goal-actions';

export function GoalCelebration({ goal }: { goal: Goal }): ReactNode {
  const store = useLibraryStore();
  useEffect(() => playHaptic('success'), []);

  function closeCelebration(): void {
    markGoalCelebrated(store, goal.id);
  }

  const hero = (
    <Column align="center">
      <Fox pose="celebrating" size={160} />
    </Column>
  );
  return (
    <Sheet title="Goal reached" header={hero} onClose={closeCelebration}>
      <Column gap="xs">
        <Text role="heading" variant="headline" align="center">
          You reached your goal!
        </Text>
        <Text color="textMuted" align="center">
          {formatGoalTarget(goal)}. Everything from here is a bonus.
        </Text>
      </Column>
      <Button label="Keep reading" onPress={closeCelebration} />
    </Sheet>
  );
}
