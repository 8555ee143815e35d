import type { Book } from './book';

/** Keeps a removed quote or note out of later imports. A typed one has no `sourceHash`. */
export function recordRemovedClipping(book: Book, sourceHash: number | undefined): Book {
  const hashes = book.removedClippingHashes ?? [];
  if (sourceHash === undefined || hashes.includes(sourceHash)) return book;
  return { ...book, removedClippingHashes: [...hashes, sourceHash] };
}
