import { format } from 'date-fns/format';

import { UNREADABLE_FILE_TEXT } from '@/constants/storage-texts';
import { findInvalidBook } from '@/domain/backup/backup';
import { MAX_ARCHIVE_MEGABYTES } from '@/domain/backup/backup-archive';
import { BackupError, type BackupErrorCode } from '@/domain/backup/backup-error';
import type { Book } from '@/domain/books/book';
import { getTimestampDate, type LocalDate, type Timestamp } from '@/domain/local-date';
import { formatRelativeDate } from '@/domain/text/format-date';

interface ErrorText {
  title: string;
  message: string;
}

const OPEN_ERROR_TEXTS: Record<BackupErrorCode, ErrorText> = {
  notBackup: {
    title: "This isn't a Foxleaf backup",
    message: 'Choose the ZIP file that “Save a full backup” made. For a CSV file, use Import.',
  },
  corrupt: {
    title: 'This backup is damaged',
    message: 'It was cut short or altered. Download it again, or choose another copy.',
  },
  newerVersion: {
    title: 'This backup needs a newer Foxleaf',
    message: 'Update the app, then restore it again.',
  },
  tooLarge: {
    title: `This file holds over ${MAX_ARCHIVE_MEGABYTES} MB`,
    message: 'Foxleaf makes no backup that large. Check that you chose the right file.',
  },
};

export function describeOpenError(error: Error): ErrorText {
  if (error instanceof BackupError) return OPEN_ERROR_TEXTS[error.code];
  return UNREADABLE_FILE_TEXT;
}

export function describeSaveError(error: Error, books: readonly Book[]): string {
  if (!(error instanceof BackupError)) {
    return 'Try again. If it keeps failing, check that your phone has free space.';
  }
  if (error.code === 'tooLarge') {
    return `With its cover photos, your library is over ${MAX_ARCHIVE_MEGABYTES} MB. Remove some photos.`;
  }
  const invalidBook = findInvalidBook(books);
  return invalidBook
    ? `The record of “${invalidBook.title}” is damaged. Restore an earlier copy, or delete that book.`
    : 'A record in your library is damaged. Restore an earlier copy.';
}

/** Gives `Today, 15:04` or `5 Oct, 09:30`. */
export function formatBackupTime(createdAt: Timestamp, today: LocalDate): string {
  const date = formatRelativeDate(getTimestampDate(createdAt), today);
  return `${date}, ${format(new Date(createdAt), 'HH:mm')}`;
}
