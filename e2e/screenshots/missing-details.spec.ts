import type { Page, Route } from '@playwright/test';

import type { Book } from '@/domain/books/book';
import { buildBook } from '@test/builders/book';

import { captureScreen } from '../support/capture-screen';
import { simulateFullDisk } from '../support/device-conditions';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { test } from '../support/test';
import { pickFile } from '../support/transfer-journeys';
import { pressButton, selectTab } from '../support/user-actions';

const SEARCH_URL_PATTERN = '**/books/search*';
const ANSWERED_REQUEST_COUNT = 12;

const PERSONAL_DOCUMENT = buildBook({ title: 'Meeting notes', authors: [] });
const IMPORTED_BOOKS = SAMPLE_LIBRARY.books
  .slice(0, 40)
  .map(({ title, authors, isbn13 }) => buildBook({ title, authors, isbn13, pageCount: null }));

async function openMissingDetails(page: Page, books: Book[]) {
  await launchApp(page, { library: { books } });
  await selectTab(page, 'Profile');
  await pressButton(page, 'Fill in details');
}

/** Passes the first ANSWERED_REQUEST_COUNT searches to the server, and the rest to `handleRoute`. */
async function interceptLaterSearches(page: Page, handleRoute: (route: Route) => unknown) {
  let requestCount = 0;
  await page.route(SEARCH_URL_PATTERN, (route) => {
    requestCount += 1;
    return requestCount <= ANSWERED_REQUEST_COUNT ? route.continue() : handleRoute(route);
  });
}

async function captureState(page: Page, expectedText: string | RegExp, stateName: string) {
  await page.getByText(expectedText).waitFor();
  await captureScreen(page, `missing-details-${stateName}`);
}

test('ready, offline and done', async ({ page, context }) => {
  await openMissingDetails(page, [...IMPORTED_BOOKS, PERSONAL_DOCUMENT]);
  await captureState(page, 'What will be sent', 'ready');
  await context.setOffline(true);
  await captureState(page, "You're offline", 'offline');
  await context.setOffline(false);
  await pressButton(page, /^Look up/);
  await captureState(page, 'Details filled in', 'done');
});

test('running and stopped', async ({ page }) => {
  await openMissingDetails(page, IMPORTED_BOOKS);
  await interceptLaterSearches(page, () => {});
  await pressButton(page, /^Look up/);
  await captureState(page, /^[1-9]\d* of \d+ books checked$/, 'running');
  await pressButton(page, 'Stop');
  await captureState(page, 'Stopped', 'stopped');
});

test('a rate limit, an unreachable server and a timeout', async ({ page }) => {
  await openMissingDetails(page, IMPORTED_BOOKS);
  await interceptLaterSearches(page, (route) =>
    route.fulfill({
      status: 429,
      json: { error: { code: 'rate_limited', message: 'Rate limit exceeded' } },
    }),
  );
  await pressButton(page, /^Look up/);
  await captureState(page, 'Time for a short break', 'rate-limited');
  await page.route(SEARCH_URL_PATTERN, (route) => route.abort());
  await pressButton(page, 'Continue');
  await captureState(page, "Can't reach Foxleaf", 'unreachable');
  await page.route(SEARCH_URL_PATTERN, () => {});
  await pressButton(page, 'Continue');
  await captureState(page, 'That took too long', 'timeout');
});

test('a full disk', async ({ page }) => {
  await openMissingDetails(page, IMPORTED_BOOKS);
  await simulateFullDisk(page);
  await pressButton(page, /^Look up/);
  await captureState(page, "Some details didn't save", 'full-disk');
});

test('nothing missing', async ({ page }) => {
  await openMissingDetails(page, []);
  await captureState(page, 'Nothing is missing', 'nothing-missing');
});

test('only excluded books', async ({ page }) => {
  await openMissingDetails(page, [PERSONAL_DOCUMENT]);
  await captureState(page, 'Nothing to look up', 'only-excluded');
});

test('the offer after an import, and no match', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Import from another app');
  await pickFile(
    page,
    'Choose a file',
    'books.csv',
    'Title,Author\nHarbour Lights,Ida Voss\nLow Tide,Ida Voss',
  );
  await pressButton(page, 'Import 2 rows');
  await captureState(page, 'Welcome home', 'import-offer');
  await pressButton(page, 'Fill in details');
  await pressButton(page, /^Look up/);
  await captureState(page, 'Nothing new', 'no-match');
});
