import type { Shelf } from '@/domain/shelves/shelf';
import { useConfirmation } from '@/providers/confirmation-context';
import { useLibraryStore } from '@/providers/library-provider';
import { deleteShelf } from '@/store/actions/shelf-actions';
import { attemptWrite } from '@/store/attempt-write';

const BOOKS_MESSAGE = 'Its books stay in your library.';
const SHARE_MESSAGE = 'The link that shares it stops updating, and stays open until you revoke it.';

/** Returns a function that asks the reader, then deletes the shelf. */
export function useDeleteShelf(): (shelf: Shelf) => void {
  const store = useLibraryStore();
  const requestConfirmation = useConfirmation();

  return (shelf) => {
    const { shareLinks } = store.getState();
    const isShared = shareLinks.some((link) => !link.revoked && link.shelfIds.includes(shelf.id));
    requestConfirmation({
      title: `Delete “${shelf.name}”?`,
      message: isShared ? `${BOOKS_MESSAGE} ${SHARE_MESSAGE}` : BOOKS_MESSAGE,
      confirmLabel: 'Delete shelf',
      isDestructive: true,
      onConfirm: () => attemptWrite(() => deleteShelf(store, shelf.id)),
    });
  };
}
