
import { parseIsbn } from '@/domain/books/isbn';
import { normalizeSearchText, parseSearchTerms } from '@/domain/text/normalize-search-text';
import type { BookSearchQuery, CatalogueBook } from '@/lib/api/api-types';
import { z } from 'zod';

import type { Route, ServerRequest, ServerResponse } from '../routing';
import type { ServerState } from '../server-state';

const DEFAULT_LIMIT = 20;
const MAX_LIMIT = 200;

const textSchema = z.string().trim().max(300).nullish();
const querySchema: z.ZodType<BookSearchQuery> = z
  .strictObject({
    q: textSchema,
    isbn: z.string().transform(parseIsbn).pipe(z.string()).nullish(),
    series: textSchema,
    author: textSchema,
    genre: textSchema,
    limit: z.int().min(1).max(MAX_LIMIT).nullish(),
  })
  .refine(({ q, isbn }) => !(q && isbn), 'q and isbn cannot be combined')
  .refine(
    (query) => Object.values(query).some((value) => typeof value === 'string'),
    'one of q, isbn, series, author or genre is required',
  );

export const CATALOGUE_ROUTES: Route[] = [
  { method: 'GET', path: '/books/search', handler: searchBooks },
];

/** Unlike the real server, this neither corrects spelling nor ranks by relevance. */
function searchBooks(state: ServerState, request: ServerRequest): ServerResponse<CatalogueBook[]> {
  const { q, isbn, series, author, genre, limit } = querySchema.parse(request.query);
  if (![q, isbn, series, author, genre].some(Boolean)) return { status: 200, body: [] };

  const books = state.catalogue
    .filter((book) => !q || matchesText(book, q))
    .filter((book) => !isbn || book.isbn13 === isbn)
    .filter((book) => !series || isSameName(book.seriesName, series))
    .filter((book) => !author || book.authors.some((name) => isSameName(name, author)))
    .filter((book) => !genre || isSameName(book.genre, genre));
  if (series) books.sort((first, second) => (first.seriesNumber ?? 0) - (second.seriesNumber ?? 0));
  return { status: 200, body: books.slice(0, limit ?? (series ? MAX_LIMIT : DEFAULT_LIMIT)) };
}

function matchesText(book: CatalogueBook, text: string): boolean {
  const typedIsbn = parseIsbn(text);
  if (typedIsbn !== null) return book.isbn13 === typedIsbn;
  const bookText = normalizeSearchText([book.title, ...book.authors, book.seriesName].join(' '));
  return parseSearchTerms(text).every((term) => bookText.includes(term));
}

function isSameName(name: string | null, queriedName: string): boolean {
  return name !== null && normalizeSearchText(name) === normalizeSearchText(queriedName);
}
