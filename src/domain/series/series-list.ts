import type { Series } from './series';
import { groupBooksBySeriesId } from './series-volumes';
import type { Book } from '../books/book';
import { compareText } from '../text/compare-text';
import {
  filterByTerms,
  normalizeSearchText,
  parseSearchTerms,
} from '../text/normalize-search-text';

export interface SeriesListItem {
  series: Series;
  seriesBooks: Book[];
  /** The normalized name. */
  searchText: string;
}

/** Followed series come first, then by name. A series without books is listed only when followed. */
export function buildSeriesList(
  allSeries: readonly Series[],
  books: readonly Book[],
): SeriesListItem[] {
  const booksBySeriesId = groupBooksBySeriesId(books);
  return allSeries
    .filter((series) => series.followed || booksBySeriesId.has(series.id))
    .map((series) => ({
      series,
      seriesBooks: booksBySeriesId.get(series.id) ?? [],
      searchText: normalizeSearchText(series.name),
    }))
    .sort(
      (first, second) =>
        Number(second.series.followed) - Number(first.series.followed) ||
        compareText(first.searchText, second.searchText),
    );
}

export function searchSeriesList(
  items: readonly SeriesListItem[],
  query: string,
): readonly SeriesListItem[] {
  return filterByTerms(items, parseSearchTerms(query));
}
