import type { Book } from './book';

/** Returns the file path of a photographed cover, or null for a catalogue URL or no cover. */
export function getCoverPath(coverUri: string | null): string | null {
  return coverUri === null || /^https?:\/\//.test(coverUri) ? null : coverUri;
}

export function listCoverPaths(books: readonly Book[]): string[] {
  return books.flatMap(({ coverUri }) => getCoverPath(coverUri) ?? []);
}
