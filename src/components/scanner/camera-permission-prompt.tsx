import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useOpenSettings } from '@/hooks/use-open-settings';
import type { PermissionStatus } from '@/services/permission-status';

import { Fox } from '../fox/fox';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';

const TEXT_AND_BUTTON_HEIGHT = 170;
const MIN_FOX_SIZE = 56;
const MAX_FOX_SIZE = 140;

interface CameraPermissionPromptProps {
  status: Exclude<PermissionStatus, 'granted'>;
  onRequest: () => void;
}

/** The illustration uses the remaining height, so the buttons stay visible on a small phone. */
export function CameraPermissionPrompt({
  status,
  onRequest,
}: CameraPermissionPromptProps): ReactNode {
  const openSettings = useOpenSettings();
  const [height, setHeight] = useState(0);
  const foxSize = Math.min(MAX_FOX_SIZE, height - TEXT_AND_BUTTON_HEIGHT);
  const isFirstRequest = status === 'undetermined';
  return (
    <ScrollView
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {foxSize >= MIN_FOX_SIZE && <Fox pose="searching" size={foxSize} />}
      <Column gap="xs" style={styles.message}>
        <Text role="heading" variant="heading" align="center">
          {isFirstRequest ? 'Scan with your camera' : 'Camera access is off'}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          Foxleaf needs the camera to read codes. No picture is kept or sent.
        </Text>
      </Column>
      <Row gap="sm" justify="center" isWrapping>
        {status === 'denied' && (
          <Button label="Ask again" variant="tonal" isCompact onPress={onRequest} />
        )}
        {isFirstRequest ? (
          <Button label="Turn on the camera" icon="camera-outline" isCompact onPress={onRequest} />
        ) : (
          <Button label="Open settings" icon="settings-outline" isCompact onPress={openSettings} />
        )}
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
