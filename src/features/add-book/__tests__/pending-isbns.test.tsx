import { screen } from '@testing-library/react-native';

import type { PendingIsbn } from '@/domain/books/pending-isbn';
import { buildBook } from '@test/builders/book';
import { NOW } from '@test/builders/change-context';
import { setOnline } from '@test/device-events';
import { openAddBook } from '@test/journeys/add-book';
import { SALT_ROADS_ISBN, TEHANU_ISBN, UNKNOWN_ISBN } from '@test/sample-isbns';
import { fillField, pressAsyncButton, pressButton } from '@test/user-actions';

function buildPendingIsbn(isbn13: string): PendingIsbn {
  return { isbn13, status: 'wishlist', scannedAt: NOW.toISOString() };
}

async function openSavedScans(...isbns: string[]) {
  const app = await openAddBook('Search', { pendingIsbns: isbns.map(buildPendingIsbn) });
  await pressButton('Saved scans');
  return app;
}

it('adds a looked-up book with the status of its scan', async () => {
  const { readLibrary } = await openSavedScans(SALT_ROADS_ISBN);

  await pressAsyncButton(`Look up ${SALT_ROADS_ISBN}`);

  expect(readLibrary().books).toMatchObject([{ title: 'Salt Roads', status: 'wishlist' }]);
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

it.each([
  ['tbr', 'You already have “Salt Roads”'],
  ['wishlist', 'Still on your wishlist: “Salt Roads”'],
] as const)('describes a duplicate whose status is %s', async (status, expectedText) => {
  const pendingIsbns = [buildPendingIsbn(SALT_ROADS_ISBN)];
  await openAddBook('Search', { books: [buildBook({ status })], pendingIsbns });
  await pressButton('Saved scans');

  await pressAsyncButton('Look up all');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('omits a shelf that was deleted after the scan', async () => {
  const pendingIsbns = [{ ...buildPendingIsbn(SALT_ROADS_ISBN), shelfIds: ['deleted-shelf'] }];
  const { readLibrary } = await openAddBook('Search', { pendingIsbns });
  await pressButton('Saved scans');

  await pressAsyncButton('Look up all');

  expect(readLibrary().books).toMatchObject([{ shelfIds: [] }]);
});

it('keeps only the missing ISBN after looking up all', async () => {
  const { readLibrary } = await openSavedScans(SALT_ROADS_ISBN, UNKNOWN_ISBN, TEHANU_ISBN);

  await pressAsyncButton('Look up all');

  expect(readLibrary().pendingIsbns).toEqual([buildPendingIsbn(UNKNOWN_ISBN)]);
  expect(screen.getByText('Not in the catalogue')).toBeOnTheScreen();
});

it('stops at the first request that fails', async () => {
  const { services } = await openSavedScans(SALT_ROADS_ISBN, TEHANU_ISBN);
  services.server.setNetworkCondition('unreachable');

  await pressAsyncButton('Look up all');

  expect(services.server.requests).toHaveLength(1);
});

it('offers Retry after a failed request', async () => {
  const { services } = await openSavedScans(SALT_ROADS_ISBN);
  services.server.setNetworkCondition('unreachable');

  await pressAsyncButton('Look up all');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('completes a scan manually while offline', async () => {
  const { services, readLibrary } = await openSavedScans(UNKNOWN_ISBN);
  await setOnline(services, false);
  await pressButton(`Add details for ${UNKNOWN_ISBN}`);
  await fillField('Title', 'Harbour Lights');

  await pressAsyncButton('Save');

  expect(readLibrary()).toMatchObject({
    books: [{ title: 'Harbour Lights', isbn13: UNKNOWN_ISBN, status: 'wishlist', source: 'scan' }],
    pendingIsbns: [],
  });
});

it('removes a scan', async () => {
  const { readLibrary } = await openSavedScans(SALT_ROADS_ISBN, UNKNOWN_ISBN);

  await pressButton(`Remove ${UNKNOWN_ISBN}`);

  expect(readLibrary().pendingIsbns).toEqual([buildPendingIsbn(SALT_ROADS_ISBN)]);
});

it('restores a removed scan with Undo', async () => {
  const { readLibrary } = await openSavedScans(UNKNOWN_ISBN);
  await pressButton(`Remove ${UNKNOWN_ISBN}`);

  await pressButton('Undo');

  expect(readLibrary().pendingIsbns).toEqual([buildPendingIsbn(UNKNOWN_ISBN)]);
});
