import { createMMKV } from 'react-native-mmkv';

import { type KeyValueStorage, StorageWriteError } from './key-value-storage';

export function createMmkvStorage(): KeyValueStorage {
  // With the default recoveryStrategy, one corrupt byte discards every key.
  const mmkv = createMMKV({ id: 'foxleaf', recoveryStrategy: 'recover-on-error' });
  return {
    getAllKeys: () => mmkv.getAllKeys(),
    getString: (key) => mmkv.getString(key),
    set(key, value) {
      try {
        mmkv.set(key, value);
      } catch (error) {
        throw new StorageWriteError(key, error);
      }
    },
    remove(key) {
      // On a full disk, remove returns false instead of throwing.
      if (mmkv.contains(key) && !mmkv.remove(key)) throw new StorageWriteError(key);
    },
  };
}
