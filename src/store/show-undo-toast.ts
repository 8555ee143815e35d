import { showInfoToast, showSuccessToast } from '@/lib/toast';

import { type BookChange, undoBookChange } from './actions/book-actions';
import { type BulkChange, undoBulkChange } from './actions/bulk-edit-actions';
import { attemptBulkWrite, attemptWrite } from './attempt-write';
import type { LibraryStore } from './library-store';

const UNDO_CONFLICT_TITLE = "That can't be undone now";

/** Confirms `change` in a toast that offers Undo. `onUndone` runs after it, and may write. */
export function showUndoToast(
  store: LibraryStore,
  change: BookChange,
  title: string,
  onUndone?: () => void,
): void {
  function undoChange(): void {
    if (undoBookChange(store, change)) onUndone?.();
    else showInfoToast(UNDO_CONFLICT_TITLE, { message: 'The book has changed since.' });
  }

  showSuccessToast(title, { action: { label: 'Undo', onPress: () => attemptWrite(undoChange) } });
}

/** Like `showUndoToast`, for an edit of several books. */
export function showBulkUndoToast(store: LibraryStore, change: BulkChange, title: string): void {
  function undoChange(): void {
    if (undoBulkChange(store, change)) return;
    showInfoToast(UNDO_CONFLICT_TITLE, { message: 'One of the books has changed since.' });
  }

  showSuccessToast(title, {
    action: { label: 'Undo', onPress: () => attemptBulkWrite(store, undoChange) },
  });
}
