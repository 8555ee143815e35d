import { createSeries, findSeriesByName, type Series } from '@/domain/series/series';

import type { LibraryStore } from '../library-store';
import { writeRecord } from '../library-writes';

/** Call this before writing a book that refers to the series. */
export function findOrAddSeries(store: LibraryStore, name: string): Series {
  const allSeries = store.getState().series;
  const existingSeries = findSeriesByName(allSeries, name);
  if (existingSeries !== undefined) return existingSeries;

  const series = createSeries(name, store.createChangeContext());
  writeRecord(store, 'series', [...allSeries, series]);
  return series;
}
