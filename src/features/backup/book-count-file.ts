// MMKV drops corrupt keys without an error. A count kept outside it reveals the loss at launch.

import { reportError } from '@/lib/report-error';
import type { Files } from '@/services/files/files';
import type { LibraryStore } from '@/store/library-store';

import { deleteBackupFile, getBackupPath } from './local-backups';

const BOOK_COUNT_PATH = getBackupPath('book-count.txt');

/** Gives 0 without a readable count, as at the first launch or after a kill during its write. */
export async function countMissingBooks(store: LibraryStore, files: Files): Promise<number> {
  if (!files.exists(BOOK_COUNT_PATH)) return 0;
  const bookCount = store.getState().books.length;
  const expectedCount = Number(await files.readText(BOOK_COUNT_PATH));
  return expectedCount > bookCount ? expectedCount - bookCount : 0;
}

export function deleteBookCount(files: Files): void {
  deleteBackupFile(files, BOOK_COUNT_PATH);
}

/**
 * Keeps the file up to date until the returned function is called. It includes `missingBookCount`,
 * so that books added later do not hide an unresolved loss.
 */
export function trackBookCount(
  store: LibraryStore,
  files: Files,
  missingBookCount: number,
): () => void {
  function writeCount(bookCount: number): void {
    // A failed write leaves a lower count or none. Neither affects the library or reports a
    // false loss, and the next change or launch writes again.
    files.writeText(BOOK_COUNT_PATH, String(bookCount + missingBookCount)).catch(reportError);
  }

  // File deletion is synchronous, so a kill during a removal cannot leave the higher count.
  function deleteCount(): void {
    deleteBookCount(files);
  }

  if (missingBookCount === 0) writeCount(store.getState().books.length);
  store.beforeRemovalListeners.add(deleteCount);
  const unsubscribe = store.subscribe(({ books }, { books: previousBooks }) => {
    if (books.length !== previousBooks.length) writeCount(books.length);
  });
  return () => {
    store.beforeRemovalListeners.delete(deleteCount);
    unsubscribe();
  };
}
