import { getAuthorKey } from './author-match';
import type { Book } from './book';
import { type BookIdentity, isSameBook } from './duplicates';
import { normalizeSearchText } from '../text/normalize-search-text';

/** Applies the duplicate rule without the ISBN, so that editions match. */
export function isSameWork(first: BookIdentity, second: BookIdentity): boolean {
  return isSameBook(toWorkIdentity(first), toWorkIdentity(second));
}

/** Maps each candidate to the book with its ISBN, or else to another edition in `books`. */
export function findLibraryEditions<Candidate extends BookIdentity>(
  books: readonly Book[],
  candidates: readonly Candidate[],
): Map<Candidate, Book> {
  const isbns = new Set(candidates.flatMap((candidate) => candidate.isbn13 ?? []));
  const titleKeys = new Set(candidates.map(getTitleKey));
  const possibleMatches = books.filter(
    (book) => isbns.has(book.isbn13 ?? '') || titleKeys.has(getTitleKey(book)),
  );
  const editionByCandidate = new Map<Candidate, Book>();
  for (const candidate of candidates) {
    const edition =
      possibleMatches.find(({ isbn13 }) => isbn13 !== null && isbn13 === candidate.isbn13) ??
      possibleMatches.find((book) => isSameWork(book, candidate));
    if (edition !== undefined) editionByCandidate.set(candidate, edition);
  }
  return editionByCandidate;
}

function toWorkIdentity(book: BookIdentity): BookIdentity {
  return {
    title: getTitleKey(book),
    authors: book.authors.map(getAuthorKey),
    seriesNumber: book.seriesNumber,
    isbn13: null,
  };
}

function getTitleKey({ title }: BookIdentity): string {
  return normalizeSearchText(title);
}
