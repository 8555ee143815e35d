import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatShareCode } from '@/domain/sharing/share-code';
import type { ShareLink } from '@/domain/sharing/share-link';

import { SyncDelayNotice } from './sync-delay-notice';

export function PendingRevocationNotice({ link }: { link: ShareLink }): ReactNode {
  const title = `Stop pending: ${formatShareCode(link.code)} still works`;
  return (
    <SyncDelayNotice
      link={link}
      title={title}
      fallback={<Notice icon="time" title={title} message="Contacting the server…" />}
    />
  );
}
