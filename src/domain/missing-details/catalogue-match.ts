import { haveCompatibleAuthors } from '../books/author-match';
import type { Book } from '../books/book';
import type { BookIdentity } from '../books/duplicates';
import { isSameWork } from '../books/editions';
import { isCreatedByKindleImport } from '../kindle/match-books';

/** The server rejects a longer `q` or `author`. */
const MAX_QUERY_LENGTH = 300;
const TITLE_RESULT_LIMIT = 5;

export type LookupQuery = { isbn: string } | { q: string; author: string; limit: number };

/** Returns the searches for `book`, most exact first. A book that may be private has none. */
export function listLookupQueries(book: Book): LookupQuery[] {
  const { title, isbn13 } = book;
  const author = book.authors[0];
  if (author === undefined) return [];

  const queries: LookupQuery[] = isbn13 === null ? [] : [{ isbn: isbn13 }];
  // A personal document on a Kindle can have its sender's name or email address as its author.
  const isFromKindle = isCreatedByKindleImport(book);
  if (!isFromKindle && title.length <= MAX_QUERY_LENGTH && author.length <= MAX_QUERY_LENGTH) {
    queries.push({ q: title, author, limit: TITLE_RESULT_LIMIT });
  }
  return queries;
}

/** Returns the edition of `book` among `candidates`, or else its work when that is unambiguous. */
export function findCatalogueMatch<Candidate extends BookIdentity>(
  book: BookIdentity,
  candidates: readonly Candidate[],
): Candidate | undefined {
  // A mistyped or reused ISBN belongs to another author's book.
  const edition = candidates.find(({ isbn13 }) => isbn13 !== null && isbn13 === book.isbn13);
  if (edition !== undefined && haveCompatibleAuthors(book, edition)) return edition;

  const works = candidates.filter((candidate) => isSameWork(book, candidate));
  const volumes = works.filter(({ seriesNumber }) => seriesNumber !== null);
  if (book.seriesNumber !== null) return volumes[0] ?? works[0];
  const volumeCount = new Set(volumes.map(({ seriesNumber }) => seriesNumber)).size;
  return volumeCount > 1 ? undefined : works[0];
}
