import { applyStatusAction, type StatusAction } from '@/domain/books/status-actions';
import { useFinishBook } from '@/features/progress';
import { useBookUpdate } from '@/hooks/use-book-update';

const TOAST_TITLES = {
  wishlist: 'Moved to Wishlist',
  tbr: 'Moved to TBR',
  reading: 'Moved to Reading',
  dnf: 'Moved to Did not finish',
  readAgain: 'Reading it again',
  resume: 'Back where you left off',
};

export function useStatusAction(bookId: string): (action: StatusAction) => void {
  const finishBook = useFinishBook();
  const { applyUndoableUpdate } = useBookUpdate(bookId);

  return (action) => {
    if (action === 'finished' || action === 'markFinished') {
      finishBook(bookId);
    } else {
      applyUndoableUpdate(TOAST_TITLES[action], (book, context) =>
        applyStatusAction(book, action, context),
      );
    }
  };
}
