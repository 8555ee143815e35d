import { useState } from 'react';

import type { Book } from '@/domain/books/book';
import { useLibraryStore } from '@/providers/library-provider';

/** The books at mount. A suggestion that is then added stays listed, so no row moves under a tap. */
export function useInitialBooks(): readonly Book[] {
  const store = useLibraryStore();
  const [books] = useState(() => store.getState().books);
  return books;
}
