import { MAX_TOTAL_VOLUMES, type Series } from './series';
import type { Book } from '../books/book';
import { getTitleAuthorKey } from '../books/duplicates';
import { hasFinishedReadThrough } from '../reading/read-throughs';

export interface SeriesCompletion {
  /** Distinct volumes, so neither a re-read nor a second copy counts twice. */
  finishedCount: number;
  /** The volumes in the library plus the missing ones. Never less than `finishedCount`. */
  totalCount: number;
}

export function groupBooksBySeriesId(books: readonly Book[]): Map<string, Book[]> {
  const booksBySeriesId = new Map<string, Book[]>();
  for (const book of books) {
    if (book.seriesId === null) continue;
    const seriesBooks = booksBySeriesId.get(book.seriesId);
    if (seriesBooks === undefined) booksBySeriesId.set(book.seriesId, [book]);
    else seriesBooks.push(book);
  }
  return booksBySeriesId;
}

/** Sorts by `seriesNumber`. Unnumbered books come last, by title. */
export function sortVolumes(seriesBooks: readonly Book[]): Book[] {
  const getSortNumber = (book: Book): number => book.seriesNumber ?? Number.MAX_SAFE_INTEGER;
  return [...seriesBooks].sort(
    (first, second) =>
      getSortNumber(first) - getSortNumber(second) || first.title.localeCompare(second.title),
  );
}

export function calculateSeriesCompletion(
  series: Series,
  seriesBooks: readonly Book[],
): SeriesCompletion {
  const unnumberedCount = getVolumeKeys(
    seriesBooks.filter((book) => book.seriesNumber === null),
  ).size;
  // An unnumbered book is assumed to be one of the missing numbers.
  const missingCount = Math.max(
    0,
    findMissingNumbers(series, seriesBooks).length - unnumberedCount,
  );
  return {
    finishedCount: getVolumeKeys(seriesBooks.filter(hasFinishedReadThrough)).size,
    totalCount: getVolumeKeys(seriesBooks).size + missingCount,
  };
}

/** Returns the whole numbers, up to `totalVolumes` or the highest volume, that no book has. */
export function findMissingNumbers(series: Series, seriesBooks: readonly Book[]): number[] {
  // A larger `seriesNumber` is a year or an issue number, and implies no earlier volumes.
  const numbers = new Set(
    seriesBooks
      .map((book) => book.seriesNumber ?? 0)
      .filter((seriesNumber) => seriesNumber <= MAX_TOTAL_VOLUMES),
  );
  const lastNumber = series.totalVolumes ?? Math.floor(Math.max(0, ...numbers));
  return Array.from({ length: lastNumber }, (_, index) => index + 1).filter(
    (seriesNumber) => !numbers.has(seriesNumber),
  );
}

/** Returns one copy of each volume that was neither finished nor abandoned, in volume order. */
export function listUnreadVolumes(seriesBooks: readonly Book[]): Book[] {
  const excludedKeys = getVolumeKeys(seriesBooks.filter(hasFinishedReadThrough));
  const unreadVolumes: Book[] = [];
  for (const book of sortVolumes(seriesBooks)) {
    const volumeKey = getVolumeKey(book);
    if (book.status === 'dnf' || excludedKeys.has(volumeKey)) continue;
    excludedKeys.add(volumeKey);
    unreadVolumes.push(book);
  }
  return unreadVolumes;
}

function getVolumeKeys(books: readonly Book[]): Set<number | string> {
  return new Set(books.map(getVolumeKey));
}

function getVolumeKey(book: Book): number | string {
  return book.seriesNumber ?? getTitleAuthorKey(book);
}
