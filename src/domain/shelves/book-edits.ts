import { correctStatus, hasReadingHistory } from '../book-entry/edit-book';
import type { Book, BookFormat, BookStatus } from '../books/book';
import { getNextStatuses } from '../books/book-status';
import { applyStatusAction } from '../books/status-actions';
import type { ChangeContext } from '../change-context';

/** A change for several books at once. */
export interface BookEdit {
  /** False for a book that already has the value, or for which the value is invalid. */
  canApply: (book: Book) => boolean;
  apply: (book: Book, context: ChangeContext) => Book;
}

export function createStatusEdit(status: BookStatus): BookEdit {
  return {
    canApply: (book) => getNextStatuses(book.status).includes(status),
    apply: (book, context) => applyStatusAction(book, status, context),
  };
}

/** The Edit screen's correction, for books without history or an end date. A finish is undated. */
export function createStatusCorrectionEdit(status: 'wishlist' | 'finished'): BookEdit {
  return {
    canApply: (book) =>
      book.status !== status &&
      !hasReadingHistory(book) &&
      book.readThroughs.every(({ endedOn }) => endedOn === null),
    apply: (book, context) => ({
      ...correctStatus(book, { status, finishedOn: null }, context),
      owned: status !== 'wishlist' && (book.owned || book.status === 'wishlist'),
    }),
  };
}

export function createFormatEdit(format: BookFormat): BookEdit {
  return { canApply: (book) => book.format !== format, apply: (book) => ({ ...book, format }) };
}

/** A book on the wishlist is never owned. */
export function createOwnershipEdit(owned: boolean): BookEdit {
  return {
    canApply: (book) => book.status !== 'wishlist' && book.owned !== owned,
    apply: (book) => ({ ...book, owned }),
  };
}

export function createAddToShelfEdit(shelfId: string): BookEdit {
  return {
    canApply: (book) => !book.shelfIds.includes(shelfId),
    apply: (book) => ({ ...book, shelfIds: [...book.shelfIds, shelfId] }),
  };
}

export function createRemoveFromShelfEdit(shelfId: string): BookEdit {
  return {
    canApply: (book) => book.shelfIds.includes(shelfId),
    apply: (book) => ({
      ...book,
      shelfIds: book.shelfIds.filter((id) => id !== shelfId),
      sortIndexByShelfId: Object.fromEntries(
        Object.entries(book.sortIndexByShelfId).filter(([id]) => id !== shelfId),
      ),
    }),
  };
}
