import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { Book } from '@/domain/books/book';
import { resumeReading } from '@/domain/books/book-status';
import { useBookUpdate } from '@/hooks/use-book-update';

export function StartVolumeButton({ book }: { book: Book }): ReactNode {
  const { applyUndoableUpdate } = useBookUpdate(book.id);
  return (
    <Button
      label="Start"
      accessibilityLabel={`Start ${book.title}`}
      variant="tonal"
      isCompact
      onPress={() => applyUndoableUpdate('Moved to Reading', resumeReading)}
    />
  );
}
