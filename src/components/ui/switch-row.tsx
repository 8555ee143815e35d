import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, type SwitchProps, View } from 'react-native';

import type { Colors } from '@/constants/colors';
import { useColors } from '@/providers/theme-context';

import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a platform switch is shorter than MIN_TOUCH_SIZE. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} focusable={false} {...getColorProps(colors, isOn)} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      haptic="selection"
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

/** iOS tints the track. Android tints the thumb, over a paler track. */
function getColorProps(colors: Colors, isOn: boolean): SwitchProps {
  if (Platform.OS === 'ios') return { trackColor: { true: colors.primary } };
  return {
    trackColor: { false: colors.border, true: colors.selection },
    thumbColor: isOn ? colors.primary : colors.outline,
  };
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
