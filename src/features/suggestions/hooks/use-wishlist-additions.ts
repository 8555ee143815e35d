import { useState } from 'react';

import type { ProFeature } from '@/constants/pro-features';
import { getSuggestionKey, type SuggestedBook } from '@/domain/suggestions/suggested-book';
import { useProGate } from '@/features/pro';
import { showSuccessToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { addToWishlist } from '@/store/actions/suggestion-actions';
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
      addToWishlist(store, book);
      setAddedKeys((keys) => [...keys, getSuggestionKey(book)]);
      showSuccessToast('Added to your wishlist');
    });
  }

  return {
    isAdded: (book) => addedKeys.includes(getSuggestionKey(book)),
    addBook: (book) => requirePro(feature, () => saveBook(book)),
  };
}
