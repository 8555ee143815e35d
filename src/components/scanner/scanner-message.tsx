import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Fox, type FoxPose } from '../fox/fox';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';

const TEXT_AND_BUTTON_HEIGHT = 170;
const MIN_FOX_SIZE = 56;
const MAX_FOX_SIZE = 140;

interface ScannerMessageProps extends PropsWithChildren {
  pose: FoxPose;
  title: string;
  message: string;
}

/**
 * Replaces the camera preview. `children` are buttons. The illustration uses the remaining height,
 * so they stay visible on a small phone.
 */
export function ScannerMessage({ pose, title, message, children }: ScannerMessageProps): ReactNode {
  const [height, setHeight] = useState(0);
  const foxSize = Math.min(MAX_FOX_SIZE, height - TEXT_AND_BUTTON_HEIGHT);
  return (
    <ScrollView
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {foxSize >= MIN_FOX_SIZE && <Fox pose={pose} size={foxSize} />}
      <Column gap="xs" style={styles.message}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      <Row gap="sm" justify="center" isWrapping>
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  message: { maxWidth: 290 },
});
