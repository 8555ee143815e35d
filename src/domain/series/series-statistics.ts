import { listUnreadVolumes } from './series-volumes';
import type { Book } from '../books/book';
import { buildActivity } from '../reading/activity';
import { estimateMinutesLeft } from '../reading/reading-time';
import {
  calculatePagesPerHour,
  countTotalPages,
  type ReadingTotals,
} from '../reading/reading-totals';

export interface SeriesStatistics {
  pagesRead: number;
  minutesRead: number;
  ownedCount: number;
  averageRating: number | null;
  pagesPerHour: number | null;
  /** For the unread volumes in the library whose length is known. */
  minutesLeft: number;
}

/** Without a timed session in the series, `minutesLeft` uses the pace of `libraryTotals`. */
export function calculateSeriesStatistics(
  seriesBooks: readonly Book[],
  libraryTotals: ReadingTotals,
): SeriesStatistics {
  const totals = buildActivity(seriesBooks).allTime;
  const pagesPerHour = calculatePagesPerHour(totals) ?? calculatePagesPerHour(libraryTotals);
  const ratings = seriesBooks.flatMap((book) => book.rating ?? []);
  const ratingSum = ratings.reduce((sum, rating) => sum + rating, 0);
  return {
    pagesRead: countTotalPages(totals),
    minutesRead: totals.minutes,
    ownedCount: seriesBooks.filter((book) => book.owned).length,
    averageRating: ratings.length === 0 ? null : ratingSum / ratings.length,
    pagesPerHour,
    minutesLeft: listUnreadVolumes(seriesBooks).reduce(
      (sum, book) => sum + (estimateMinutesLeft(book, pagesPerHour) ?? 0),
      0,
    ),
  };
}
