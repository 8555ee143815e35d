import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Fox } from '@/components/fox/fox';
import { CARD_PALETTES } from '@/constants/card-colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { CANVAS_WIDTH } from '@/features/image-sharing';

import { CardSource } from './card-source';
import type { CardLayoutProps, CardTemplate } from './card-template';

const palette = CARD_PALETTES.tide;

export const TIDE_TEMPLATE: CardTemplate = {
  id: 'tide',
  name: 'Tide',
  isPro: false,
  palette,
  swatchTextColor: palette.accent,
  typography: {
    fontFamily: FONT_FAMILIES.serifItalic,
    lineHeight: 1.32,
    isCentered: false,
    verticalAlign: 'flex-start',
  },
  Layout: TideLayout,
};

const WAVE_OFFSETS = [24, 78, 132];
const QUOTATION_MARK_PATH = 'M22 0C8 4 0 14 0 26a12 12 0 1 0 9-11.6C11 9 16 5 23 3z';

function TideLayout({ book, page, children }: CardLayoutProps): ReactNode {
  return (
    <View style={styles.card}>
      <View style={styles.waves}>
        <Svg width={CANVAS_WIDTH} height={170}>
          {WAVE_OFFSETS.map((offset) => (
            <Path
              key={offset}
              d={`M${-offset} ${offset}q75-44 150 0t150 0t150 0t150 0t150 0V170H0z`}
              fill={palette.shape}
              fillOpacity={0.05}
            />
          ))}
        </Svg>
      </View>
      <Svg width={56} height={40}>
        <Path d={QUOTATION_MARK_PATH} fill={palette.accent} />
        <Path d={QUOTATION_MARK_PATH} fill={palette.accent} transform="translate(30 0)" />
      </Svg>
      {children}
      <View style={styles.footer}>
        <CardSource book={book} page={page} color={palette.text} style={styles.source} />
        <Fox pose="head" size={58} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 22, paddingHorizontal: 46, paddingTop: 52, paddingBottom: 42 },
  waves: { position: 'absolute', left: 0, bottom: 0 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  source: { flex: 1 },
});
