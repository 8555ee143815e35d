import type { Files } from '@/services/files/files';

function toDirectoryPrefix(path: string): string {
  return path === '' || path.endsWith('/') ? path : `${path}/`;
}

/** The file tree behind the browser stand-in and the test fake. */
export abstract class MemoryFiles implements Files {
  protected readonly contents = new Map<string, Uint8Array>();

  abstract copyFromUri(sourceUri: string, path: string): Promise<void>;

  abstract getUri(path: string): string;

  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(await this.readBytes(path));
  }

  readBytes(path: string): Promise<Uint8Array> {
    const bytes = this.contents.get(path);
    if (!bytes) return Promise.reject(new Error(`File "${path}" does not exist`));
    return Promise.resolve(bytes);
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeBytes(path, new TextEncoder().encode(text));
  }

  writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.contents.set(path, new Uint8Array(bytes));
    return Promise.resolve();
  }

  delete(path: string): void {
    [path, ...this.findDescendantPaths(path)].forEach((filePath) => this.deleteFile(filePath));
  }

  exists(path: string): boolean {
    return this.contents.has(path);
  }

  list(directoryPath: string): string[] {
    return this.findDescendantPaths(directoryPath)
      .map((path) => path.slice(toDirectoryPrefix(directoryPath).length))
      .filter((name) => !name.includes('/'))
      .sort();
  }

  protected deleteFile(path: string): void {
    this.contents.delete(path);
  }

  private findDescendantPaths(directoryPath: string): string[] {
    const prefix = toDirectoryPrefix(directoryPath);
    return Array.from(this.contents.keys()).filter((path) => path.startsWith(prefix));
  }
}
