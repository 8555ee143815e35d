import { type Backup, parseBackup } from '@/domain/backup/backup';
import type { BackupArchive } from '@/domain/backup/backup-archive';
import { LOCAL_BACKUP_LIMIT } from '@/domain/backup/local-backup';
import type { Files } from '@/services/files/files';
import { replaceLibrary } from '@/store/actions/restore-actions';
import type { LibraryStore } from '@/store/library-store';

import { deleteBookCount } from './book-count-file';
import {
  deleteBackupFile,
  deleteLocalBackups,
  getBackupPath,
  listLocalBackups,
  writeLocalBackup,
} from './local-backups';

// While this file exists, storage may hold a mixture of two libraries.
const PENDING_RESTORE_PATH = getBackupPath('pending-restore.json');

/** The library is partly replaced. `resumeRestore` completes it. */
export class IncompleteRestoreError extends Error {
  constructor(cause: unknown) {
    super(`Restore from ${PENDING_RESTORE_PATH} is incomplete`, { cause });
    this.name = 'IncompleteRestoreError';
  }
}

/** Any error other than IncompleteRestoreError leaves the library unchanged. */
export async function restoreArchive(
  store: LibraryStore,
  files: Files,
  { backup, covers }: BackupArchive,
): Promise<void> {
  const isRetry = hasPendingRestore(files);
  await copyCurrentLibrary(store, files);
  for (const [coverPath, bytes] of Object.entries(covers)) {
    // A cover's name is never reused. The replaced library's covers stay, for its copy.
    if (!files.exists(coverPath)) await files.writeBytes(coverPath, bytes);
  }
  await files.writeText(PENDING_RESTORE_PATH, JSON.stringify(backup));
  applyPendingRestore(store, files, backup);
  // Copies of a partly restored library must not displace the copy of the original.
  if (isRetry) return;
  deleteLocalBackups(files, listLocalBackups(files, 'before-restore').slice(LOCAL_BACKUP_LIMIT));
}

export function hasPendingRestore(files: Files): boolean {
  return files.exists(PENDING_RESTORE_PATH);
}

export async function resumeRestore(store: LibraryStore, files: Files): Promise<void> {
  const backup = parseBackup(await files.readText(PENDING_RESTORE_PATH));
  // The reader may have made changes since the interruption.
  await copyCurrentLibrary(store, files);
  applyPendingRestore(store, files, backup);
}

export function cancelPendingRestore(files: Files): void {
  deleteBackupFile(files, PENDING_RESTORE_PATH);
}

async function copyCurrentLibrary(store: LibraryStore, files: Files): Promise<void> {
  await writeLocalBackup(files, 'before-restore', store.getState());
}

function applyPendingRestore(store: LibraryStore, files: Files, backup: Backup): void {
  try {
    replaceLibrary(store, backup);
    deleteBookCount(files);
    files.delete(PENDING_RESTORE_PATH);
  } catch (error) {
    throw new IncompleteRestoreError(error);
  }
}
