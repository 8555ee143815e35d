import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  assertArchiveSize,
  type BackupArchive,
  unpackArchive,
} from '@/domain/backup/backup-archive';
import type { LocalBackup } from '@/domain/backup/local-backup';
import { yieldToEventLoop } from '@/lib/yield-to-event-loop';
import { useServices } from '@/providers/services-context';
import type { FilePicker } from '@/services/file-picker/file-picker';

import { readLocalBackup } from '../local-backups';

/** Its data is null when the reader cancels the file picker. */
export type OpenBackupMutation = UseMutationResult<
  BackupArchive | null,
  Error,
  LocalBackup | 'file'
>;

/** Reads and validates a local copy or a file that the reader picks. It changes nothing. */
export function useOpenBackup(): OpenBackupMutation {
  const { filePicker, files } = useServices();
  return useMutation({
    mutationFn: async (source) => {
      await yieldToEventLoop();
      if (source === 'file') return pickArchive(filePicker);
      return { backup: await readLocalBackup(files, source), covers: {} };
    },
    // An archive can hold hundreds of megabytes.
    gcTime: 0,
  });
}

async function pickArchive(filePicker: FilePicker): Promise<BackupArchive | null> {
  const file = await filePicker.pickFile();
  if (file === null) return null;
  assertArchiveSize(file.size);
  return unpackArchive(await file.readBytes());
}
