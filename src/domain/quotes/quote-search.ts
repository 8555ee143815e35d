import type { QuoteEntry } from './quote-list';
import { filterByTerms, normalizeSearchText } from '../text/normalize-search-text';

/** The normalized text of each quote, built once so that a keystroke only compares strings. */
export type QuoteIndex = readonly { entry: QuoteEntry; searchText: string }[];

export function buildQuoteIndex(entries: readonly QuoteEntry[]): QuoteIndex {
  return entries.map((entry) => ({
    entry,
    searchText: normalizeSearchText(
      [entry.quote.text, entry.book.title, ...entry.book.authors].join(' '),
    ),
  }));
}

/** Returns the quotes whose text, title and authors contain all of the normalized `terms`. */
export function searchQuotes(index: QuoteIndex, terms: readonly string[]): QuoteEntry[] {
  return filterByTerms(index, terms).map(({ entry }) => entry);
}
