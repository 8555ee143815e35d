import type { TextRecognizer } from '@/services/text-recognizer/text-recognizer';

import { getPreviewSetting } from './preview-settings';

// From Walden, by Henry David Thoreau (public domain).
const SAMPLE_PAGE = `WHERE I LIVED
I went to the woods because I wished to live de-
liberately, to front only the essential facts of life,
and see if I could not learn what it had to teach,
and not, when I came to die, discover that I had
not lived.
98`;

export function createBrowserTextRecognizer(): TextRecognizer {
  return {
    recognizeLines() {
      const text = getPreviewSetting('preview.recognizedText') ?? SAMPLE_PAGE;
      const outcome = getPreviewSetting('preview.textRecognition');
      if (outcome === 'noResponse') return new Promise(() => undefined);
      if (outcome === 'failure') return Promise.reject(new Error('Simulated recognition failure'));
      return Promise.resolve(text.split('\n').filter((line) => line !== ''));
    },
  };
}
