import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/list-card';
import type { Book } from '@/domain/books/book';
import { listCurrentBooks } from '@/domain/reading/current-books';
import { formatNumber } from '@/domain/text/format-number';

import { CurrentBookCard } from './current-book-card';
import { CurrentBookRow } from './current-book-row';
import { NoCurrentBookCard } from './no-current-book-card';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 10;

/** The latest book in a large card, and the others in rows, which limits the section's height. */
export function CurrentBooks({ books }: { books: readonly Book[] }): ReactNode {
  const [latestBook, ...otherBooks] = useMemo(() => listCurrentBooks(books), [books]);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (latestBook === undefined) {
    return <NoCurrentBookCard hasTbrBooks={books.some((book) => book.status === 'tbr')} />;
  }

  const hiddenBookCount = otherBooks.length - rowCount;
  return (
    <>
      <CurrentBookCard book={latestBook} />
      {otherBooks.length > 0 && (
        <ListCard>
          {otherBooks.slice(0, rowCount).map((book) => (
            <CurrentBookRow key={book.id} book={book} />
          ))}
          {hiddenBookCount > 0 && (
            <Button
              label={`Show more (${formatNumber(hiddenBookCount)})`}
              variant="text"
              isCompact
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
