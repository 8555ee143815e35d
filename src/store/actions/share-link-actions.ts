import type { ShareLink } from '@/domain/sharing/share-link';

import type { LibraryState } from '../library-state';
import type { LibraryStore } from '../library-store';
import { writeRecordBestEffort, writeRecord } from '../library-writes';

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
  writeRecordBestEffort(store, 'shareLinks', applyChanges(store.getState(), code, upload));
}

/** For links that no longer exist on the server. */
export function removeShareLinks(
  store: LibraryStore,
  shouldRemove: (link: ShareLink) => boolean,
): void {
  const { shareLinks } = store.getState();
  if (!shareLinks.some(shouldRemove)) return;
  writeRecordBestEffort(
    store,
    'shareLinks',
    shareLinks.filter((link) => !shouldRemove(link)),
  );
}

function applyChanges(
  { shareLinks }: LibraryState,
  code: string,
  changes: Partial<ShareLink>,
): ShareLink[] {
  return shareLinks.map((link) => (link.code === code ? { ...link, ...changes } : link));
}
