import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SnapshotBookList } from '@/components/books/snapshot-book-list';
import { ChipGroup } from '@/components/ui/chip-group';
import { contentStyles } from '@/components/ui/content-styles';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/layout';
import type { SnapshotBook } from '@/domain/sharing/snapshot';
import { createSnapshotSearch } from '@/domain/sharing/snapshot-search';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'wishlist', label: 'Wishlist' },
  { value: 'owned', label: 'Owned' },
] as const;
type Filter = (typeof FILTERS)[number]['value'];

interface SnapshotBrowserProps {
  books: readonly SnapshotBook[];
  /** The age of the copy. */
  status: ReactNode;
  autoFocus?: boolean;
}

/** The searchable list. A search ignores the filter, which could otherwise hide an owned copy. */
export function SnapshotBrowser({ books, status, autoFocus }: SnapshotBrowserProps): ReactNode {
  const [filter, setFilter] = useState<Filter>('all');
  const [queryText, setQueryText] = useState('');
  const query = useDeferredValue(queryText.trim());
  const isSearching = query !== '';
  const searchBooks = useMemo(() => createSnapshotSearch(books), [books]);
  const matches = useMemo(() => searchBooks(query), [query, searchBooks]);
  const booksByFilter = useMemo(() => groupBooksByFilter(books), [books]);
  const visibleBooks = isSearching ? matches : booksByFilter[filter];

  const header = (
    <Column gap="xs" style={styles.header}>
      {status}
      {!isSearching && (
        <ChipGroup
          role="tab"
          label="Books to show"
          options={FILTERS.map((option) => ({
            ...option,
            count: booksByFilter[option.value].length,
          }))}
          value={filter}
          onChange={setFilter}
          isSegmented
        />
      )}
      {visibleBooks.length === 0 && <NoBooksState isSearching={isSearching} />}
    </Column>
  );

  return (
    <>
      <View style={contentStyles.column}>
        <SearchField
          label="Search this shelf"
          placeholder="Title, author or ISBN"
          value={queryText}
          onChange={setQueryText}
          autoFocus={autoFocus}
        />
      </View>
      <SnapshotBookList books={visibleBooks} header={header} scrollResetKey={query} />
    </>
  );
}

function NoBooksState({ isSearching }: { isSearching: boolean }): ReactNode {
  return (
    <View style={styles.emptyState}>
      {isSearching ? (
        <EmptyState
          pose="searching"
          isCompact
          title="No match on this shelf"
          message="Try one word of the title, or the author's surname."
        />
      ) : (
        <EmptyState
          pose="reading"
          isCompact
          title="No books here yet"
          message="They appear as the owner adds them."
        />
      )}
    </View>
  );
}

function groupBooksByFilter(
  books: readonly SnapshotBook[],
): Record<Filter, readonly SnapshotBook[]> {
  return {
    all: books,
    wishlist: books.filter((book) => book.status === 'wishlist'),
    owned: books.filter((book) => book.status === 'owned'),
  };
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  emptyState: { paddingTop: SPACING.xl },
});
