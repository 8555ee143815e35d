import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Column } from '@/components/ui/stack';
import { TabHeader } from '@/components/ui/tab-header';
import { hasFilters } from '@/domain/shelves/book-filters';
import { formatCount } from '@/domain/text/format-number';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import type { LibraryState } from '@/store/library-state';

import { FilterSheet } from './filter-sheet';
import { ModeHeader } from './mode-header';
import { ShelfMenu } from './shelf-menu';
import type { ShelfView } from '../hooks/use-shelf-view';

const SEARCH_LABEL = 'Search your library';

interface ShelfHeaderProps {
  library: LibraryState;
  view: ShelfView;
  onAddBook: () => void;
  onStartSelection: () => void;
}

export function ShelfHeader({
  library,
  view,
  onAddBook,
  onStartSelection,
}: ShelfHeaderProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { query, setQuery } = view;

  function openFilterSheet(): void {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  }

  const filterButton = (
    <IconButton
      icon="options-outline"
      label="Sort and filter"
      variant={hasFilters(view.filters) ? 'primary' : 'outlined'}
      onPress={openFilterSheet}
    />
  );
  const titleActions = (
    <>
      <IconButton icon="search" label={SEARCH_LABEL} onPress={() => setQuery('')} />
      {filterButton}
      <ShelfMenu view={view} onStartSelection={onStartSelection} />
      {isTwoPane && <Button label="Add book" icon="add" isCompact onPress={onAddBook} />}
    </>
  );

  return (
    <>
      {query === null ? (
        <TabHeader
          overline={formatCount(library.books.length, 'book')}
          title="Shelf"
          actions={titleActions}
          isWide
        />
      ) : (
        <ModeHeader closeLabel="Close search" onClose={() => setQuery(null)}>
          <Column isFlexible>
            <SearchField
              label={SEARCH_LABEL}
              placeholder="Title, author, note…"
              value={query}
              onChange={setQuery}
              autoFocus={query === ''}
            />
          </Column>
          {filterButton}
        </ModeHeader>
      )}
      {isFilterSheetOpen && (
        <FilterSheet library={library} view={view} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </>
  );
}
