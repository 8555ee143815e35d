import { copyQuote, deleteQuote, type QuoteFields, updateQuote } from '@/domain/quotes/quote-edits';
import type { QuoteEntry } from '@/domain/quotes/quote-list';

import { updateBook } from './book-actions';
import type { LibraryStore } from '../library-store';

/** Saves the fields of an existing quote, and moves it when `targetBookId` is another book. */
export function editQuote(
  store: LibraryStore,
  { book, quote }: QuoteEntry,
  fields: QuoteFields,
  targetBookId: string,
): void {
  const change = updateBook(store, book.id, (storedBook) =>
    updateQuote(storedBook, quote.id, fields),
  );
  if (targetBookId === book.id) return;
  // The copy is written before the deletion, so an interruption cannot lose the quote.
  updateBook(store, targetBookId, (target) => copyQuote(target, change.book, quote.id));
  updateBook(store, book.id, (storedBook) => deleteQuote(storedBook, quote.id));
}
