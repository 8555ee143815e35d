import type { Book } from '@/domain/books/book';
import { createRemoveFromShelfEdit } from '@/domain/shelves/book-edits';
import { type Move, moveItem, reindexMovedBook } from '@/domain/shelves/manual-order';
import { listCustomShelves } from '@/domain/shelves/segments';
import { createCustomShelf, type Shelf, SYSTEM_SHELVES } from '@/domain/shelves/shelf';

import { editBooks } from './bulk-edit-actions';
import type { LibraryStore } from '../library-store';
import { writeBooks, writeRecord } from '../library-writes';

export function addShelf(store: LibraryStore, name: string): Shelf {
  const { shelves } = store.getState();
  const shelf = createCustomShelf(shelves, name, store.createChangeContext());
  writeRecord(store, 'shelves', [...shelves, shelf]);
  return shelf;
}

export function updateShelf(
  store: LibraryStore,
  shelfId: string,
  changes: Partial<Pick<Shelf, 'name' | 'sortOrder' | 'themeId'>>,
): void {
  const shelves = store
    .getState()
    .shelves.map((shelf) => (shelf.id === shelfId ? { ...shelf, ...changes } : shelf));
  writeRecord(store, 'shelves', shelves);
}

/** The indexes of `move` count custom shelves only. */
export function moveShelf(store: LibraryStore, move: Move): void {
  const { shelves } = store.getState();
  const systemShelves = shelves.filter((shelf) => shelf.kind === 'system');
  const customShelves = moveItem(listCustomShelves(shelves), move).map((shelf, index) => ({
    ...shelf,
    order: SYSTEM_SHELVES.length + index,
  }));
  writeRecord(store, 'shelves', [...systemShelves, ...customShelves]);
}

/** Keeps the books. They are written first, so that none refers to a missing shelf. */
export function deleteShelf(store: LibraryStore, shelfId: string): void {
  const { bookIndexById, shelves } = store.getState();
  editBooks(store, [...bookIndexById.keys()], createRemoveFromShelfEdit(shelfId));
  const remainingShelves = shelves.filter((shelf) => shelf.id !== shelfId);
  writeRecord(store, 'shelves', remainingShelves);
}

/** `orderedBooks` are the shelf's books in manual order, which becomes its sort order. */
export function moveBookOnShelf(
  store: LibraryStore,
  shelf: Shelf,
  orderedBooks: readonly Book[],
  move: Move,
): void {
  const updatedAt = store.createChangeContext().now.toISOString();
  const books = reindexMovedBook(orderedBooks, shelf.id, move);
  writeBooks(
    store,
    books.map((book) => ({ ...book, updatedAt })),
  );
  if (shelf.sortOrder !== 'manual') updateShelf(store, shelf.id, { sortOrder: 'manual' });
}
