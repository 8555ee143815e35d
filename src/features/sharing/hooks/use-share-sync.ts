import { useEffect } from 'react';

import { isOwnerSignedIn, isReadyToUpload } from '@/domain/sharing/share-link';
import { useAccountSession } from '@/features/account';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOnForeground } from '@/hooks/use-on-foreground';
import { useLibrary } from '@/providers/library-provider';

import { useShareSyncRequest } from './use-share-sync-request';
import { useIsLibraryComplete } from './use-upload-blocker';

/** Changes that follow each other within this time, as in an import, make one upload. */
const DEBOUNCE_MS = 1000;
const RETRY_INTERVAL_MS = 60_000;

/** Keeps the server's snapshots equal to the shared shelves, and sends pending revocations. */
export function useShareSync(): void {
  const session = useAccountSession();
  const isOnline = useIsOnline();
  const isComplete = useIsLibraryComplete();
  const requestSync = useShareSyncRequest();
  const shareLinks = useLibrary((state) => state.shareLinks);
  const hasChangesToSend = useLibrary((state) =>
    state.shareLinks.some(
      (link) =>
        isOwnerSignedIn(link, session) &&
        (link.revoked || isReadyToUpload(link, { ...state, isComplete })),
    ),
  );
  const shouldSync = isOnline && hasChangesToSend;

  // `shareLinks` is a dependency so that each new revision restarts the debounce.
  useEffect(() => {
    if (!shouldSync) return undefined;
    const timeoutId = setTimeout(() => requestSync(), DEBOUNCE_MS);
    const intervalId = setInterval(() => requestSync(), RETRY_INTERVAL_MS);
    return () => {
      clearTimeout(timeoutId);
      clearInterval(intervalId);
    };
  }, [requestSync, shareLinks, shouldSync]);

  useOnForeground(() => {
    if (shouldSync) requestSync();
  });
}
