import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { FOX_COLORS } from '@/constants/fox-colors';

import { FoxHead } from './fox-head';
import { Mirrored, Stroke } from './svg-shapes';

const { fur, furDark, furLight, furShade, gold, shadow, teal, tealLight, white } = FOX_COLORS;

export function ReadingFox(): ReactNode {
  return (
    <>
      <SeatedBody />
      <Mirrored>
        <Path d="M120 160c-12-11-28-14-42-13v8l42 14z" fill={white} />
      </Mirrored>
      <Path d="M120 165c-14-9-30-13-46-13q-3 0-3 3v38q0 3 3 3c16 0 32 4 46 12z" fill={teal} />
      <Path d="M120 165c14-9 30-13 46-13q3 0 3 3v38q0 3-3 3c-16 0-32 4-46 12z" fill={tealLight} />
      <Stroke d="M133 174q11-5 22-6M133 183q7-3 14-4" color={gold} width={3} />
      <Mirrored>
        <Ellipse cx={72} cy={178} rx={9} ry={11} fill={furDark} />
      </Mirrored>
      <FoxHead face="awake" />
    </>
  );
}

export function CelebratingFox(): ReactNode {
  return (
    <>
      <Sparkle x={26} y={70} radius={11} color={gold} />
      <Sparkle x={214} y={52} radius={13} color={gold} />
      <Sparkle x={204} y={92} radius={6} color={tealLight} />
      <Sparkle x={36} y={30} radius={6} color={FOX_COLORS.purple} />
      <Sparkle x={22} y={176} radius={7} color={tealLight} />
      <Sparkle x={122} y={16} radius={7} color={FOX_COLORS.blue} />
      <SeatedBody />
      <Mirrored>
        <Stroke d="M90 158Q66 156 50 136" color={fur} width={19} />
        <Circle cx={48} cy={134} r={10.5} fill={furDark} />
      </Mirrored>
      <FoxHead face="happy" />
    </>
  );
}

export function SearchingFox(): ReactNode {
  return (
    <>
      <SeatedBody />
      <G transform="rotate(-7 120 120)">
        <FoxHead face="awake" />
        <Circle cx={94} cy={97} r={21} fill={FOX_COLORS.lens} opacity={0.45} />
        <Stroke d="M82 118L66 152" color={teal} width={8} />
        <Circle cx={94} cy={97} r={22} fill="none" stroke={teal} strokeWidth={6} />
      </G>
      <Stroke d="M90 172Q78 172 72 160M154 158q0 14-10 22" color={furShade} width={17} />
      <Circle cx={71} cy={157} r={10} fill={furDark} />
      <Circle cx={142} cy={182} r={10} fill={furDark} />
    </>
  );
}

export function SleepingFox(): ReactNode {
  return (
    <>
      <Ellipse cx={120} cy={222} rx={100} ry={7} fill={shadow} />
      <Rect x={22} y={196} width={196} height={24} rx={7} fill={teal} />
      <Rect x={38} y={201} width={180} height={14} rx={3} fill={white} />
      <Stroke d="M52 208h150" color={FOX_COLORS.pageLine} width={2} />
      <Path d="M70 196c-8-50 24-86 70-86c42 0 70 28 70 58c0 16-8 28-22 28z" fill={fur} />
      <G transform="translate(-22 88) rotate(-8 120 90) scale(0.82)">
        <FoxHead face="asleep" />
      </G>
      <Path
        d="M208 152c10 26-4 46-40 46c-24 0-48-2-64-10c12-18 36-26 60-22c18 3 34 0 44-14z"
        fill={furShade}
      />
      <Path d="M104 188c8-12 22-20 38-22l-5 9l10 5l-9 6l7 11c-16-1-30-4-41-9z" fill={furLight} />
      <Stroke d="M160 74h14l-14 16h14M186 42h20l-20 22h20" color={tealLight} width={4.5} />
    </>
  );
}

function SeatedBody(): ReactNode {
  return (
    <>
      <Ellipse cx={126} cy={222} rx={78} ry={7} fill={shadow} />
      <Path
        d="M150 216c42 6 74-16 76-54c1-18-5-34-15-46c-4 16-16 22-26 34c-10 13-12 30-35 36z"
        fill={furShade}
      />
      <Path d="M226 162c1-18-5-34-15-46c-4 16-16 22-26 34l11-1l2 11l10-7l7 12z" fill={furLight} />
      <Path
        d="M120 120c26 0 40 26 46 62c4 24-8 38-46 38s-50-14-46-38c6-36 20-62 46-62z"
        fill={fur}
      />
      <Path
        d="M120 132c14 0 24 4 24 20c0 22-10 48-24 48s-24-26-24-48c0-16 10-20 24-20z"
        fill={furLight}
      />
      <Path d="M92 132q28 18 56 0q-28 6-56 0z" fill={furShade} opacity={0.45} />
      <Mirrored>
        <Ellipse cx={94} cy={215} rx={17} ry={9} fill={furDark} />
      </Mirrored>
    </>
  );
}

interface SparkleProps {
  x: number;
  y: number;
  radius: number;
  color: string;
}

function Sparkle({ x, y, radius, color }: SparkleProps): ReactNode {
  return (
    <Path
      d="M0-1Q0 0 1 0Q0 0 0 1Q0 0-1 0Q0 0 0-1z"
      fill={color}
      transform={`translate(${x} ${y}) scale(${radius})`}
    />
  );
}
