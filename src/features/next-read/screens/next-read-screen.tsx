import { type ReactNode, useMemo, useState } from 'react';

import { CoverBackdrop } from '@/components/books/cover-backdrop';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { calculatePagesPerHour } from '@/domain/reading/reading-totals';
import {
  filterCandidates,
  NO_FILTERS,
  TYPICAL_PAGES_PER_HOUR,
} from '@/domain/suggestions/next-read-filters';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { FilterBar } from '../components/filter-bar';
import { PickActions } from '../components/pick-actions';
import { PickedBook } from '../components/picked-book';
import { useRandomPick } from '../hooks/use-random-pick';

export function NextReadScreen(): ReactNode {
  const navigation = useRootNavigation();
  const { books, activity } = useFocusedLibrary();
  const [filters, setFilters] = useState(NO_FILTERS);
  const measuredPace = calculatePagesPerHour(activity.allTime);
  const pagesPerHour = measuredPace ?? TYPICAL_PAGES_PER_HOUR;
  const tbrBooks = useMemo(() => books.filter(({ status }) => status === 'tbr'), [books]);
  const candidates = useMemo(
    () => filterCandidates(tbrBooks, filters, pagesPerHour),
    [tbrBooks, filters, pagesPerHour],
  );
  const { book, drawNextBook } = useRandomPick(candidates);

  return (
    <Screen backdrop={book && <CoverBackdrop book={book} />}>
      <ScreenHeader title="Next Read" backKind="close" />
      <ScrollContent>
        {tbrBooks.length === 0 ? (
          <EmptyState
            pose="reading"
            title="Your TBR is empty"
            message="Add the books you mean to read, and I'll pick one when you can't decide."
          >
            <Button
              label="Add to TBR"
              icon="add"
              onPress={() => navigation.navigate('AddBook', { shelfId: 'tbr' })}
            />
          </EmptyState>
        ) : (
          <FilterBar
            books={tbrBooks}
            pagesPerHour={pagesPerHour}
            filters={filters}
            onChange={setFilters}
          />
        )}
        {tbrBooks.length > 0 && candidates.length === 0 && (
          <EmptyState
            pose="searching"
            title="No book matches"
            message="Nothing on your TBR fits all of that. Try loosening a filter."
          >
            <Button label="Clear filters" variant="tonal" onPress={() => setFilters(NO_FILTERS)} />
          </EmptyState>
        )}
        {book && (
          <PickedBook
            book={book}
            candidateCount={candidates.length}
            pagesPerHour={pagesPerHour}
            isPaceMeasured={measuredPace !== null}
          />
        )}
      </ScrollContent>
      {book && (
        <PickActions
          bookId={book.id}
          hasAlternatives={candidates.length > 1}
          onDrawNext={drawNextBook}
        />
      )}
    </Screen>
  );
}
