import { buildBook } from '@test/builders/book';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import {
  openShareShelf,
  sharePreviewedList,
  shareWholeLibrary,
  stopSharing,
} from '../support/sharing-journeys';
import { expect, test } from '../support/test';
import { pressButton, pressControl } from '../support/user-actions';

function buildWishlist(bookCount: number) {
  const sampleBooks = SAMPLE_LIBRARY.books ?? [];
  return Array.from({ length: bookCount }, (_value, index) => {
    const { title, authors } = sampleBooks[index % sampleBooks.length] ?? buildBook();
    return buildBook({ title, authors, status: 'wishlist' });
  });
}

test('sharing a shelf', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await openShareShelf(page);
  await captureScreen(page, 'sharing-introduction');
  await pressButton(page, 'Choose shelves');
  await pressControl(page, 'checkbox', 'Wishlist');
  await pressControl(page, 'checkbox', 'TBR');
  await captureScreen(page, 'sharing-choose-shelves');
  await pressButton(page, 'Preview the list');
  await captureScreen(page, 'sharing-preview');
  await sharePreviewedList(page);
  await captureScreen(page, 'sharing-link');

  await page.route('**/shares/*', (route) => route.abort());
  await pressButton(page, 'New link');
  await pressButton(page, 'Preview the list');
  await pressButton(page, 'Share this list');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'sharing-link-update-pending');
  await page.context().setOffline(true);
  await stopSharing(page);
  await page.getByText(/^Stop pending/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sharing-link-stop-pending');
});

for (const bookCount of [0, 1, 5]) {
  test(`wishlist card of ${bookCount} books`, async ({ page }) => {
    await launchApp(page, { library: { books: buildWishlist(bookCount) } });
    await openShareShelf(page);
    await pressButton(page, 'Make a wishlist card');
    await captureScreen(page, `sharing-wishlist-card-${bookCount}`);
  });
}

test('wishlist card of 200 books, with a QR code', async ({ page }) => {
  await launchApp(page, { library: { books: buildWishlist(200) } });
  await shareWholeLibrary(page);
  await pressButton(page, 'Make a wishlist card');
  await pressControl(page, 'switch', "Add my shelf's QR code");
  await captureScreen(page, 'sharing-wishlist-card-200');
});
