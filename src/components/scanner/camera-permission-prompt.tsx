import type { ReactNode } from 'react';

import { useOpenSettings } from '@/hooks/use-open-settings';
import type { PermissionStatus } from '@/services/permission-status';

import { ScannerMessage } from './scanner-message';
import { Button } from '../ui/button';

interface CameraPermissionPromptProps {
  status: Exclude<PermissionStatus, 'granted'>;
  onRequest: () => void;
}

/** App Store guideline 5.1.1(iv) requires a neutral label on the button before the system prompt. */
export function CameraPermissionPrompt({
  status,
  onRequest,
}: CameraPermissionPromptProps): ReactNode {
  const openSettings = useOpenSettings();
  const isFirstRequest = status === 'undetermined';
  return (
    <ScannerMessage
      pose="searching"
      title={isFirstRequest ? 'Scan with your camera' : 'Camera access is off'}
      message="Foxleaf needs the camera to read codes. No picture is kept or sent."
    >
      {status === 'denied' && (
        <Button label="Ask again" variant="tonal" isCompact onPress={onRequest} />
      )}
      {isFirstRequest ? (
        <Button label="Continue" isCompact onPress={onRequest} />
      ) : (
        <Button label="Open settings" icon="settings-outline" isCompact onPress={openSettings} />
      )}
    </ScannerMessage>
  );
}
