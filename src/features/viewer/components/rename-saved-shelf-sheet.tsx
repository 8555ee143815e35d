import type { ReactNode } from 'react';

import { NameSheet } from '@/components/name-sheet';
import { type SavedShelf, savedShelfNameFormSchema } from '@/domain/sharing/saved-shelf';
import { updateSavedShelf } from '@/store/saved-shelves';

import { useSavedShelvesWrite } from '../hooks/use-saved-shelves';

interface RenameSavedShelfSheetProps {
  shelf: SavedShelf;
  onClose: () => void;
}

export function RenameSavedShelfSheet({ shelf, onClose }: RenameSavedShelfSheetProps): ReactNode {
  const writeSavedShelves = useSavedShelvesWrite();

  function saveName(name: string): void {
    if (writeSavedShelves((storage) => updateSavedShelf(storage, shelf.code, { name }))) onClose();
  }

  return (
    <NameSheet
      title="Whose shelf is this?"
      label="Name"
      placeholder="Mum's books"
      hint="Only you see this name."
      submitLabel="Save"
      schema={savedShelfNameFormSchema}
      initialName={shelf.name}
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}
