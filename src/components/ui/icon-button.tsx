import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from '@/constants/layout';

import {
  BUTTON_CONTENT_COLORS,
  type ButtonVariant,
  useButtonVariantStyles,
} from './button-variants';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Matches the height of a Button beside it. */
  isLarge?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isLarge = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const variantStyle = useButtonVariantStyles()[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variantStyle, isLarge && styles.large]}
    >
      <Icon name={icon} size={21} color={BUTTON_CONTENT_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconButton,
  },
  large: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: RADII.button },
});
