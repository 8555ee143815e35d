import { packArchive } from '@/domain/backup/backup-archive';
import { buildArchive } from '@test/builders/backup';
import { buildBook } from '@test/builders/book';

import { captureScreen } from '../support/capture-screen';
import { simulateFullDisk } from '../support/device-conditions';
import { launchApp } from '../support/launch-app';
import { test } from '../support/test';
import { pickFile } from '../support/transfer-journeys';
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
  await simulateFullDisk(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'fault-full-disk');
});

test('a full disk during an import', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Import from another app');
  await pickFile(page, 'Choose a file', 'books.csv', 'Title\nEmma\nKim\nWalden');
  await simulateFullDisk(page);
  await pressButton(page, 'Import 3 rows');
  await page.getByText('Import stopped').waitFor();
  await captureScreen(page, 'fault-full-disk-import');
});

test('a full disk during a restore', async ({ page }) => {
  await launchApp(page);
  await selectTab(page, 'Profile');
  await pressButton(page, 'Export and backup');
  const archive = packArchive(buildArchive({ books: [buildBook()] }));
  await pickFile(page, 'Restore from a file', 'backup.zip', archive);
  await simulateFullDisk(page);
  await pressButton(page, 'Restore library');
  await page.getByText('Nothing was restored').waitFor();
  await captureScreen(page, 'fault-full-disk-restore');
});

test('an unreadable record without a daily copy', async ({ page }) => {
  await launchApp(page, {
    settings: { 'preview.library': JSON.stringify({ goals: 'unreadable' }) },
  });
  await page.getByText("1 record can't be read").waitFor();
  await captureScreen(page, 'fault-unreadable-record');
});
