import { Platform, type TextInputProps } from 'react-native';

import { useColors, useColorScheme } from '@/providers/theme-context';

/** The colours of a bare text input and its keyboard. */
export function useInputThemeProps(): TextInputProps {
  const colors = useColors();
  return {
    keyboardAppearance: useColorScheme(),
    placeholderTextColor: colors.placeholder,
    // iOS derives a translucent highlight from this colour. Android paints it unchanged.
    selectionColor: Platform.OS === 'android' ? colors.selection : colors.primary,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
  };
}
