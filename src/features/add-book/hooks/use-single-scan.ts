import { useState } from 'react';

import type { BookDraft, Destination } from '@/domain/book-entry/book-fields';
import type { Book } from '@/domain/books/book';
import { findBookByIsbn } from '@/domain/books/duplicates';
import { parseIsbn } from '@/domain/books/isbn';
import { playHaptic } from '@/lib/haptics';
import { useLibraryStore } from '@/providers/library-provider';
import { addPendingIsbn } from '@/store/actions/pending-isbn-actions';
import { attemptWrite } from '@/store/attempt-write';

import { type LookupResult, useIsbnLookup } from './use-isbn-lookup';
import { showTimeoutToast } from '../show-timeout-toast';

export type ScanError =
  | { kind: 'notIsbn' }
  | { kind: 'duplicate'; book: Book }
  | { kind: 'offline' | 'unreachable'; isbn13: string; isSaved: boolean };

interface SingleScan {
  isLookingUp: boolean;
  /** Why the latest scan did not open the form. */
  scanError: ScanError | null;
  handleScan: (text: string) => void;
}

/** Turns a scan into a draft for the form. An ISBN that is not found is also saved as pending. */
export function useSingleScan(
  destination: Destination,
  onDraft: (draft: BookDraft) => void,
): SingleScan {
  const store = useLibraryStore();
  const lookup = useIsbnLookup();
  const [scanError, setScanError] = useState<ScanError | null>(null);

  function showScanError(nextScanError: ScanError): void {
    playHaptic('warning');
    setScanError(nextScanError);
  }

  function handleLookupResult(result: LookupResult, isbn13: string): void {
    if (result.kind === 'found') {
      onDraft(result.draft);
      return;
    }
    const isSaved = attemptWrite(() => addPendingIsbn(store, isbn13, destination));
    if (result.kind === 'missing')
      onDraft({ source: 'scan', isbn13, isMissingFromCatalogue: true });
    else showScanError({ kind: result.kind, isbn13, isSaved });
    if (result.kind === 'unreachable') showTimeoutToast(result.error, () => handleScan(isbn13));
  }

  function handleScan(text: string): void {
    const isbn13 = parseIsbn(text);
    if (isbn13 === null) {
      showScanError({ kind: 'notIsbn' });
      return;
    }
    const book = findBookByIsbn(store.getState().books, isbn13);
    if (book !== undefined) {
      showScanError({ kind: 'duplicate', book });
      return;
    }
    playHaptic('mainAction');
    setScanError(null);
    lookup.mutate(isbn13, { onSuccess: handleLookupResult });
  }

  return { isLookingUp: lookup.isPending, scanError, handleScan };
}
