import { getTimestampDate, type LocalDate, type Timestamp } from '../local-date';

/** How many copies of each kind are kept. */
export const LOCAL_BACKUP_LIMIT = 7;

const FILE_NAME_PATTERN = /^(daily|before-restore)_(\d+)_(\d+)\.json$/;

export type LocalBackupKind = 'daily' | 'before-restore';

/** A copy of the records on this phone. Its file name holds these values, so listing reads no file. */
export interface LocalBackup {
  fileName: string;
  kind: LocalBackupKind;
  createdAt: Timestamp;
  bookCount: number;
}

export function formatLocalBackupName(kind: LocalBackupKind, now: Date, bookCount: number): string {
  return `${kind}_${now.getTime()}_${bookCount}.json`;
}

/** Returns the backups among `fileNames`, newest first. */
export function parseLocalBackupNames(fileNames: readonly string[]): LocalBackup[] {
  return fileNames
    .flatMap((fileName) => parseLocalBackupName(fileName) ?? [])
    .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
}

export function getBackupDate({ createdAt }: LocalBackup): LocalDate {
  return getTimestampDate(createdAt);
}

/**
 * Returns the daily copies that a new one of `bookCount` books replaces, or null when it must not
 * be saved. `dailyBackups` is newest first.
 */
export function findReplacedBackups(
  dailyBackups: readonly LocalBackup[],
  bookCount: number,
  today: LocalDate,
): LocalBackup[] | null {
  const todaysBackups = dailyBackups.filter((backup) => getBackupDate(backup) === today);
  // Today's copy may be the only one that has a book deleted by mistake.
  if (bookCount === 0 || todaysBackups.some((backup) => backup.bookCount > bookCount)) return null;
  const earlierBackups = dailyBackups.filter((backup) => !todaysBackups.includes(backup));
  return [...todaysBackups, ...earlierBackups.slice(LOCAL_BACKUP_LIMIT - 1)];
}

function parseLocalBackupName(fileName: string): LocalBackup | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (match === null) return null;
  return {
    fileName,
    kind: match[1] as LocalBackupKind,
    createdAt: new Date(Number(match[2])).toISOString(),
    bookCount: Number(match[3]),
  };
}
