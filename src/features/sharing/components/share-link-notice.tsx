import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { hasPendingUpload, type ShareLink } from '@/domain/sharing/share-link';

import { SyncDelayNotice } from './sync-delay-notice';
import { useUploadBlocker } from '../hooks/use-upload-blocker';
import { UPLOAD_BLOCKER_TEXT } from '../sharing-text';

/** Explains why the snapshot of `link` is out of date. */
export function ShareLinkNotice({ link }: { link: ShareLink }): ReactNode {
  const blocker = useUploadBlocker(link.shelfIds);
  if (blocker !== null) return <Notice icon="pause-circle" {...UPLOAD_BLOCKER_TEXT[blocker]} />;
  return hasPendingUpload(link) && <SyncDelayNotice link={link} title="Changes not shared yet" />;
}
