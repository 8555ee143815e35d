import type { Book } from '@/domain/books/book';
import { getMainTitle } from '@/domain/books/book-labels';
import { formatCount } from '@/domain/text/format-number';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import { useConfirmation } from '@/providers/confirmation-context';
import { useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';
import { deleteCoverFiles } from '@/services/files/delete-cover-files';
import { deleteBooks } from '@/store/actions/book-actions';
import { attemptWrite } from '@/store/attempt-write';

type RequestDeletion = (books: readonly Book[], onDeleted?: () => void) => void;

/** Returns a function that asks the reader, then deletes the books and their cover files. */
export function useDeleteBooks(): RequestDeletion {
  const store = useLibraryStore();
  const { files } = useServices();
  const requestConfirmation = useConfirmation();

  function deleteConfirmedBooks(books: readonly Book[], onDeleted?: () => void): void {
    const bookIds = books.map((book) => book.id);
    attemptWrite(() => {
      deleteBooks(store, bookIds);
      showSuccessToast(
        books.length === 1 ? 'Book deleted' : `${formatCount(books.length, 'book')} deleted`,
      );
      onDeleted?.();
    });
    // After a failed write some of the books remain, and keep their covers.
    const { bookIndexById } = store.getState();
    const deletedBooks = books.filter((book) => !bookIndexById.has(book.id));
    const coverUris = deletedBooks.map((book) => book.coverUri);
    if (!deleteCoverFiles(files, coverUris)) {
      showErrorToast("A cover photo couldn't be removed", {
        message: 'The book is deleted, but its photo is still on this phone.',
      });
    }
  }

  return (books, onDeleted) => {
    const onlyBook = books.length === 1 ? books[0] : undefined;
    requestConfirmation({
      title: `Delete ${onlyBook ? `“${getMainTitle(onlyBook.title)}”` : formatCount(books.length, 'book')}?`,
      message: `${onlyBook ? 'Its' : 'Their'} sessions, quotes, cards, notes and loans are deleted too. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => deleteConfirmedBooks(books, onDeleted),
    });
  };
}
