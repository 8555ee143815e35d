import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/providers/theme-context';

import { Column } from './stack';

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
}

/** Decorative: `children`, drawn at its centre, state the value. */
export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };
  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(1, fraction), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </Column>
  );
}
