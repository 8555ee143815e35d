import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { TouchableCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function NextReadCard(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <TouchableCard
      aria-label="Next Read"
      accessibilityHint="Picks a book from your TBR"
      onPress={() => navigation.navigate('NextRead')}
      style={styles.card}
    >
      <Fox pose="head" size={46} />
      <Column isFlexible>
        <Text variant="bodyStrong">Can&apos;t decide?</Text>
        <Text variant="caption" color="textMuted">
          Let me pick your next read
        </Text>
      </Column>
      <IconTile icon="shuffle" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
