import type { SnapshotBook } from './snapshot';
import { getAuthorKey, haveCompatibleAuthors } from '../books/author-match';
import { parseIsbn } from '../books/isbn';
import { areCompatibleTitles } from '../books/title-match';
import { normalizeWords, splitWords } from '../text/split-words';

const PARENTHESES_PATTERN = / \([^()]*\)/g;
const EDITION_SUBTITLE_PATTERN = /: (a novel|a memoir|[^:]*\b(edition|tie-in))$/i;
const SUBTITLE_SEPARATOR_PATTERN = /[:;,] or,? |[:;] /i;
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

/** Finds a book with the title and an author of `work`, whatever its ISBN. */
export function findOtherEdition(
  books: readonly SnapshotBook[],
  work: Work,
): SnapshotBook | undefined {
  const titleKey = getTitleKey(work.title);
  const [firstWord = ''] = splitWords(titleKey);
  // A substring test costs less than splitting every title into words.
  const candidates = books.filter((book) => normalizeWords(book.title).includes(firstWord));
  return selectBestMatch(
    candidates.filter(
      (book) =>
        areCompatibleTitles(getTitleKey(book.title), titleKey) && haveCompatibleAuthors(book, work),
    ),
  );
}

/** Lists the books by the first author of `work`, those with the most similar title first. */
export function listBooksByAuthor(books: readonly SnapshotBook[], work: Work): SnapshotBook[] {
  const [authorKey] = work.authors.map(getAuthorKey);
  const titleWords = new Set(listTitleWords(work.title));
  const countCommonWords = ({ title }: Work): number =>
    listTitleWords(title).filter((word) => titleWords.has(word)).length;
  return books
    .filter((book) => book.authors.some((author) => getAuthorKey(author) === authorKey))
    .sort((first, second) => countCommonWords(second) - countCommonWords(first));
}

/** An owned copy takes precedence over a wishlist entry, so that nobody buys a duplicate. */
function selectBestMatch(matches: readonly SnapshotBook[]): SnapshotBook | undefined {
  return matches.find((book) => book.status === 'owned') ?? matches[0];
}

/** Gives `main title: subtitle`, without text in parentheses or a subtitle that names an edition. */
function getTitleKey(title: string): string {
  return title
    .replace(PARENTHESES_PATTERN, '')
    .replace(EDITION_SUBTITLE_PATTERN, '')
    .split(SUBTITLE_SEPARATOR_PATTERN)
    .map((part) => listTitleWords(part).join(' '))
    .join(': ');
}

function listTitleWords(title: string): string[] {
  return splitWords(title).filter((word) => !IGNORED_TITLE_WORDS.has(word));
}
