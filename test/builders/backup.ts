import { createBackup } from '@/domain/backup/backup';
import type { BackupArchive } from '@/domain/backup/backup-archive';
import { DEFAULT_RECORDS } from '@/domain/library-records';
import type { LibrarySeed } from '@dev/sample-library/library-seed';

import { NOW } from './change-context';

export function buildArchive(
  seed: LibrarySeed = {},
  covers: BackupArchive['covers'] = {},
): BackupArchive {
  return { backup: createBackup({ ...DEFAULT_RECORDS, books: [], ...seed }, NOW), covers };
}
