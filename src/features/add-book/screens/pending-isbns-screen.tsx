import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { VirtualList } from '@/components/ui/virtual-list';
import { formatCount } from '@/domain/text/format-number';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';

import { PendingIsbnCard } from '../components/scan/pending-isbn-card';
import { usePendingLookups } from '../hooks/use-pending-lookups';
import { LOOKUP_FAILURE_TITLES } from '../lookup-failure-titles';

export function PendingIsbnsScreen(): ReactNode {
  const pendingIsbns = useLibrary((state) => state.pendingIsbns);
  const isOnline = useIsOnline();
  const isTwoPane = useIsTwoPane();
  const lookups = usePendingLookups();
  return (
    <Screen>
      <ScreenHeader title="Saved scans" />
      {pendingIsbns.length === 0 ? (
        <NoPendingIsbns />
      ) : (
        <>
          <VirtualList
            items={pendingIsbns}
            getKey={(pendingIsbn) => pendingIsbn.isbn13}
            columnCount={isTwoPane ? 2 : 1}
            header={<ListHeader pendingCount={pendingIsbns.length} isOnline={isOnline} />}
            renderItem={(pendingIsbn) => (
              <PendingIsbnCard pendingIsbn={pendingIsbn} lookups={lookups} isOnline={isOnline} />
            )}
          />
          <ScreenFooter>
            <Button
              label="Look up all"
              icon="search"
              isDisabled={!isOnline}
              isLoading={lookups.activeIsbn !== null}
              onPress={() => lookups.lookUpIsbns(pendingIsbns)}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

function ListHeader({
  pendingCount,
  isOnline,
}: {
  pendingCount: number;
  isOnline: boolean;
}): ReactNode {
  return isOnline ? (
    <Notice
      icon="time"
      tone="primary"
      title={`${formatCount(pendingCount, 'scan')} to complete`}
      message="Scans wait here when you're offline or the catalogue doesn't know them."
    />
  ) : (
    <Notice
      icon="cloud-offline"
      title={LOOKUP_FAILURE_TITLES.offline}
      message="Your scans are safe. Look them up later, or add the details yourself."
    />
  );
}

function NoPendingIsbns(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <ScrollContent>
      <EmptyState
        pose="celebrating"
        title="All caught up"
        message="No scans are waiting for their details."
      >
        <Button label="Done" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollContent>
  );
}
