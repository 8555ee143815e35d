import type { Book } from '@/domain/books/book';
import type { ShareLink } from '@/domain/sharing/share-link';
import { changesSnapshot } from '@/domain/sharing/snapshot';

import { type LibraryState, selectBook } from '../library-state';
import type { LibraryStore } from '../library-store';
import { writeCachedRecord, writeRecord } from '../library-writes';

type NewShareLink = Pick<ShareLink, 'code' | 'url' | 'ownerEmail' | 'shelfIds'>;

/** The link starts with a pending upload, because the server creates a share empty. */
export function addShareLink(store: LibraryStore, fields: NewShareLink): void {
  const { now, createId } = store.createChangeContext();
  const link = {
    ...fields,
    id: createId(),
    createdAt: now.toISOString(),
    revoked: false,
    revision: 1,
    uploadedRevision: 0,
    uploadedBookCount: 0,
  };
  writeRecord(store, 'shareLinks', [link, ...store.getState().shareLinks]);
}

export function markShareLinkRevoked(store: LibraryStore, code: string): void {
  writeRecord(store, 'shareLinks', applyChanges(store.getState(), code, { revoked: true }));
}

export function recordShareUpload(
  store: LibraryStore,
  code: string,
  upload: Pick<ShareLink, 'uploadedRevision' | 'uploadedBookCount'>,
): void {
  writeCachedRecord(store, 'shareLinks', applyChanges(store.getState(), code, upload));
}

/** For links that no longer exist on the server. */
export function removeShareLinks(
  store: LibraryStore,
  shouldRemove: (link: ShareLink) => boolean,
): void {
  const { shareLinks } = store.getState();
  if (!shareLinks.some(shouldRemove)) return;
  writeCachedRecord(
    store,
    'shareLinks',
    shareLinks.filter((link) => !shouldRemove(link)),
  );
}

/**
 * Increments the revision of each link whose snapshot has changed since `previousState`. It compares
 * only the books that were written, and builds no snapshot.
 */
export function markChangedShareLinks(store: LibraryStore, previousState: LibraryState): void {
  const state = store.getState();
  if (state.shareLinks.length === 0 || state.books === previousState.books) return;

  const candidateBooks = listCandidateBooks(previousState, state);
  const changedLinks = state.shareLinks.filter(({ shelfIds }) =>
    candidateBooks.some(({ id }) =>
      changesSnapshot(selectBook(previousState, id), selectBook(state, id), shelfIds),
    ),
  );
  if (changedLinks.length === 0) return;

  const nextLinks = state.shareLinks.map((link) =>
    changedLinks.includes(link) ? { ...link, revision: link.revision + 1 } : link,
  );
  writeCachedRecord(store, 'shareLinks', nextLinks);
}

/** Lists every added, edited and deleted book, plus those whose index a deletion has shifted. */
function listCandidateBooks(previousState: LibraryState, state: LibraryState): Book[] {
  const writtenBooks = state.books.filter((book, index) => book !== previousState.books[index]);
  if (state.bookIndexById === previousState.bookIndexById) return writtenBooks;
  const deletedBooks = previousState.books.filter(({ id }) => !state.bookIndexById.has(id));
  return [...deletedBooks, ...writtenBooks];
}

function applyChanges(
  { shareLinks }: LibraryState,
  code: string,
  changes: Partial<ShareLink>,
): ShareLink[] {
  return shareLinks.map((link) => (link.code === code ? { ...link, ...changes } : link));
}
