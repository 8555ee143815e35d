import { type ReactNode, useState } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { formatShareCode } from '@/domain/sharing/share-code';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useConfirmation } from '@/providers/confirmation-context';
import { removeSavedShelf } from '@/store/saved-shelves';

import { RenameSavedShelfSheet } from './rename-saved-shelf-sheet';
import { useSavedShelf, useSavedShelvesWrite } from '../hooks/use-saved-shelves';

export function SavedShelfMenu({ code }: { code: string }): ReactNode {
  const navigation = useRootNavigation();
  const requestConfirmation = useConfirmation();
  const shelf = useSavedShelf(code);
  const writeSavedShelves = useSavedShelvesWrite();
  const [openSheet, setOpenSheet] = useState<'actions' | 'name' | null>(null);
  if (shelf === undefined) return null;

  function removeShelf(): void {
    if (writeSavedShelves((storage) => removeSavedShelf(storage, code))) {
      navigation.popTo('SharedShelves');
    }
  }

  function confirmRemoval(): void {
    requestConfirmation({
      title: 'Remove this shelf?',
      message: 'It is removed from this phone only. Nothing changes for its owner.',
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm: removeShelf,
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Shelf options"
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title={`Shelf ${formatShareCode(code)}`}
          actions={[
            { icon: 'pencil', title: 'Name this shelf', onPress: () => setOpenSheet('name') },
            {
              icon: 'trash',
              title: 'Remove from this phone',
              tone: 'error',
              onPress: confirmRemoval,
            },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'name' && (
        <RenameSavedShelfSheet shelf={shelf} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
