import type { Book, BookStatus } from './book';
import {
  moveToFinished,
  getNextStatuses,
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

export function listStatusActions(status: BookStatus): StatusAction[] {
  return [...getNextStatuses(status), ...SHORTCUTS_BY_STATUS[status]];
}

export function applyStatusAction(book: Book, action: StatusAction, context: ChangeContext): Book {
  switch (action) {
    case 'reading':
    case 'readAgain':
      return startReading(book, context);
    case 'resume':
      return resumeReading(book, context);
    case 'markFinished':
      return moveToFinished(book, context);
    default:
      return moveToStatus(book, action, context);
  }
}
