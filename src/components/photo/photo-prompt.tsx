import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useOpenSettings } from '@/hooks/use-open-settings';
import type { PhotoRecognition } from '@/hooks/use-photo-recognition';
import { useColors } from '@/providers/theme-context';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ScrollContent } from '../ui/scroll-content';

const FAILURE_TEXTS = {
  permissionDenied: {
    title: 'Camera access is off',
    message: 'Allow it in Settings to take a photo, or choose one you already have.',
  },
  failed: {
    title: "That photo couldn't be read",
    message: 'Nothing was added. Try again with another photo.',
  },
};

interface PhotoPromptProps {
  recognition: PhotoRecognition;
  texts: Record<'idle' | 'noText', { title: string; message: string }>;
  loadingLabel: string;
}

/** Asks for a photo to read, and shows every outcome that needs another one. */
export function PhotoPrompt({ recognition, texts, loadingLabel }: PhotoPromptProps): ReactNode {
  const { status, requestPhoto } = recognition;
  const openSettings = useOpenSettings();
  if (status === 'loading') return <RecognitionProgress label={loadingLabel} />;

  const isDenied = status === 'permissionDenied';
  const { title, message } = { ...FAILURE_TEXTS, ...texts }[status];
  return (
    <ScrollContent>
      <EmptyState
        pose={status === 'failed' ? 'sleeping' : 'searching'}
        title={title}
        message={message}
      >
        {isDenied && (
          <Button label="Open settings" icon="settings-outline" onPress={openSettings} />
        )}
        <Button
          label="Take a photo"
          icon="camera-outline"
          variant={isDenied ? 'tonal' : 'primary'}
          onPress={() => requestPhoto('camera')}
        />
        <Button
          label="Choose a photo"
          icon="images-outline"
          variant="tonal"
          onPress={() => requestPhoto('library')}
        />
      </EmptyState>
    </ScrollContent>
  );
}

function RecognitionProgress({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return (
    <ScrollContent>
      <EmptyState
        pose="reading"
        title={`${label}…`}
        message="This happens on your phone, and takes a few seconds."
      >
        <ActivityIndicator
          role="progressbar"
          aria-label={label}
          size="large"
          color={colors.primary}
        />
      </EmptyState>
    </ScrollContent>
  );
}
