import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useColors } from '@/providers/theme-context';

const LARGE_FONT_SIZE = 24;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  const isLarge = variantStyle.fontSize >= LARGE_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
