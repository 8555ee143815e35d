import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { CARD_PALETTES } from '@/constants/card-colors';
import { FONT_FAMILIES } from '@/constants/typography';

import { CardSource } from './card-source';
import type { CardLayoutProps, CardTemplate } from './card-template';

const palette = CARD_PALETTES.paper;

export const PAPER_TEMPLATE: CardTemplate = {
  id: 'paper',
  name: 'Paper',
  isPro: false,
  palette,
  swatchTextColor: palette.text,
  typography: {
    fontFamily: FONT_FAMILIES.serif,
    lineHeight: 1.34,
    isCentered: true,
    verticalAlign: 'center',
  },
  Layout: PaperLayout,
};

function PaperLayout({ book, page, children }: CardLayoutProps): ReactNode {
  return (
    <View style={styles.outerFrame}>
      <View style={styles.innerFrame}>
        <View style={styles.ornament}>
          <View style={styles.rule} />
          <Fox pose="head" size={44} />
          <View style={styles.rule} />
        </View>
        {children}
        <View style={styles.diamond} />
        <CardSource book={book} page={page} color={palette.accent} align="center" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerFrame: { flex: 1, margin: 20, padding: 6, borderWidth: 2.5, borderColor: palette.shape },
  innerFrame: {
    flex: 1,
    gap: 14,
    paddingHorizontal: 36,
    paddingVertical: 26,
    borderWidth: 1,
    borderColor: palette.shape,
  },
  ornament: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 14 },
  rule: { width: 64, height: 1.5, backgroundColor: palette.shape },
  diamond: {
    width: 9,
    height: 9,
    alignSelf: 'center',
    backgroundColor: palette.shape,
    transform: [{ rotate: '45deg' }],
  },
});
