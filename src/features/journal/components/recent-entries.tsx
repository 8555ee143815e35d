import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { ListCard } from '@/components/ui/list-card';
import { Column } from '@/components/ui/stack';
import type { Book } from '@/domain/books/book';
import { formatNumber } from '@/domain/text/format-number';
import { SessionRow } from '@/features/progress';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { JournalEntryKind } from '@/types/routes/journal-routes';

import { EmptyEntriesCard } from './empty-entries-card';
import { EntryCard } from './entry-card';
import { useEntryKind } from '../hooks/use-entry-kind';
import { ENTRY_KIND_LABELS, ENTRY_KINDS, listJournalEntries } from '../journal-entries';

// Older entries are on a virtualized screen, which bounds the journal's height and render time.
const RECENT_ENTRY_COUNT = 3;

export function RecentEntries({ book }: { book: Book }): ReactNode {
  const navigation = useRootNavigation();
  const [kind, setKind] = useEntryKind(book);
  const entryCount = book[kind].length;
  const options = ENTRY_KINDS.map((value) => ({
    value,
    label: ENTRY_KIND_LABELS[value],
    count: book[value].length,
  }));

  return (
    <Column gap="md">
      <ChipGroup
        label="Journal"
        role="tab"
        options={options}
        value={kind}
        onChange={setKind}
        isSegmented
      />
      <RecentEntryCards book={book} kind={kind} />
      {entryCount > RECENT_ENTRY_COUNT && (
        <Button
          label={`See all ${formatNumber(entryCount)} ${kind}`}
          variant="outlined"
          isCompact
          onPress={() => navigation.navigate('JournalEntries', { bookId: book.id, kind })}
        />
      )}
      {kind === 'notes' && (
        <Button
          label="Add note"
          icon="add"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('NoteEditor', { bookId: book.id })}
        />
      )}
    </Column>
  );
}

function RecentEntryCards({ book, kind }: { book: Book; kind: JournalEntryKind }): ReactNode {
  if (book[kind].length === 0) return <EmptyEntriesCard kind={kind} />;
  if (kind === 'sessions') {
    const sessions = book.sessions.slice(-RECENT_ENTRY_COUNT).reverse();
    return (
      <ListCard>
        {sessions.map((session) => (
          <SessionRow key={session.id} book={book} session={session} />
        ))}
      </ListCard>
    );
  }
  return listJournalEntries(book, kind)
    .slice(0, RECENT_ENTRY_COUNT)
    .map((entry) => <EntryCard key={entry.id} book={book} entry={entry} />);
}
