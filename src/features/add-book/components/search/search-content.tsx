import type { ReactNode } from 'react';

import { BookRowSkeleton } from '@/components/books/book-row-skeleton';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/stack';
import type { CatalogueBook } from '@/lib/api/api-types';
import { describeApiError } from '@/lib/api/describe-api-error';

import { SearchResults } from './search-results';
import type { BookSearch } from '../../hooks/use-book-search';
import { LOOKUP_FAILURE_TITLES } from '../../lookup-failure-titles';

const SKELETON_ROW_COUNT = 5;

interface SearchContentProps {
  search: BookSearch;
  onSelect: (book: CatalogueBook) => void;
  onEnterManually: () => void;
}

/** The search results, or the idle, loading, offline or error state. */
export function SearchContent({
  search,
  onSelect,
  onEnterManually,
}: SearchContentProps): ReactNode {
  const manualEntryProps = {
    label: 'Add it manually',
    icon: 'create-outline',
    onPress: onEnterManually,
  } as const;

  if (search.kind === 'offline') {
    return (
      <EmptyState
        pose="sleeping"
        title={LOOKUP_FAILURE_TITLES.offline}
        message="Search needs a connection, but you can still add the book yourself."
        isCompact
      >
        <Button {...manualEntryProps} />
      </EmptyState>
    );
  }
  if (search.kind === 'failed') {
    return (
      <EmptyState
        pose="sleeping"
        title={LOOKUP_FAILURE_TITLES.unreachable}
        message={describeApiError(search.error).message}
        isCompact
      >
        <Button {...manualEntryProps} />
        <Button label="Try again" icon="refresh" variant="tonal" onPress={search.retrySearch} />
      </EmptyState>
    );
  }
  if (search.kind !== 'loaded') return <SearchSkeleton />;
  if (search.books.length === 0) {
    return (
      <EmptyState
        pose="searching"
        title={LOOKUP_FAILURE_TITLES.missing}
        message="Try fewer words, or add the book yourself."
        isCompact
      >
        <Button {...manualEntryProps} />
      </EmptyState>
    );
  }
  return (
    <>
      <SearchResults books={search.books} onSelect={onSelect} />
      <Button {...manualEntryProps} label="Not here? Add it manually" variant="text" />
    </>
  );
}

function SearchSkeleton(): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Searching" gap="md">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Card key={index}>
          <BookRowSkeleton />
        </Card>
      ))}
    </Column>
  );
}
