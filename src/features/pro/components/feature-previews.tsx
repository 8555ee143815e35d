import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { COLORS, GRADIENTS, SHADOWS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

const BAR_HEIGHTS = [20, 34, 27, 50];

export function QuoteCardPreview(): ReactNode {
  return (
    <LinearGradient colors={GRADIENTS.purple} style={[styles.preview, styles.quoteCard]}>
      <Text variant="quote" color="onGradient" allowFontScaling={false} style={styles.quoteText}>
        I am no bird; and no net ensnares me.
      </Text>
    </LinearGradient>
  );
}

export function ChartPreview(): ReactNode {
  return (
    <View style={[styles.preview, styles.chart]}>
      <Icon name="ribbon" color="star" />
      <Row align="flex-end" justify="space-between">
        {BAR_HEIGHTS.map((height) => (
          <View key={height} style={[styles.bar, { height }]} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: 74,
    height: 94,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.chip,
    boxShadow: SHADOWS.floating,
  },
  quoteCard: { transform: [{ rotate: '-9deg' }] },
  quoteText: { fontSize: 11, lineHeight: 14 },
  chart: { backgroundColor: COLORS.light.surface, transform: [{ rotate: '9deg' }] },
  bar: { width: 11, borderRadius: RADII.thumbnail, backgroundColor: COLORS.light.primary },
});
