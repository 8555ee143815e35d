import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Gradient } from '@/constants/colors';
import { BORDER_WIDTH, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { formatNumber } from '@/domain/text/format-number';

interface CountTileProps {
  label: string;
  count: number;
  icon: IconName;
  /** Shown only for a count above zero, so that "0 failed" does not look like an alert. */
  gradient: Gradient;
}

export function CountTile({ label, count, icon, gradient }: CountTileProps): ReactNode {
  const isFilled = count > 0;
  const color = isFilled ? 'onGradient' : 'textMuted';
  return (
    <Card
      accessible
      role="group"
      aria-label={`${formatNumber(count)} ${label}`}
      style={[styles.tile, isFilled && styles.filled]}
    >
      {isFilled && <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />}
      <Icon name={icon} color={color} />
      <View>
        <Text variant="headline" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {formatNumber(count)}
        </Text>
        <Text variant="label" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: SPACING.sm, padding: SPACING.md, overflow: 'hidden' },
  filled: { borderWidth: 0, padding: SPACING.md + BORDER_WIDTH },
});
