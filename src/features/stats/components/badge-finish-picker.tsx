import type { ReactNode } from 'react';

import { BadgeMedal } from '@/components/badges/badge-medal';
import { TouchableCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Badge, BadgeFinish } from '@/domain/badges/badge';
import { ProTag, useProGate } from '@/features/pro';
import { useConfirmation } from '@/providers/confirmation-context';
import { useLibraryStore } from '@/providers/library-provider';
import { createThemedStyles } from '@/providers/theme-context';
import { setBadgeFinish } from '@/store/actions/badge-actions';
import { attemptWrite } from '@/store/attempt-write';

const FINISH_OPTIONS = [
  { finish: 'standard', label: 'Standard' },
  { finish: 'gold', label: 'Gold' },
] as const;

export function BadgeFinishPicker({ badge }: { badge: Badge }): ReactNode {
  const styles = useStyles();
  const store = useLibraryStore();
  const requestConfirmation = useConfirmation();
  const { canCreatePro, requirePro } = useProGate();

  function selectFinish(finish: BadgeFinish): void {
    if (finish === badge.finish) return;
    const saveFinish = (): boolean => attemptWrite(() => setBadgeFinish(store, badge.code, finish));
    if (finish === 'gold') {
      requirePro('goldBadges', saveFinish);
    } else if (canCreatePro) {
      saveFinish();
    } else {
      requestConfirmation({
        title: 'Give up the gold finish?',
        message: "You'll need Pro to choose it again.",
        confirmLabel: 'Use standard',
        onConfirm: saveFinish,
      });
    }
  }

  return (
    <Section title="Finish">
      <Row role="radiogroup" aria-label="Finish" gap="md" align="stretch">
        {FINISH_OPTIONS.map(({ finish, label }) => (
          <TouchableCard
            key={finish}
            role="radio"
            aria-label={label}
            aria-checked={finish === badge.finish}
            haptic="selection"
            onPress={() => selectFinish(finish)}
            style={[styles.option, finish === badge.finish && styles.selectedOption]}
          >
            <BadgeMedal code={badge.code} finish={finish} size={64} />
            <Text variant="label">{label}</Text>
            {finish === 'gold' && <ProTag style={styles.proTag} />}
          </TouchableCard>
        ))}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  proTag: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
