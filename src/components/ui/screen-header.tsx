import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Minimise' },
} as const;

interface ScreenHeaderProps {
  title?: string;
  backKind?: keyof typeof BACK_BUTTONS;
  /** Defaults to closing the screen. */
  onBack?: () => void;
  actions?: ReactNode;
}

/** The header of a screen that is pushed over the tabs. */
export function ScreenHeader({
  title,
  backKind = 'back',
  onBack,
  actions,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.header}>
      <IconButton {...BACK_BUTTONS[backKind]} onPress={onBack ?? (() => navigation.goBack())} />
      <Column isFlexible>
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </Column>
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
