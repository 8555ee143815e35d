import type { BadgeCode } from '@/constants/badges';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { showInfoToast, showSuccessToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { type BookChange, undoBookChange } from '@/store/actions/book-actions';
import { attemptWrite } from '@/store/attempt-write';

interface AnnouncementOptions {
  /** Badges of a preceding change, to celebrate together with those of this one. */
  pendingBadgeCodes?: readonly BadgeCode[];
  /** Runs after a successful Undo, and may write. */
  onUndone?: () => void;
}

type AnnounceChange = (title: string, change: BookChange, options?: AnnouncementOptions) => void;

/** Returns a function that confirms a saved change with Undo, and celebrates a finish or a badge. */
export function useAnnounceChange(): AnnounceChange {
  const navigation = useRootNavigation();
  const store = useLibraryStore();

  return (title, change, { pendingBadgeCodes = [], onUndone } = {}) => {
    function undoChange(): void {
      if (undoBookChange(store, change)) onUndone?.();
      else showInfoToast("That can't be undone now", { message: 'The book has changed since.' });
    }

    const { book, previousBook, earnedBadgeCodes } = change;
    showSuccessToast(title, { action: { label: 'Undo', onPress: () => attemptWrite(undoChange) } });

    const isNewlyFinished = book.status === 'finished' && previousBook.status !== 'finished';
    const badgeCodes = [...pendingBadgeCodes, ...earnedBadgeCodes];
    if (isNewlyFinished || badgeCodes.length > 0) {
      const finishedBookId = isNewlyFinished ? book.id : undefined;
      navigation.navigate('Celebration', { finishedBookId, badgeCodes });
    }
  };
}
