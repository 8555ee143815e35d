import { readFile } from 'node:fs/promises';

import { readFixtureBytes } from '@test/read-fixture';

import { launchApp } from '../support/launch-app';
import { expect, test } from '../support/test';
import { pickFile } from '../support/transfer-journeys';
import { pressButton, selectTab } from '../support/user-actions';

test('an imported library moves to a new phone in a backup', async ({ page, secondDevicePage }) => {
  await launchApp(page);
  await pressButton(page, 'Import from another app');
  await pickFile(page, 'Choose a file', 'export.csv', readFixtureBytes('import/storygraph.csv'));
  await pressButton(page, 'Import 8 rows');
  await pressButton(page, 'Go to my shelf');
  await selectTab(page, 'Profile');
  await pressButton(page, 'Export and backup');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save a full backup');
  const backupBytes = await readFile(await (await download).path());
  await pressButton(page, 'I saved it');

  await launchApp(secondDevicePage);
  await pressButton(secondDevicePage, 'Import from another app');
  await pressButton(secondDevicePage, 'A Foxleaf backup');
  await pickFile(secondDevicePage, 'Restore from a file', 'backup.zip', backupBytes);
  await pressButton(secondDevicePage, 'Restore library');
  await secondDevicePage.getByText('Library restored').waitFor();
  await secondDevicePage.goto('/');
  await selectTab(secondDevicePage, 'Shelf');

  await expect(secondDevicePage.getByText('8 books', { exact: true })).toBeVisible();
});
