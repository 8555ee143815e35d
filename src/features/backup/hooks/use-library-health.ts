import { useQuery, useQueryClient } from '@tanstack/react-query';

import { showSuccessToast } from '@/lib/toast';
import { useLibrary, useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';
import type { Files } from '@/services/files/files';
import type { LibraryStore } from '@/store/library-store';

import { countMissingBooks } from '../book-count-file';
import { hasPendingRestore, resumeRestore } from '../restore-archive';

const LAUNCH_CHECK_KEY = ['launchCheck'];

export interface LibraryHealth {
  /** `checkFailed` means that a pending restore, or the book count, could not be processed. */
  status: 'checking' | 'healthy' | 'corrupt' | 'checkFailed';
  needsRecovery: boolean;
  /** Undefined until the check has succeeded. */
  missingBookCount: number | undefined;
  unreadableRecordCount: number;
  repeatCheck: () => void;
  /** Call this after a restore, or when the reader accepts the library as it is. */
  markResolved: () => void;
}

/** The result of the check that runs at each launch and after an incomplete restore. */
export function useLibraryHealth(): LibraryHealth {
  const store = useLibraryStore();
  const { files } = useServices();
  const queryClient = useQueryClient();
  const unreadableRecordCount = useLibrary((state) => state.unreadableKeys.length);
  const check = useQuery({
    queryKey: LAUNCH_CHECK_KEY,
    queryFn: () => runLaunchCheck(store, files),
    staleTime: Infinity,
    retryOnMount: false,
  });

  function getStatus(): LibraryHealth['status'] {
    if (check.status === 'pending') return 'checking';
    if (check.status === 'error') return 'checkFailed';
    return check.data + unreadableRecordCount > 0 ? 'corrupt' : 'healthy';
  }

  const status = getStatus();
  return {
    status,
    needsRecovery: status === 'corrupt' || status === 'checkFailed',
    missingBookCount: check.data,
    unreadableRecordCount,
    // Unlike a refetch, a reset does not report the previous result while the check runs.
    repeatCheck: () => void queryClient.resetQueries({ queryKey: LAUNCH_CHECK_KEY }),
    markResolved: () => void queryClient.setQueryData(LAUNCH_CHECK_KEY, 0),
  };
}

/** Completes an interrupted restore, and resolves to the number of missing books. */
async function runLaunchCheck(store: LibraryStore, files: Files): Promise<number> {
  if (hasPendingRestore(files)) {
    await resumeRestore(store, files);
    showSuccessToast('Library restored', { message: 'The interrupted restore is now complete.' });
  }
  return countMissingBooks(store, files);
}
