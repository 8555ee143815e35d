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
    seedStorage(storage, addGeneratedBooks(JSON.parse(librarySetting) as LibrarySeed));
    // The screen benchmark times the launch from this mark.
    console.timeStamp('storageSeeded');
  }
  return storage;
}

function addGeneratedBooks({ books = [], series = [], ...records }: LibrarySeed): LibrarySeed {
  const bookCount = Number(getPreviewSetting('preview.generatedBookCount') ?? 0);
  const generatedLibrary = generateLibrary(bookCount, new Date());
  return {
    ...records,
    books: [...books, ...generatedLibrary.books],
    series: [...series, ...generatedLibrary.series],
  };
}
