import type { Book } from '@/domain/books/book';
import { buildSnapshot, type SnapshotBook } from '@/domain/sharing/snapshot';
import { writeCredentials } from '@/store/account-session';
import { seedStorage } from '@dev/sample-library/library-seed';

import { buildShareLink, OWNER_EMAIL } from './builders/sharing';
import { createFakeServices, type FakeServices } from './fakes/create-fake-services';

export async function createSignedInServices() {
  const services = createFakeServices();
  const token = services.server.createSessionToken(OWNER_EMAIL);
  await writeCredentials(services, { email: OWNER_EMAIL, token });
  return services;
}

/** Creates a share on the server as another phone would, and returns that phone's actions. */
export async function createRemoteShare({ api, server }: FakeServices, books: SnapshotBook[]) {
  const token = server.createSessionToken(OWNER_EMAIL);
  const { code, url } = await api.createShare(token, ['all']);
  await api.updateShare(token, code, books);
  return {
    code,
    url,
    updateShare: (nextBooks: SnapshotBook[]) => api.updateShare(token, code, nextBooks),
    revokeShare: () => api.revokeShare(token, code),
  };
}

/** Prepares a signed-in phone that has shared `books`. */
export async function createServicesWithShare(books: Book[], shelfIds = ['all']) {
  const services = await createSignedInServices();
  const share = await createRemoteShare(services, buildSnapshot(books, shelfIds));
  const shareLinks = [buildShareLink({ code: share.code, url: share.url, shelfIds })];
  seedStorage(services.storage, { books, shareLinks });
  return { services, ...share };
}

/** Rejects with `share_not_found` after a revocation. */
export async function fetchSnapshot({ api }: FakeServices, code: string) {
  const result = await api.getSharedSnapshot(code);
  if (!result.isModified) throw new Error('A request without an ETag got status 304');
  return result.snapshot;
}
