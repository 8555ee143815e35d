import type { Book } from '@/domain/books/book';
import type { BookEdit } from '@/domain/shelves/book-edits';
import { formatCount } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibraryStore } from '@/providers/library-provider';
import { editBooks } from '@/store/actions/bulk-edit-actions';
import { attemptBulkWrite } from '@/store/attempt-write';
import { showBulkUndoToast } from '@/store/show-undo-toast';

/** `outcomeText` follows the book count in the toast, as in "3 books moved to TBR". */
export type ApplyEdit = (edit: BookEdit, outcomeText: string) => void;

/** Returns a function that edits `books`, offers Undo and celebrates the badges earned. */
export function useBulkEdit(books: readonly Book[], onApplied: () => void): ApplyEdit {
  const store = useLibraryStore();
  const navigation = useRootNavigation();

  return (edit, outcomeText) => {
    const bookIds = books.map((book) => book.id);
    attemptBulkWrite(store, () => {
      const change = editBooks(store, bookIds, edit);
      showBulkUndoToast(
        store,
        change,
        `${formatCount(change.books.length, 'book')} ${outcomeText}`,
      );
      onApplied();
      if (change.earnedBadgeCodes.length > 0) {
        navigation.navigate('Celebration', { badgeCodes: change.earnedBadgeCodes });
      }
    });
  };
}
