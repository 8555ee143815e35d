import { useState } from 'react';

import type { ProFeature } from '@/constants/pro-features';
import {
  getSuggestionKey,
  type SuggestedBook,
  toBookDraft,
} from '@/domain/suggestions/suggested-book';
import { useProGate } from '@/features/pro';
import { showSuccessToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { addDraftUnlessDuplicate } from '@/store/actions/book-entry-actions';
import { attemptWrite } from '@/store/attempt-write';

export interface WishlistAdditions {
  isAdded: (book: SuggestedBook) => boolean;
  addBook: (book: SuggestedBook) => void;
}

/** Adds one screen's suggestions to the wishlist, as a Pro creation of `feature`. */
export function useWishlistAdditions(feature: ProFeature): WishlistAdditions {
  const store = useLibraryStore();
  const { requirePro } = useProGate();
  const [addedKeys, setAddedKeys] = useState<readonly string[]>([]);

  function saveBook(book: SuggestedBook): void {
    attemptWrite(() => {
      addDraftUnlessDuplicate(store, toBookDraft(book), { status: 'wishlist', shelfIds: [] });
      setAddedKeys((keys) => [...keys, getSuggestionKey(book)]);
      showSuccessToast('Added to your wishlist');
    });
  }

  return {
    isAdded: (book) => addedKeys.includes(getSuggestionKey(book)),
    addBook: (book) => requirePro(feature, () => saveBook(book)),
  };
}
