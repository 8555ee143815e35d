import type { ReactNode } from 'react';
import type { LayoutChangeEvent, StyleProp, ViewStyle } from 'react-native';

import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { formatNumber } from '@/domain/text/format-number';
import { createThemedStyles } from '@/providers/theme-context';

import { Icon, type IconName } from './icon';
import { getTabRoleProps } from './tab-role-props';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  /** `tab` switches the content below, `radio` picks one value and `checkbox` picks several. */
  role: 'tab' | 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  count?: number;
  icon?: IconName;
  onLayout?: (event: LayoutChangeEvent) => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  role,
  isSelected,
  onPress,
  count,
  icon,
  onLayout,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const roleProps =
    role === 'tab' ? getTabRoleProps(isSelected) : { role, 'aria-checked': isSelected };
  return (
    <Touchable
      aria-label={count === undefined ? label : `${label}, ${count}`}
      {...roleProps}
      haptic="selection"
      onLayout={onLayout}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <Text variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'}>
          {formatNumber(count)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
