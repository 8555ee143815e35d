import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { COVER_SPINE_COLORS } from '@/constants/cover-colors';
import type { CoverMotif } from '@/domain/books/cover-design';

// Drawn on a canvas of 100 by 150 units. The shapes inherit their fill and stroke colour.
const MOTIF_SHAPES: Record<CoverMotif, ReactNode> = {
  waves: [112, 123, 134].map((y) => (
    <Path key={y} d={`M0 ${y}q12.5-9 25 0t25 0t25 0t25 0V150H0z`} fillOpacity={0.17} />
  )),
  arcs: [42, 29, 16].map((radius) => (
    <Circle key={radius} cx={53} cy={150} r={radius} fillOpacity={0.19} />
  )),
  frame: (
    <>
      <Rect
        x={13}
        y={8}
        width={79}
        height={134}
        rx={2}
        fill="none"
        strokeWidth={1}
        strokeOpacity={0.55}
      />
      <Path d="M52.5 116l7 9l-7 9l-7-9z" fillOpacity={0.6} />
    </>
  ),
  peaks: (
    <>
      <Path d="M0 150l34-42l34 42z" fillOpacity={0.24} />
      <Path d="M30 150l38-35l32 30v5z" fillOpacity={0.36} />
    </>
  ),
  dots: (
    <Path
      d="M18 118h74M25 129h60M18 140h74"
      fill="none"
      strokeWidth={5}
      strokeOpacity={0.36}
      strokeLinecap="round"
      strokeDasharray={[0.1, 13.9]}
    />
  ),
};

/** The motif and spine of an initials tile. It fills its parent. */
export function CoverArtwork({ motif, color }: { motif: CoverMotif; color: string }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 150" style={StyleSheet.absoluteFill}>
      <G fill={color} stroke={color} strokeWidth={0}>
        {MOTIF_SHAPES[motif]}
      </G>
      <Rect width={5} height={150} fill={COVER_SPINE_COLORS.shade} />
      <Rect x={5} width={1} height={150} fill={COVER_SPINE_COLORS.highlight} />
    </Svg>
  );
}
