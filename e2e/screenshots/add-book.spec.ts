import type { Page } from '@playwright/test';

import type { PreviewSettings } from '@dev/stand-ins/preview-settings';

import { captureScreen } from '../support/capture-screen';
import { setPreviewSetting } from '../support/device-conditions';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { openJournal, selectShelf } from '../support/shelf-journeys';
import { chooseSpinePhoto, SPINE_LINES } from '../support/spine-photo';
import { expect, test } from '../support/test';
import {
  fillField,
  pressButton,
  pressControl,
  scanBarcode,
  selectTab,
} from '../support/user-actions';

const SEARCH_URL_PATTERN = '**/books/search*';

async function openAddBook(page: Page, settings?: Partial<PreviewSettings>) {
  await launchApp(page, { library: SAMPLE_LIBRARY, settings });
  await selectShelf(page, 'TBR');
  await pressButton(page, 'Add book');
}

async function captureAfterText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('search', async ({ page }) => {
  await openAddBook(page);
  await captureScreen(page, 'add-book-search');
  await fillField(page, 'Search the catalogue', 'zzyzx quux');
  await captureAfterText(page, 'Not in the catalogue', 'add-book-search-no-results');
  await fillField(page, 'Search the catalogue', 'le guin');
  await captureAfterText(page, 'In library', 'add-book-search-results');
  await pressButton(page, /^The Other Wind by/);
  await captureScreen(page, 'add-book-search-prefilled');
});

test('search failures', async ({ page, context }) => {
  await openAddBook(page);
  await context.setOffline(true);
  await fillField(page, 'Search the catalogue', 'earthsea');
  await captureAfterText(page, "You're offline", 'add-book-search-offline');
  await page.route(SEARCH_URL_PATTERN, () => {});
  await context.setOffline(false);
  await captureScreen(page, 'add-book-search-loading');
  await captureAfterText(page, 'That took too long', 'add-book-search-timeout');
});

test('manual entry', async ({ page }) => {
  await openAddBook(page);
  await selectTab(page, 'Manual');
  await captureScreen(page, 'add-book-form');
  await fillField(page, 'Pages', '0');
  await fillField(page, 'ISBN', '12345');
  await pressButton(page, 'Save');
  await captureScreen(page, 'add-book-form-errors');
  await fillField(page, 'Title', 'Мастер и Маргарита: роман в двух частях');
  await fillField(page, 'Authors', 'Михаил Булгаков');
  await fillField(page, 'Pages', '480');
  await fillField(page, 'ISBN', '9780000000017');
  await pressControl(page, 'radio', 'Finished');
  await pressControl(page, 'checkbox', "Don't remember");
  await captureScreen(page, 'add-book-form-finished');
  await pressButton(page, 'Add cover');
  await captureScreen(page, 'add-book-form-cover-sheet');
  await chooseSpinePhoto(page);
  await expect(page.getByRole('button', { name: 'Change cover' })).toBeVisible();
  await pressButton(page, 'Save');
  await captureScreen(page, 'add-book-form-duplicate');
});

test('edit', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await openJournal(page, 'Salt Roads');
  await pressButton(page, 'Edit');
  await fillField(page, 'Pages', '20');
  await pressButton(page, 'Save');
  await captureScreen(page, 'add-book-form-edit');
  await fillField(page, 'Series', 'ti');
  await fillField(page, 'Genre', 'fi');
  await pressControl(page, 'radio', 'Audiobook');
  await fillField(page, 'Audiobook length, hours', '11');
  await captureScreen(page, 'add-book-form-details');
});

test('single scan', async ({ page, context }) => {
  await openAddBook(page, { 'preview.cameraPermission': 'undetermined' });
  await selectTab(page, 'Scan');
  await captureScreen(page, 'add-book-scan-permission');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'add-book-scan');
  await pressButton(page, 'Turn torch on');
  await scanBarcode(page, '0012345678905');
  await captureScreen(page, 'add-book-scan-not-isbn');
  await scanBarcode(page, '9780000000017');
  await captureScreen(page, 'add-book-scan-duplicate');
  await context.setOffline(true);
  await scanBarcode(page, '9780547928227');
  await captureScreen(page, 'add-book-scan-offline');
  await context.setOffline(false);
  await scanBarcode(page, '9791090636071');
  await captureAfterText(page, 'Not in the catalogue', 'add-book-scan-missing');
});

test('scan with an unreachable server', async ({ page }) => {
  await openAddBook(page);
  await selectTab(page, 'Scan');
  await page.route(SEARCH_URL_PATTERN, () => {});
  await scanBarcode(page, '9780441172696');
  await captureScreen(page, 'add-book-scan-loading');
  await captureAfterText(page, 'Add it manually', 'add-book-scan-unreachable');
});

test('unavailable camera', async ({ page }) => {
  await openAddBook(page, { 'preview.camera': 'unavailable' });
  await selectTab(page, 'Scan');
  await captureAfterText(page, 'Try again', 'add-book-scan-camera-failed');
  await pressButton(page, 'Scan several books');
  await captureAfterText(page, 'Ready when you are', 'add-book-batch-camera-failed');
});

test('blocked camera', async ({ page }) => {
  await openAddBook(page, { 'preview.cameraPermission': 'blocked', 'preview.billing': 'owned' });
  await selectTab(page, 'Scan');
  await captureScreen(page, 'add-book-scan-blocked');
  await pressButton(page, 'Photograph a shelf');
  await captureScreen(page, 'add-book-photo');
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'add-book-photo-blocked');
  await pressButton(page, 'Back');
  await pressButton(page, 'Scan several books');
  await captureScreen(page, 'add-book-batch-blocked');
  await pressButton(page, 'Type the ISBN');
  await captureScreen(page, 'add-book-scan-isbn-entry');
});

test('continuous scanning and saved scans', async ({ page, context }) => {
  await openAddBook(page);
  await pressButton(page, 'Scan several books');
  await captureScreen(page, 'add-book-batch');
  await context.setOffline(true);
  await scanBarcode(page, '9780441172696');
  await context.setOffline(false);
  await scanBarcode(page, '9780441569595');
  await scanBarcode(page, '9791090636071');
  await scanBarcode(page, '9780000000017');
  await scanBarcode(page, '9780547928227');
  await captureAfterText(page, '2 books added', 'add-book-batch-entries');
  await context.setOffline(true);
  await pressButton(page, 'Done');
  await captureScreen(page, 'add-book-pending-offline');
  await context.setOffline(false);
  await pressButton(page, 'Look up 9791090636071');
  await captureAfterText(page, 'Not in the catalogue', 'add-book-pending');
  await pressButton(page, 'Add details for 9791090636071');
  await fillField(page, 'Title', 'Harbour Lights');
  await captureScreen(page, 'add-book-pending-details');
  await pressButton(page, 'Save');
  await pressButton(page, 'Look up all');
  await captureAfterText(page, 'All caught up', 'add-book-pending-empty');
});

test('shelf photo', async ({ page, context }) => {
  await openAddBook(page, {
    'preview.billing': 'owned',
    'preview.recognizedText': SPINE_LINES.join('\n'),
  });
  await pressButton(page, 'Photograph a shelf');
  await chooseSpinePhoto(page);
  await captureAfterText(page, '7 titles found', 'add-book-photo-titles');
  await context.setOffline(true);
  await pressButton(page, 'Add 7 titles');
  await captureScreen(page, 'add-book-photo-offline');
  await context.setOffline(false);
  await captureAfterText(page, 'From “The Hobbit”', 'add-book-photo-matches');
  await pressButton(page, 'Change the match for Agatha Christie');
  await captureScreen(page, 'add-book-photo-candidates');
});

test('shelf photo without text', async ({ page }) => {
  await openAddBook(page, { 'preview.billing': 'owned', 'preview.recognizedText': '' });
  await pressButton(page, 'Photograph a shelf');
  await chooseSpinePhoto(page);
  await captureAfterText(page, 'No titles found', 'add-book-photo-no-text');
});

test('shelf photo with failing recognition', async ({ page }) => {
  await openAddBook(page, { 'preview.billing': 'owned', 'preview.textRecognition': 'failure' });
  await pressButton(page, 'Photograph a shelf');
  await chooseSpinePhoto(page);
  await captureAfterText(page, "That photo couldn't be read", 'add-book-photo-failed');
  await setPreviewSetting(page, 'preview.textRecognition', 'noResponse');
  await chooseSpinePhoto(page);
  await captureScreen(page, 'add-book-photo-loading');
});

test('shelf photo with an unreachable server', async ({ page }) => {
  await openAddBook(page, {
    'preview.billing': 'owned',
    'preview.recognizedText': SPINE_LINES.slice(0, 3).join('\n'),
  });
  await pressButton(page, 'Photograph a shelf');
  await chooseSpinePhoto(page);
  await page.route(SEARCH_URL_PATTERN, () => {});
  await pressButton(page, 'Add 3 titles');
  await captureScreen(page, 'add-book-photo-searching');
  await captureAfterText(page, "Some titles couldn't be searched", 'add-book-photo-unreachable');
});
