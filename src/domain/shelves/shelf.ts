import { z } from 'zod';

import { type Book, BOOK_STATUSES } from '../books/book';
import { STATUS_LABELS } from '../books/book-labels';
import type { ChangeContext } from '../change-context';

export const ALL_BOOKS_SHELF_ID = 'all';
export const DEFAULT_SHELF_THEME_ID = 'oak';

export const SORT_ORDERS = [
  'manual',
  'title',
  'author',
  'dateAdded',
  'dateFinished',
  'rating',
  'pageCount',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const shelfSchema = z.object({
  /** A system shelf's id is its book status, or ALL_BOOKS_SHELF_ID. */
  id: z.string(),
  name: z.string(),
  kind: z.enum(['system', 'custom']),
  order: z.int(),
  themeId: z.string(),
  sortOrder: z.enum(SORT_ORDERS),
});
export type Shelf = z.infer<typeof shelfSchema>;

export const SYSTEM_SHELVES: Shelf[] = [
  ...BOOK_STATUSES.map((status) => ({ id: status, name: STATUS_LABELS[status] })),
  { id: ALL_BOOKS_SHELF_ID, name: 'All' },
].map((shelf, order) => ({
  ...shelf,
  kind: 'system',
  order,
  themeId: DEFAULT_SHELF_THEME_ID,
  sortOrder: 'manual',
}));

/** The new shelf is ordered after `shelves`. */
export function createCustomShelf(
  shelves: readonly Shelf[],
  name: string,
  context: ChangeContext,
): Shelf {
  return {
    id: context.createId(),
    name,
    kind: 'custom',
    order: shelves.reduce((nextOrder, shelf) => Math.max(nextOrder, shelf.order + 1), 0),
    themeId: DEFAULT_SHELF_THEME_ID,
    sortOrder: 'manual',
  };
}

export function isOnShelf(book: Book, shelfId: string): boolean {
  return (
    shelfId === ALL_BOOKS_SHELF_ID || book.status === shelfId || book.shelfIds.includes(shelfId)
  );
}
