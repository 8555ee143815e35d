import type { QuoteCard } from './quote';
import type { QuoteEntry } from './quote-list';
import type { Book } from '../books/book';
import type { ChangeContext } from '../change-context';
import { truncateText } from '../text/code-points';
import { compareText } from '../text/compare-text';

const SUGGESTED_EXCERPT_LENGTH = 200;
const SENTENCES_PATTERN = /^[\s\S]*([.!?]["'”’]?(?=\s)|[。！？؟])/;

export type CardDesign = Omit<QuoteCard, 'id' | 'createdAt'>;

export interface CardEntry extends QuoteEntry {
  card: QuoteCard;
}

export function findSavedCard(book: Book, design: CardDesign): QuoteCard | undefined {
  return book.quoteCards.find(
    (card) =>
      card.quoteId === design.quoteId &&
      card.templateId === design.templateId &&
      card.aspectRatio === design.aspectRatio &&
      card.excerptText === design.excerptText,
  );
}

/** Does nothing when a card of the same design is already saved. */
export function saveCard(book: Book, design: CardDesign, context: ChangeContext): Book {
  if (findSavedCard(book, design)) return book;
  const card = { ...design, id: context.createId(), createdAt: context.now.toISOString() };
  return { ...book, quoteCards: [...book.quoteCards, card] };
}

export function deleteCard(book: Book, cardId: string): Book {
  return { ...book, quoteCards: book.quoteCards.filter((card) => card.id !== cardId) };
}

/** Returns every saved card, newest first. */
export function listSavedCards(books: readonly Book[]): CardEntry[] {
  const entries: CardEntry[] = [];
  for (const book of books) {
    for (const card of book.quoteCards) {
      const quote = book.quotes.find(({ id }) => id === card.quoteId);
      if (quote) entries.push({ book, quote, card });
    }
  }
  return entries.sort((first, second) => compareText(second.card.createdAt, first.card.createdAt));
}

/** Returns the opening sentences of `text`, or its opening words when the first sentence is long. */
export function suggestExcerpt(text: string): string {
  const prefix = truncateText(text, SUGGESTED_EXCERPT_LENGTH);
  if (prefix === text) return text;
  return SENTENCES_PATTERN.exec(prefix)?.[0] ?? `${prefix.replace(/\s+\S*$/, '')}…`;
}
