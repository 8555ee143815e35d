import { ALL_BOOKS_SHELF_ID } from '../shelves/shelf';

/** Toggles `shelfId`. The shelf of all books contains the others, so it is only selected alone. */
export function toggleSharedShelf(selectedIds: readonly string[], shelfId: string): string[] {
  if (selectedIds.includes(shelfId)) return selectedIds.filter((id) => id !== shelfId);
  if (shelfId === ALL_BOOKS_SHELF_ID) return [shelfId];
  return [...selectedIds.filter((id) => id !== ALL_BOOKS_SHELF_ID), shelfId];
}
