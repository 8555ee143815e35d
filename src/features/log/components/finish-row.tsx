import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/tag';
import type { Book } from '@/domain/books/book';
import { formatAuthors } from '@/domain/books/book-labels';
import { EntryRow } from '@/features/progress';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function FinishRow({ book }: { book: Book }): ReactNode {
  const navigation = useRootNavigation();
  return (
    <EntryRow
      label={`Finished ${book.title}`}
      coverBook={book}
      title={book.title}
      description={formatAuthors(book.authors)}
      trailing={<Tag icon="checkmark-circle" label="Finished" tone="accent" />}
      onPress={() => navigation.navigate('BookJournal', { bookId: book.id })}
    />
  );
}
