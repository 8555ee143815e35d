import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ShelfSegments } from '@/components/books/shelf-segments';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/layout';
import type { Series } from '@/domain/series/series';
import { describeFilters } from '@/domain/shelves/book-filters';

import { ShelfNameSheet } from './shelf-name-sheet';
import type { ShelfView } from '../hooks/use-shelf-view';

interface ShelfToolbarProps {
  view: ShelfView;
  allSeries: readonly Series[];
}

/** The segments, which count matches during a search, and a button to remove each filter. */
export function ShelfToolbar({ view, allSeries }: ShelfToolbarProps): ReactNode {
  const [isAddingShelf, setIsAddingShelf] = useState(false);
  const activeFilters = describeFilters(view.filters, allSeries);
  return (
    <Column gap="sm" style={styles.toolbar}>
      <ShelfSegments
        segments={view.segments}
        selectedShelfId={view.shelf.id}
        bookCounts={view.matchCounts ?? view.bookCounts}
        onSelect={view.selectShelf}
        trailing={
          <Button
            label="New shelf"
            icon="add"
            variant="tonal"
            isCompact
            onPress={() => setIsAddingShelf(true)}
          />
        }
      />
      {activeFilters.length > 0 && (
        <Row gap="sm" isWrapping style={styles.filters}>
          {activeFilters.map(({ name, label }) => (
            <Button
              key={name}
              label={label}
              accessibilityLabel={`Remove filter: ${label}`}
              icon="close"
              variant="tonal"
              isCompact
              onPress={() => view.setFilters({ ...view.filters, [name]: undefined })}
              style={styles.filter}
            />
          ))}
        </Row>
      )}
      {isAddingShelf && (
        <ShelfNameSheet
          onCreated={(shelf) => view.selectShelf(shelf.id)}
          onClose={() => setIsAddingShelf(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: SPACING.sm },
  filters: { paddingHorizontal: SPACING.gutter },
  filter: { maxWidth: '100%' },
});
