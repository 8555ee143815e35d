import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChangeContext } from '@/domain/change-context';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

import type { LibraryState } from './library-state';
import { loadLibrary } from './load-library';
import { migrateStorage } from './migrations';

export interface LibraryStore extends StoreApi<LibraryState> {
  storage: KeyValueStorage;
  /** Called before books are removed from storage. State subscribers run only afterwards. */
  beforeRemovalListeners: Set<() => void>;
  createChangeContext(): ChangeContext;
}

export function createLibraryStore(storage: KeyValueStorage, createId: () => string): LibraryStore {
  migrateStorage(storage);
  return {
    ...createStore<LibraryState>(() => loadLibrary(storage)),
    storage,
    beforeRemovalListeners: new Set(),
    createChangeContext: () => ({ now: new Date(), createId }),
  };
}
