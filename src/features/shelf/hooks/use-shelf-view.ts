import type { LibraryState } from '@/store/library-state';

import { type LibrarySearch, useLibrarySearch } from './use-library-search';
import { type SelectedShelf, useSelectedShelf } from './use-selected-shelf';
import { type ShelfContents, useShelfContents } from './use-shelf-contents';

/** What the Shelf tab shows: one shelf, narrowed by the search and the filters. */
export type ShelfView = SelectedShelf & LibrarySearch & ShelfContents;

export function useShelfView(library: LibraryState): ShelfView {
  const selectedShelf = useSelectedShelf(library);
  const search = useLibrarySearch(library);
  const contents = useShelfContents(library.books, selectedShelf.shelf, search.matches);
  return { ...selectedShelf, ...search, ...contents };
}
