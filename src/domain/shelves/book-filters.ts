import type { Book, BookFormat } from '../books/book';
import { FORMAT_LABELS } from '../books/book-labels';
import { findOpenLoan } from '../books/loans';
import type { Series } from '../series/series';
import { compareText } from '../text/compare-text';
import { countNames } from '../text/count-names';

/** A book must meet every filter that is set. */
export interface BookFilters {
  seriesId?: string;
  genre?: string;
  format?: BookFormat;
  minRating?: number;
  isLentOut?: true;
}

export interface FilterOption {
  value: string;
  label: string;
  bookCount: number;
}

export function hasFilters(filters: BookFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function filterBooks(books: readonly Book[], filters: BookFilters): readonly Book[] {
  if (!hasFilters(filters)) return books;
  const { seriesId, format, minRating, isLentOut } = filters;
  const genre = filters.genre?.toLowerCase();
  return books.filter(
    (book) =>
      (seriesId === undefined || book.seriesId === seriesId) &&
      (genre === undefined || book.genre?.toLowerCase() === genre) &&
      (format === undefined || book.format === format) &&
      (minRating === undefined || (book.rating ?? 0) >= minRating) &&
      (isLentOut === undefined || findOpenLoan(book) !== undefined),
  );
}

/** Returns the `shelfBooks` that are among `matches`, in the shelf's order. */
export function intersectBooks(shelfBooks: readonly Book[], matches: readonly Book[]): Book[] {
  const matchSet = new Set(matches);
  return shelfBooks.filter((book) => matchSet.has(book));
}

export function formatMinRating(minRating: number): string {
  return minRating === 5 ? '5 stars' : `${minRating}+ stars`;
}

/** Returns a label for each filter that is set. */
export function describeFilters(
  { seriesId, genre, format, minRating, isLentOut }: BookFilters,
  allSeries: readonly Series[],
): { name: keyof BookFilters; label: string }[] {
  const seriesName = allSeries.find(({ id }) => id === seriesId)?.name ?? 'Deleted series';
  const labels = [
    ['seriesId', seriesId && seriesName],
    ['genre', genre],
    ['format', format && FORMAT_LABELS[format]],
    ['minRating', minRating && formatMinRating(minRating)],
    ['isLentOut', isLentOut && 'Lent out'],
  ] as const;
  return labels.flatMap(([name, label]) => (label ? { name, label } : []));
}

/** Genres that differ only in case are one option. */
export function listGenreOptions(books: readonly Book[]): FilterOption[] {
  const genreCounts = countNames(books.flatMap(({ genre }) => genre ?? []));
  return sortOptions(
    genreCounts.map(({ name, count }) => ({ value: name, label: name, bookCount: count })),
  );
}

export function listSeriesOptions(
  books: readonly Book[],
  allSeries: readonly Series[],
): FilterOption[] {
  const optionById = new Map<string | null, FilterOption>(
    allSeries.map(({ id, name }) => [id, { value: id, label: name, bookCount: 0 }]),
  );
  for (const { seriesId } of books) {
    const option = optionById.get(seriesId);
    if (option !== undefined) option.bookCount += 1;
  }
  return sortOptions([...optionById.values()].filter((option) => option.bookCount > 0));
}

function sortOptions(options: FilterOption[]): FilterOption[] {
  return options.sort(
    (first, second) => second.bookCount - first.bookCount || compareText(first.label, second.label),
  );
}
