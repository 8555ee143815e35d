import { useDeferredValue, useMemo } from 'react';

import type { QuoteEntry } from '@/domain/quotes/quote-list';
import { buildQuoteIndex, searchQuotes } from '@/domain/quotes/quote-search';
import { parseSearchTerms } from '@/domain/text/normalize-search-text';

interface QuoteSearch {
  terms: string[];
  matches: readonly QuoteEntry[];
}

export function useQuoteSearch(entries: readonly QuoteEntry[], query: string): QuoteSearch {
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);
  const isSearching = terms.length > 0;
  // The index is built at the first keystroke, so it does not delay the tab's first render.
  const index = useMemo(
    () => (isSearching ? buildQuoteIndex(entries) : null),
    [entries, isSearching],
  );
  const matches = useMemo(
    () => (index === null ? entries : searchQuotes(index, terms)),
    [entries, index, terms],
  );
  return { terms, matches };
}
