import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { BackupArchive } from '@/domain/backup/backup-archive';
import { formatCount } from '@/domain/text/format-number';
import { showSuccessToast } from '@/lib/toast';
import { yieldToEventLoop } from '@/lib/yield-to-event-loop';
import { useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';

import { useLibraryHealth } from './use-library-health';
import { LOCAL_BACKUPS_KEY } from './use-local-backups';
import { IncompleteRestoreError, restoreArchive } from '../restore-archive';

/** Calls `onLibraryChanged` after a complete or an incomplete restore. */
export function useRestoreArchive(
  onLibraryChanged: () => void,
): UseMutationResult<void, Error, BackupArchive> {
  const store = useLibraryStore();
  const { files } = useServices();
  const queryClient = useQueryClient();
  const { markResolved, repeatCheck } = useLibraryHealth();
  return useMutation({
    mutationFn: async (archive) => {
      await yieldToEventLoop();
      await restoreArchive(store, files, archive);
    },
    onSuccess: () => {
      onLibraryChanged();
      markResolved();
      const bookCount = store.getState().books.length;
      showSuccessToast('Library restored', {
        message: `It has ${formatCount(bookCount, 'book')}.`,
      });
    },
    onError: (error) => {
      if (!(error instanceof IncompleteRestoreError)) return;
      onLibraryChanged();
      // The check completes the restore, or else blocks uploads and opens the recovery screen.
      repeatCheck();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: LOCAL_BACKUPS_KEY }),
    gcTime: 0,
  });
}
