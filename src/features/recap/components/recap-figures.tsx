import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { RADII } from '@/constants/layout';
import { RECAP_COLORS } from '@/constants/recap-colors';
import { FONT_FAMILIES } from '@/constants/typography';
import type { RecapFigure } from '@/domain/stats/recap';
import { CanvasText } from '@/features/image-sharing';

const MAX_LARGE_VALUE_LENGTH = 8;

export function RecapFigures({ figures }: { figures: readonly RecapFigure[] }): ReactNode {
  const hasOddCount = figures.length % 2 === 1;
  return (
    <Row gap="md" isWrapping>
      {figures.map(({ value, label }, index) => (
        <View key={label} style={[styles.tile, hasOddCount && index === 0 && styles.wideTile]}>
          <CanvasText
            numberOfLines={1}
            style={[styles.value, value.length > MAX_LARGE_VALUE_LENGTH && styles.longValue]}
          >
            {value}
          </CanvasText>
          <CanvasText style={styles.label}>{label}</CanvasText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    width: '40%',
    paddingHorizontal: 22,
    paddingVertical: 13,
    borderRadius: RADII.card,
    backgroundColor: RECAP_COLORS.panel,
  },
  wideTile: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 12,
    paddingVertical: 20,
  },
  value: { fontFamily: FONT_FAMILIES.bold, fontSize: 36, lineHeight: 46, color: RECAP_COLORS.text },
  longValue: { fontSize: 21 },
  label: { fontSize: 19, lineHeight: 26, color: RECAP_COLORS.text },
});
