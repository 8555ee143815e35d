import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookRow } from '@/components/books/book-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Move } from '@/domain/shelves/manual-order';
import { getShelf } from '@/domain/shelves/segments';
import { listShelfBooks } from '@/domain/shelves/sort-books';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useLibraryStore } from '@/providers/library-provider';
import { moveBookOnShelf } from '@/store/actions/shelf-actions';
import { attemptWrite } from '@/store/attempt-write';
import type { ScreenProps } from '@/types/navigation';

import { ReorderList } from '../components/reorder-list';
import { ReorderRow } from '../components/reorder-row';

export function ArrangeBooksScreen({ route }: ScreenProps<'ArrangeBooks'>): ReactNode {
  const { shelfId } = route.params;
  const store = useLibraryStore();
  const { books, shelves } = useFocusedLibrary();
  const shelf = getShelf(shelves, shelfId);
  const orderedBooks = useMemo(() => listShelfBooks(books, shelfId, 'manual'), [books, shelfId]);
  // Fixed at mount, so that the first move does not shorten the header and shift the rows.
  const [wasSortedManually] = useState(shelf.sortOrder === 'manual');

  function moveBook(move: Move): boolean {
    return attemptWrite(() => moveBookOnShelf(store, shelf, orderedBooks, move));
  }

  return (
    <Screen>
      <ScreenHeader title={`Arrange ${shelf.name}`} />
      <ReorderList
        items={orderedBooks}
        onMove={moveBook}
        header={
          <Text variant="caption" color="textMuted" align="center">
            Hold a book to drag it, or tap it to move it.
            {!wasSortedManually && ' Moving one switches this shelf to My order.'}
          </Text>
        }
        renderRow={(book, index) => (
          <ReorderRow
            label={book.title}
            index={index}
            itemCount={orderedBooks.length}
            onMove={moveBook}
          >
            <View style={styles.book}>
              <BookRow book={book} />
            </View>
          </ReorderRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  book: { paddingVertical: SPACING.sm },
});
