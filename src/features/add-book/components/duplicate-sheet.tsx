import type { ReactNode } from 'react';

import { BookRow } from '@/components/books/book-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import type { Book } from '@/domain/books/book';
import { STATUS_LABELS } from '@/domain/books/book-labels';

export interface DuplicateSheetProps {
  book: Book;
  onOpenExisting: () => void;
  onAddCopy: () => void;
  onClose: () => void;
}

export function DuplicateSheet({
  book,
  onOpenExisting,
  onAddCopy,
  onClose,
}: DuplicateSheetProps): ReactNode {
  return (
    <Sheet title="Already in your library" onClose={onClose}>
      <Card>
        <BookRow book={book} accessory={<Tag label={STATUS_LABELS[book.status]} />} />
      </Card>
      <Column gap="sm">
        <Button label="Open the one I have" icon="book-outline" onPress={onOpenExisting} />
        <Button label="Add a second copy" icon="copy-outline" variant="tonal" onPress={onAddCopy} />
      </Column>
    </Sheet>
  );
}
