import type { Quote } from './quote';
import type { Book } from '../books/book';
import { countDaysBetween, type LocalDate } from '../local-date';
import { compareText } from '../text/compare-text';

const ROTATION_START_DATE = '1970-01-01';

export interface QuoteEntry {
  book: Book;
  quote: Quote;
}

/** Returns every quote, newest first. */
export function listQuotes(books: readonly Book[]): QuoteEntry[] {
  const entries: QuoteEntry[] = [];
  for (const book of books) {
    for (const quote of book.quotes) entries.push({ book, quote });
  }
  return entries.sort(
    (first, second) =>
      compareText(second.quote.createdAt, first.quote.createdAt) ||
      compareText(first.book.id, second.book.id),
  );
}

/** Rotates daily through the quotes saved before `today`, so a new quote does not change the pick. */
export function findDailyQuote(
  entries: readonly QuoteEntry[],
  today: LocalDate,
): QuoteEntry | undefined {
  const startOfToday = new Date(`${today}T00:00:00`).toISOString();
  const olderEntries = entries.filter(({ quote }) => quote.createdAt < startOfToday);
  if (olderEntries.length === 0) return undefined;
  return olderEntries[countDaysBetween(ROTATION_START_DATE, today) % olderEntries.length];
}

/** The text that Copy puts on the clipboard. */
export function formatCitation({ book, quote }: QuoteEntry): string {
  const pageParts = quote.page === null ? [] : [`p. ${quote.page}`];
  return `“${quote.text}”\n— ${[...book.authors, book.title, ...pageParts].join(', ')}`;
}
