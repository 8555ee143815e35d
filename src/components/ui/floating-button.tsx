import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SHADOWS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

import { Button } from './button';
import type { IconName } from './icon';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The main action of a tab. */
export function FloatingButton({ label, icon, onPress }: FloatingButtonProps): ReactNode {
  return <Button label={label} icon={icon} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.lg,
    minHeight: 56,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
});
