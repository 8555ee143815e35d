import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layoutStyle = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layoutStyle, isFlexible && styles.flexible, style]} />;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

export function Row({ isWrapping, style, ...stackProps }: RowProps): ReactNode {
  return (
    <Column
      align="center"
      {...stackProps}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
