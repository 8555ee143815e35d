import { type ReactNode, useState } from 'react';

import { PhotoPrompt } from '@/components/photo/photo-prompt';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useInnerStep } from '@/hooks/use-inner-step';
import { usePhotoRecognition } from '@/hooks/use-photo-recognition';
import { useServices } from '@/providers/services-context';

import { LinePicker } from './line-picker';

const PROMPT_TEXTS = {
  idle: {
    title: 'Snap the page',
    message: 'Hold it flat, in good light. The photo is read on your phone and never leaves it.',
  },
  noText: {
    title: 'No text found',
    message: 'Move closer, hold steady and keep shadows off the page.',
  },
};

interface QuotePhotoStepProps {
  onText: (text: string) => void;
  onClose: () => void;
}

/** Photographs a page, and lets the reader choose from its recognised lines. */
export function QuotePhotoStep({ onText, onClose }: QuotePhotoStepProps): ReactNode {
  const { textRecognizer } = useServices();
  const [lines, setLines] = useState<string[] | null>(null);
  const recognition = usePhotoRecognition(
    (photo) => textRecognizer.recognizeLines(photo.uri),
    (recognizedLines) => setLines(recognizedLines),
  );
  useInnerStep(onClose);

  function submitText(text: string): void {
    onText(text);
    onClose();
  }

  return (
    <>
      <ScreenHeader title="Quote from a photo" onBack={onClose} />
      {lines === null ? (
        <PhotoPrompt
          recognition={recognition}
          texts={PROMPT_TEXTS}
          loadingLabel="Reading the page"
        />
      ) : (
        <LinePicker lines={lines} onSubmit={submitText} onRetake={() => setLines(null)} />
      )}
    </>
  );
}
