import type { ReactNode } from 'react';

import { PhotoPrompt } from '@/components/photo/photo-prompt';

import { type RecognizedShelf, useSpineRecognition } from '../../hooks/use-spine-recognition';

const TEXTS = {
  idle: {
    title: 'A whole shelf at once',
    message:
      'Fill the frame with one row of spines, in good light. The photo never leaves your phone.',
  },
  noText: {
    title: 'No titles found',
    message: 'Move closer, hold steady and avoid glare on the spines.',
  },
};

interface ShelfPhotoPromptProps {
  onRecognized: (shelf: RecognizedShelf) => void;
}

export function ShelfPhotoPrompt({ onRecognized }: ShelfPhotoPromptProps): ReactNode {
  const recognition = useSpineRecognition(onRecognized);
  return <PhotoPrompt recognition={recognition} texts={TEXTS} loadingLabel="Reading the spines" />;
}
