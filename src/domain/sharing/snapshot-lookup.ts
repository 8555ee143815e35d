import type { SnapshotBook } from './snapshot';
import { haveCompatibleAuthors } from '../books/author-match';
import { parseIsbn } from '../books/isbn';
import { normalizeWords, splitWords } from '../text/split-words';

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
    candidates.filter(
      (book) => getTitleKey(book.title) === titleKey && haveCompatibleAuthors(book, work),
    ),
  );
}

/** Returns a search by title, author or ISBN that ignores case, accents and punctuation. */
export function createSnapshotSearch(
  books: readonly SnapshotBook[],
): (query: string) => readonly SnapshotBook[] {
  // Built by the first search, so that opening a long list does not wait for it.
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
