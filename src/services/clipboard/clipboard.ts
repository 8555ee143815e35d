export interface Clipboard {
  /** Returns '' when there is no text. iOS asks the reader first, so call it only after a tap. */
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}
