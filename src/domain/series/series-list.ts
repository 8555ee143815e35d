import type { Series } from './series';
import { groupBooksBySeriesId } from './series-volumes';
import type { Book } from '../books/book';
import { compareText } from '../text/compare-text';
import { normalizeSearchText, parseSearchTerms } from '../text/normalize-search-text';

export interface SeriesListItem {
  series: Series;
  seriesBooks: Book[];
  normalizedName: string;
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
      normalizedName: normalizeSearchText(series.name),
    }))
    .sort(
      (first, second) =>
        Number(second.series.followed) - Number(first.series.followed) ||
        compareText(first.normalizedName, second.normalizedName),
    );
}

export function searchSeriesList(
  items: readonly SeriesListItem[],
  query: string,
): SeriesListItem[] {
  const terms = parseSearchTerms(query);
  return items.filter(({ normalizedName }) => terms.every((term) => normalizedName.includes(term)));
}
