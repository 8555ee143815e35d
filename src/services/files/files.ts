/**
 * The app's own files. Paths are relative to the document directory, such as `covers/1.jpg`.
 * Writing and copying create parent directories, replace an existing file, and never
 * leave a partial file at the destination.
 */
export interface Files {
  /** Rejects when the file does not exist. */
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Stores a photo or a captured view. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  delete(path: string): void;
  /** Whether `path` is a file. */
  exists(path: string): boolean;
  /** Returns the sorted names of the files directly in a directory; [] when it is missing. */
  list(directoryPath: string): string[];
  /** Returns a URI for expo-image. It can change between launches, so store only the path. */
  getUri(path: string): string;
}
