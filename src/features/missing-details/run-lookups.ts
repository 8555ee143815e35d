import type { Book } from '@/domain/books/book';
import type { CatalogueBook } from '@/lib/api/api-types';
import { splitIntoChunks } from '@/lib/split-into-chunks';
import { yieldToEventLoop } from '@/lib/yield-to-event-loop';
import { saveMissingDetails } from '@/store/actions/missing-details-actions';
import { selectBook } from '@/store/library-state';
import type { LibraryStore } from '@/store/library-store';

import type { CatalogueMatcher } from './catalogue-matcher';

const CONCURRENT_REQUEST_COUNT = 4;
const BOOKS_PER_WRITE = 100;

interface LookupOptions {
  store: LibraryStore;
  matcher: CatalogueMatcher;
  signal: AbortSignal;
  onProgress: (checkedCount: number) => void;
}

export type LookupOutcome = 'completed' | 'stopped';

/**
 * Looks `books` up and saves their details. A failed request rejects after the earlier matches are
 * saved. Calling it again replays the finished requests from the cache of `matcher`.
 */
export async function runLookups(
  books: readonly Book[],
  { store, matcher, signal, onProgress }: LookupOptions,
): Promise<LookupOutcome> {
  const unsavedMatches = new Map<string, CatalogueBook>();
  let checkedCount = 0;

  async function lookUpBook({ id }: Book): Promise<void> {
    const book = selectBook(store.getState(), id);
    const match = book && (await matcher.fetchMatch(book, signal));
    if (match !== undefined) unsavedMatches.set(id, match);
    checkedCount += 1;
  }

  for (const batch of splitIntoChunks(books, BOOKS_PER_WRITE)) {
    try {
      for (const concurrentBooks of splitIntoChunks(batch, CONCURRENT_REQUEST_COUNT)) {
        const results = await Promise.allSettled(concurrentBooks.map(lookUpBook));
        onProgress(checkedCount);
        if (signal.aborted) return 'stopped';
        const failure = results.find((result) => result.status === 'rejected');
        if (failure !== undefined) throw failure.reason;
      }
    } finally {
      saveMissingDetails(store, unsavedMatches);
      unsavedMatches.clear();
    }
    await yieldToEventLoop();
  }
  matcher.clearCache();
  return 'completed';
}
