/** On-device text recognition. The image never leaves the phone. */
export interface TextRecognizer {
  /** Returns the trimmed, non-empty lines of an image; [] when it has no text. */
  recognizeLines(imageUri: string): Promise<string[]>;
}
