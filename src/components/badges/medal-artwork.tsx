import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';

import { MEDAL_HIGHLIGHT_COLOR, type MedalPalette } from '@/constants/medal-colors';
import { FONT_FAMILIES } from '@/constants/typography';

const RIM_PATH = 'M50 5 82 23.5v37L50 79 18 60.5v-37z';
const FACE_PATH = 'M50 10.5 77.3 26.25v31.5L50 73.5 22.7 57.75v-31.5z';
const REFLECTION_PATH = 'M50 9 72 21.7 21.2 52V25.4z';
const RIBBON_PATH = 'M31 60 50 68 38 99 31.5 90 20 92z';
const RIBBON_STRIPE_PATH = 'M38.5 63.2 42.5 64.8 33 92 31.5 90 29 90.4z';
const RIBBON_TRANSFORMS = ['translate(0 0)', 'translate(100 0) scale(-1 1)'];
const SPARKLE_PATH = 'M0-7Q1-1 7 0 1 1 0 7-1 1-7 0-1-1 0-7z';
const SPARKLE_TRANSFORMS = [
  'translate(88 11)',
  'translate(7 36) scale(0.7)',
  'translate(93 68) scale(0.55)',
];

interface MedalArtworkProps {
  palette: MedalPalette;
  ribbonPalette: MedalPalette;
  inscription: string;
  hasSparkles: boolean;
  size: number;
}

/** A hexagonal medal on a ribbon. The centre of its face is at 42% of the height. */
export function MedalArtwork({
  palette,
  ribbonPalette,
  inscription,
  hasSparkles,
  size,
}: MedalArtworkProps): ReactNode {
  const rimId = useId();
  const faceId = useId();
  const plateWidth = 17 + inscription.length * 5;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={rimId} x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset="0" stopColor={palette.light} />
          <Stop offset="0.5" stopColor={palette.base} />
          <Stop offset="1" stopColor={palette.dark} />
        </LinearGradient>
        <LinearGradient id={faceId} x1="0.3" y1="0.1" x2="0.9" y2="1.3">
          <Stop offset="0" stopColor={palette.base} />
          <Stop offset="1" stopColor={palette.dark} />
        </LinearGradient>
      </Defs>
      {RIBBON_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d={RIBBON_PATH} fill={ribbonPalette.base} />
          <Path d={RIBBON_PATH} fill={ribbonPalette.dark} opacity={0.6} />
          <Path d={RIBBON_STRIPE_PATH} fill={palette.base} />
        </G>
      ))}
      <G strokeLinejoin="round">
        <Path d={RIM_PATH} fill={`url(#${rimId})`} stroke={`url(#${rimId})`} strokeWidth={8} />
        <Path d={FACE_PATH} fill={`url(#${faceId})`} stroke={palette.light} strokeWidth={1.5} />
      </G>
      <Path d={REFLECTION_PATH} fill={MEDAL_HIGHLIGHT_COLOR} opacity={0.14} />
      <Circle cx={50} cy={42} r={21} fill="none" stroke={palette.emblem} strokeOpacity={0.45} />
      <Rect
        x={50 - plateWidth / 2}
        y={63}
        width={plateWidth}
        height={17}
        rx={8.5}
        fill={ribbonPalette.dark}
        stroke={palette.light}
        strokeWidth={1.5}
      />
      <Text
        x={50}
        y={75.6}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.bold}
        fontSize={11.5}
        fill={MEDAL_HIGHLIGHT_COLOR}
      >
        {inscription}
      </Text>
      {hasSparkles &&
        SPARKLE_TRANSFORMS.map((transform) => (
          <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={palette.base} />
        ))}
    </Svg>
  );
}
