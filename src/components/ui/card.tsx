import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/constants/colors';
import { BORDER_WIDTH, RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/providers/theme-context';

import { Touchable, type TouchableProps } from './touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** A card that is one control. It must not contain another. */
export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable {...touchableProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
