import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/providers/theme-context';

import {
  BUTTON_CONTENT_COLORS,
  type ButtonVariant,
  useButtonVariantStyles,
} from './button-variants';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where several buttons share it. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isCompact?: boolean;
  /** Takes the free width of its row. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isFlexible = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const variantStyle = useButtonVariantStyles()[variant];
  const contentColor = BUTTON_CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic={variant === 'primary' ? 'mainAction' : undefined}
      onPress={onPress}
      style={[
        styles.button,
        variantStyle,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 17 : 20} color={contentColor} />}
      <Text
        variant={isCompact ? 'label' : 'button'}
        color={contentColor}
        align="center"
        // Half of a row is too narrow for a word at the largest text size.
        maxFontSizeMultiplier={isFlexible ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 14, borderRadius: RADII.chip },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
});
