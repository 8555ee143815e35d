import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { TouchableRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Book } from '@/domain/books/book';
import { createAddToShelfEdit, createRemoveFromShelfEdit } from '@/domain/shelves/book-edits';
import { listCustomShelves } from '@/domain/shelves/segments';
import { isOnShelf, type Shelf } from '@/domain/shelves/shelf';
import { formatCount } from '@/domain/text/format-number';
import { useLibrary } from '@/providers/library-provider';

import { ShelfNameSheet } from './shelf-name-sheet';
import type { ApplyEdit } from '../hooks/use-bulk-edit';

interface ShelveBooksSheetProps {
  books: readonly Book[];
  onApply: ApplyEdit;
  onClose: () => void;
}

export function ShelveBooksSheet({ books, onApply, onClose }: ShelveBooksSheetProps): ReactNode {
  const shelves = listCustomShelves(useLibrary((state) => state.shelves));
  const [isAddingShelf, setIsAddingShelf] = useState(false);
  const targetShelves = shelves.filter(({ id }) => books.some((book) => !isOnShelf(book, id)));
  const currentShelves = shelves.filter(({ id }) => books.some((book) => isOnShelf(book, id)));

  function addToShelf(shelf: Shelf): void {
    onApply(createAddToShelfEdit(shelf.id), `added to ${shelf.name}`);
  }

  function removeFromShelf(shelf: Shelf): void {
    onApply(createRemoveFromShelfEdit(shelf.id), `removed from ${shelf.name}`);
  }

  if (isAddingShelf) {
    return <ShelfNameSheet onCreated={addToShelf} onClose={() => setIsAddingShelf(false)} />;
  }
  return (
    <Sheet title={`Shelve ${formatCount(books.length, 'book')}`} onClose={onClose}>
      <Column>
        {shelves.length === 0 && (
          <Text color="textMuted">Make a shelf of your own, such as Favourites or Book club.</Text>
        )}
        {targetShelves.map((shelf) => (
          <TouchableRow
            key={shelf.id}
            icon="albums"
            title={`Add to ${shelf.name}`}
            trailing={null}
            onPress={() => addToShelf(shelf)}
          />
        ))}
        {currentShelves.map((shelf) => (
          <TouchableRow
            key={shelf.id}
            icon="remove"
            tone="neutral"
            title={`Remove from ${shelf.name}`}
            trailing={null}
            onPress={() => removeFromShelf(shelf)}
          />
        ))}
      </Column>
      <Button
        label="Add to a new shelf"
        icon="add"
        variant="tonal"
        onPress={() => setIsAddingShelf(true)}
      />
    </Sheet>
  );
}
