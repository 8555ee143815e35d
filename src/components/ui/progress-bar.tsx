import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/providers/theme-context';

interface ProgressBarProps {
  /** Spoken by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** An unsaved position beyond `fraction`, drawn in a second colour. */
  pendingFraction?: number;
}

export function ProgressBar({ label, fraction, pendingFraction = 0 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(fraction)}
      style={styles.track}
    >
      <View style={[styles.fill, styles.pendingFill, { width: toWidth(pendingFraction) }]} />
      <View style={[styles.fill, { width: toWidth(fraction) }]} />
    </View>
  );
}

function toPercent(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction)) * 100);
}

function toWidth(fraction: number): DimensionValue {
  return `${toPercent(fraction)}%`;
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
  pendingFill: { backgroundColor: colors.streak },
}));
