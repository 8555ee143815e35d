import { hasPendingUpload } from '@/domain/sharing/share-link';
import { StorageWriteError } from '@/services/storage/key-value-storage';
import { buildBook, buildSession } from '@test/builders/book';
import { createTestId } from '@test/builders/change-context';
import { OWNER_EMAIL } from '@test/builders/sharing';
import { createServicesWithShare, fetchSnapshot } from '@test/sharing-fixtures';

import { addBook, deleteBooks, updateBook } from '../actions/book-actions';
import { markShareLinkRevoked } from '../actions/share-link-actions';
import { fetchAccountShares, syncShareLinks } from '../actions/share-sync-actions';
import { createLibraryStore, type LibraryStore } from '../library-store';

const BOOK = buildBook({ status: 'reading' });
const SYNC_OPTIONS = { isLibraryComplete: true };

async function createSharingStore(books = [BOOK], shelfIds = ['all']) {
  const share = await createServicesWithShare(books, shelfIds);
  const { api, server, storage } = share.services;
  const store = createLibraryStore(storage, createTestId);
  return {
    ...share,
    server,
    store,
    client: { api, email: OWNER_EMAIL, token: server.createSessionToken(OWNER_EMAIL) },
    fetchTitles: async () =>
      (await fetchSnapshot(share.services, share.code)).books.map((book) => book.title),
  };
}

function renameBook(store: LibraryStore, title: string) {
  updateBook(store, BOOK.id, (book) => ({ ...book, title }));
}

it('sends no request after progress is logged in a library of 10,000 books', async () => {
  const otherBooks = Array.from({ length: 9999 }, () => buildBook());
  const { store, client, server } = await createSharingStore([BOOK, ...otherBooks]);
  const requestCount = server.requests.length;

  updateBook(store, BOOK.id, (book) => ({ ...book, sessions: [buildSession()] }));
  await syncShareLinks(store, client, SYNC_OPTIONS);

  expect(server.requests).toHaveLength(requestCount);
});

it('uploads an added book', async () => {
  const { store, client, fetchTitles } = await createSharingStore();

  addBook(store, { title: 'Emma', authors: [], status: 'wishlist', source: 'manual' });
  await syncShareLinks(store, client, SYNC_OPTIONS);

  expect(await fetchTitles()).toEqual(['Emma', 'Salt Roads']);
});

it('uploads the deletion of a book', async () => {
  const { store, client, fetchTitles } = await createSharingStore([
    BOOK,
    buildBook({ title: 'Emma' }),
  ]);

  deleteBooks(store, [BOOK.id]);
  await syncShareLinks(store, client, SYNC_OPTIONS);

  expect(await fetchTitles()).toEqual(['Emma']);
});

it.each([
  [0, false],
  [1, true],
])(
  'stores no book change before its revision when storage fails after %d writes',
  async (writeCount, expectedPending) => {
    const { store, services } = await createSharingStore();
    services.storage.failAfterWrites(writeCount);

    expect(() => renameBook(store, 'Emma')).toThrow(StorageWriteError);

    const { books, shareLinks } = createLibraryStore(services.storage, createTestId).getState();
    expect(books).toEqual([BOOK]);
    expect(shareLinks.map(hasPendingUpload)).toEqual([expectedPending]);
  },
);

it('keeps a change that is made during an upload pending', async () => {
  const { store, client } = await createSharingStore();
  const { updateShare } = client.api;
  jest.spyOn(client.api, 'updateShare').mockImplementation((...parameters) => {
    renameBook(store, 'Second title');
    return updateShare(...parameters);
  });

  renameBook(store, 'First title');
  await syncShareLinks(store, client, SYNC_OPTIONS);

  expect(store.getState().shareLinks.map(hasPendingUpload)).toEqual([true]);
});

it('does not overwrite a share when one of its shelves is missing', async () => {
  const { store, client, fetchTitles } = await createSharingStore([BOOK], ['reading', 'deleted']);

  renameBook(store, 'Emma');
  await syncShareLinks(store, client, SYNC_OPTIONS);

  expect(await fetchTitles()).toEqual(['Salt Roads']);
});

it('does not overwrite a share from an incomplete library', async () => {
  const { store, client, fetchTitles } = await createSharingStore();

  renameBook(store, 'Emma');
  await syncShareLinks(store, client, { isLibraryComplete: false });

  expect(await fetchTitles()).toEqual(['Salt Roads']);
});

it("keeps another account's revocation pending", async () => {
  const { store, client, server, code } = await createSharingStore();
  const email = 'other@example.com';

  markShareLinkRevoked(store, code);
  await syncShareLinks(
    store,
    { ...client, email, token: server.createSessionToken(email) },
    SYNC_OPTIONS,
  );

  expect(store.getState().shareLinks).toMatchObject([{ code, revoked: true }]);
});

it.each([
  ['unreachable', 'unreachable'],
  ['captivePortal200', 'invalidResponse'],
  ['captivePortal404', 'invalidResponse'],
] as const)(
  'keeps a revocation pending under the network condition %s',
  async (condition, kind) => {
    const { store, client, server, code } = await createSharingStore();
    server.setNetworkCondition(condition);

    markShareLinkRevoked(store, code);
    await expect(syncShareLinks(store, client, SYNC_OPTIONS)).rejects.toMatchObject({ kind });

    expect(store.getState().shareLinks).toMatchObject([{ code, revoked: true }]);
  },
);

it.each([
  ['an upload', syncShareLinks],
  ['the list of shares', fetchAccountShares],
])('removes a link that %s shows to be revoked', async (_name, sendRequest) => {
  const { store, client, revokeShare } = await createSharingStore();
  await revokeShare();

  renameBook(store, 'Emma');
  await sendRequest(store, client, SYNC_OPTIONS);

  expect(store.getState().shareLinks).toEqual([]);
});
