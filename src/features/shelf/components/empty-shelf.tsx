import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ALL_BOOKS_SHELF_ID } from '@/domain/shelves/shelf';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import type { BookSelection } from '../hooks/use-book-selection';
import type { ShelfView } from '../hooks/use-shelf-view';

interface EmptyShelfProps {
  view: ShelfView;
  selection: BookSelection;
}

export function EmptyShelf({ view, selection }: EmptyShelfProps): ReactNode {
  const navigation = useRootNavigation();

  function chooseBooks(): void {
    view.selectShelf(ALL_BOOKS_SHELF_ID);
    selection.selectBooks([]);
  }

  switch (view.shelf.id) {
    case 'wishlist':
      return (
        <EmptyState
          pose="searching"
          title="No wishes yet"
          message="Add the books you'd love to own, then share the list with anyone buying you a gift."
          isCompact
        />
      );
    case 'tbr':
      return (
        <EmptyState
          pose="sleeping"
          title="Nothing waiting to be read"
          message="Books you plan to read line up here."
          isCompact
        />
      );
    case 'reading':
      return (
        <EmptyState
          pose="sleeping"
          title="Between books"
          message="Start one, and it stays here until you finish."
          isCompact
        >
          <Button
            label="Pick my next read"
            icon="shuffle"
            variant="tonal"
            onPress={() => navigation.navigate('NextRead')}
          />
        </EmptyState>
      );
    case 'finished':
      return (
        <EmptyState
          pose="reading"
          title="No finished books yet"
          message="Every book you finish earns its place here."
          isCompact
        />
      );
    default:
      return (
        <EmptyState
          pose="reading"
          title="This shelf is empty"
          message="Select some of your books, then tap Shelve to put them here."
          isCompact
        >
          <Button
            label="Choose books"
            icon="checkmark-done"
            variant="tonal"
            onPress={chooseBooks}
          />
        </EmptyState>
      );
  }
}
