import { createLibraryStore } from '@/store/library-store';
import { type LibrarySeed, seedStorage } from '@dev/sample-library/library-seed';
import { MemoryStorage } from '@dev/stand-ins/memory-storage';

import { createTestId } from './builders/change-context';

export function createTestStore(seed: LibrarySeed = {}, storage = new MemoryStorage()) {
  seedStorage(storage, seed);
  return { store: createLibraryStore(storage, createTestId), storage };
}
