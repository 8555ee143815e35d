import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/providers/theme-context';

import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { type Tone, TONE_COLORS } from './tone';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Limits the text's scaling, so that the tag does not hide the image beneath it. */
  isOverlay?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A short status that cannot be pressed. */
export function Tag({
  label,
  icon,
  tone = 'primary',
  isOverlay = false,
  style,
}: TagProps): ReactNode {
  const colors = useColors();
  const { container, content } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[container] }, style]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text
        variant="footnote"
        color={content}
        maxFontSizeMultiplier={isOverlay ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
});
