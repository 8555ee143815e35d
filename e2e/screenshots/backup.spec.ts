import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { test } from '../support/test';
import { pickFile } from '../support/transfer-journeys';
import { pressButton, selectTab } from '../support/user-actions';

async function openBackupScreen(page: Page) {
  await selectTab(page, 'Profile');
  await pressButton(page, 'Export and backup');
}

async function damageStoredBooks(page: Page) {
  await page.evaluate(() => {
    const bookKeys = Object.keys(localStorage).filter((key) => key.includes('book:'));
    bookKeys.slice(0, 3).forEach((key) => localStorage.setItem(key, '{'));
  });
}

test('empty library and a refused file', async ({ page }) => {
  await launchApp(page);
  await openBackupScreen(page);
  await captureScreen(page, 'backup-empty');
  await pickFile(page, 'Restore from a file', 'books.csv', 'Title,Author');
  await page.getByText("This isn't a Foxleaf backup").waitFor();
  await captureScreen(page, 'backup-refused');
});

test('backup, restore and recovery', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await openBackupScreen(page);
  await page.getByRole('button', { name: /daily copy$/ }).waitFor();
  await captureScreen(page, 'backup');
  await pressButton(page, 'Save a full backup');
  await page.getByText('Did you save the file?').waitFor();
  await captureScreen(page, 'backup-confirmation');
  await pressButton(page, 'I saved it');
  await page.getByText(/^Last backup:/).waitFor();
  await captureScreen(page, 'backup-saved');
  await pressButton(page, /daily copy$/);
  await page.getByText('Restore this backup?').waitFor();
  await captureScreen(page, 'backup-restore');
  await damageStoredBooks(page);
  await page.reload();
  await page.getByText('3 books are missing').waitFor();
  await captureScreen(page, 'backup-recovery');
});
