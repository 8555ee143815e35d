import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { CARD_PALETTES } from '@/constants/card-colors';
import { FONT_FAMILIES } from '@/constants/typography';

import { CardSource } from './card-source';
import type { CardLayoutProps, CardTemplate } from './card-template';

const palette = CARD_PALETTES.poster;

export const POSTER_TEMPLATE: CardTemplate = {
  id: 'poster',
  name: 'Poster',
  isPro: true,
  palette,
  swatchTextColor: palette.text,
  typography: {
    fontFamily: FONT_FAMILIES.bold,
    lineHeight: 1.22,
    isCentered: false,
    verticalAlign: 'flex-start',
    isUpperCase: true,
  },
  Layout: PosterLayout,
};

function PosterLayout({ book, page, children }: CardLayoutProps): ReactNode {
  return (
    <>
      <View style={styles.disc} />
      <View style={styles.quote}>{children}</View>
      <CardSource book={book} page={page} color={palette.accent} style={styles.band} />
      <View style={styles.fox}>
        <Fox pose="reading" size={160} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    right: -130,
    bottom: -70,
    width: 440,
    height: 440,
    borderRadius: 220,
    opacity: 0.3,
    backgroundColor: palette.accent,
  },
  quote: { flex: 1, paddingHorizontal: 40, paddingTop: 44, paddingBottom: 56 },
  band: { paddingLeft: 40, paddingRight: 190, paddingVertical: 26, backgroundColor: palette.shape },
  fox: { position: 'absolute', right: 22, bottom: 10 },
});
