import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { GRADIENTS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

export function AccountCard({ email }: { email: string }): ReactNode {
  return (
    <LinearGradient colors={GRADIENTS.teal} style={styles.card}>
      <Fox pose="head" size={60} />
      <Column isFlexible>
        <Text variant="overline" color="onGradient">
          Signed in as
        </Text>
        <Text variant="bodyStrong" color="onGradient">
          {email}
        </Text>
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
});
