import { type Finish, listFinishes } from './finishes';
import { rankAuthors, rankGenres, type Ranking } from './rankings';
import type { Book } from '../books/book';
import { listMonthKeys, type PeriodKey, shiftPeriod } from '../period';
import { type Activity, calculatePeriodTotals } from '../reading/activity';
import { hasPagesAndMinutes } from '../reading/daily-totals';
import type { ReadingTotals } from '../reading/reading-totals';
import type { Session } from '../reading/session';
import type { Series } from '../series/series';
import {
  calculateSeriesCompletion,
  groupBooksBySeriesId,
  type SeriesCompletion,
} from '../series/series-volumes';
import { compareText } from '../text/compare-text';

export interface MonthStatistics {
  monthKey: PeriodKey;
  totals: ReadingTotals;
  previousMonthTotals: ReadingTotals;
  /** The same month a year earlier. */
  previousYearTotals: ReadingTotals;
}

export type SeriesProgress = Pick<Series, 'name'> & SeriesCompletion;

export interface YearStatistics {
  yearKey: PeriodKey;
  totals: ReadingTotals;
  /** January to December. */
  months: MonthStatistics[];
  genres: Ranking;
  authors: Ranking;
  /** The current completion of each series read during the year, the most read first. */
  series: SeriesProgress[];
  /** How many of the year's finished books lack each kind of data. */
  missingCounts: Record<'pageCount' | 'minutes' | 'pace' | 'series', number>;
  /** Finishes without a date, which are in no year. */
  undatedCount: number;
}

interface StatisticsSource {
  books: readonly Book[];
  series: readonly Series[];
  activity: Activity;
}

export function calculateYearStatistics(
  source: StatisticsSource,
  yearKey: PeriodKey,
): YearStatistics {
  const { books, activity } = source;
  const finishes = listFinishes(books, yearKey);
  return {
    yearKey,
    totals: calculatePeriodTotals(activity, yearKey),
    months: listMonthKeys(yearKey).map((monthKey) => calculateMonthStatistics(activity, monthKey)),
    genres: rankGenres(finishes),
    authors: rankAuthors(finishes),
    series: listSeriesProgress(source, finishes),
    missingCounts: {
      pageCount: finishes.filter(lacksPageCount).length,
      minutes: finishes.filter(lacksMinutes).length,
      pace: finishes.filter(lacksPace).length,
      series: finishes.filter(({ book }) => book.seriesId === null).length,
    },
    undatedCount: activity.undatedFinishCount,
  };
}

function calculateMonthStatistics(activity: Activity, monthKey: PeriodKey): MonthStatistics {
  return {
    monthKey,
    totals: calculatePeriodTotals(activity, monthKey),
    previousMonthTotals: calculatePeriodTotals(activity, shiftPeriod(monthKey, -1)),
    previousYearTotals: calculatePeriodTotals(activity, shiftPeriod(monthKey, -1, 'year')),
  };
}

function listSeriesProgress(source: StatisticsSource, finishes: Finish[]): SeriesProgress[] {
  const readSeriesIds = new Set(finishes.map(({ book }) => book.seriesId));
  const booksBySeriesId = groupBooksBySeriesId(source.books);
  return source.series
    .filter(({ id }) => readSeriesIds.has(id))
    .map((series) => ({
      name: series.name,
      ...calculateSeriesCompletion(series, booksBySeriesId.get(series.id) ?? []),
    }))
    .sort(
      (first, second) =>
        second.finishedCount - first.finishedCount || compareText(first.name, second.name),
    );
}

function lacksPageCount({ book }: Finish): boolean {
  return book.format !== 'audio' && book.pageCount === null;
}

function lacksMinutes(finish: Finish): boolean {
  return !listSessions(finish).some(({ minutes }) => (minutes ?? 0) > 0);
}

function lacksPace(finish: Finish): boolean {
  return !listSessions(finish).some(hasPagesAndMinutes);
}

function listSessions({ book, readThroughId }: Finish): Session[] {
  return book.sessions.filter((session) => session.readThroughId === readThroughId);
}
