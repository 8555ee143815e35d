export type QuoteRoutes = {
  /** Without `quoteId`, it adds a quote. `bookId` fills in the book and its current page. */
  QuoteEditor: { bookId?: string; quoteId?: string } | undefined;
  KindleImport: undefined;
};
