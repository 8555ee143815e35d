import type { Preferences } from '@/domain/preferences';

import type { LibraryStore } from '../library-store';
import { writeRecord } from '../library-writes';

export function updatePreferences(store: LibraryStore, changes: Partial<Preferences>): void {
  writeRecord(store, 'preferences', { ...store.getState().preferences, ...changes });
}
