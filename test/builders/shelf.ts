import type { Book } from '@/domain/books/book';
import { MS_PER_DAY } from '@/domain/local-date';
import { createCustomShelf, type Shelf, SYSTEM_SHELVES } from '@/domain/shelves/shelf';

import { buildBook } from './book';
import { NOW } from './change-context';

/** Builds the system shelves, and a custom shelf for each name. Its id is its name. */
export function buildShelves(...customNames: string[]): Shelf[] {
  return customNames.reduce(
    (shelves, name) => [
      ...shelves,
      createCustomShelf(shelves, name, { now: NOW, createId: () => name }),
    ],
    SYSTEM_SHELVES,
  );
}

/** Builds a book for each title. A shelf's default order is that of `titles`. */
export function buildShelfBooks(titles: string[], overrides: Partial<Book> = {}): Book[] {
  return titles.map((title, index) => {
    const addedAt = new Date(NOW.getTime() - (index + 1) * MS_PER_DAY).toISOString();
    return buildBook({ title, addedAt, ...overrides });
  });
}
