import type { WishlistCard } from '@/domain/sharing/wishlist-card';

// Sizes are in canvas points.
export const HEADER_HEIGHT = 156;
export const FOOTER_HEIGHT = 128;
export const PAPER_PADDING = 20;
const MIN_CARD_HEIGHT = 600;

export const ENTRY_LAYOUTS = {
  single: {
    columnCount: 1,
    height: 260,
    coverWidth: 160,
    titleSize: 30,
    titleLineCount: 5,
    authorSize: 18,
  },
  list: {
    columnCount: 1,
    height: 100,
    coverWidth: 56,
    titleSize: 23,
    titleLineCount: 2,
    authorSize: 16,
  },
  grid: {
    columnCount: 2,
    height: 70,
    coverWidth: 38,
    titleSize: 16,
    titleLineCount: 2,
    authorSize: 12,
  },
} as const;

export function getWishlistCardHeight({ layout, books }: WishlistCard): number {
  const { columnCount, height } = ENTRY_LAYOUTS[layout];
  const listHeight = Math.ceil(books.length / columnCount) * height;
  return Math.max(MIN_CARD_HEIGHT, HEADER_HEIGHT + listHeight + 2 * PAPER_PADDING + FOOTER_HEIGHT);
}
