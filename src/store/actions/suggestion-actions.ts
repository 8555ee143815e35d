import type { SuggestedBook } from '@/domain/suggestions/suggested-book';

import { addBook } from './book-actions';
import { findOrAddSeries } from './series-actions';
import type { LibraryStore } from '../library-store';

export function addToWishlist(store: LibraryStore, suggestedBook: SuggestedBook): void {
  const { coverUrl, seriesName, ...fields } = suggestedBook;
  addBook(store, {
    ...fields,
    coverUri: coverUrl,
    seriesId: seriesName === null ? null : findOrAddSeries(store, seriesName).id,
    source: fields.externalId === null ? 'manual' : 'search',
    status: 'wishlist',
  });
}
