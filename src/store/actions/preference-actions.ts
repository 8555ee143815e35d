import type { Preferences } from '@/domain/preferences';

import type { LibraryStore } from '../library-store';
import { writeRecordBestEffort, writeRecord } from '../library-writes';

export function updatePreferences(store: LibraryStore, changes: Partial<Preferences>): void {
  writeRecord(store, 'preferences', { ...store.getState().preferences, ...changes });
}

/** Never throws, so the reader can still browse on a full disk. */
export function saveNavigationState(
  store: LibraryStore,
  changes: Partial<Pick<Preferences, 'lastTab' | 'selectedShelfId'>>,
): void {
  writeRecordBestEffort(store, 'preferences', { ...store.getState().preferences, ...changes });
}
