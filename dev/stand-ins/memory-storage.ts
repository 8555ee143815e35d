import { type KeyValueStorage, StorageWriteError } from '@/services/storage/key-value-storage';

/** Storage for tests, benchmarks and libraries that exceed the browser's quota. */
export class MemoryStorage implements KeyValueStorage {
  private readonly values = new Map<string, string>();
  private remainingWriteCount = Infinity;

  /** Simulates a disk that is full after `writeCount` more writes. Infinity frees it. */
  failAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  getAllKeys(): string[] {
    return Array.from(this.values.keys());
  }

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  set(key: string, value: string): void {
    this.consumeWrite(key);
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.consumeWrite(key);
    this.values.delete(key);
  }

  private consumeWrite(key: string): void {
    if (this.remainingWriteCount <= 0) throw new StorageWriteError(key);
    this.remainingWriteCount -= 1;
  }
}
