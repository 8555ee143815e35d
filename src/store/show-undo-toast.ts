import { showInfoToast, showSuccessToast } from '@/lib/toast';

import { type BookChange, undoBookChange } from './actions/book-actions';
import { attemptWrite } from './attempt-write';
import type { LibraryStore } from './library-store';

/** Confirms `change` in a toast that offers Undo. `onUndone` runs after it, and may write. */
export function showUndoToast(
  store: LibraryStore,
  change: BookChange,
  title: string,
  onUndone?: () => void,
): void {
  function undoChange(): void {
    if (undoBookChange(store, change)) onUndone?.();
    else showInfoToast("That can't be undone now", { message: 'The book has changed since.' });
  }

  showSuccessToast(title, { action: { label: 'Undo', onPress: () => attemptWrite(undoChange) } });
}
