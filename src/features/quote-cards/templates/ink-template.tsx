import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { CARD_PALETTES } from '@/constants/card-colors';
import { FONT_FAMILIES } from '@/constants/typography';

import { CardSource } from './card-source';
import type { CardLayoutProps, CardTemplate } from './card-template';

const palette = CARD_PALETTES.ink;

export const INK_TEMPLATE: CardTemplate = {
  id: 'ink',
  name: 'Ink',
  isPro: false,
  palette,
  swatchTextColor: palette.text,
  typography: {
    fontFamily: FONT_FAMILIES.bold,
    lineHeight: 1.3,
    isCentered: false,
    verticalAlign: 'flex-end',
  },
  Layout: InkLayout,
};

function InkLayout({ book, page, children }: CardLayoutProps): ReactNode {
  return (
    <View style={styles.card}>
      <CardSource book={book} page={page} color={palette.accent} style={styles.source} />
      {children}
      <View style={styles.footer}>
        <View style={styles.accentRule} />
        <View style={styles.rule} />
        <Fox pose="head" size={44} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 20, paddingHorizontal: 44, paddingTop: 46, paddingBottom: 32 },
  source: { paddingLeft: 18, borderLeftWidth: 4, borderColor: palette.accent },
  footer: { flexDirection: 'row', alignItems: 'center' },
  accentRule: { width: 84, height: 8, backgroundColor: palette.accent },
  rule: { flex: 1, height: 2, marginRight: 18, backgroundColor: palette.shape },
});
