import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { contentStyles } from '@/components/ui/content-styles';
import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Column, Row } from '@/components/ui/stack';
import { VirtualList } from '@/components/ui/virtual-list';
import { SPACING } from '@/constants/layout';
import type { Book } from '@/domain/books/book';
import { getMainTitle } from '@/domain/books/book-labels';
import { findDailyQuote, listQuotes } from '@/domain/quotes/quote-list';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useToday } from '@/hooks/use-today';

import { BookPickerSheet } from './book-picker-sheet';
import { DailyQuoteCard } from './daily-quote-card';
import { QuoteListItem } from './quote-list-item';
import { useQuoteSearch } from '../hooks/use-quote-search';

/** The quotes of `books`, with the search field and the book filter. */
export function QuoteBrowser({ books }: { books: readonly Book[] }): ReactNode {
  const isTwoPane = useIsTwoPane();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [filterBookId, setFilterBookId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const filterBook = useMemo(
    () => books.find(({ id }) => id === filterBookId),
    [books, filterBookId],
  );
  const entries = useMemo(() => listQuotes(filterBook ? [filterBook] : books), [books, filterBook]);
  const { terms, matches } = useQuoteSearch(entries, query);
  const isFiltered = filterBook !== undefined || terms.length > 0;
  const dailyEntry = isFiltered ? undefined : findDailyQuote(entries, today);

  return (
    <>
      <Column
        gap="sm"
        style={[contentStyles.column, isTwoPane && contentStyles.wide, styles.controls]}
      >
        <Row gap="sm">
          <Column isFlexible>
            <SearchField
              label="Search quotes"
              placeholder="Search your quotes"
              value={query}
              onChange={setQuery}
            />
          </Column>
          <IconButton
            icon="book-outline"
            label="Filter by book"
            isLarge
            onPress={() => setIsPickerOpen(true)}
          />
        </Row>
        {filterBook && (
          <Button
            label={getMainTitle(filterBook.title)}
            accessibilityLabel={`Remove the filter: ${filterBook.title}`}
            icon="close"
            variant="tonal"
            isCompact
            onPress={() => setFilterBookId(null)}
            style={styles.filterButton}
          />
        )}
      </Column>
      <VirtualList
        items={matches}
        getKey={({ book, quote }) => `${book.id}/${quote.id}`}
        renderItem={(entry) => <QuoteListItem {...entry} showsBook terms={terms} />}
        columnCount={isTwoPane ? 2 : 1}
        header={dailyEntry && <DailyQuoteCard {...dailyEntry} />}
        footer={
          <View style={styles.footer}>
            {matches.length === 0 && (
              <EmptyState
                pose="searching"
                isCompact
                title="No quote matches"
                message="Try fewer words, a title or an author."
              />
            )}
          </View>
        }
      />
      {isPickerOpen && (
        <BookPickerSheet
          title="Filter by book"
          books={books}
          onSelect={(book) => setFilterBookId(book.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  filterButton: { alignSelf: 'flex-start', maxWidth: '100%' },
  footer: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
