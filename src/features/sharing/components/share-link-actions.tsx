import type { ReactNode } from 'react';

import { FoxHeading } from '@/components/fox/fox-heading';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { formatShareCode } from '@/domain/sharing/share-code';
import type { ShareLink } from '@/domain/sharing/share-link';
import { useStopSharing } from '@/features/account';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useTextSharing } from '@/hooks/use-text-sharing';

import { PrivacyCard } from './privacy-card';
import { WishlistCardButton } from './wishlist-card-button';

export function ShareLinkActions({ link }: { link: ShareLink }): ReactNode {
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const { sendText } = useTextSharing();
  const { stopSharing } = useStopSharing(link.code);
  const message = `Buying me a book? Check my shelf first: ${link.url}\nIn Foxleaf, the code is ${formatShareCode(link.code)}.`;
  // Before the first upload, every scan against the link would give "Not found".
  const hasUploaded = link.uploadedRevision > 0;

  return (
    <>
      {isTwoPane && (
        <FoxHeading
          pose="celebrating"
          title="Pass it on"
          message="Friends can scan the code or open the link, with or without Foxleaf."
        />
      )}
      <PrivacyCard
        onPress={() =>
          navigation.navigate('SharePreview', { shelfIds: link.shelfIds, isShared: true })
        }
      />
      <Column gap="md">
        <Button
          label="Send link"
          icon="share-outline"
          isDisabled={!hasUploaded}
          onPress={() => sendText(message)}
        />
        <WishlistCardButton />
        <Button label="Stop sharing" variant="destructiveText" onPress={stopSharing} />
      </Column>
    </>
  );
}
