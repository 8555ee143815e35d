import { getCoverPath } from '@/domain/books/cover-path';
import { reportError } from '@/lib/report-error';

import type { Files } from './files';

/** Deletes the photographed covers among `coverUris`. Returns whether it succeeded. */
export function deleteCoverFiles(files: Files, coverUris: readonly (string | null)[]): boolean {
  const coverPaths = coverUris.flatMap((coverUri) => getCoverPath(coverUri) ?? []);
  try {
    coverPaths.forEach((coverPath) => files.delete(coverPath));
    return true;
  } catch (error) {
    reportError(error);
    return false;
  }
}
