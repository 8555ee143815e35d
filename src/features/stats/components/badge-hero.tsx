import { type ReactNode, useId } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { BadgeMedal } from '@/components/badges/badge-medal';
import { Column } from '@/components/ui/stack';
import type { BadgeCode } from '@/constants/badges';
import { MEDAL_PALETTES } from '@/constants/medal-colors';
import type { BadgeFinish } from '@/domain/badges/badge';

const MAX_SIZE = 320;
const RAY_PATH = 'M0 0-6.5-50h13z';
const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

interface BadgeHeroProps {
  code: BadgeCode;
  /** Undefined for a locked badge. */
  finish?: BadgeFinish;
}

/** The medal, enlarged in front of rays of its colour. */
export function BadgeHero({ code, finish }: BadgeHeroProps): ReactNode {
  const gradientId = useId();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * 0.36);
  const isLocked = finish === undefined;
  const earnedPaletteName = finish === 'gold' ? 'gold' : code;
  const rayColor = MEDAL_PALETTES[isLocked ? 'locked' : earnedPaletteName].base;
  const fill = `url(#${gradientId})`;
  const sizeStyle = { width: size, height: size, paddingTop: size * 0.08 };
  return (
    <Column aria-hidden align="center" justify="center" style={sizeStyle}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx={0} cy={0} r={50} gradientUnits="userSpaceOnUse">
            <Stop offset="0.3" stopColor={rayColor} stopOpacity={0.3} />
            <Stop offset="1" stopColor={rayColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={50} fill={fill} />
        {RAY_ANGLES.map((angle) => (
          <Path key={angle} d={RAY_PATH} transform={`rotate(${angle})`} fill={fill} />
        ))}
      </Svg>
      <BadgeMedal code={code} finish={finish} isLocked={isLocked} size={size * 0.68} />
    </Column>
  );
}
