import CRC32 from 'crc-32';
import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';

import { type Backup, parseBackup, validateBackup } from './backup';
import { BackupError } from './backup-error';
import { listCoverPaths } from '../books/cover-path';

// An archive is held in memory while it is read or written.
export const MAX_ARCHIVE_MEGABYTES = 250;
const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_MEGABYTES * 1024 * 1024;

const LIBRARY_PATH = 'library.json';
const CHECKSUMS_PATH = 'checksums.txt';
// The offset of the first entry's name in a ZIP file.
const FIRST_NAME_OFFSET = 30;

export interface BackupArchive {
  backup: Backup;
  /** The photographed covers, by their path in the document directory. */
  covers: Record<string, Uint8Array>;
}

/** Call this before reading the file. */
export function assertArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) throw new BackupError('tooLarge');
}

/** @throws BackupError for an archive that `unpackArchive` would refuse. */
export function packArchive({ backup, covers }: BackupArchive): Uint8Array {
  const entries = { [LIBRARY_PATH]: strToU8(JSON.stringify(validateBackup(backup))), ...covers };
  // On Hermes, even the lowest compression level takes longer than all the other steps together.
  const archive = zipSync(
    { ...entries, [CHECKSUMS_PATH]: strToU8(formatChecksums(entries)) },
    { level: 0, mtime: backup.createdAt },
  );
  assertArchiveSize(archive.length);
  return archive;
}

/** Validates the whole archive, and extracts only the covers that its books name. */
export function unpackArchive(archive: Uint8Array): BackupArchive {
  const entries = extractEntries(archive, [LIBRARY_PATH, CHECKSUMS_PATH]);
  const { [LIBRARY_PATH]: library, [CHECKSUMS_PATH]: checksums } = entries;
  if (library === undefined) throw createUnreadableError(archive);
  const backup = parseBackup(strFromU8(library));

  const covers = extractEntries(archive, listCoverPaths(backup.books));
  const actualChecksums = formatChecksums({ [LIBRARY_PATH]: library, ...covers });
  if (checksums === undefined || strFromU8(checksums) !== actualChecksums) {
    throw new BackupError('corrupt');
  }
  return { backup, covers };
}

function extractEntries(archive: Uint8Array, paths: readonly string[]): Unzipped {
  const requestedPaths = new Set(paths);
  let totalByteCount = 0;
  try {
    return unzipSync(archive, {
      // fflate calls this before it inflates an entry, and keeps no more than `originalSize` bytes.
      filter: ({ name, size, originalSize }) => {
        if (!requestedPaths.has(name)) return false;
        totalByteCount += Math.max(size, originalSize);
        assertArchiveSize(totalByteCount);
        return true;
      },
    });
  } catch (error) {
    throw error instanceof BackupError ? error : createUnreadableError(archive, error);
  }
}

/** A truncated archive has lost its directory, but still starts with its first entry. */
function createUnreadableError(archive: Uint8Array, cause?: unknown): BackupError {
  const firstName = archive.subarray(FIRST_NAME_OFFSET, FIRST_NAME_OFFSET + LIBRARY_PATH.length);
  return new BackupError(
    strFromU8(firstName, true) === LIBRARY_PATH ? 'corrupt' : 'notBackup',
    cause,
  );
}

/** `unzipSync` does not verify the ZIP format's own CRC-32 values, so the archive lists them. */
function formatChecksums(entries: Unzipped): string {
  return Object.entries(entries)
    .map(([path, bytes]) => `${path} ${formatCrc32(bytes)}\n`)
    .sort()
    .join('');
}

function formatCrc32(bytes: Uint8Array): string {
  // CRC32.buf returns a signed integer.
  return (CRC32.buf(bytes) >>> 0).toString(16).padStart(8, '0');
}
