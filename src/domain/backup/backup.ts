import { z } from 'zod';

import { BackupError } from './backup-error';
import { type Book, bookSchema } from '../books/book';
import { getCoverPath } from '../books/cover-path';
import { type PortableRecords, portableRecordsSchema } from '../library-records';
import { timestampSchema } from '../local-date';
import { SYSTEM_SHELVES } from '../shelves/shelf';

const BACKUP_FORMAT = 'foxleaf-backup';
const BACKUP_VERSION = 1;
// One file name directly in `covers/`, which cannot be `..`.
const COVER_PATH_PATTERN = /^covers\/[\w-][\w.-]{0,99}$/;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const safeBookSchema = bookSchema.refine(hasSafeCoverPath, 'coverUri is outside covers/');

const backupSchema = headerSchema.extend({
  createdAt: timestampSchema,
  records: portableRecordsSchema.refine(hasSystemShelves, 'shelves lacks a system shelf'),
  books: z.array(safeBookSchema).refine(hasDistinctIds, 'books repeats an id'),
});
export type Backup = z.infer<typeof backupSchema>;

export interface PortableLibrary extends PortableRecords {
  books: readonly Book[];
}

/** Takes only the keys of `portableRecordsSchema`, so no device record is included. */
export function createBackup(library: PortableLibrary, now: Date): Backup {
  const recordKeys = portableRecordsSchema.keyof().options;
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    records: Object.fromEntries(recordKeys.map((key) => [key, library[key]])) as PortableRecords,
    books: library.books.slice(),
  };
}

/** @throws BackupError */
export function parseBackup(text: string): Backup {
  return validateBackup(parseJson(text));
}

/** Checks every field of every record. @throws BackupError */
export function validateBackup(value: unknown): Backup {
  const header = headerSchema.safeParse(value);
  if (!header.success) throw new BackupError('notBackup', header.error);
  if (header.data.version > BACKUP_VERSION) throw new BackupError('newerVersion');
  const backup = backupSchema.safeParse(value);
  if (!backup.success) throw new BackupError('corrupt', backup.error);
  return backup.data;
}

export function findInvalidBook(books: readonly Book[]): Book | undefined {
  return books.find((book) => !safeBookSchema.safeParse(book).success);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError('corrupt', error);
  }
}

function hasSafeCoverPath({ coverUri }: Book): boolean {
  const coverPath = getCoverPath(coverUri);
  return coverPath === null || COVER_PATH_PATTERN.test(coverPath);
}

function hasDistinctIds(books: readonly Book[]): boolean {
  return new Set(books.map(({ id }) => id)).size === books.length;
}

function hasSystemShelves({ shelves }: PortableRecords): boolean {
  return SYSTEM_SHELVES.every(({ id }) => shelves.some((shelf) => shelf.id === id));
}
