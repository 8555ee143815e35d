import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { isOwnerSignedIn, type ShareLink } from '@/domain/sharing/share-link';
import { useAccountSession } from '@/features/account';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { describeApiError } from '@/lib/api/describe-api-error';

import { useShareSyncError, useShareSyncRequest } from '../hooks/use-share-sync-request';

interface SyncDelayNoticeProps {
  link: ShareLink;
  title: string;
  /** Shown while nothing delays the change. */
  fallback?: ReactNode;
}

/** Says what delays the pending change of `link`, and offers the next step. */
export function SyncDelayNotice({ link, title, fallback }: SyncDelayNoticeProps): ReactNode {
  const navigation = useRootNavigation();
  const session = useAccountSession();
  const isOnline = useIsOnline();
  const syncError = useShareSyncError();
  const requestSync = useShareSyncRequest();

  if (!isOwnerSignedIn(link, session)) {
    return (
      <Notice
        icon="person-circle"
        title={title}
        message={`Sign in as ${link.ownerEmail} to finish.`}
      >
        <Button
          label="Sign in again"
          variant="outlined"
          isCompact
          onPress={() => navigation.navigate('SignIn')}
        />
      </Notice>
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline"
        title={title}
        message="You're offline. This finishes once Foxleaf is open and connected."
      />
    );
  }
  if (syncError !== null) {
    return (
      <Notice icon="cloud-offline" title={title} message={describeApiError(syncError).message}>
        <Button label="Try again" variant="outlined" isCompact onPress={requestSync} />
      </Notice>
    );
  }
  return fallback;
}
