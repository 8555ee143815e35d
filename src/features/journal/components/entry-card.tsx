import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import type { Book } from '@/domain/books/book';
import { SessionRow } from '@/features/progress';
import { QuoteListItem } from '@/features/quotes';

import { NoteCard } from './note-card';
import type { JournalEntry } from '../journal-entries';

export function EntryCard({ book, entry }: { book: Book; entry: JournalEntry }): ReactNode {
  if ('text' in entry) return <QuoteListItem book={book} quote={entry} />;
  if ('body' in entry) return <NoteCard bookId={book.id} note={entry} />;
  return (
    <ListCard>
      <SessionRow book={book} session={entry} />
    </ListCard>
  );
}
