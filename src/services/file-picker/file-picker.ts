export interface PickedFile {
  name: string;
  /** In bytes. Known before anything is read. */
  size: number;
  /** Decodes as UTF-8. A byte order mark is dropped, and invalid bytes become U+FFFD. */
  readText(): Promise<string>;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Offers files of every type, and resolves to null when the reader cancels. */
  pickFile(): Promise<PickedFile | null>;
}
