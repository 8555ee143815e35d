import { type ReactNode, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import type { ShelfView } from '../hooks/use-shelf-view';

interface ShelfMenuProps {
  view: ShelfView;
  onStartSelection: () => void;
}

export function ShelfMenu({ view, onStartSelection }: ShelfMenuProps): ReactNode {
  const navigation = useRootNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const shelfId = view.shelf.id;

  const bookActions: SheetAction[] = [
    {
      icon: 'checkmark-done',
      title: 'Select books',
      description: 'Shelve, change or delete several',
      onPress: onStartSelection,
    },
    {
      icon: 'swap-vertical',
      title: 'Arrange',
      description: 'Drag books into your own order',
      onPress: () => navigation.navigate('ArrangeBooks', { shelfId }),
    },
  ];
  const libraryActions: SheetAction[] = [
    {
      icon: 'color-palette',
      title: 'Shelf theme',
      description: 'Choose its boards and backdrop',
      onPress: () => navigation.navigate('Themes', { shelfId }),
    },
    {
      icon: 'albums',
      title: 'Your shelves',
      description: 'Create, rename and reorder',
      onPress: () => navigation.navigate('ManageShelves'),
    },
    {
      icon: 'layers',
      title: 'Series',
      description: 'See which volume comes next',
      onPress: () => navigation.navigate('SeriesList'),
    },
    {
      icon: 'people',
      title: 'Loans',
      description: 'Who has which book',
      onPress: () => navigation.navigate('Loans'),
    },
  ];
  const actions =
    view.visibleBooks.length > 0 ? [...bookActions, ...libraryActions] : libraryActions;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Shelf options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={view.shelf.name} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
