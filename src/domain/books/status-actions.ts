import type { Book, BookStatus } from './book';
import {
  getNextStatuses,
  isResumePending,
  moveToFinished,
  moveToStatus,
  resumeReading,
  startReading,
} from './book-status';
import type { ChangeContext } from '../change-context';

/** A sequence of legal moves that the reader requests in one step. */
type StatusShortcut = 'readAgain' | 'resume' | 'markFinished';

/** A legal move to a status, or a shortcut. */
export type StatusAction = BookStatus | StatusShortcut;

const SHORTCUTS_BY_STATUS: Record<BookStatus, readonly StatusShortcut[]> = {
  wishlist: [],
  tbr: ['markFinished'],
  reading: [],
  finished: ['readAgain'],
  dnf: ['resume', 'readAgain', 'markFinished'],
};

export function listStatusActions(book: Book): StatusAction[] {
  const actions = [...getNextStatuses(book.status), ...SHORTCUTS_BY_STATUS[book.status]];
  return isResumePending(book) ? [...actions, 'readAgain'] : actions;
}

export function applyStatusAction(book: Book, action: StatusAction, context: ChangeContext): Book {
  switch (action) {
    case 'readAgain':
      return startReading(book, context);
    case 'reading':
    case 'resume':
      return resumeReading(book, context);
    case 'markFinished':
      return moveToFinished(book, context);
    default:
      return moveToStatus(book, action, context);
  }
}
