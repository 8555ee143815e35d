import type { Page } from '@playwright/test';

import { buildBook } from '@test/builders/book';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { selectShelf } from '../support/shelf-journeys';
import { test } from '../support/test';
import { pressButton, pressControl } from '../support/user-actions';

async function openNextRead(page: Page, options: Parameters<typeof launchApp>[1]) {
  await launchApp(page, options);
  await selectShelf(page, 'TBR');
  await pressButton(page, 'Next Read');
}

test('Next Read without Pro', async ({ page }) => {
  await openNextRead(page, { library: SAMPLE_LIBRARY });
  await captureScreen(page, 'next-read');
});

test('Next Read filters', async ({ page }) => {
  await openNextRead(page, { library: SAMPLE_LIBRARY, settings: { 'preview.billing': 'owned' } });
  await pressButton(page, 'Mood: Any');
  await captureScreen(page, 'next-read-moods');
  await pressControl(page, 'radio', /^Inspiring/);
  await captureScreen(page, 'next-read-filtered');
  await pressButton(page, 'Time: Any');
  await pressControl(page, 'radio', /^Under 3 h/);
  await captureScreen(page, 'next-read-no-match');
});

test('Next Read with an empty TBR', async ({ page }) => {
  await launchApp(page, { library: { books: [buildBook({ status: 'finished' })] } });
  await selectShelf(page, 'Reading');
  await pressButton(page, 'Pick my next read');
  await captureScreen(page, 'next-read-empty');
});

test('Next Read without genres', async ({ page }) => {
  await openNextRead(page, {
    library: { books: [buildBook({ genre: null })] },
    settings: { 'preview.billing': 'owned' },
  });
  await pressButton(page, 'Genre: Any');
  await captureScreen(page, 'next-read-no-genres');
});
