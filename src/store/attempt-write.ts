import { LOW_SPACE_ADVICE } from '@/constants/storage-texts';
import { formatCount } from '@/domain/text/format-number';
import { reportError } from '@/lib/report-error';
import { showErrorToast } from '@/lib/toast';
import { StorageWriteError } from '@/services/storage/key-value-storage';

import type { LibraryStore } from './library-store';

const FAILURE_TITLE = "That didn't save";

/**
 * Runs `write`, and tells the reader when storage refuses it. Put what must follow a successful
 * write, such as navigation, at the end of `write`. Returns whether it succeeded.
 */
export function attemptWrite(write: () => void): boolean {
  return runWrite(write, () => FAILURE_TITLE).isSaved;
}

/** Like `attemptWrite`, but returns the result of `write`, or undefined after a failure. */
export function attemptWriteWithResult<Result>(write: () => Result): Result | undefined {
  return runWrite(write, () => FAILURE_TITLE).result;
}

/** Like `attemptWrite`, for an edit of several books, some of which can be saved before a failure. */
export function attemptBulkWrite(store: LibraryStore, write: () => void): boolean {
  const previousBooks = store.getState().books;
  return runWrite(write, () => {
    const { books } = store.getState();
    const changedCount = books.filter((book, index) => book !== previousBooks[index]).length;
    return changedCount === 0 ? FAILURE_TITLE : `Only ${formatCount(changedCount, 'book')} changed`;
  }).isSaved;
}

function runWrite<Result>(
  write: () => Result,
  getFailureTitle: () => string,
): { isSaved: boolean; result?: Result } {
  try {
    return { isSaved: true, result: write() };
  } catch (error) {
    if (!(error instanceof StorageWriteError)) throw error;
    reportError(error);
    showErrorToast(getFailureTitle(), { message: LOW_SPACE_ADVICE });
    return { isSaved: false };
  }
}
