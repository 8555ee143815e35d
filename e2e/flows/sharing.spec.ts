import { buildBook, buildQuote } from '@test/builders/book';

import { launchApp } from '../support/launch-app';
import { backend } from '../support/servers';
import {
  enterShareCode,
  openSharedShelves,
  openShareShelf,
  shareWholeLibrary,
  signInByMail,
  stopSharing,
} from '../support/sharing-journeys';
import { openJournal } from '../support/shelf-journeys';
import { expect, test } from '../support/test';
import { pressButton, scanBarcode } from '../support/user-actions';

const ISBN = '9780000000017';
const LIBRARY = {
  books: [buildBook({ status: 'wishlist', isbn13: ISBN, quotes: [buildQuote()] })],
};

test('a viewer follows a shelf from the mailed code to its revocation', async ({
  page: ownerPage,
  secondDevicePage: viewerPage,
  request,
}) => {
  const code = await test.step('the owner signs in and shares', async () => {
    await launchApp(ownerPage, { library: LIBRARY, now: null });
    return shareWholeLibrary(ownerPage);
  });

  await test.step('the server holds only the allowed fields', async () => {
    const snapshot = await (await request.get(`${backend.baseUrl}/shares/${code}`)).json();
    expect(snapshot.books).toEqual([
      { title: 'Salt Roads', authors: ['N. Okoye'], isbn13: ISBN, status: 'wishlist' },
    ]);
  });

  await test.step('the viewer scans the book', async () => {
    await launchApp(viewerPage, { now: null });
    await openSharedShelves(viewerPage);
    await enterShareCode(viewerPage, code.toLowerCase());
    await pressButton(viewerPage, 'Scan');
    await scanBarcode(viewerPage, ISBN);
    await expect(viewerPage.getByRole('heading', { name: 'On wishlist' })).toBeVisible();
  });

  await test.step("the owner's change reaches the open scanner", async () => {
    await pressButton(ownerPage, 'Back');
    await openJournal(ownerPage, 'Salt Roads');
    await pressButton(ownerPage, /^Status/);
    await pressButton(ownerPage, /TBR/);
    await expect(viewerPage.getByRole('heading', { name: 'Already owned' })).toBeVisible();
  });

  await test.step('the revocation reaches the open scanner', async () => {
    await pressButton(ownerPage, 'Back');
    await openShareShelf(ownerPage);
    await stopSharing(ownerPage);
    await expect(
      viewerPage.getByRole('heading', { name: 'This shelf is no longer shared' }),
    ).toBeVisible();
  });
});

test('a link opens its shelf at cold start and then scans offline', async ({
  page: ownerPage,
  secondDevicePage: viewerPage,
}) => {
  await launchApp(ownerPage, { library: LIBRARY, now: null });
  const code = await shareWholeLibrary(ownerPage);

  await launchApp(viewerPage, { now: null, path: `/s/${code}` });
  await pressButton(viewerPage, 'Scan');
  await viewerPage.context().setOffline(true);
  await scanBarcode(viewerPage, ISBN);

  await expect(viewerPage.getByRole('heading', { name: 'On wishlist' })).toBeVisible();
});

test('an image link serves the card until the owner deletes it', async ({ page, request }) => {
  await launchApp(page, { library: LIBRARY, now: null });
  await openShareShelf(page);
  await pressButton(page, 'Make a wishlist card');
  await pressButton(page, 'Create link');
  await signInByMail(page);

  await pressButton(page, 'Create link');
  const imageUrl = await page.getByText(/^http/).innerText();
  expect((await request.get(imageUrl)).headers()['content-type']).toBe('image/png');

  await pressButton(page, 'Delete link');
  await expect.poll(async () => (await request.get(imageUrl)).status()).toBe(404);
});
