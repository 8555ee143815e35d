import { MemoryFiles } from '@dev/stand-ins/memory-files';

export class FakeFiles extends MemoryFiles {
  private remainingWriteCount = Infinity;

  /** Simulates a disk that is full after `writeCount` more writes or copies. */
  failAfterWrites(writeCount: number) {
    this.remainingWriteCount = writeCount;
  }

  override async writeBytes(path: string, bytes: Uint8Array) {
    if (this.remainingWriteCount <= 0) throw new Error(`No space left to write "${path}"`);
    this.remainingWriteCount -= 1;
    await super.writeBytes(path, bytes);
  }

  /** Stores `sourceUri` itself as the file's content. */
  copyFromUri(sourceUri: string, path: string) {
    return this.writeText(path, sourceUri);
  }

  getUri(path: string) {
    return `file:///documents/${path}`;
  }
}
