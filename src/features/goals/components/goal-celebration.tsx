import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Goal } from '@/domain/goals/goal';
import { formatGoalTarget } from '@/domain/goals/goal-labels';
import { CelebrationHero } from '@/features/progress';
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
    <CelebrationHero>
      <ProgressRing fraction={1} size={136} strokeWidth={14}>
        <Icon name="trophy" size={62} color="star" />
      </ProgressRing>
    </CelebrationHero>
  );
  return (
    <Sheet title="Goal reached" header={hero} onClose={closeCelebration}>
      <Column gap="xs">
        <Text role="heading" variant="headline" align="center">
          You reached your goal!
        </Text>
        <Text color="textMuted" align="center">
          {formatGoalTarget(goal)}. The rest is a bonus.
        </Text>
      </Column>
      <Button label="Keep reading" onPress={closeCelebration} />
    </Sheet>
  );
}
