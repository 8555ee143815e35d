import type { Files } from '@/services/files/files';

import { MemoryFiles } from './memory-files';

function toCacheKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

/** Writes through to the browser's Cache Storage, so that files survive a reload. */
class BrowserFiles extends MemoryFiles {
  private readonly objectUrls = new WeakMap<Uint8Array, string>();

  constructor(private readonly cache: Cache) {
    super();
  }

  async loadFromCache(): Promise<void> {
    for (const request of await this.cache.keys()) {
      const response = await this.cache.match(request);
      const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
      if (response) this.contents.set(path, new Uint8Array(await response.arrayBuffer()));
    }
  }

  async copyFromUri(sourceUri: string, path: string): Promise<void> {
    const response = await fetch(sourceUri);
    await this.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
  }

  getUri(path: string): string {
    const bytes = this.contents.get(path);
    if (!bytes) return 'data:,';
    const url = this.objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.objectUrls.set(bytes, url);
    return url;
  }

  override async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.cache.put(toCacheKey(path), new Response(bytes.slice()));
    await super.writeBytes(path, bytes);
  }

  protected override deleteFile(path: string): void {
    super.deleteFile(path);
    void this.cache.delete(toCacheKey(path));
  }
}

export async function loadBrowserFiles(): Promise<Files> {
  const files = new BrowserFiles(await caches.open('foxleaf-files'));
  await files.loadFromCache();
  return files;
}
