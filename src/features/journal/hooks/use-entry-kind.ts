import { useState } from 'react';

import type { Book } from '@/domain/books/book';
import type { JournalEntryKind } from '@/types/routes/journal-routes';

import { ENTRY_KINDS } from '../journal-entries';

/** The selected list. It switches to the list that gains an entry, so the reader sees it saved. */
export function useEntryKind(book: Book): [JournalEntryKind, (kind: JournalEntryKind) => void] {
  const [selectedKind, setSelectedKind] = useState<JournalEntryKind>('sessions');
  const [previousBook, setPreviousBook] = useState(book);

  if (book !== previousBook) {
    const addedKind = ENTRY_KINDS.find((kind) => book[kind].length > previousBook[kind].length);
    setPreviousBook(book);
    setSelectedKind(addedKind ?? selectedKind);
  }
  return [selectedKind, setSelectedKind];
}
