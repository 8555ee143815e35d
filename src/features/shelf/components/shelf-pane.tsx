import type { ReactNode } from 'react';

import { FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { ShelfBackdrop } from '@/features/themes';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { LibraryState } from '@/store/library-state';

import { EmptyShelf } from './empty-shelf';
import { NoMatches } from './no-matches';
import { SelectionBar } from './selection-bar';
import { SelectionHeader } from './selection-header';
import { ShelfBanners } from './shelf-banners';
import { ShelfGrid } from './shelf-grid';
import { ShelfHeader } from './shelf-header';
import { ShelfToolbar } from './shelf-toolbar';
import { useBookSelection } from '../hooks/use-book-selection';
import type { ShelfView } from '../hooks/use-shelf-view';

interface ShelfPaneProps {
  library: LibraryState;
  view: ShelfView;
  highlightedBookId: string | null;
  onOpenBook: (bookId: string) => void;
}

export function ShelfPane({
  library,
  view,
  highlightedBookId,
  onOpenBook,
}: ShelfPaneProps): ReactNode {
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const { shelf, query, filters, matches, visibleBooks } = view;
  const selection = useBookSelection(visibleBooks);
  const isSelecting = selection.selectedIds !== null;

  function openAddBook(): void {
    navigation.navigate('AddBook', { shelfId: shelf.id });
  }

  return (
    <Screen backdrop={<ShelfBackdrop themeId={shelf.themeId} />}>
      {isSelecting ? (
        <SelectionHeader selection={selection} visibleBooks={visibleBooks} />
      ) : (
        <ShelfHeader
          library={library}
          view={view}
          onAddBook={openAddBook}
          onStartSelection={() => selection.selectBooks([])}
        />
      )}
      <ShelfToolbar view={view} allSeries={library.series} />
      <ShelfGrid
        books={visibleBooks}
        themeId={shelf.themeId}
        highlightedBookId={highlightedBookId}
        selectedIds={selection.selectedIds}
        onOpenBook={onOpenBook}
        onToggleBook={selection.toggleBook}
        scrollResetKey={JSON.stringify([shelf.id, shelf.sortOrder, query, filters])}
        header={<ShelfBanners view={view} />}
        emptyState={
          matches ? <NoMatches view={view} /> : <EmptyShelf view={view} selection={selection} />
        }
      />
      {isSelecting && <SelectionBar selection={selection} />}
      {!isSelecting && !isTwoPane && (
        <FloatingButton label="Add book" icon="add" onPress={openAddBook} />
      )}
    </Screen>
  );
}
