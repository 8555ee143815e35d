import { buildBook } from '@test/builders/book';

import { captureScreen } from '../support/capture-screen';
import { launchApp } from '../support/launch-app';
import { test } from '../support/test';
import { fillField, pressButton, selectTab } from '../support/user-actions';

test('a library from a newer version', async ({ page }) => {
  await launchApp(page, { settings: { 'preview.library': JSON.stringify({ schemaVersion: 99 }) } });
  await page.getByText('Update Foxleaf').waitFor();
  await captureScreen(page, 'fault-newer-version');
});

test('a full disk', async ({ page }) => {
  await launchApp(page, { library: { books: [buildBook()] } });
  await selectTab(page, 'Quotes');
  await pressButton(page, 'Add quote');
  await fillField(page, 'Quote', 'The tide keeps its own ledger.');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage quota exceeded', 'QuotaExceededError');
    };
  });
  await pressButton(page, 'Save');
  await captureScreen(page, 'fault-full-disk');
});
