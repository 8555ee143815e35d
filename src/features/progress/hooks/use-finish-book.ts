import { isRereadPending } from '@/domain/books/book-status';
import { countRemainingPages, finishBook } from '@/domain/reading/finish-book';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibraryStore } from '@/providers/library-provider';
import { updateBook } from '@/store/actions/book-actions';
import { attemptWrite } from '@/store/attempt-write';
import { selectBook } from '@/store/library-state';
import { showUndoToast } from '@/store/show-undo-toast';

import { useAnnounceChange } from './use-announce-change';

/** Returns a function that finishes a book and celebrates. It offers to log any pages left. */
export function useFinishBook(): (bookId: string) => void {
  const navigation = useRootNavigation();
  const store = useLibraryStore();
  const announceChange = useAnnounceChange();

  return (bookId) => {
    const book = selectBook(store.getState(), bookId);
    if (book === undefined || book.status === 'finished') return;
    if (isRereadPending(book)) {
      // No read is added, so there are no pages to log and no celebration.
      attemptWrite(() =>
        showUndoToast(store, updateBook(store, bookId, finishBook), 'Moved back to Finished'),
      );
    } else if (countRemainingPages(book) > 0) {
      navigation.navigate('FinishBook', { bookId });
    } else {
      attemptWrite(() =>
        announceChange('Moved to Finished', updateBook(store, bookId, finishBook)),
      );
    }
  };
}
