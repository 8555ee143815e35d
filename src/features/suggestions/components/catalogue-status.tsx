import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { BookRowSkeleton } from '@/components/books/book-row-skeleton';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeApiError } from '@/lib/api/describe-api-error';

const TITLE_WIDTHS = ['70%', '50%', '80%'] as const;

interface CatalogueStatusProps {
  searches: readonly UseQueryResult[];
  offlineMessage: string;
}

/** The loading, offline or failed state of `searches`. Renders nothing once they succeed. */
export function CatalogueStatus({ searches, offlineMessage }: CatalogueStatusProps): ReactNode {
  const isOnline = useIsOnline();
  const failedSearches = searches.filter((search) => search.isError);

  if (!isOnline)
    return <Notice icon="cloud-offline" title="You're offline" message={offlineMessage} />;
  if (searches.some((search) => search.isLoading)) {
    return (
      <Card accessible role="progressbar" aria-label="Searching the catalogue">
        <Column gap="lg">
          {TITLE_WIDTHS.map((titleWidth) => (
            <BookRowSkeleton key={titleWidth} titleWidth={titleWidth} />
          ))}
        </Column>
      </Card>
    );
  }
  if (failedSearches.length === 0) return null;
  return (
    <Notice icon="cloud-offline" {...describeApiError(failedSearches[0]?.error)}>
      <Button
        label="Retry"
        variant="outlined"
        isCompact
        onPress={() => failedSearches.forEach((search) => void search.refetch())}
      />
    </Notice>
  );
}
