import {
  type Backup,
  createBackup,
  findInvalidBook,
  parseBackup,
  type PortableLibrary,
  validateBackup,
} from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backup-error';
import {
  findReplacedBackups,
  formatLocalBackupName,
  type LocalBackup,
  type LocalBackupKind,
  parseLocalBackupNames,
} from '@/domain/backup/local-backup';
import type { Book } from '@/domain/books/book';
import { toLocalDate } from '@/domain/local-date';
import { splitIntoChunks } from '@/lib/split-into-chunks';
import { yieldToEventLoop } from '@/lib/yield-to-event-loop';
import type { Files } from '@/services/files/files';
import { StorageWriteError } from '@/services/storage/key-value-storage';

const BACKUP_DIRECTORY = 'backups';
const VALIDATION_BATCH_SIZE = 50;

export function getBackupPath(fileName: string): string {
  return `${BACKUP_DIRECTORY}/${fileName}`;
}

/** @throws StorageWriteError, so that `attemptWrite` reports the failure. */
export function deleteBackupFile(files: Files, path: string): void {
  try {
    files.delete(path);
  } catch (error) {
    throw new StorageWriteError(path, error);
  }
}

/** Newest first. */
export function listLocalBackups(files: Files, kind?: LocalBackupKind): LocalBackup[] {
  const backups = parseLocalBackupNames(files.list(BACKUP_DIRECTORY));
  return backups.filter((backup) => kind === undefined || backup.kind === kind);
}

export async function readLocalBackup(files: Files, { fileName }: LocalBackup): Promise<Backup> {
  return parseBackup(await files.readText(getBackupPath(fileName)));
}

/** Resolves to the file's name. */
export async function writeLocalBackup(
  files: Files,
  kind: LocalBackupKind,
  library: PortableLibrary,
): Promise<string> {
  const now = new Date();
  const fileName = formatLocalBackupName(kind, now, library.books.length);
  await files.writeText(getBackupPath(fileName), JSON.stringify(createBackup(library, now)));
  return fileName;
}

export function deleteLocalBackups(files: Files, backups: readonly LocalBackup[]): void {
  for (const { fileName } of backups) files.delete(getBackupPath(fileName));
}

/**
 * Validates the library, and writes under a new name before it deletes, so that no restorable copy
 * is lost. `unchangedBooks` are already in a copy and skip validation.
 */
export async function saveDailyBackup(
  files: Files,
  library: PortableLibrary,
  unchangedBooks: ReadonlySet<Book> = new Set(),
): Promise<void> {
  const previousBackups = listLocalBackups(files, 'daily');
  const today = toLocalDate(new Date());
  const replacedBackups = findReplacedBackups(previousBackups, library.books.length, today);
  if (replacedBackups === null) return;
  const changedBooks = library.books.filter((book) => !unchangedBooks.has(book));
  await validateInBatches({ ...library, books: changedBooks });
  const newFileName = await writeLocalBackup(files, 'daily', library);
  deleteLocalBackups(
    files,
    replacedBackups.filter(({ fileName }) => fileName !== newFileName),
  );
}

async function validateInBatches(library: PortableLibrary): Promise<void> {
  const [firstBatch = [], ...laterBatches] = splitIntoChunks(library.books, VALIDATION_BATCH_SIZE);
  validateBackup(createBackup({ ...library, books: firstBatch }, new Date()));
  for (const books of laterBatches) {
    await yieldToEventLoop();
    if (findInvalidBook(books) !== undefined) throw new BackupError('corrupt');
  }
}
