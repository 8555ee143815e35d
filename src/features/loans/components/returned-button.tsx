import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { Book } from '@/domain/books/book';
import { getMainTitle } from '@/domain/books/book-labels';
import { returnBook } from '@/domain/books/loans';
import { useBookUpdate } from '@/hooks/use-book-update';

export function ReturnedButton({ book }: { book: Book }): ReactNode {
  const { applyUndoableUpdate } = useBookUpdate(book.id);
  return (
    <Button
      label="Returned"
      accessibilityLabel={`Returned: ${book.title}`}
      variant="tonal"
      isCompact
      onPress={() => applyUndoableUpdate(`${getMainTitle(book.title)} is home again`, returnBook)}
    />
  );
}
