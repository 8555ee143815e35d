import { extractTextFromImage } from 'expo-text-extractor';

import type { TextRecognizer } from './text-recognizer';

export function createExpoTextRecognizer(): TextRecognizer {
  return {
    async recognizeLines(imageUri) {
      // iOS returns lines, and Android returns blocks of several lines.
      const blocks = await extractTextFromImage(imageUri);
      return blocks
        .flatMap((block) => block.split('\n'))
        .map((line) => line.trim())
        .filter((line) => line !== '');
    },
  };
}
