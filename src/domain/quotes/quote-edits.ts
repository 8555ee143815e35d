import type { Quote } from './quote';
import type { Book } from '../books/book';
import { recordRemovedClipping } from '../books/removed-clippings';
import type { ChangeContext } from '../change-context';

export type QuoteFields = Pick<Quote, 'text' | 'page' | 'fromPhoto'>;

export function addQuote(book: Book, fields: QuoteFields, context: ChangeContext): Book {
  const quote = { id: context.createId(), ...fields, createdAt: context.now.toISOString() };
  return { ...book, quotes: [...book.quotes, quote] };
}

export function updateQuote(book: Book, quoteId: string, fields: QuoteFields): Book {
  const quotes = book.quotes.map((quote) =>
    quote.id === quoteId ? { ...quote, ...fields } : quote,
  );
  return { ...book, quotes };
}

/** Also deletes the quote's cards. */
export function deleteQuote(book: Book, quoteId: string): Book {
  const sourceHash = book.quotes.find((quote) => quote.id === quoteId)?.sourceHash;
  return {
    ...recordRemovedClipping(book, sourceHash),
    quotes: book.quotes.filter((quote) => quote.id !== quoteId),
    quoteCards: book.quoteCards.filter((card) => card.quoteId !== quoteId),
  };
}

/** Copies a quote and its cards from `sourceBook`, replacing an earlier copy. */
export function copyQuote(targetBook: Book, sourceBook: Book, quoteId: string): Book {
  const { quotes, quoteCards } = deleteQuote(targetBook, quoteId);
  return {
    ...targetBook,
    quotes: [...quotes, ...sourceBook.quotes.filter((quote) => quote.id === quoteId)],
    quoteCards: [
      ...quoteCards,
      ...sourceBook.quoteCards.filter((card) => card.quoteId === quoteId),
    ],
  };
}
