import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { formatShareCode } from '@/domain/sharing/share-code';
import type { ShareLink } from '@/domain/sharing/share-link';
import { formatCount } from '@/domain/text/format-number';
import type { ShareSummary } from '@/lib/api/api-types';
import { useLibrary } from '@/providers/library-provider';

import { useStopSharing } from '../hooks/use-stop-sharing';

export function ShelfLinkRow({ share }: { share: ShareSummary }): ReactNode {
  const localLink = useLibrary((state) =>
    state.shareLinks.find((link) => link.code === share.code),
  );
  const { stopSharing, isStopping } = useStopSharing(share.code);
  const codeText = formatShareCode(share.code);
  return (
    <ListRow
      icon={localLink ? 'link' : 'phone-portrait-outline'}
      tone={localLink ? 'primary' : 'accent'}
      title={codeText}
      description={`${formatCount(share.bookCount, 'book')} · ${describeOrigin(localLink)}`}
      accessory={
        <Button
          label="Stop"
          accessibilityLabel={`Stop sharing ${codeText}`}
          variant="destructive"
          isCompact
          isLoading={isStopping}
          onPress={stopSharing}
        />
      }
    />
  );
}

function describeOrigin(localLink: ShareLink | undefined): string {
  if (localLink === undefined) return 'another phone';
  return localLink.revoked ? 'waiting to stop' : 'this phone';
}
