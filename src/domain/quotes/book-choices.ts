import type { Book } from '../books/book';
import { compareText } from '../text/compare-text';

/** Orders books by how likely a quote is to come from them: current reads, then recent changes. */
export function sortBookChoices(books: readonly Book[]): Book[] {
  return [...books].sort(
    (first, second) =>
      Number(second.status === 'reading') - Number(first.status === 'reading') ||
      compareText(second.updatedAt, first.updatedAt),
  );
}

/** Returns the book of a new quote when only one is plausible. */
export function findDefaultQuoteBook(books: readonly Book[]): Book | undefined {
  const candidates =
    books.length === 1 ? books : books.filter(({ status }) => status === 'reading');
  return candidates.length === 1 ? candidates[0] : undefined;
}
