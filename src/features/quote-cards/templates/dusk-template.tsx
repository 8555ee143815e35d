import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { CARD_PALETTES } from '@/constants/card-colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { CANVAS_WIDTH } from '@/features/image-sharing';

import { CardSource } from './card-source';
import type { CardLayoutProps, CardTemplate } from './card-template';

const palette = CARD_PALETTES.dusk;

export const DUSK_TEMPLATE: CardTemplate = {
  id: 'dusk',
  name: 'Dusk',
  isPro: true,
  palette,
  swatchTextColor: palette.text,
  typography: {
    fontFamily: FONT_FAMILIES.semiBold,
    lineHeight: 1.38,
    isCentered: true,
    verticalAlign: 'center',
  },
  Layout: DuskLayout,
};

const STARS = [
  { cx: 38, cy: 44, r: 2.2 },
  { cx: 118, cy: 22, r: 1.4 },
  { cx: 205, cy: 38, r: 1.8 },
  { cx: 312, cy: 18, r: 1.3 },
  { cx: 398, cy: 36, r: 2.4 },
  { cx: 486, cy: 24, r: 1.5 },
  { cx: 516, cy: 92, r: 2 },
  { cx: 20, cy: 124, r: 1.4 },
];

function DuskLayout({ book, page, children }: CardLayoutProps): ReactNode {
  return (
    <>
      <View style={styles.stars}>
        <Svg width={CANVAS_WIDTH} height={130}>
          {STARS.map((star) => (
            <Circle key={star.cx} {...star} fill={palette.accent} />
          ))}
        </Svg>
      </View>
      <View style={styles.sky}>{children}</View>
      <Svg width={CANVAS_WIDTH} height={96}>
        <Circle cx={270} cy={70} r={66} fill={palette.accent} fillOpacity={0.2} />
        <Circle cx={270} cy={70} r={46} fill={palette.accent} />
        <Path d="M0 30Q90 0 200 58T390 44T540 22V96H0z" fill={palette.shape} fillOpacity={0.45} />
        <Path d="M0 72Q110 40 250 78T540 58V96H0z" fill={palette.shape} />
      </Svg>
      <CardSource
        book={book}
        page={page}
        color={palette.accent}
        align="center"
        style={styles.ground}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stars: { position: 'absolute' },
  sky: { flex: 1, paddingHorizontal: 48, paddingTop: 54, paddingBottom: 12 },
  // The overlap hides the seam that scaling leaves between the hills and the ground.
  ground: {
    marginTop: -2,
    paddingHorizontal: 48,
    paddingBottom: 30,
    backgroundColor: palette.shape,
  },
});
