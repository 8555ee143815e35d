import { createSeries, findSeriesByName, type Series } from '@/domain/series/series';

import type { LibraryStore } from '../library-store';
import { writeBooks, writeRecord } from '../library-writes';

/** Call this before writing a book that refers to the series. */
export function findOrAddSeries(store: LibraryStore, name: string): Series {
  const allSeries = store.getState().series;
  const existingSeries = findSeriesByName(allSeries, name);
  if (existingSeries !== undefined) return existingSeries;

  const series = createSeries(name, store.createChangeContext());
  writeRecord(store, 'series', [...allSeries, series]);
  return series;
}

export function updateSeries(
  store: LibraryStore,
  seriesId: string,
  changes: Partial<Omit<Series, 'id'>>,
): void {
  const allSeries = store
    .getState()
    .series.map((series) => (series.id === seriesId ? { ...series, ...changes } : series));
  writeRecord(store, 'series', allSeries);
}

/** Keeps the books. They are unlinked first, so a failed write leaves no dangling `seriesId`. */
export function deleteSeries(store: LibraryStore, seriesId: string): void {
  const { books, series } = store.getState();
  const updatedAt = store.createChangeContext().now.toISOString();
  const unlinkedBooks = books
    .filter((book) => book.seriesId === seriesId)
    .map((book) => ({ ...book, seriesId: null, seriesNumber: null, updatedAt }));
  const remainingSeries = series.filter(({ id }) => id !== seriesId);
  writeBooks(store, unlinkedBooks);
  writeRecord(store, 'series', remainingSeries);
}
