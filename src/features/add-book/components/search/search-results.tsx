import { type ReactNode, useMemo } from 'react';

import { TouchableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { formatAuthors } from '@/domain/books/book-labels';
import { findLibraryEditions } from '@/domain/books/editions';
import type { CatalogueBook } from '@/lib/api/api-types';
import { useLibrary } from '@/providers/library-provider';

import { CatalogueBookRow } from '../catalogue-book-row';
import { InLibraryTag } from '../in-library-tag';

interface SearchResultsProps {
  /** One page of results, so the list needs no virtualization. */
  books: readonly CatalogueBook[];
  onSelect: (book: CatalogueBook) => void;
}

export function SearchResults({ books, onSelect }: SearchResultsProps): ReactNode {
  const libraryBooks = useLibrary((state) => state.books);
  const editions = useMemo(() => findLibraryEditions(libraryBooks, books), [libraryBooks, books]);
  return (
    <Column gap="md">
      {books.map((book) => {
        const isInLibrary = editions.has(book);
        const label = `${book.title} by ${formatAuthors(book.authors)}`;
        return (
          <TouchableCard
            key={book.externalId}
            aria-label={isInLibrary ? `${label}, already in your library` : label}
            haptic="selection"
            onPress={() => onSelect(book)}
          >
            <CatalogueBookRow
              book={book}
              accessory={isInLibrary && <InLibraryTag />}
              trailing={!isInLibrary && <Icon name="add-circle" size={28} color="primary" />}
            />
          </TouchableCard>
        );
      })}
    </Column>
  );
}
