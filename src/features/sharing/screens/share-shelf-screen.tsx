import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SplitColumns } from '@/components/ui/split-columns';
import { formatShareCode } from '@/domain/sharing/share-code';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';
import type { ScreenProps } from '@/types/navigation';

import { OtherPhoneLinksCard } from '../components/other-phone-links-card';
import { PendingRevocationNotice } from '../components/pending-revocation-notice';
import { ShareIntroduction } from '../components/share-introduction';
import { ShareLinkActions } from '../components/share-link-actions';
import { ShareLinkCard } from '../components/share-link-card';
import { ShareLinkNotice } from '../components/share-link-notice';

export function ShareShelfScreen({ route }: ScreenProps<'ShareShelf'>): ReactNode {
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const shareLinks = useLibrary((state) => state.shareLinks);
  const activeLinks = shareLinks.filter((link) => !link.revoked);
  const revokedLinks = shareLinks.filter((link) => link.revoked);
  const selectedLink =
    activeLinks.find(({ code }) => code === route.params?.code) ?? activeLinks[0];

  return (
    <Screen>
      <ScreenHeader
        title="Share a shelf"
        actions={
          selectedLink && (
            <IconButton
              icon="add"
              label="New link"
              onPress={() => navigation.navigate('NewShare')}
            />
          )
        }
      />
      <ScrollContent isWide={isTwoPane && selectedLink !== undefined}>
        {revokedLinks.map((link) => (
          <PendingRevocationNotice key={link.id} link={link} />
        ))}
        {activeLinks.length > 1 && (
          <ChipGroup
            role="tab"
            label="Your links"
            options={activeLinks.map(({ code }) => ({ value: code, label: formatShareCode(code) }))}
            value={selectedLink?.code}
            onChange={(code) => navigation.setParams({ code })}
          />
        )}
        {selectedLink ? (
          <>
            <ShareLinkNotice link={selectedLink} />
            <SplitColumns
              left={<ShareLinkCard link={selectedLink} />}
              right={<ShareLinkActions link={selectedLink} />}
            />
          </>
        ) : (
          <ShareIntroduction />
        )}
        <OtherPhoneLinksCard />
      </ScrollContent>
    </Screen>
  );
}
