import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { getShelfIdContaining } from '@/domain/shelves/segments';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import type { LibraryState } from '@/store/library-state';

import { JournalPane } from './journal-pane';
import { ShelfPane } from './shelf-pane';
import { useJournalBook } from '../hooks/use-journal-book';
import { useOnBookAdded } from '../hooks/use-on-book-added';
import { useShelfPaneWidth } from '../hooks/use-shelf-pane-width';
import { useShelfView } from '../hooks/use-shelf-view';

/** The element tree is the same in both orientations, so rotation keeps the state of each pane. */
export function LibraryPanes({ library }: { library: LibraryState }): ReactNode {
  const isTwoPane = useIsTwoPane();
  const shelfPaneWidth = useShelfPaneWidth();
  const view = useShelfView(library);
  const { journalBookId, setJournalBookId, openJournal } = useJournalBook(
    library,
    view.visibleBooks[0]?.id,
  );

  useOnBookAdded(library, (book) => {
    view.resetSearch();
    view.selectShelf(getShelfIdContaining(book, view.shelf.id));
    setJournalBookId(book.id);
  });

  function selectShelf(shelfId: string): void {
    view.selectShelf(shelfId);
    setJournalBookId(null);
  }

  return (
    <Row align="stretch" isFlexible>
      <View style={{ width: shelfPaneWidth }}>
        <ShelfPane
          library={library}
          view={{ ...view, selectShelf }}
          highlightedBookId={isTwoPane ? journalBookId : null}
          onOpenBook={openJournal}
        />
      </View>
      <JournalPane bookId={journalBookId} isVisible={isTwoPane} />
    </Row>
  );
}
