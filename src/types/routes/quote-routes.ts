export type QuoteRoutes = {
  /** Without `quoteId`, it adds a quote. `bookId` fills in the book and its current page. */
  QuoteEditor: { bookId?: string; quoteId?: string } | undefined;
  /** With `cardId`, it starts from that saved card's design. */
  CardEditor: { bookId: string; quoteId: string; cardId?: string };
  SavedCards: undefined;
  KindleImport: undefined;
};
