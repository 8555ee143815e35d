import type { Series } from './series';
import {
  compareSeriesNumbers,
  findHighestNumber,
  findMissingNumbers,
  listUnreadVolumes,
} from './series-volumes';
import type { Book } from '../books/book';
import { hasFinishedReadThrough } from '../reading/read-throughs';

export interface NextVolume {
  seriesNumber: number | null;
  /** Null when the library lacks the volume. */
  book: Book | null;
}

/**
 * Returns the volume in progress, or else the first unread one after the highest finished one, or
 * else the first that was skipped. Returns undefined when no volume is left.
 */
export function findNextVolume(
  series: Series,
  seriesBooks: readonly Book[],
): NextVolume | undefined {
  const unreadVolumes: NextVolume[] = [
    ...listUnreadVolumes(seriesBooks).map((book) => ({ seriesNumber: book.seriesNumber, book })),
    ...findMissingNumbers(series, seriesBooks).map((seriesNumber) => ({
      seriesNumber,
      book: null,
    })),
  ].sort(compareSeriesNumbers);
  const highestFinishedNumber = findHighestNumber(seriesBooks.filter(hasFinishedReadThrough));

  return (
    unreadVolumes.find(({ book }) => book?.status === 'reading') ??
    unreadVolumes.find(({ seriesNumber }) => (seriesNumber ?? Infinity) > highestFinishedNumber) ??
    unreadVolumes[0]
  );
}
