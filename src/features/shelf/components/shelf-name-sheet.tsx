import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import type { Shelf } from '@/domain/shelves/shelf';
import { createShelfFormSchema, type ShelfForm } from '@/domain/shelves/shelf-form';
import { useSaveOnce } from '@/hooks/use-save-once';
import { useConfirmation } from '@/providers/confirmation-context';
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
  const requestConfirmation = useConfirmation();
  const otherShelves = useLibrary((state) => state.shelves).filter(({ id }) => id !== shelf?.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createShelfFormSchema(otherShelves)),
    defaultValues: { name: shelf?.name ?? '' },
  });

  function saveShelf({ name }: ShelfForm): void {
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

  function submitForm(): void {
    void handleSubmit(saveShelf)();
  }

  function confirmDiscard(): void {
    requestConfirmation({
      title: 'Discard this name?',
      message: "It hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: onClose,
    });
  }

  return (
    <Sheet
      title={shelf ? 'Rename shelf' : 'New shelf'}
      onClose={formState.isDirty ? confirmDiscard : onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Shelf name"
        placeholder="Favourites, Book club, Holiday…"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={shelf ? 'Save' : 'Create shelf'} onPress={submitForm} />
    </Sheet>
  );
}
