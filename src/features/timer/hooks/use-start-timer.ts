import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useConfirmation } from '@/providers/confirmation-context';
import { useLibraryStore } from '@/providers/library-provider';
import { startTimer } from '@/store/actions/timer-actions';
import { attemptWrite } from '@/store/attempt-write';
import { selectBook } from '@/store/library-state';

/** Returns a function that starts or reopens a book's timer. Only one timer exists at a time. */
export function useStartTimer(): (bookId: string) => void {
  const navigation = useRootNavigation();
  const store = useLibraryStore();
  const requestConfirmation = useConfirmation();

  function openTimer(): void {
    navigation.navigate('Timer');
  }

  function startAndOpenTimer(bookId: string): void {
    if (attemptWrite(() => startTimer(store, bookId))) openTimer();
  }

  function confirmLeavingWishlist(bookId: string): void {
    requestConfirmation({
      title: 'Start reading this book?',
      message: 'It moves from your wishlist to Reading, and gift givers will see that you own it.',
      confirmLabel: 'Start reading',
      onConfirm: () => startAndOpenTimer(bookId),
    });
  }

  function offerExistingTimer(timedBookId: string): void {
    const title = selectBook(store.getState(), timedBookId)?.title ?? 'another book';
    requestConfirmation({
      title: 'One timer at a time',
      message: `You're already timing ${title}. Stop that timer before you start another.`,
      confirmLabel: 'Open that timer',
      onConfirm: openTimer,
    });
  }

  return (bookId) => {
    const { timer } = store.getState();
    if (timer === null) {
      const isOnWishlist = selectBook(store.getState(), bookId)?.status === 'wishlist';
      if (isOnWishlist) confirmLeavingWishlist(bookId);
      else startAndOpenTimer(bookId);
    } else if (timer.bookId === bookId) {
      openTimer();
    } else {
      offerExistingTimer(timer.bookId);
    }
  };
}
