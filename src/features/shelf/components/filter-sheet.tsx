import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { hasFilters, listGenreOptions, listSeriesOptions } from '@/domain/shelves/book-filters';
import { SORT_ORDERS, type SortOrder } from '@/domain/shelves/shelf';
import { SORT_ORDER_LABELS } from '@/domain/shelves/sort-books';
import { formatCount } from '@/domain/text/format-number';
import { useLibraryStore } from '@/providers/library-provider';
import { updateShelf } from '@/store/actions/shelf-actions';
import { attemptWrite } from '@/store/attempt-write';
import type { LibraryState } from '@/store/library-state';

import { FilterFields, type ListFilterName } from './filter-fields';
import { FilterOptionSheet } from './filter-option-sheet';
import type { ShelfView } from '../hooks/use-shelf-view';

const SORT_OPTIONS = SORT_ORDERS.map((value) => ({ value, label: SORT_ORDER_LABELS[value] }));

interface FilterSheetProps {
  library: LibraryState;
  view: ShelfView;
  onClose: () => void;
}

/** Each choice applies at once. The sort order is stored with the shelf, and the filters are not. */
export function FilterSheet({ library, view, onClose }: FilterSheetProps): ReactNode {
  const store = useLibraryStore();
  const [listName, setListName] = useState<ListFilterName | null>(null);
  const { books, series } = library;
  const { shelf, filters, visibleBooks, setFilters } = view;

  function saveSortOrder(sortOrder: SortOrder): void {
    attemptWrite(() => updateShelf(store, shelf.id, { sortOrder }));
  }

  if (listName !== null) {
    const isGenre = listName === 'genre';
    return (
      <FilterOptionSheet
        noun={isGenre ? 'genre' : 'series'}
        options={isGenre ? listGenreOptions(books) : listSeriesOptions(books, series)}
        value={filters[listName]}
        onChange={(value) => setFilters({ ...filters, [listName]: value })}
        onClose={() => setListName(null)}
      />
    );
  }
  return (
    <Sheet title="Sort and filter" onClose={onClose}>
      <Section title={`Sort ${shelf.name} by`}>
        <ChipGroup
          label="Sort by"
          options={SORT_OPTIONS}
          value={shelf.sortOrder}
          onChange={saveSortOrder}
        />
      </Section>
      <FilterFields
        filters={filters}
        allSeries={series}
        onChange={setFilters}
        onOpenList={setListName}
      />
      <Row gap="sm">
        {hasFilters(filters) && (
          <Button
            label="Reset"
            accessibilityLabel="Reset filters"
            variant="outlined"
            onPress={() => setFilters({})}
          />
        )}
        <Button
          label={`Show ${formatCount(visibleBooks.length, 'book')}`}
          isFlexible
          onPress={onClose}
        />
      </Row>
    </Sheet>
  );
}
