import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { type SavedShelf, savedShelfNameFormSchema } from '@/domain/sharing/saved-shelf';
import { useConfirmation } from '@/providers/confirmation-context';
import { updateSavedShelf } from '@/store/saved-shelves';

import { useSavedShelvesWrite } from '../hooks/use-saved-shelves';

interface ShelfNameSheetProps {
  shelf: SavedShelf;
  onClose: () => void;
}

export function ShelfNameSheet({ shelf, onClose }: ShelfNameSheetProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const writeSavedShelves = useSavedShelvesWrite();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(savedShelfNameFormSchema),
    defaultValues: { name: shelf.name },
  });
  const submitForm = handleSubmit(({ name }) => {
    if (writeSavedShelves((storage) => updateSavedShelf(storage, shelf.code, { name }))) onClose();
  });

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
    <Sheet title="Whose shelf is this?" onClose={formState.isDirty ? confirmDiscard : onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Mum's books"
        hint="Only you see this name."
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Save" onPress={() => void submitForm()} />
    </Sheet>
  );
}
