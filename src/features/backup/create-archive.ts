import { createBackup, type PortableLibrary } from '@/domain/backup/backup';
import { type BackupArchive, packArchive } from '@/domain/backup/backup-archive';
import { listCoverPaths } from '@/domain/books/cover-path';
import type { Files } from '@/services/files/files';

/** Packs the library with its photographed covers. A missing cover file is skipped. */
export async function createArchive(library: PortableLibrary, files: Files): Promise<Uint8Array> {
  const covers: BackupArchive['covers'] = {};
  for (const coverPath of listCoverPaths(library.books)) {
    if (files.exists(coverPath)) covers[coverPath] = await files.readBytes(coverPath);
  }
  return packArchive({ backup: createBackup(library, new Date()), covers });
}
