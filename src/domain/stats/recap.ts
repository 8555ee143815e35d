import { listFinishes } from './finishes';
import { listTopNames, rankAuthors, rankGenres } from './rankings';
import type { Book } from '../books/book';
import { getMonthKey, type LocalDate } from '../local-date';
import { type PeriodKey, shiftPeriod } from '../period';
import {
  type Activity,
  calculatePeriodTotals,
  findLastActiveMonth,
  listDayTotals,
} from '../reading/activity';
import { countTotalPages, type ReadingTotals } from '../reading/reading-totals';
import { compareText } from '../text/compare-text';
import { formatMinutes, formatNumber } from '../text/format-number';

const MAX_FIGURE_COUNT = 4;
const MAX_EXACT_MINUTES = 600;

/** It holds only what the shared image shows: no rating, note or quote. */
export interface Recap {
  periodKey: PeriodKey;
  totals: ReadingTotals;
  /** One for each finished read-through, the latest first. */
  books: Pick<Book, 'title' | 'authors' | 'coverUri'>[];
  readingDayCount: number;
  authorCount: number;
  /** Null when no book has a genre, or when several genres tie. */
  topGenre: string | null;
}

export interface RecapFigure {
  value: string;
  label: string;
}

export function calculateRecap(
  books: readonly Book[],
  activity: Activity,
  periodKey: PeriodKey,
): Recap {
  const finishes = listFinishes(books, periodKey).sort(
    (first, second) =>
      compareText(second.date, first.date) || compareText(first.book.title, second.book.title),
  );
  const [topGenre = null, tiedGenre] = listTopNames(rankGenres(finishes));
  const dayTotals = listDayTotals(activity, periodKey);
  return {
    periodKey,
    totals: calculatePeriodTotals(activity, periodKey),
    books: finishes.map(({ book: { title, authors, coverUri } }) => ({ title, authors, coverUri })),
    readingDayCount: dayTotals.filter((totals) => totals.streakSessionCount > 0).length,
    authorCount: rankAuthors(finishes).entries.length,
    topGenre: tiedGenre === undefined ? topGenre : null,
  };
}

/** Omits zeros, so an imported year without sessions shows authors and genre in their place. */
export function listRecapFigures(recap: Recap): RecapFigure[] {
  const { totals, readingDayCount, authorCount, topGenre } = recap;
  return [
    createCountFigure(totals.finishedCount, 'book finished', 'books finished'),
    createCountFigure(countTotalPages(totals), 'page', 'pages'),
    createTimeFigure(totals.minutes),
    createCountFigure(readingDayCount, 'day read', 'days read'),
    authorCount > 1 ? { value: formatNumber(authorCount), label: 'authors' } : null,
    topGenre === null ? null : { value: topGenre, label: 'top genre' },
  ]
    .filter((figure) => figure !== null)
    .slice(0, MAX_FIGURE_COUNT);
}

/** Prefers this month, then last month, if it has a finished book; else the latest active month. */
export function findDefaultRecapMonth(activity: Activity, today: LocalDate): PeriodKey {
  const currentMonthKey = getMonthKey(today);
  const monthKey = [currentMonthKey, shiftPeriod(currentMonthKey, -1)].find(
    (periodKey) => calculatePeriodTotals(activity, periodKey).finishedCount > 0,
  );
  return monthKey ?? findLastActiveMonth(activity) ?? currentMonthKey;
}

function createCountFigure(count: number, singular: string, plural: string): RecapFigure | null {
  if (count === 0) return null;
  return { value: formatNumber(count), label: count === 1 ? singular : plural };
}

function createTimeFigure(minutes: number): RecapFigure | null {
  if (minutes === 0) return null;
  const roundedMinutes = minutes > MAX_EXACT_MINUTES ? Math.round(minutes / 60) * 60 : minutes;
  return { value: formatMinutes(roundedMinutes), label: 'reading time' };
}
