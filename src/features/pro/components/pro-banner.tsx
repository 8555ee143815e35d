import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GRADIENTS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import type { ProState } from '@/domain/pro/entitlement';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { useProGate } from '../hooks/use-pro-gate';

const DESCRIPTIONS: Record<ProState, string> = {
  free: 'Pay once. No subscription.',
  active: 'Unlocked. Thank you!',
  gracePeriod: "We couldn't confirm your purchase",
  expired: 'Restore your purchase to unlock it',
};

export function ProBanner(): ReactNode {
  const navigation = useRootNavigation();
  const description = DESCRIPTIONS[useProGate().proState];
  return (
    <Touchable
      aria-label="Foxleaf Pro"
      accessibilityHint={description}
      onPress={() => navigation.navigate('Paywall')}
    >
      <LinearGradient colors={GRADIENTS.teal} start={[0, 0]} end={[1, 1]} style={styles.banner}>
        <Fox pose="celebrating" size={76} />
        <Column isFlexible>
          <Text variant="heading" color="onGradient">
            Foxleaf Pro
          </Text>
          <Text variant="caption" color="onGradient">
            {description}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="onGradient" />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
});
