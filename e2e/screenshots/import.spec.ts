import type { Page } from '@playwright/test';

import { readFixtureBytes, readFixtureText } from '@test/read-fixture';

import { captureScreen } from '../support/capture-screen';
import { launchApp } from '../support/launch-app';
import { test } from '../support/test';
import { pickFile } from '../support/transfer-journeys';
import { pressButton, pressControl } from '../support/user-actions';

async function openImport(page: Page) {
  await launchApp(page, { settings: { 'preview.storage': 'memory' } });
  await pressButton(page, 'Import from another app');
}

async function runImport(page: Page) {
  await pressButton(page, /^Import [\d,]+ rows$/);
  await page.getByRole('button', { name: 'Go to my shelf' }).waitFor();
}

test('start, refusal and manual mapping', async ({ page }) => {
  await openImport(page);
  await captureScreen(page, 'import-start');
  await pickFile(page, 'Choose a file', 'receipt.pdf', '%PDF-1.7');
  await page.getByText("This file isn't a table").waitFor();
  await captureScreen(page, 'import-refused');
  await pickFile(
    page,
    'Choose another file',
    'bücher.csv',
    'Titel;Autor\nMomo;Michael Ende\nこころ;夏目漱石',
  );
  await page.getByText('This file has no title column').waitFor();
  await captureScreen(page, 'import-no-title-column');
  await pressButton(page, 'Title: Choose');
  await captureScreen(page, 'import-column-sheet');
});

test('preview and summary', async ({ page }) => {
  const text = readFixtureText('import/goodreads-31-columns.csv');
  await openImport(page);
  await pickFile(
    page,
    'Choose a file',
    'goodreads_library_export.csv',
    `${text}1,Stoner,John Williams`,
  );
  await page.getByText('Before you import').waitFor();
  await captureScreen(page, 'import-preview');
  await page.getByRole('button', { name: 'Status: Exclusive Shelf' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview-columns');
  await pressButton(page, /^to-read-non-fiction/);
  await captureScreen(page, 'import-shelf-sheet');
  await pressControl(page, 'radio', 'TBR');
  await runImport(page);
  await captureScreen(page, 'import-summary');
});

test('ownership from the file', async ({ page }) => {
  await openImport(page);
  await pickFile(page, 'Choose a file', 'books.csv', 'Title,Owned Copies\nEmma,1\nKim,0\nWalden,0');
  await page.getByText(/^As in the file/).waitFor();
  await captureScreen(page, 'import-preview-ownership');
});

test('failed rows and warnings', async ({ page }) => {
  await openImport(page);
  await pickFile(
    page,
    'Choose a file',
    'books.csv',
    readFixtureBytes('import/generic-invalid-values.csv'),
  );
  await runImport(page);
  await pressControl(page, 'tab', /^Warnings/);
  await captureScreen(page, 'import-summary-warnings');
});

test('many tags, ambiguous dates and progress', async ({ page }) => {
  const rows = Array.from(
    { length: 10_000 },
    (_, index) => `Book ${index},3/4/2021,tag ${index % 300}`,
  );
  await openImport(page);
  await pickFile(page, 'Choose a file', 'books.csv', ['Title,Date Read,Tags', ...rows].join('\n'));
  await page.getByText('How are the dates written?').waitFor();
  await captureScreen(page, 'import-preview-tags');
  await pressControl(page, 'radio', 'Day first');
  // Slows the import's steps, so that it is still running at the capture.
  await page.evaluate(() => {
    const scheduleTimeout = window.setTimeout;
    const setTimeout = (handler: TimerHandler, delayMs = 0) =>
      scheduleTimeout(handler, delayMs || 1000);
    Object.assign(window, { setTimeout });
  });
  await pressButton(page, 'Import 10,000 rows');
  await page.getByText(/^[1-9]\d%$/).waitFor();
  await captureScreen(page, 'import-progress');
});
