import type { ReactNode } from 'react';

import { BookRow } from '@/components/books/book-row';
import { CoverBackdrop } from '@/components/books/cover-backdrop';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { VirtualList } from '@/components/ui/virtual-list';
import { useBook } from '@/hooks/use-book';
import { useCloseWhenDeleted } from '@/hooks/use-close-when-deleted';
import type { ScreenProps } from '@/types/navigation';

import { EmptyEntriesCard } from '../components/empty-entries-card';
import { EntryCard } from '../components/entry-card';
import { ENTRY_KIND_LABELS, listJournalEntries } from '../journal-entries';

/** Every session, quote or note of one book. */
export function JournalEntriesScreen({ route }: ScreenProps<'JournalEntries'>): ReactNode {
  const { bookId, kind } = route.params;
  const book = useBook(bookId);
  useCloseWhenDeleted(book);
  if (book === undefined) return null;

  const entries = listJournalEntries(book, kind);
  return (
    <Screen backdrop={<CoverBackdrop book={book} />}>
      <ScreenHeader title={ENTRY_KIND_LABELS[kind]} />
      <VirtualList
        items={entries}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <EntryCard book={book} entry={entry} />}
        header={<BookRow book={book} />}
        footer={entries.length === 0 && <EmptyEntriesCard kind={kind} />}
      />
    </Screen>
  );
}
