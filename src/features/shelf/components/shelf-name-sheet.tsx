import type { ReactNode } from 'react';

import { NameSheet } from '@/components/name-sheet';
import type { Shelf } from '@/domain/shelves/shelf';
import { createShelfFormSchema } from '@/domain/shelves/shelf-form';
import { useSaveOnce } from '@/hooks/use-save-once';
import { useLibrary, useLibraryStore } from '@/providers/library-provider';
import { addShelf, updateShelf } from '@/store/actions/shelf-actions';

interface ShelfNameSheetProps {
  /** The shelf to rename. Without it, the sheet creates one. */
  shelf?: Shelf;
  onCreated?: (shelf: Shelf) => void;
  onClose: () => void;
}

export function ShelfNameSheet({ shelf, onCreated, onClose }: ShelfNameSheetProps): ReactNode {
  const store = useLibraryStore();
  const saveOnce = useSaveOnce();
  const otherShelves = useLibrary((state) => state.shelves).filter(({ id }) => id !== shelf?.id);

  function saveShelf(name: string): void {
    saveOnce(() => {
      if (shelf) {
        updateShelf(store, shelf.id, { name });
      } else {
        const newShelf = addShelf(store, name);
        onCreated?.(newShelf);
      }
      onClose();
    });
  }

  return (
    <NameSheet
      title={shelf ? 'Rename shelf' : 'New shelf'}
      label="Shelf name"
      placeholder="Favourites, Book club, Holiday…"
      submitLabel={shelf ? 'Save' : 'Create shelf'}
      schema={createShelfFormSchema(otherShelves)}
      initialName={shelf?.name ?? ''}
      onSubmit={saveShelf}
      onClose={onClose}
    />
  );
}
