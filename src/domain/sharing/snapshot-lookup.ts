import type { SnapshotBook } from './snapshot';
import { parseIsbn } from '../books/isbn';
import { normalizeSearchText } from '../text/normalize-search-text';

const PUNCTUATION_PATTERN = /[\s!-/:-@[-`{-~\u2010-\u2027]+/;
const SUBTITLE_PATTERN = /(: |; | \(|, or,? ).*$/i;
const IGNORED_TITLE_WORDS = new Set(['a', 'an', 'and', 'the']);

type Work = Pick<SnapshotBook, 'title' | 'authors'>;

export type ScanResult =
  | { kind: SnapshotBook['status']; book: SnapshotBook }
  | { kind: 'notFound'; isbn13: string }
  | { kind: 'notIsbn' };

export function lookUpBarcode(books: readonly SnapshotBook[], barcode: string): ScanResult {
  const isbn13 = parseIsbn(barcode);
  if (isbn13 === null) return { kind: 'notIsbn' };
  const match = selectBestMatch(books.filter((book) => book.isbn13 === isbn13));
  return match ? { kind: match.status, book: match } : { kind: 'notFound', isbn13 };
}

/** Finds a book with the main title and an author of `work`, whatever its ISBN. */
export function findOtherEdition(
  books: readonly SnapshotBook[],
  work: Work,
): SnapshotBook | undefined {
  const titleKey = getTitleKey(work.title);
  const [firstWord = ''] = titleKey.split(' ');
  // A substring test costs less than splitting every title into words.
  const candidates = books.filter((book) => normalizeWords(book.title).includes(firstWord));
  return selectBestMatch(
    candidates.filter((book) => getTitleKey(book.title) === titleKey && canShareAuthor(book, work)),
  );
}

/** Returns a search by title, author or ISBN that ignores case, accents and punctuation. */
export function createSnapshotSearch(
  books: readonly SnapshotBook[],
): (query: string) => readonly SnapshotBook[] {
  // Built by the first search, so that opening a long list does not pay for it.
  let searchTexts: string[] | undefined;

  return (query) => {
    const isbn13 = parseIsbn(query);
    if (isbn13 !== null) return books.filter((book) => book.isbn13 === isbn13);
    const terms = splitWords(query);
    if (terms.length === 0) return books;
    searchTexts ??= books.map((book) =>
      splitWords([book.title, ...book.authors].join(' ')).join(' '),
    );
    return books.filter((_book, index) =>
      terms.every((term) => searchTexts?.[index]?.includes(term)),
    );
  };
}

/** An owned copy takes precedence over a wishlist entry, so that nobody buys a duplicate. */
function selectBestMatch(matches: readonly SnapshotBook[]): SnapshotBook | undefined {
  return matches.find((book) => book.status === 'owned') ?? matches[0];
}

function getTitleKey(title: string): string {
  const words = splitWords(title.replace(SUBTITLE_PATTERN, ''));
  return words.filter((word) => !IGNORED_TITLE_WORDS.has(word)).join(' ');
}

/** Editions abbreviate and order names differently, so one common name is enough. */
function canShareAuthor(first: Work, second: Work): boolean {
  const firstNames = listAuthorNames(first);
  const secondNames = listAuthorNames(second);
  if (firstNames.length === 0 || secondNames.length === 0) return true;
  return firstNames.some((name) => secondNames.includes(name));
}

/** Omits initials. */
function listAuthorNames({ authors }: Work): string[] {
  return splitWords(authors.join(' ')).filter((word) => word.length > 1);
}

function splitWords(text: string): string[] {
  return normalizeWords(text)
    .split(PUNCTUATION_PATTERN)
    .filter((word) => word !== '');
}

function normalizeWords(text: string): string {
  return normalizeSearchText(text).replace(/'/g, '');
}
