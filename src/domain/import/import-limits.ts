import { ImportError } from './import-error';

export const MAX_FILE_MEGABYTES = 5;
const MAX_IMPORT_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;

/** Call this before reading the file. */
export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new ImportError('fileTooLarge');
}
