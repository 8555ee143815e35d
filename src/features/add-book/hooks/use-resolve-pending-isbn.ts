import { getPendingDestination, type PendingIsbn } from '@/domain/books/pending-isbn';
import { useLibraryStore } from '@/providers/library-provider';
import { addDraftUnlessDuplicate, type DraftOutcome } from '@/store/actions/book-entry-actions';
import { attemptWriteWithResult } from '@/store/attempt-write';

import { type LookupFailure, useIsbnLookup } from './use-isbn-lookup';

export type PendingIsbnOutcome = DraftOutcome | LookupFailure | { kind: 'writeFailed' };

/** Returns a function that looks a pending ISBN up and adds its book. On failure it stays pending. */
export function useResolvePendingIsbn(): (pendingIsbn: PendingIsbn) => Promise<PendingIsbnOutcome> {
  const store = useLibraryStore();
  const { mutateAsync: lookUpIsbn } = useIsbnLookup();

  return async (pendingIsbn) => {
    const result = await lookUpIsbn(pendingIsbn.isbn13);
    if (result.kind !== 'found') return result;
    const destination = getPendingDestination(pendingIsbn, store.getState().shelves);
    const outcome = attemptWriteWithResult(() =>
      addDraftUnlessDuplicate(store, result.draft, destination),
    );
    return outcome ?? { kind: 'writeFailed' };
  };
}
