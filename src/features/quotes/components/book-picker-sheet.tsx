import { type ReactNode, useMemo, useState } from 'react';

import { BookRow } from '@/components/books/book-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Book } from '@/domain/books/book';
import { sortBookChoices } from '@/domain/quotes/book-choices';
import { buildSearchIndex, searchIndexedBooks } from '@/domain/shelves/book-search';
import { formatCount } from '@/domain/text/format-number';

// A sheet's content is not virtualized.
const MAX_VISIBLE_COUNT = 20;

interface BookPickerSheetProps {
  title: string;
  books: readonly Book[];
  onSelect: (book: Book) => void;
  onClose: () => void;
}

export function BookPickerSheet({
  title,
  books,
  onSelect,
  onClose,
}: BookPickerSheetProps): ReactNode {
  function selectBook(book: Book): void {
    onClose();
    onSelect(book);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <BookPicker books={books} onSelect={selectBook} />
    </Sheet>
  );
}

type BookPickerProps = Pick<BookPickerSheetProps, 'books' | 'onSelect'>;

function BookPicker({ books, onSelect }: BookPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const choices = useMemo(() => sortBookChoices(books), [books]);
  const isSearching = query !== '';
  // The index is built at the first keystroke, so opening the sheet does not wait for it.
  const index = useMemo(
    () => (isSearching ? buildSearchIndex(choices, []) : null),
    [choices, isSearching],
  );
  const matches = index === null ? choices : searchIndexedBooks(index, query);
  const hiddenCount = matches.length - MAX_VISIBLE_COUNT;

  return (
    <>
      <SearchField
        label="Search books"
        placeholder="Title or author"
        value={query}
        onChange={setQuery}
      />
      {matches.slice(0, MAX_VISIBLE_COUNT).map((book) => (
        <Touchable key={book.id} aria-label={book.title} onPress={() => onSelect(book)}>
          <BookRow
            book={book}
            accessory={
              book.quotes.length > 0 && <Tag label={formatCount(book.quotes.length, 'quote')} />
            }
          />
        </Touchable>
      ))}
      {matches.length === 0 && (
        <Text color="textMuted" align="center">
          No book matches that.
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          Search to find {formatCount(hiddenCount, 'more book')}.
        </Text>
      )}
    </>
  );
}
