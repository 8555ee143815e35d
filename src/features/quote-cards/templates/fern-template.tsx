import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Fox } from '@/components/fox/fox';
import { CARD_PALETTES } from '@/constants/card-colors';
import { FONT_FAMILIES } from '@/constants/typography';

import { CardSource } from './card-source';
import type { CardLayoutProps, CardTemplate } from './card-template';

const palette = CARD_PALETTES.fern;

export const FERN_TEMPLATE: CardTemplate = {
  id: 'fern',
  name: 'Fern',
  isPro: true,
  palette,
  swatchTextColor: palette.shape,
  typography: {
    fontFamily: FONT_FAMILIES.serifItalic,
    lineHeight: 1.34,
    isCentered: true,
    verticalAlign: 'center',
  },
  Layout: FernLayout,
};

const LEAF_COUNT = 11;
const LEAF_PAIR_PATH = 'M0 0q20-30 58-26q-16 32-58 26q-42 6-58-26q38-4 58 26z';
const FROND_ANGLES = [6, 44, 84];

function FernLayout({ book, page, children }: CardLayoutProps): ReactNode {
  return (
    <>
      <View style={styles.bottomFronds}>
        <Fronds />
      </View>
      <View style={styles.topFronds}>
        <Fronds />
      </View>
      <View style={styles.panel}>
        <View style={styles.logo}>
          <Fox pose="head" size={44} />
        </View>
        {children}
        <CardSource book={book} page={page} color={palette.text} align="center" />
      </View>
    </>
  );
}

/** Three fronds that grow from the bottom left corner. */
function Fronds(): ReactNode {
  return (
    <Svg width={340} height={340}>
      {FROND_ANGLES.map((angle) => (
        <G
          key={angle}
          fill={palette.accent}
          fillOpacity={0.5}
          transform={`translate(0 340) rotate(${angle})`}
        >
          {Array.from({ length: LEAF_COUNT }, (_, index) => (
            <Path
              key={index}
              d={LEAF_PAIR_PATH}
              transform={`translate(0 ${-70 - index * 25}) scale(${1 - index / (LEAF_COUNT + 1)})`}
            />
          ))}
          <Path d="M-2 0L0-330L2 0z" />
        </G>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  bottomFronds: { position: 'absolute', left: 0, bottom: 0 },
  topFronds: { position: 'absolute', right: 0, top: 0, transform: [{ rotate: '180deg' }] },
  panel: {
    flex: 1,
    gap: 14,
    marginHorizontal: 56,
    marginVertical: 46,
    paddingHorizontal: 34,
    paddingVertical: 26,
    borderRadius: 20,
    borderTopLeftRadius: 150,
    borderTopRightRadius: 150,
    backgroundColor: palette.shape,
  },
  logo: { alignItems: 'center' },
});
