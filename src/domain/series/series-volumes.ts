import { MAX_TOTAL_VOLUMES, type Series } from './series';
import type { Book } from '../books/book';
import { getTitleAuthorKey } from '../books/duplicates';
import { hasFinishedReadThrough } from '../reading/read-throughs';
import { compareText } from '../text/compare-text';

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

/** Unnumbered volumes come last. */
export function compareSeriesNumbers(
  first: Pick<Book, 'seriesNumber'>,
  second: Pick<Book, 'seriesNumber'>,
): number {
  return (first.seriesNumber ?? Number.MAX_VALUE) - (second.seriesNumber ?? Number.MAX_VALUE);
}

export function sortVolumes(seriesBooks: readonly Book[]): Book[] {
  return [...seriesBooks].sort(
    (first, second) =>
      compareSeriesNumbers(first, second) || compareText(first.title, second.title),
  );
}

/** Returns the books of one series, in volume order. */
export function listVolumes(books: readonly Book[], seriesId: string): Book[] {
  return sortVolumes(books.filter((book) => book.seriesId === seriesId));
}

export function calculateSeriesCompletion(
  series: Series,
  seriesBooks: readonly Book[],
): SeriesCompletion {
  return {
    finishedCount: getVolumeKeys(seriesBooks.filter(hasFinishedReadThrough)).size,
    totalCount: getVolumeKeys(seriesBooks).size + findMissingNumbers(series, seriesBooks).length,
  };
}

/**
 * Returns the whole numbers, up to `totalVolumes` or the highest volume, that no book has.
 * Unnumbered books are assumed to fill the lowest gaps.
 */
export function findMissingNumbers(series: Series, seriesBooks: readonly Book[]): number[] {
  const numbers = new Set(seriesBooks.map((book) => book.seriesNumber));
  const lastNumber = Math.max(series.totalVolumes ?? 0, findHighestNumber(seriesBooks));
  const unnumberedBooks = seriesBooks.filter((book) => book.seriesNumber === null);
  return Array.from({ length: Math.min(lastNumber, MAX_TOTAL_VOLUMES) }, (_, index) => index + 1)
    .filter((seriesNumber) => !numbers.has(seriesNumber))
    .slice(getVolumeKeys(unnumberedBooks).size);
}

/** Returns a whole number, or 0. One above MAX_TOTAL_VOLUMES is a year or an issue, and is ignored. */
export function findHighestNumber(volumes: readonly Pick<Book, 'seriesNumber'>[]): number {
  return volumes
    .map((volume) => Math.floor(volume.seriesNumber ?? 0))
    .filter((seriesNumber) => seriesNumber <= MAX_TOTAL_VOLUMES)
    .reduce((highest, seriesNumber) => Math.max(highest, seriesNumber), 0);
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
