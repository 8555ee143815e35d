import { formatPeriod, type PeriodKey } from '@/domain/period';
import { countTotalPages, type ReadingTotals } from '@/domain/reading/reading-totals';
import { listTopNames, type Ranking } from '@/domain/stats/rankings';
import type { SeriesProgress } from '@/domain/stats/year-statistics';
import { formatCount, formatNumber } from '@/domain/text/format-number';

export function formatYearTotals(totals: ReadingTotals): string {
  const booksText = formatCount(totals.finishedCount, 'book');
  return `${booksText} · ${formatCount(countTotalPages(totals), 'page')}`;
}

/** Gives `3 finished books have no genre.`, or null when `bookCount` is 0. */
export function describeMissingData(bookCount: number, dataName: string): string | null {
  if (bookCount === 0) return null;
  return `${formatCount(bookCount, 'finished book has', 'finished books have')} no ${dataName}.`;
}

export function describeEmptyYear(undatedCount: number): string {
  const undatedText = describeMissingData(undatedCount, 'date');
  return undatedText === null
    ? 'Pick another year, or log some reading.'
    : `${undatedText} Undated books count in your all-time totals only.`;
}

export function describeBestMonth(months: { monthKey: PeriodKey; value: number }[]): string {
  const maxValue = Math.max(0, ...months.map(({ value }) => value));
  if (maxValue === 0) return 'None recorded in this year.';
  const names = months
    .filter(({ value }) => value === maxValue)
    .map(({ monthKey }) => formatPeriod(monthKey, 'MMMM'));
  return describeTopNames(names, 'best', 'month');
}

export function describeRanking(ranking: Ranking, noun: string): string {
  if (ranking.entries.length === 0) return `The ${noun}s of books you finish appear here.`;
  return describeTopNames(listTopNames(ranking), 'most-read', noun);
}

export function describePace(pagesPerHour: number | null): string {
  if (pagesPerHour === null) return 'Use the timer, or add minutes when you log, to see your pace.';
  return `You read ${formatCount(Math.round(pagesPerHour), 'page')} an hour on average.`;
}

export function describeSeriesProgress(series: readonly SeriesProgress[]): string {
  if (series.length === 0) return 'Finish a book in a series to see how far along you are.';
  const completeCount = series.filter((entry) => entry.finishedCount === entry.totalCount).length;
  const readText = `You read from ${formatNumber(series.length)} series`;
  if (completeCount === 0) return `${readText}.`;
  return `${readText} and have completed ${formatNumber(completeCount)}.`;
}

/** Gives `+120`, `−40` or `Same`. */
export function formatDifference(difference: number): string {
  if (difference === 0) return 'Same';
  return `${difference > 0 ? '+' : '−'}${formatNumber(Math.abs(difference))}`;
}

function describeTopNames(names: string[], adjective: string, noun: string): string {
  if (names.length > 2) return `${formatNumber(names.length)} ${noun}s share first place.`;
  return names.length === 1
    ? `${names[0]} was your ${adjective} ${noun}.`
    : `${names.join(' and ')} were your ${adjective} ${noun}s.`;
}
