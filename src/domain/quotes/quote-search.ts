import type { QuoteEntry } from './quote-list';
import { normalizeSearchText } from '../text/normalize-search-text';

/** The normalized text of each quote, built once so that a keystroke only compares strings. */
export type QuoteIndex = readonly { entry: QuoteEntry; text: string }[];

export function buildQuoteIndex(entries: readonly QuoteEntry[]): QuoteIndex {
  return entries.map((entry) => ({
    entry,
    text: normalizeSearchText(
      [entry.quote.text, entry.book.title, ...entry.book.authors].join(' '),
    ),
  }));
}

/** Returns the quotes whose text, title and authors contain all of the normalized `terms`. */
export function searchQuotes(index: QuoteIndex, terms: readonly string[]): QuoteEntry[] {
  let matches = index;
  for (const term of terms) matches = matches.filter(({ text }) => text.includes(term));
  return matches.map(({ entry }) => entry);
}
