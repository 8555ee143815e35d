/** Synchronous storage of the library. A write to one key is atomic. */
export interface KeyValueStorage {
  getAllKeys(): string[];
  getString(key: string): string | undefined;
  /** @throws StorageWriteError when the value was not stored. */
  set(key: string, value: string): void;
  /** @throws StorageWriteError when the key exists and was not removed. */
  remove(key: string): void;
}

export class StorageWriteError extends Error {
  constructor(key: string, cause?: unknown) {
    super(`Write of storage key "${key}" failed`, { cause });
    this.name = 'StorageWriteError';
  }
}
