import { applyClippings, type KindleBookChoices } from '@/domain/kindle/apply-clippings';
import type { Clipping } from '@/domain/kindle/parse-clippings';
import { planKindleImport } from '@/domain/kindle/plan-kindle-import';
import { copyQuote, deleteQuote, type QuoteFields, updateQuote } from '@/domain/quotes/quote-edits';
import type { QuoteEntry } from '@/domain/quotes/quote-list';

import { awardBadges } from './badge-actions';
import { updateBook } from './book-actions';
import type { LibraryStore } from '../library-store';
import { writeBooks } from '../library-writes';

/** Saves the fields of an existing quote, and moves it when `targetBookId` is another book. */
export function editQuote(
  store: LibraryStore,
  { book, quote }: QuoteEntry,
  fields: QuoteFields,
  targetBookId: string,
): void {
  const change = updateBook(store, book.id, (current) => updateQuote(current, quote.id, fields));
  if (targetBookId === book.id) return;
  // The copy is written before the deletion, so an interruption cannot lose the quote.
  updateBook(store, targetBookId, (target) => copyQuote(target, change.book, quote.id));
  updateBook(store, book.id, (current) => deleteQuote(current, quote.id));
}

/** After a failed write, calling it again adds only what is still missing. */
export function importKindleClippings(
  store: LibraryStore,
  clippings: readonly Clipping[],
  choices: KindleBookChoices,
): void {
  const context = store.createChangeContext();
  const { additions } = planKindleImport(clippings, store.getState().books);
  writeBooks(
    store,
    additions.map((addition) => applyClippings(addition, choices, context)),
  );
  awardBadges(store);
}
