import { type ReactNode, useMemo, useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Move } from '@/domain/shelves/manual-order';
import { countBooksByShelfId } from '@/domain/shelves/segments';
import type { Shelf } from '@/domain/shelves/shelf';
import { formatCount } from '@/domain/text/format-number';
import { useLibrary, useLibraryStore } from '@/providers/library-provider';
import { moveShelf } from '@/store/actions/shelf-actions';
import { attemptWrite } from '@/store/attempt-write';

import { ReorderList } from './reorder-list';
import { ReorderRow } from './reorder-row';
import { ShelfNameSheet } from './shelf-name-sheet';
import { useDeleteShelf } from '../hooks/use-delete-shelf';

export function CustomShelfList({ shelves }: { shelves: Shelf[] }): ReactNode {
  const store = useLibraryStore();
  const requestDeletion = useDeleteShelf();
  const books = useLibrary((state) => state.books);
  const bookCounts = useMemo(() => countBooksByShelfId(books), [books]);
  const [shelfToRename, setShelfToRename] = useState<Shelf | null>(null);

  function saveMove(move: Move): boolean {
    return attemptWrite(() => moveShelf(store, move));
  }

  return (
    <>
      <ReorderList
        items={shelves}
        onMove={saveMove}
        header={
          <Text variant="caption" color="textMuted" align="center">
            Hold to drag. Tap to rename or delete.
          </Text>
        }
        renderRow={(shelf, index) => (
          <ReorderRow
            label={shelf.name}
            index={index}
            itemCount={shelves.length}
            onMove={saveMove}
            extraActions={[
              { icon: 'create', title: 'Rename', onPress: () => setShelfToRename(shelf) },
              {
                icon: 'trash',
                tone: 'error',
                title: 'Delete',
                onPress: () => requestDeletion(shelf),
              },
            ]}
          >
            <ListRow
              icon="albums"
              title={shelf.name}
              description={formatCount(bookCounts[shelf.id] ?? 0, 'book')}
            />
          </ReorderRow>
        )}
      />
      {shelfToRename && (
        <ShelfNameSheet shelf={shelfToRename} onClose={() => setShelfToRename(null)} />
      )}
    </>
  );
}
