import type { ReactNode } from 'react';

import { useFocusedLibrary } from '@/hooks/use-focused-library';

import { EmptyLibrary } from '../components/empty-library';
import { LibraryPanes } from '../components/library-panes';

export function ShelfScreen(): ReactNode {
  const library = useFocusedLibrary();
  return library.books.length === 0 ? <EmptyLibrary /> : <LibraryPanes library={library} />;
}
