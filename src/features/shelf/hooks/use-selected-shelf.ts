import { useMemo, useState } from 'react';

import {
  type BookCountByShelfId,
  countBooksByShelfId,
  listSegments,
  resolveSelectedSegment,
} from '@/domain/shelves/segments';
import type { Shelf } from '@/domain/shelves/shelf';
import { useLibraryStore } from '@/providers/library-provider';
import { saveNavigationState } from '@/store/actions/preference-actions';
import type { LibraryState } from '@/store/library-state';

export interface SelectedShelf {
  shelf: Shelf;
  segments: Shelf[];
  bookCounts: BookCountByShelfId;
  selectShelf: (shelfId: string) => void;
}

export function useSelectedShelf({ books, preferences, shelves }: LibraryState): SelectedShelf {
  const store = useLibraryStore();
  const bookCounts = useMemo(() => countBooksByShelfId(books), [books]);
  // The tab never opens on an empty segment, which would hide books added from another screen.
  const savedShelfId = preferences.selectedShelfId;
  const [shelfId, setShelfId] = useState(
    savedShelfId && bookCounts[savedShelfId] ? savedShelfId : null,
  );
  const segments = listSegments(shelves, bookCounts);
  const shelf = resolveSelectedSegment(segments, bookCounts, shelfId);

  function selectShelf(selectedShelfId: string): void {
    setShelfId(selectedShelfId);
    saveNavigationState(store, { selectedShelfId });
  }

  return { shelf, segments, bookCounts, selectShelf };
}
