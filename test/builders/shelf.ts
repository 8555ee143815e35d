import { createCustomShelf, type Shelf, SYSTEM_SHELVES } from '@/domain/shelves/shelf';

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
