import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { LibraryState } from '@/store/library-state';

interface JournalBook {
  /** The book of the journal pane. It is kept in portrait, where the pane is hidden. */
  journalBookId: string | null;
  /** Null selects the default book. */
  setJournalBookId: (bookId: string | null) => void;
  /** Shows the journal in the pane, or as a screen when there is no pane. */
  openJournal: (bookId: string) => void;
}

export function useJournalBook(
  { bookIndexById }: LibraryState,
  defaultBookId: string | undefined,
): JournalBook {
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const [bookId, setBookId] = useState<string | null>(null);
  const bookExists = bookId !== null && bookIndexById.has(bookId);
  // The default becomes state, so the journal stays when an edit moves its book off the shelf.
  if (isTwoPane && !bookExists && defaultBookId !== undefined) setBookId(defaultBookId);

  const openJournal = useCallback(
    (openedBookId: string) => {
      Keyboard.dismiss();
      setBookId(openedBookId);
      if (!isTwoPane) navigation.navigate('BookJournal', { bookId: openedBookId });
    },
    [isTwoPane, navigation],
  );
  return { journalBookId: bookExists ? bookId : null, setJournalBookId: setBookId, openJournal };
}
