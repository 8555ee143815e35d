import { type ReactNode, useState } from 'react';

import { BookRow } from '@/components/books/book-row';
import { LibraryBookCard } from '@/components/books/library-book-card';
import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { VirtualList } from '@/components/ui/virtual-list';
import type { Book } from '@/domain/books/book';
import type { SimilarBook } from '@/domain/suggestions/similar-books';
import { getSuggestionKey, type SuggestedBook } from '@/domain/suggestions/suggested-book';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { CatalogueStatus } from './catalogue-status';
import { SuggestionCard } from './suggestion-card';
import { useSimilarBooks } from '../hooks/use-similar-books';
import { useWishlistAdditions } from '../hooks/use-wishlist-additions';

type Source = 'library' | 'catalogue';

export function SimilarBookList({ book }: { book: Book }): ReactNode {
  const isTwoPane = useIsTwoPane();
  const isOnline = useIsOnline();
  const additions = useWishlistAdditions('similarBooks');
  const { searches, ...matchesBySource } = useSimilarBooks(book);
  const [source, setSource] = useState<Source>(
    matchesBySource.library.length === 0 ? 'catalogue' : 'library',
  );

  const matches: SimilarBook<Book | SuggestedBook>[] = matchesBySource[source];
  const isSearchComplete =
    source === 'library' ||
    (isOnline && !searches.some(({ isLoading, isError }) => isLoading || isError));
  const options: ChipOption<Source>[] = [
    { value: 'library', label: 'In your library', count: matchesBySource.library.length },
    {
      value: 'catalogue',
      label: 'New to you',
      count: matchesBySource.catalogue.length || undefined,
    },
  ];

  return (
    <VirtualList
      items={matches}
      columnCount={isTwoPane ? 2 : 1}
      getKey={(match) => ('id' in match.book ? match.book.id : getSuggestionKey(match.book))}
      renderItem={(match) =>
        'id' in match.book ? (
          <LibraryBookCard book={match.book} detail={match.reason} />
        ) : (
          <SuggestionCard book={match.book} detail={match.reason} additions={additions} />
        )
      }
      header={
        <>
          <BookRow book={book} detail={book.genre ?? undefined} />
          <ChipGroup
            label="Source"
            role="tab"
            options={options}
            value={source}
            onChange={setSource}
            isSegmented
          />
          {source === 'catalogue' && (
            <CatalogueStatus
              searches={searches}
              offlineMessage="Connect to see books from the catalogue."
            />
          )}
        </>
      }
      footer={
        isSearchComplete &&
        matches.length === 0 && (
          <EmptyState
            pose="searching"
            title="Nothing similar here"
            message="I match on author, series and genre. Filling those in under Edit helps."
            isCompact
          />
        )
      }
    />
  );
}
