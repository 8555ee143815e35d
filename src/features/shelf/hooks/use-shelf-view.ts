import type { LibraryState } from '@/store/library-state';

import { type BookSearch, useBookSearch } from './use-book-search';
import { type SelectedShelf, useSelectedShelf } from './use-selected-shelf';
import { type ShelfContents, useShelfContents } from './use-shelf-contents';

/** What the Shelf tab shows: one shelf, narrowed by the search and the filters. */
export type ShelfView = SelectedShelf & BookSearch & ShelfContents;

export function useShelfView(library: LibraryState): ShelfView {
  const selectedShelf = useSelectedShelf(library);
  const search = useBookSearch(library);
  const contents = useShelfContents(library.books, selectedShelf.shelf, search.matches);
  return { ...selectedShelf, ...search, ...contents };
}
