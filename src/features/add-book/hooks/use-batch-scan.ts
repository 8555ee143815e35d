import { useState } from 'react';

import type { Destination } from '@/domain/book-entry/book-fields';
import { findBookByIsbn } from '@/domain/books/duplicates';
import { parseIsbn } from '@/domain/books/isbn';
import type { PendingIsbn } from '@/domain/books/pending-isbn';
import { playHaptic } from '@/lib/haptics';
import { useLibraryStore } from '@/providers/library-provider';
import { removeBadges } from '@/store/actions/badge-actions';
import { type BookAddition, deleteBooks } from '@/store/actions/book-actions';
import { addPendingIsbn } from '@/store/actions/pending-isbn-actions';
import { attemptWrite } from '@/store/attempt-write';

import { type PendingIsbnOutcome, useResolvePendingIsbn } from './use-resolve-pending-isbn';

export type BatchEntry = { isbn13: string } & (PendingIsbnOutcome | { kind: 'loading' });

type BatchWarning = 'notIsbn' | 'alreadyScanned';

interface BatchScan {
  /** Newest first, one for each ISBN. */
  entries: BatchEntry[];
  /** Why the latest scan was ignored. */
  warning: BatchWarning | null;
  handleScan: (text: string) => void;
  undoAddition: (addition: BookAddition) => void;
}

/** Adds each scanned book at once. A scan is stored before its look-up, so a crash cannot lose it. */
export function useBatchScan(destination: Destination): BatchScan {
  const store = useLibraryStore();
  const resolvePendingIsbn = useResolvePendingIsbn();
  const [entries, setEntries] = useState<BatchEntry[]>([]);
  const [warning, setWarning] = useState<BatchWarning | null>(null);

  function recordEntry(entry: BatchEntry): void {
    if (entry.kind !== 'added') playHaptic(entry.kind === 'loading' ? 'success' : 'warning');
    setEntries((previousEntries) => upsertEntry(previousEntries, entry));
  }

  async function lookUpScan(pendingIsbn: PendingIsbn): Promise<void> {
    const { isbn13 } = pendingIsbn;
    recordEntry({ isbn13, kind: 'loading' });
    recordEntry({ isbn13, ...(await resolvePendingIsbn(pendingIsbn)) });
  }

  function handleScan(text: string): void {
    const isbn13 = parseIsbn(text);
    const previousKind = entries.find((entry) => entry.isbn13 === isbn13)?.kind;
    if (isbn13 === null || (previousKind !== undefined && previousKind !== 'unreachable')) {
      playHaptic('warning');
      setWarning(isbn13 === null ? 'notIsbn' : 'alreadyScanned');
      return;
    }
    setWarning(null);
    const book = findBookByIsbn(store.getState().books, isbn13);
    if (book !== undefined) recordEntry({ isbn13, kind: 'duplicate', book });
    else attemptWrite(() => void lookUpScan(addPendingIsbn(store, isbn13, destination)));
  }

  function undoAddition({ book, earnedBadgeCodes }: BookAddition): void {
    attemptWrite(() => {
      removeBadges(store, earnedBadgeCodes);
      deleteBooks(store, [book.id]);
      setEntries((previousEntries) =>
        previousEntries.filter((entry) => entry.isbn13 !== book.isbn13),
      );
    });
  }

  return { entries, warning, handleScan, undoAddition };
}

function upsertEntry(entries: readonly BatchEntry[], nextEntry: BatchEntry): BatchEntry[] {
  if (!entries.some((entry) => entry.isbn13 === nextEntry.isbn13)) return [nextEntry, ...entries];
  return entries.map((entry) => (entry.isbn13 === nextEntry.isbn13 ? nextEntry : entry));
}
