import { buildBook } from '@test/builders/book';
import { NOW } from '@test/builders/change-context';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { selectShelf } from '../support/shelf-journeys';
import { expect, test } from '../support/test';
import { dismissSheet, fillField, pressButton, pressControl } from '../support/user-actions';

test('empty library', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByText('Add your first book')).toBeVisible();
  await captureScreen(page, 'shelf-empty-library');
});

test('segments', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await selectShelf(page, 'TBR');
  await captureScreen(page, 'shelf');
  await selectShelf(page, 'Reading');
  await captureScreen(page, 'shelf-reading');
  await selectShelf(page, 'All');
  await captureScreen(page, 'shelf-all');
});

test('empty segments', async ({ page }) => {
  const pendingIsbn = {
    isbn13: '9780000000017',
    status: 'tbr',
    scannedAt: NOW.toISOString(),
  } as const;
  await launchApp(page, {
    library: { books: [buildBook({ status: 'dnf' })], pendingIsbns: [pendingIsbn] },
  });
  await selectShelf(page, 'TBR');
  await captureScreen(page, 'shelf-empty-tbr');
  await selectShelf(page, 'Reading');
  await captureScreen(page, 'shelf-empty-reading');
  await selectShelf(page, 'Wishlist');
  await captureScreen(page, 'shelf-empty-wishlist');
  await selectShelf(page, 'Finished');
  await captureScreen(page, 'shelf-empty-finished');
  await pressButton(page, 'Shelf options');
  await pressButton(page, 'Your shelves');
  await captureScreen(page, 'shelf-manage-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'New shelf');
  await fillField(page, 'Shelf name', 'Long novels for a rainy winter weekend');
  await pressButton(page, 'Create shelf');
  await captureScreen(page, 'shelf-empty-custom');
});

test('search', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await pressButton(page, 'Search your library');
  await fillField(page, 'Search your library', 'wells');
  await captureScreen(page, 'shelf-search');
  await fillField(page, 'Search your library', 'bronte');
  await captureScreen(page, 'shelf-search-other-shelves');
  await fillField(page, 'Search your library', 'zzz');
  await captureScreen(page, 'shelf-search-no-match');
});

test('sort and filter', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await selectShelf(page, 'Finished');
  await pressButton(page, 'Sort and filter');
  await captureScreen(page, 'shelf-filter');
  await pressButton(page, 'Series: any');
  await captureScreen(page, 'shelf-filter-series');
  await pressControl(page, 'radio', 'Earthsea Cycle');
  await pressControl(page, 'radio', '4+ stars');
  await pressButton(page, /^Show \d+ book/);
  await captureScreen(page, 'shelf-filtered');
});

test('selection', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await selectShelf(page, 'Book club');
  await pressButton(page, 'Shelf options');
  await captureScreen(page, 'shelf-menu');
  await pressButton(page, 'Select books');
  await pressControl(page, 'checkbox', /^Orbital,/);
  await pressControl(page, 'checkbox', /^Pachinko,/);
  await captureScreen(page, 'shelf-selection');
  await pressButton(page, 'Change');
  await captureScreen(page, 'shelf-selection-change');
  await dismissSheet(page);
  await pressButton(page, 'Shelve');
  await captureScreen(page, 'shelf-selection-shelve');
});

test('arrange', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await pressButton(page, 'Shelf options');
  await pressButton(page, 'Arrange');
  await captureScreen(page, 'shelf-arrange');
  await pressButton(page, /^Dracula, 3 of/);
  await captureScreen(page, 'shelf-arrange-moves');
});

test('custom shelves', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await pressButton(page, 'Shelf options');
  await pressButton(page, 'Your shelves');
  await captureScreen(page, 'shelf-manage');
  await pressButton(page, /^Book club, 2 of/);
  await pressButton(page, 'Rename');
  await fillField(page, 'Shelf name', 'favourites');
  await pressButton(page, 'Save');
  await captureScreen(page, 'shelf-manage-rename');
});
