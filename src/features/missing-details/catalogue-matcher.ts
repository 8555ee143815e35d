import type { Book } from '@/domain/books/book';
import { findCatalogueMatch, listLookupQueries } from '@/domain/missing-details/catalogue-match';
import type { ApiClient } from '@/lib/api/api-client';
import type { CatalogueBook } from '@/lib/api/api-types';

export interface CatalogueMatcher {
  /** Sends only the requests whose responses are not cached. */
  fetchMatch: (book: Book, signal: AbortSignal) => Promise<CatalogueBook | undefined>;
  clearCache: () => void;
}

const matcherByApi = new WeakMap<ApiClient, CatalogueMatcher>();

/** The matcher outlives the screen, so reopening it after a rate limit repeats no request. */
export function getCatalogueMatcher(api: ApiClient): CatalogueMatcher {
  const matcher = matcherByApi.get(api) ?? createCatalogueMatcher(api);
  matcherByApi.set(api, matcher);
  return matcher;
}

function createCatalogueMatcher(api: ApiClient): CatalogueMatcher {
  const resultsByQuery = new Map<string, CatalogueBook[]>();
  return {
    async fetchMatch(book, signal) {
      for (const query of listLookupQueries(book)) {
        const queryKey = JSON.stringify(query);
        const results = resultsByQuery.get(queryKey) ?? (await api.searchBooks(query, signal));
        resultsByQuery.set(queryKey, results);
        const match = findCatalogueMatch(book, results);
        if (match !== undefined) return match;
      }
      return undefined;
    },
    clearCache: () => resultsByQuery.clear(),
  };
}
