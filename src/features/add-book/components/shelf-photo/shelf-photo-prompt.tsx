import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Skeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BUTTON_HEIGHT } from '@/constants/layout';
import { useOpenSettings } from '@/hooks/use-open-settings';

import {
  type RecognitionStatus,
  type RecognizedShelf,
  useSpineRecognition,
} from '../../hooks/use-spine-recognition';

const SKELETON_ROW_COUNT = 5;

const PROMPTS: Record<Exclude<RecognitionStatus, 'loading'>, ComponentProps<typeof EmptyState>> = {
  idle: {
    pose: 'searching',
    title: 'A whole shelf at once',
    message:
      'Fill the frame with one row of spines, in good light. The photo never leaves your phone.',
  },
  permissionDenied: {
    pose: 'searching',
    title: 'Camera access is off',
    message: 'Allow it in Settings to photograph a shelf, or choose a photo you already have.',
  },
  noText: {
    pose: 'searching',
    title: 'No titles found',
    message: 'Move closer, hold steady and avoid glare on the spines.',
  },
  failed: {
    pose: 'sleeping',
    title: "That photo couldn't be read",
    message: 'Nothing was added. Try again with another photo.',
  },
};

interface ShelfPhotoPromptProps {
  onRecognized: (shelf: RecognizedShelf) => void;
}

/** Asks for a photo until one has titles in it. */
export function ShelfPhotoPrompt({ onRecognized }: ShelfPhotoPromptProps): ReactNode {
  const { status, requestPhoto } = useSpineRecognition(onRecognized);
  const openSettings = useOpenSettings();
  const isDenied = status === 'permissionDenied';
  return (
    <ScrollContent>
      {status === 'loading' ? (
        <RecognitionSkeleton />
      ) : (
        <EmptyState {...PROMPTS[status]}>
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
      )}
    </ScrollContent>
  );
}

function RecognitionSkeleton(): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Reading the spines" gap="md">
      <Skeleton width="100%" height={140} />
      <Text variant="heading">Reading the spines…</Text>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} width="100%" height={BUTTON_HEIGHT} />
      ))}
    </Column>
  );
}
