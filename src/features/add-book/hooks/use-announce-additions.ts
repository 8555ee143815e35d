import { getShelfIdContaining } from '@/domain/shelves/segments';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibraryStore } from '@/providers/library-provider';
import type { BookAddition } from '@/store/actions/book-actions';
import { saveNavigationState } from '@/store/actions/preference-actions';

/**
 * Returns a function that selects a shelf with the first new book on it, and celebrates the earned
 * badges. Call it after any other navigation, so that the celebration is the top screen.
 */
export function useAnnounceAdditions(): (additions: readonly BookAddition[]) => void {
  const store = useLibraryStore();
  const navigation = useRootNavigation();

  return (additions) => {
    const book = additions[0]?.book;
    if (book === undefined) return;
    const openShelfId = store.getState().preferences.selectedShelfId ?? book.status;
    saveNavigationState(store, { selectedShelfId: getShelfIdContaining(book, openShelfId) });

    const badgeCodes = additions.flatMap((addition) => addition.earnedBadgeCodes);
    if (badgeCodes.length > 0) navigation.navigate('Celebration', { badgeCodes });
  };
}
