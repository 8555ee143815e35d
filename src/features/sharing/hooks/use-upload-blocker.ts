import { findUploadBlocker, type UploadBlocker } from '@/domain/sharing/share-link';
import { useLibraryHealth } from '@/features/backup';
import { useLibrary } from '@/providers/library-provider';

export function useUploadBlocker(shelfIds: readonly string[]): UploadBlocker | null {
  const isComplete = useIsLibraryComplete();
  return useLibrary((state) => findUploadBlocker({ ...state, isComplete }, shelfIds));
}

/** False until the launch check has found no unreadable record and no missing book. */
export function useIsLibraryComplete(): boolean {
  return useLibraryHealth().status === 'healthy';
}
