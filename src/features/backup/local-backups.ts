import {
  type Backup,
  createBackup,
  parseBackup,
  type PortableLibrary,
} from '@/domain/backup/backup';
import {
  findReplacedBackups,
  formatLocalBackupName,
  type LocalBackup,
  type LocalBackupKind,
  parseLocalBackupNames,
} from '@/domain/backup/local-backup';
import { toLocalDate } from '@/domain/local-date';
import type { Files } from '@/services/files/files';

const BACKUP_DIRECTORY = 'backups';

export function getBackupPath(fileName: string): string {
  return `${BACKUP_DIRECTORY}/${fileName}`;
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

/** Writes under a new name before it deletes, so an interruption loses no copy. */
export async function saveDailyBackup(files: Files, library: PortableLibrary): Promise<void> {
  const previousBackups = listLocalBackups(files, 'daily');
  const today = toLocalDate(new Date());
  const replacedBackups = findReplacedBackups(previousBackups, library.books.length, today);
  if (replacedBackups === null) return;
  const newFileName = await writeLocalBackup(files, 'daily', library);
  deleteLocalBackups(
    files,
    replacedBackups.filter(({ fileName }) => fileName !== newFileName),
  );
}
