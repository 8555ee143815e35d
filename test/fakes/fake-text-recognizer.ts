import type { TextRecognizer } from '@/services/text-recognizer/text-recognizer';

export class FakeTextRecognizer implements TextRecognizer {
  /** The lines of every image that has no entry in `linesByUri`. */
  lines = ['The tide keeps its own led-', 'ger, and forgives nothing.', '141'];
  readonly linesByUri = new Map<string, string[]>();

  async recognizeLines(imageUri: string) {
    return this.linesByUri.get(imageUri) ?? this.lines;
  }
}
