import type { AccountSession } from './account-session';
import { countSnapshotBooks, MAX_SNAPSHOT_BOOK_COUNT } from './snapshot';
import type { Book } from '../books/book';
import type { Timestamp } from '../local-date';
import type { Shelf } from '../shelves/shelf';

/** A link that this phone created. Only this phone uploads its snapshot. */
export interface ShareLink {
  id: string;
  code: string;
  url: string;
  ownerEmail: string;
  shelfIds: string[];
  createdAt: Timestamp;
  /** True while the revocation is pending. The record is removed once the server confirms it. */
  revoked: boolean;
  /** Increases with each change to the snapshot's content. */
  revision: number;
  uploadedRevision: number;
  uploadedBookCount: number;
}

interface ShareableLibrary {
  books: readonly Book[];
  shelves: readonly Shelf[];
  /** False when a record is unreadable or a book is missing. */
  isComplete: boolean;
}

export type UploadBlocker = 'incompleteLibrary' | 'missingShelf' | 'tooManyBooks';

/** Returns why a snapshot of `shelfIds` must not be uploaded, or null when it can be. */
export function findUploadBlocker(
  { books, shelves, isComplete }: ShareableLibrary,
  shelfIds: readonly string[],
): UploadBlocker | null {
  if (!isComplete) return 'incompleteLibrary';
  if (!shelfIds.every((id) => shelves.some((shelf) => shelf.id === id))) return 'missingShelf';
  const isTooLarge =
    books.length > MAX_SNAPSHOT_BOOK_COUNT &&
    countSnapshotBooks(books, shelfIds) > MAX_SNAPSHOT_BOOK_COUNT;
  return isTooLarge ? 'tooManyBooks' : null;
}

export function hasPendingUpload(link: ShareLink): boolean {
  return !link.revoked && link.revision > link.uploadedRevision;
}

export function isReadyToUpload(link: ShareLink, library: ShareableLibrary): boolean {
  return hasPendingUpload(link) && findUploadBlocker(library, link.shelfIds) === null;
}

export function isOwnerSignedIn(link: ShareLink, session: AccountSession): boolean {
  return session.status === 'signedIn' && session.email === link.ownerEmail;
}
