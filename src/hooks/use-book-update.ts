import { useLibraryStore } from '@/providers/library-provider';
import { type BookTransform, updateBook } from '@/store/actions/book-actions';
import { attemptWrite } from '@/store/attempt-write';
import { showUndoToast } from '@/store/show-undo-toast';

interface BookUpdate {
  applyUpdate: (transformBook: BookTransform) => void;
  /** Confirms the update in a toast that offers Undo. */
  applyUndoableUpdate: (toastTitle: string, transformBook: BookTransform) => void;
}

/** Updates one book from an event handler. A failed write is reported to the reader. */
export function useBookUpdate(bookId: string): BookUpdate {
  const store = useLibraryStore();
  return {
    applyUpdate(transformBook) {
      attemptWrite(() => updateBook(store, bookId, transformBook));
    },
    applyUndoableUpdate(toastTitle, transformBook) {
      attemptWrite(() => {
        const change = updateBook(store, bookId, transformBook);
        showUndoToast(store, change, toastTitle);
      });
    },
  };
}
