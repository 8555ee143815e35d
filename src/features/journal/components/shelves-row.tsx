import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { TouchableRow } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Book } from '@/domain/books/book';
import { createAddToShelfEdit, createRemoveFromShelfEdit } from '@/domain/shelves/book-edits';
import { listCustomShelves } from '@/domain/shelves/segments';
import { useBookUpdate } from '@/hooks/use-book-update';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';

export function ShelvesRow({ book }: { book: Book }): ReactNode {
  const navigation = useRootNavigation();
  const { applyUpdate } = useBookUpdate(book.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const customShelves = listCustomShelves(useLibrary((state) => state.shelves));
  const selectedShelves = customShelves.filter(({ id }) => book.shelfIds.includes(id));

  function toggleShelf(shelfId: string): void {
    const edit = book.shelfIds.includes(shelfId)
      ? createRemoveFromShelfEdit(shelfId)
      : createAddToShelfEdit(shelfId);
    applyUpdate(edit.apply);
  }

  return (
    <>
      <TouchableRow
        icon="albums"
        title="Custom shelves"
        description={selectedShelves.map(({ name }) => name).join(', ') || 'Not on any yet'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Put it on a shelf" onClose={() => setIsSheetOpen(false)}>
          <Column>
            {customShelves.length === 0 && (
              <Text color="textMuted">
                Make a shelf of your own for favourites, book club or anything else.
              </Text>
            )}
            {customShelves.map((shelf) => (
              <OptionRow
                key={shelf.id}
                role="checkbox"
                title={shelf.name}
                isSelected={selectedShelves.includes(shelf)}
                onPress={() => toggleShelf(shelf.id)}
              />
            ))}
          </Column>
          <Row gap="sm">
            <Button
              label="Edit shelves"
              variant="tonal"
              isFlexible
              onPress={() => navigation.navigate('ManageShelves')}
            />
            <Button label="Done" isFlexible onPress={() => setIsSheetOpen(false)} />
          </Row>
        </Sheet>
      )}
    </>
  );
}
