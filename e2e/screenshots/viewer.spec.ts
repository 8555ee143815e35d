import type { Page } from '@playwright/test';

import { buildBook } from '@test/builders/book';

import { captureScreen } from '../support/capture-screen';
import { launchApp } from '../support/launch-app';
import {
  enterShareCode,
  openSharedShelves,
  shareWholeLibrary,
  stopSharing,
} from '../support/sharing-journeys';
import { expect, test } from '../support/test';
import { fillField, pressButton, scanBarcode } from '../support/user-actions';

const BARCODES = {
  wishlist: '9780141439686',
  owned: '9780141441146',
  'other-edition': '9780000000017',
  'wishlist-and-owned': '9780000000031',
  'same-author': '9780441172696',
  'not-found': '9781234567897',
  'not-a-book': '0012345678905',
};

const BOOKS = [
  buildBook({
    title: 'Persuasion',
    authors: ['Jane Austen'],
    isbn13: BARCODES.wishlist,
    status: 'wishlist',
  }),
  buildBook({ title: 'Jane Eyre', authors: ['Charlotte Brontë'], isbn13: BARCODES.owned }),
  buildBook({ title: 'Salt Roads', isbn13: '9780000000024' }),
  buildBook({ title: 'Salt Roads', isbn13: BARCODES['wishlist-and-owned'], status: 'wishlist' }),
  buildBook({ title: 'Dune', authors: ['Frank Herbert'] }),
  buildBook({ title: '吾輩は猫である', authors: ['夏目漱石'], status: 'wishlist' }),
  buildBook({
    title: 'Narrative of the Life of Frederick Douglass, an American Slave, Written by Himself',
    authors: ['Frederick Douglass'],
  }),
];

async function captureScan(page: Page, name: keyof typeof BARCODES) {
  await scanBarcode(page, BARCODES[name]);
  await expect(page.getByText('Checking other editions…')).toBeHidden();
  await captureScreen(page, `viewer-scan-${name}`);
}

test('opening a shelf', async ({ page }) => {
  await launchApp(page);
  await openSharedShelves(page);
  await captureScreen(page, 'viewer-entry');
  await pressButton(page, 'Scan QR');
  await captureScreen(page, 'viewer-entry-qr');
  await page.route('**/shares/*', () => {});
  await scanBarcode(page, 'foxleaf://s/K7QM4XRD');
  await captureScreen(page, 'viewer-loading');
  await expect(page.getByText('That took too long')).toBeVisible();
  await captureScreen(page, 'viewer-timeout');
});

test('using a shelf', async ({ page, secondDevicePage: ownerPage }) => {
  await launchApp(ownerPage, { library: { books: BOOKS } });
  const code = await shareWholeLibrary(ownerPage);
  // The list's age is relative to the server's clock.
  await launchApp(page, { now: new Date() });
  await openSharedShelves(page);
  await enterShareCode(page, code);
  await pressButton(page, 'Shelf options');
  await pressButton(page, 'Name this shelf');
  await fillField(page, 'Name', "Mum's books");
  await captureScreen(page, 'viewer-name');
  await pressButton(page, 'Save');
  await captureScreen(page, 'viewer-list');

  await pressButton(page, 'Scan');
  await captureScreen(page, 'viewer-scan');
  await captureScan(page, 'wishlist');
  await captureScan(page, 'owned');
  await captureScan(page, 'other-edition');
  await captureScan(page, 'wishlist-and-owned');
  await captureScan(page, 'same-author');
  await captureScan(page, 'not-found');
  await captureScan(page, 'not-a-book');
  await page.context().setOffline(true);
  await page.clock.fastForward('02:00:00');
  await scanBarcode(page, '9780306406157');
  await captureScreen(page, 'viewer-scan-offline');
  await pressButton(page, 'Search by title');
  await fillField(page, 'Search this shelf', 'Middlemarch');
  await captureScreen(page, 'viewer-search-no-match');

  await stopSharing(ownerPage);
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'This shelf is no longer shared' })).toBeVisible();
  await captureScreen(page, 'viewer-revoked');
  await pressButton(page, 'Enter another code');
  await captureScreen(page, 'viewer-saved-shelves');
});
