import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useInputThemeProps } from '@/hooks/use-input-theme-props';
import { useColors } from '@/providers/theme-context';

import { NUMBER_INPUT_PROPS } from './number-input-props';

interface NumberInputProps extends Omit<TextInputProps, 'style'> {
  variant: TextVariant;
}

/** A borderless, centred number field for use inside a Sheet. */
export function NumberInput({ variant, ...inputProps }: NumberInputProps): ReactNode {
  const colors = useColors();
  const themeProps = useInputThemeProps();
  // A lineHeight shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <BottomSheetTextInput
      {...NUMBER_INPUT_PROPS}
      {...themeProps}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    includeFontPadding: false,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
