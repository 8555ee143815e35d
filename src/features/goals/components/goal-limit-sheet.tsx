import type { ReactNode } from 'react';

import { FoxHeading } from '@/components/fox/fox-heading';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { PRO_FEATURES } from '@/constants/pro-features';
import { canReplaceGoal, type Goal } from '@/domain/goals/goal';
import { formatGoalTarget } from '@/domain/goals/goal-labels';
import type { ProState } from '@/domain/pro/entitlement';
import { useProGate } from '@/features/pro';
import { useRootNavigation } from '@/hooks/use-root-navigation';

const UPGRADE_MESSAGE = 'A second goal is part of Foxleaf Pro.';
const MESSAGES: Record<ProState, string> = {
  free: UPGRADE_MESSAGE,
  expired: UPGRADE_MESSAGE,
  gracePeriod: "We couldn't confirm your purchase, so extra goals are paused.",
  active: "That's the most you can have. Replace one to make room.",
};

interface GoalLimitSheetProps {
  activeGoals: readonly Goal[];
  onClose: () => void;
}

/** Blocks a goal beyond the limit. It offers Pro, a replacement, or both. */
export function GoalLimitSheet({ activeGoals, onClose }: GoalLimitSheetProps): ReactNode {
  const navigation = useRootNavigation();
  const { proState, canCreatePro } = useProGate();
  const { title } = PRO_FEATURES.secondGoal;

  function openPaywall(): void {
    onClose();
    navigation.navigate('Paywall', { feature: 'secondGoal' });
  }

  function replaceGoal(replacedGoalId: string): void {
    onClose();
    navigation.navigate('GoalEditor', { replacedGoalId });
  }

  return (
    <Sheet
      title={title}
      header={<FoxHeading pose="reading" title={title} message={MESSAGES[proState]} />}
      onClose={onClose}
    >
      {canReplaceGoal(activeGoals, canCreatePro) && (
        <ListCard>
          {activeGoals.map((goal) => (
            <TouchableRow
              key={goal.id}
              icon="swap-horizontal"
              title={`Replace ${formatGoalTarget(goal)}`}
              description="It moves to your past goals"
              onPress={() => replaceGoal(goal.id)}
            />
          ))}
        </ListCard>
      )}
      {!canCreatePro && (
        <Button
          label={proState === 'gracePeriod' ? 'Check my purchase' : 'Unlock with Pro'}
          icon="lock-open"
          onPress={openPaywall}
        />
      )}
      <Button label="Not now" variant="text" isCompact onPress={onClose} />
    </Sheet>
  );
}
