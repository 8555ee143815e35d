import type { BadgeCode } from '@/constants/badges';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibraryStore } from '@/providers/library-provider';
import type { BookChange } from '@/store/actions/book-actions';
import { showUndoToast } from '@/store/show-undo-toast';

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
    const { book, previousBook, earnedBadgeCodes } = change;
    showUndoToast(store, change, title, onUndone);

    const isNewlyFinished = book.status === 'finished' && previousBook.status !== 'finished';
    const badgeCodes = [...pendingBadgeCodes, ...earnedBadgeCodes];
    if (isNewlyFinished || badgeCodes.length > 0) {
      const finishedBookId = isNewlyFinished ? book.id : undefined;
      navigation.navigate('Celebration', { finishedBookId, badgeCodes });
    }
  };
}
