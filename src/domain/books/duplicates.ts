import type { Book } from './book';

export type BookIdentity = Pick<Book, 'title' | 'authors' | 'isbn13' | 'seriesNumber'>;

/** Two editions, or two volumes that share a title, are different books. */
export function isSameBook(first: BookIdentity, second: BookIdentity): boolean {
  if (first.isbn13 !== null && second.isbn13 !== null) return first.isbn13 === second.isbn13;
  const areDifferentVolumes =
    first.seriesNumber !== null &&
    second.seriesNumber !== null &&
    first.seriesNumber !== second.seriesNumber;
  return !areDifferentVolumes && getTitleAuthorKey(first) === getTitleAuthorKey(second);
}

export function getTitleAuthorKey(book: Pick<Book, 'title' | 'authors'>): string {
  return `${book.title}\n${book.authors[0] ?? ''}`.toLowerCase();
}

export function findDuplicateBook(
  books: readonly Book[],
  candidate: BookIdentity,
): Book | undefined {
  return books.find((book) => isSameBook(book, candidate));
}

export function findBookByIsbn(books: readonly Book[], isbn13: string): Book | undefined {
  return books.find((book) => book.isbn13 === isbn13);
}
