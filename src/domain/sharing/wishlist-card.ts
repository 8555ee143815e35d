import type { ShareLink } from './share-link';
import type { Book } from '../books/book';
import { ALL_BOOKS_SHELF_ID } from '../shelves/shelf';
import { compareText } from '../text/compare-text';

const MAX_SINGLE_COLUMN_BOOK_COUNT = 6;

/** More titles than this are too small to read in a chat's image preview. */
const MAX_BOOK_COUNT = 18;

export interface WishlistCard {
  layout: 'single' | 'list' | 'grid';
  /** The most recently added first. */
  books: Book[];
  omittedBookCount: number;
}

/** Returns null when the wishlist is empty. */
export function buildWishlistCard(books: readonly Book[]): WishlistCard | null {
  const wishlist = books
    .filter((book) => book.status === 'wishlist')
    .sort((first, second) => compareText(second.addedAt, first.addedAt));
  if (wishlist.length === 0) return null;
  return {
    layout: selectLayout(wishlist.length),
    books: wishlist.slice(0, MAX_BOOK_COUNT),
    omittedBookCount: Math.max(0, wishlist.length - MAX_BOOK_COUNT),
  };
}

/** Finds the newest active link that shows the whole wishlist. */
export function findWishlistLink(links: readonly ShareLink[]): ShareLink | undefined {
  return links.find(
    ({ revoked, shelfIds }) =>
      !revoked && (shelfIds.includes('wishlist') || shelfIds.includes(ALL_BOOKS_SHELF_ID)),
  );
}

function selectLayout(bookCount: number): WishlistCard['layout'] {
  if (bookCount === 1) return 'single';
  return bookCount <= MAX_SINGLE_COLUMN_BOOK_COUNT ? 'list' : 'grid';
}
