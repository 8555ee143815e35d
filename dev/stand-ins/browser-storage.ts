import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { createMmkvStorage } from '@/services/storage/mmkv-storage';

import { MemoryStorage } from './memory-storage';
import { getPreviewSetting } from './preview-settings';
import { generateLibrary } from '../sample-library/generated-library';
import { type LibrarySeed, seedStorage } from '../sample-library/library-seed';

export function createBrowserStorage(): KeyValueStorage {
  const isInMemory = getPreviewSetting('preview.storage') === 'memory';
  const storage = isInMemory ? new MemoryStorage() : createMmkvStorage();
  const librarySetting = getPreviewSetting('preview.library');
  if (librarySetting !== null && storage.getAllKeys().length === 0) {
    const seed = JSON.parse(librarySetting) as LibrarySeed | number;
    seedStorage(storage, typeof seed === 'number' ? generateLibrary(seed, new Date()) : seed);
  }
  return storage;
}
