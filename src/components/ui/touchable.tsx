import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type HapticKind, playHaptic } from '@/lib/haptics';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  children: ReactNode;
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a pressed state and optional haptic feedback. */
export function Touchable({
  onPress,
  haptic,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  function handlePress(): void {
    if (haptic !== undefined) playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
