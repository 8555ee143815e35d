import type { ReactNode } from 'react';

import { getDestination } from '@/domain/book-entry/book-fields';
import { getPendingDestination } from '@/domain/books/pending-isbn';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';
import type { ScreenProps } from '@/types/navigation';

import { DraftEditor } from '../components/draft-editor';

export function CompletePendingIsbnScreen({
  route,
}: ScreenProps<'CompletePendingIsbn'>): ReactNode {
  const { isbn13 } = route.params;
  const navigation = useRootNavigation();
  const shelves = useLibrary((state) => state.shelves);
  // Undefined after the save, while the screen closes.
  const pendingIsbn = useLibrary((state) =>
    state.pendingIsbns.find((entry) => entry.isbn13 === isbn13),
  );
  return (
    <DraftEditor
      draft={{ source: 'scan', isbn13 }}
      destination={pendingIsbn ? getPendingDestination(pendingIsbn, shelves) : getDestination()}
      onSaved={() => navigation.goBack()}
    />
  );
}
