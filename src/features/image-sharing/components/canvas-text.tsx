import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';

/** Text inside an ImageCanvas. It ignores the text size and theme, so every phone draws it alike. */
export function CanvasText({ style, ...textProps }: TextProps): ReactNode {
  return <Text {...textProps} allowFontScaling={false} style={[styles.text, style]} />;
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILIES.medium },
});
