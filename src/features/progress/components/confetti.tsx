import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, ZoomIn } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { GRADIENTS } from '@/constants/colors';
import { useColors } from '@/providers/theme-context';

const PIECE_COUNT = 34;
// Successive multiples of the golden angle spread evenly without forming a visible pattern.
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));

const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const distance = 0.7 + (0.3 * index) / PIECE_COUNT;
  const x = Math.cos(angle) * distance * 166;
  const y = Math.sin(angle) * distance * 108;
  return { transform: `translate(${x} ${y}) rotate(${index * 47})`, width: index % 3 ? 11 : 5 };
});

const ENTERING_ANIMATION = ZoomIn.delay(300).duration(900).easing(Easing.out(Easing.exp));

/** Bursts from the centre of its parent and stays. With reduced motion it is still. */
export function Confetti(): ReactNode {
  const { primary, star, streak } = useColors();
  const fills = [primary, star, GRADIENTS.purple[0], streak, GRADIENTS.blue[0]];
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-176 -118 352 236">
        {PIECES.map((piece, index) => (
          <Rect key={index} {...piece} height={5} rx={2.5} fill={fills[index % fills.length]} />
        ))}
      </Svg>
    </Animated.View>
  );
}
