import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useOpenSettings } from '@/hooks/use-open-settings';
import type { PermissionStatus } from '@/services/permission-status';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Row } from '../ui/stack';

interface CameraPermissionPromptProps {
  status: Exclude<PermissionStatus, 'granted'>;
  onRequest: () => void;
}

export function CameraPermissionPrompt({
  status,
  onRequest,
}: CameraPermissionPromptProps): ReactNode {
  const openSettings = useOpenSettings();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'undetermined' ? (
        <EmptyState
          pose="searching"
          title="Scan with your camera"
          message="It only reads the code. No picture is kept or sent."
          isCompact
        >
          <Button label="Turn on the camera" icon="camera-outline" isCompact onPress={onRequest} />
        </EmptyState>
      ) : (
        <EmptyState
          pose="searching"
          title="Camera access is off"
          message="Foxleaf needs the camera to read codes. No picture is kept or sent."
          isCompact
        >
          <Row gap="sm">
            {status === 'denied' && (
              <Button label="Ask again" variant="tonal" isCompact isFlexible onPress={onRequest} />
            )}
            <Button label="Open settings" isCompact isFlexible onPress={openSettings} />
          </Row>
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});
