import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { ProTag, useProGate } from '@/features/pro';
import { useRootNavigation } from '@/hooks/use-root-navigation';

const LABEL = 'Show on the lock screen';

/** The upgrade prompt for the live activity, which a reader with Pro gets automatically. */
export function LiveActivityPrompt(): ReactNode {
  const navigation = useRootNavigation();
  const { canViewPro } = useProGate();
  if (canViewPro) return null;

  return (
    <Touchable
      aria-label={LABEL}
      onPress={() => navigation.navigate('Paywall', { feature: 'liveActivity' })}
      style={styles.prompt}
    >
      <Text variant="caption" color="textMuted">
        {LABEL}
      </Text>
      <ProTag />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prompt: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
