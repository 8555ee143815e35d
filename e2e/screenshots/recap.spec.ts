import type { Page } from '@playwright/test';

import { addLocalDays } from '@/domain/local-date';
import type { LibrarySeed } from '@dev/sample-library/library-seed';
import { SAMPLE_BOOKS } from '@dev/sample-library/sample-books';
import { TODAY } from '@test/builders/change-context';
import { buildFinishedBook } from '@test/builders/stats';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { test } from '../support/test';
import { pressButton, pressControl, selectTab } from '../support/user-actions';

const SOURCE_BOOKS = Object.values(SAMPLE_BOOKS).flat();

function buildFinishedBooks(bookCount: number) {
  const copyCount = Math.ceil(bookCount / SOURCE_BOOKS.length);
  return Array.from({ length: copyCount }, () => SOURCE_BOOKS)
    .flat()
    .slice(0, bookCount)
    .map(([title, author, pageCount, genre], index) =>
      buildFinishedBook(addLocalDays(TODAY, -Math.floor(index / SOURCE_BOOKS.length)), {
        title,
        authors: [author],
        pageCount,
        genre,
      }),
    );
}

async function openRecap(page: Page, library: LibrarySeed) {
  await launchApp(page, { library });
  await selectTab(page, 'Stats');
  await pressButton(page, 'Recap');
}

for (const bookCount of [0, 1, 3, 5, 150]) {
  test(`recap of ${bookCount} books`, async ({ page }) => {
    await openRecap(page, { books: buildFinishedBooks(bookCount) });
    await captureScreen(page, `recap-${bookCount}-books`);
  });
}

test('choosing a period', async ({ page }) => {
  await openRecap(page, SAMPLE_LIBRARY);
  await captureScreen(page, 'recap-month');
  await pressButton(page, /^Choose a month/);
  await captureScreen(page, 'recap-month-picker');
  await pressControl(page, 'radio', 'Oct');
  await captureScreen(page, 'recap-in-progress');
  await pressControl(page, 'radio', 'Year');
  await captureScreen(page, 'recap-year');
  await pressButton(page, /^Choose a year/);
  await captureScreen(page, 'recap-year-picker');
});
