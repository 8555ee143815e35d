import { type ReactNode, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADII } from '@/constants/layout';
import { useColors } from '@/providers/theme-context';

const PULSE_DURATION_MS = 1000;

interface SkeletonProps {
  width: DimensionValue;
  height: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width, height }: SkeletonProps): ReactNode {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={{ width, height, opacity, borderRadius: RADII.tag, backgroundColor: colors.border }}
    />
  );
}
