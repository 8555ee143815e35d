import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { GRADIENTS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

import { ChartPreview, QuoteCardPreview } from './feature-previews';

export function PaywallHero({ isUnlocked }: { isUnlocked: boolean }): ReactNode {
  return (
    <LinearGradient colors={GRADIENTS.teal} start={[0, 0]} end={[1, 1]} style={styles.hero}>
      <Row aria-hidden gap="xs">
        <QuoteCardPreview />
        <Fox pose="celebrating" size={124} />
        <ChartPreview />
      </Row>
      <Text role="heading" variant="headline" color="onGradient" align="center">
        {isUnlocked ? 'Pro is yours' : 'Pay once, keep it'}
      </Text>
      <Text variant="caption" color="onGradient" align="center">
        {isUnlocked ? 'Everything below is unlocked. Thank you!' : 'One purchase. No subscription.'}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.gutter,
    borderRadius: RADII.card,
  },
});
