import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { Column, Row } from '@/components/ui/stack';
import { RADII } from '@/constants/layout';
import { RECAP_COLORS, RECAP_GRADIENTS } from '@/constants/recap-colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { getYearKey } from '@/domain/local-date';
import { formatPeriod, getPeriodUnit } from '@/domain/period';
import { listRecapFigures, type Recap } from '@/domain/stats/recap';
import { CanvasText } from '@/features/image-sharing';

import { RecapFigures } from './recap-figures';
import { RecapIllustration } from './recap-illustration';
import { RECAP_PADDING } from '../recap-layout';

export function RecapArtwork({ recap }: { recap: Recap }): ReactNode {
  const { periodKey } = recap;
  const unit = getPeriodUnit(periodKey);
  return (
    <LinearGradient
      colors={RECAP_GRADIENTS[unit]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={styles.artwork}
    >
      <View style={styles.ornament} />
      <CanvasText style={styles.overline}>My {unit} in books</CanvasText>
      <CanvasText style={styles.title}>{formatPeriod(periodKey, 'MMMM')}</CanvasText>
      <Column justify="center" isFlexible style={styles.illustration}>
        <RecapIllustration recap={recap} />
      </Column>
      <RecapFigures figures={listRecapFigures(recap)} />
      <Row gap="md" style={styles.footer}>
        <Fox pose="head" size={52} />
        <CanvasText style={styles.brand}>Foxleaf</CanvasText>
        {unit === 'month' && <CanvasText style={styles.year}>{getYearKey(periodKey)}</CanvasText>}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, padding: RECAP_PADDING, paddingBottom: 30 },
  ornament: {
    position: 'absolute',
    top: -170,
    right: -150,
    width: 420,
    height: 420,
    borderRadius: RADII.round,
    borderWidth: 64,
    borderColor: RECAP_COLORS.ornament,
  },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 17,
    lineHeight: 24,
    letterSpacing: 2.4,
    textTransform: 'uppercase',
    color: RECAP_COLORS.accent,
  },
  title: {
    fontFamily: FONT_FAMILIES.serif,
    fontSize: 68,
    lineHeight: 82,
    color: RECAP_COLORS.text,
  },
  illustration: { paddingBottom: 10 },
  footer: { marginTop: 22 },
  brand: { flex: 1, fontFamily: FONT_FAMILIES.bold, fontSize: 24, color: RECAP_COLORS.text },
  year: { fontFamily: FONT_FAMILIES.serif, fontSize: 26, color: RECAP_COLORS.text },
});
