import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SPACING } from '@/constants/layout';
import { hasFilters } from '@/domain/shelves/book-filters';
import { ALL_BOOKS_SHELF_ID } from '@/domain/shelves/shelf';
import { formatCount } from '@/domain/text/format-number';

import type { ShelfView } from '../hooks/use-shelf-view';

export function NoMatches({ view }: { view: ShelfView }): ReactNode {
  const { title, message, action } = describeEmptyResult(view);
  // The wrapper stops the state from centring itself, which would put it behind the keyboard.
  return (
    <View style={styles.container}>
      <EmptyState pose="searching" title={title} message={message} isCompact>
        {action && <Button {...action} variant="tonal" />}
      </EmptyState>
    </View>
  );
}

interface EmptyResultDescription {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

function describeEmptyResult({
  matches,
  filters,
  selectShelf,
  setFilters,
}: ShelfView): EmptyResultDescription {
  if (matches && matches.length > 0) {
    return {
      title: 'Not on this shelf',
      message: `Your other shelves have ${formatCount(matches.length, 'match', 'matches')}.`,
      action: { label: 'Show all matches', onPress: () => selectShelf(ALL_BOOKS_SHELF_ID) },
    };
  }
  if (hasFilters(filters)) {
    return {
      title: 'No books match',
      message: 'Your filters may be hiding the one you want.',
      action: { label: 'Clear filters', onPress: () => setFilters({}) },
    };
  }
  return {
    title: 'No books match',
    message: 'Try a title, author, series, ISBN or a word from your notes.',
  };
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md },
});
