import { LOW_SPACE_ADVICE } from '@/constants/storage-texts';
import { formatCount } from '@/domain/text/format-number';
import { showErrorToast } from '@/lib/toast';
import { StorageWriteError } from '@/services/storage/key-value-storage';

import type { LibraryStore } from './library-store';

const FAILURE_TITLE = "That didn't save";

/**
 * Runs `write`, and tells the reader when storage refuses it. Put what must follow a successful
 * write, such as navigation, at the end of `write`. Returns whether it succeeded.
 */
export function attemptWrite(write: () => void): boolean {
  return runWrite(write, () => FAILURE_TITLE);
}

/** Like `attemptWrite`, for an edit of several books, some of which can be saved before a failure. */
export function attemptBulkWrite(store: LibraryStore, write: () => void): boolean {
  const previousBooks = store.getState().books;
  return runWrite(write, () => {
    const { books } = store.getState();
    const changedCount = books.filter((book, index) => book !== previousBooks[index]).length;
    return changedCount === 0 ? FAILURE_TITLE : `Only ${formatCount(changedCount, 'book')} changed`;
  });
}

function runWrite(write: () => void, getFailureTitle: () => string): boolean {
  try {
    write();
    return true;
  } catch (error) {
    if (!(error instanceof StorageWriteError)) throw error;
    showErrorToast(getFailureTitle(), { message: LOW_SPACE_ADVICE });
    return false;
  }
}
