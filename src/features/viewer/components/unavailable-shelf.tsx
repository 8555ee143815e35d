import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SnapshotSkeleton } from '@/components/books/snapshot-skeleton';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import type { ShelfCopy } from '@/domain/sharing/saved-shelf';
import { formatShareCode } from '@/domain/sharing/share-code';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { describeApiError } from '@/lib/api/describe-api-error';

import { SavedShelfMenu } from './saved-shelf-menu';
import { useSavedShelf, useSharedShelfTitle } from '../hooks/use-saved-shelves';

interface UnavailableShelfProps {
  code: string;
  query: UseQueryResult<ShelfCopy>;
}

/** The screen of a shelf without books to show: revoked, loading, or never downloaded. */
export function UnavailableShelf({ code, query }: UnavailableShelfProps): ReactNode {
  const title = useSharedShelfTitle(code);
  return (
    <Screen>
      <ScreenHeader title={title} actions={<SavedShelfMenu code={code} />} />
      <ScrollContent>
        {query.data?.isRevoked && <RevokedState code={code} />}
        {query.isPending && <SnapshotSkeleton />}
        {query.isLoadingError && (
          <EmptyState pose="sleeping" {...describeApiError(query.error)}>
            <Button label="Retry" icon="refresh" onPress={() => void query.refetch()} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}

function RevokedState({ code }: { code: string }): ReactNode {
  const navigation = useRootNavigation();
  const wasSaved = useSavedShelf(code) !== undefined;
  const message = wasSaved
    ? 'Its owner stopped sharing, so the list is gone from this phone too. Ask them for a new link.'
    : `Check that ${formatShareCode(code)} is the right code, or ask for a new link.`;
  return (
    <EmptyState pose="sleeping" title="This shelf is no longer shared" message={message}>
      <Button label="Enter another code" onPress={() => navigation.popTo('SharedShelves')} />
    </EmptyState>
  );
}
