import type { Page } from '@playwright/test';

import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import type { LibrarySeed } from '@dev/sample-library/library-seed';
import { buildBook, buildSession } from '@test/builders/book';
import { buildReadingBook, buildRunningTimer } from '@test/builders/reading';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { savePage } from '../support/reading-journeys';
import { openJournal } from '../support/shelf-journeys';
import { test } from '../support/test';
import { fillField, pressButton, pressControl, selectTab } from '../support/user-actions';

const SALT_ROADS = SAMPLE_LIBRARY.books!.find(({ title }) => title === 'Salt Roads')!;

async function openLogTab(page: Page, library: LibrarySeed) {
  await launchApp(page, { library });
  await selectTab(page, 'Log');
}

test('log and calendar', async ({ page }) => {
  await openLogTab(page, SAMPLE_LIBRARY);
  await captureScreen(page, 'log');
  await page
    .getByRole('heading', { name: 'Today' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'log-history');
  await pressButton(page, 'Reading calendar');
  await captureScreen(page, 'log-calendar');
  await pressButton(page, 'Previous month');
  await pressButton(page, /^25 Sep/);
  await captureScreen(page, 'log-calendar-day');
});

test('empty log and calendar', async ({ page }) => {
  await openLogTab(page, {});
  await captureScreen(page, 'log-empty');
  await pressButton(page, 'Reading calendar');
  await captureScreen(page, 'log-calendar-empty');
});

test('log progress', async ({ page }) => {
  await openLogTab(page, { ...SAMPLE_LIBRARY, books: [SALT_ROADS], badges: [] });
  await pressButton(page, /^Edit session/);
  await captureScreen(page, 'progress-edit');
  await page.reload();
  await pressButton(page, 'Log progress: Salt Roads');
  await fillField(page, 'Page reached', '226');
  await captureScreen(page, 'progress');
  await savePage(page, 190);
  await captureScreen(page, 'progress-below-current-page');
  await savePage(page, 400);
  await captureScreen(page, 'progress-above-page-count');
  await pressButton(page, 'Change page count');
  await captureScreen(page, 'progress-page-count');
  await pressButton(page, 'Cancel');
  await savePage(page, 320);
  await captureScreen(page, 'progress-finish-offer');
  await pressButton(page, 'Mark finished');
  await captureScreen(page, 'progress-celebration');
});

test('start page of a book with a session', async ({ page }) => {
  await openLogTab(page, { books: [buildReadingBook({ '2026-10-08': 210 })] });
  await pressButton(page, /^Edit session/);
  await captureScreen(page, 'progress-edit-first-session');
  await pressButton(page, 'I was already on page…');
  await fillField(page, 'I was already on page', '250');
  await pressButton(page, 'Confirm');
  await captureScreen(page, 'progress-start-page-error');
});

test('long titles, an audiobook and a badge', async ({ page }) => {
  const title = 'The Life and Opinions of Tristram Shandy, Gentleman: The Annotated Edition';
  const books = [
    buildReadingBook({ '2026-10-08': 990 }, { title, pageCount: 1200 }),
    buildReadingBook(
      {},
      { title: '百年の孤独', pageCount: null, updatedAt: '2026-10-01T12:00:00.000Z' },
    ),
    buildReadingBook(
      {},
      {
        title: 'Мастер и Маргарита',
        format: 'audio',
        durationMinutes: 990,
        sessions: [buildSession({ endPage: 0, minutes: 200, startLocalDate: '2026-10-07' })],
      },
    ),
  ];
  await openLogTab(page, { books });
  await captureScreen(page, 'log-long-titles');
  await pressButton(page, 'Log progress: 百年の孤独');
  await captureScreen(page, 'progress-first-session');
  await pressButton(page, 'I was already on page…');
  await captureScreen(page, 'progress-start-page');
  await page.reload();
  await pressButton(page, 'Log progress: Мастер и Маргарита');
  await fillField(page, 'Minutes', '45');
  await captureScreen(page, 'progress-audiobook');
  await page.reload();
  await pressButton(page, `Log progress: ${title}`);
  await pressControl(page, 'radio', '%');
  await fillField(page, 'Percent read', '90');
  await captureScreen(page, 'progress-percent');
  await pressButton(page, 'Save');
  await captureScreen(page, 'progress-badge');
});

test('finishing with pages left', async ({ page }) => {
  await openLogTab(page, SAMPLE_LIBRARY);
  await pressButton(page, /^Salt Roads/);
  await pressButton(page, 'Status: Reading');
  await pressButton(page, 'Finished');
  await captureScreen(page, 'progress-pages-left');
});

test('finishing after the local date moves back', async ({ page }) => {
  await launchApp(page, { library: { books: [buildReadingBook({ '2026-10-10': 150 })] } });
  await openJournal(page, 'Salt Roads');
  await pressButton(page, 'Status: Reading');
  await pressButton(page, 'Finished');
  await captureScreen(page, 'progress-finish-without-logging');
});

test('percentage of an e-book without a page count', async ({ page }) => {
  await openLogTab(page, { books: [buildReadingBook({}, { format: 'ebook', pageCount: null })] });
  await pressButton(page, 'Log progress: Salt Roads');
  await pressControl(page, 'radio', '%');
  await captureScreen(page, 'progress-percent-page-count');
});

test('timer on a wishlist book', async ({ page }) => {
  await launchApp(page, { library: { books: [buildBook({ status: 'wishlist' })] } });
  await openJournal(page, 'Salt Roads');
  await pressButton(page, 'Start timer');
  await captureScreen(page, 'timer-wishlist');
});

test('timer', async ({ page }) => {
  await openLogTab(page, { ...SAMPLE_LIBRARY, timer: buildRunningTimer(SALT_ROADS, 24) });
  await captureScreen(page, 'timer-bar');
  await pressButton(page, 'Open timer: Salt Roads');
  await captureScreen(page, 'timer');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'timer-paused');
  await pressButton(page, 'Discard timer');
  await captureScreen(page, 'timer-discard');
  await pressButton(page, 'Keep timer');
  await pressButton(page, 'Stop');
  await fillField(page, 'Page reached', '216');
  await captureScreen(page, 'timer-end-page');
  await pressButton(page, 'Save');
  await captureScreen(page, 'timer-saved');
});

test('timer over 12 hours', async ({ page }) => {
  await openLogTab(page, { ...SAMPLE_LIBRARY, timer: buildRunningTimer(SALT_ROADS, 800) });
  await pressButton(page, 'Timer: Walden');
  await captureScreen(page, 'timer-conflict');
  await pressButton(page, 'Open that timer');
  await pressButton(page, 'Stop');
  await captureScreen(page, 'timer-confirmation');
});

test('reminder', async ({ page }) => {
  await launchApp(page, { settings: { 'preview.notificationPermission': 'blocked' } });
  await selectTab(page, 'Profile');
  await pressButton(page, 'Reading reminder');
  await captureScreen(page, 'reminder-off');
  await pressControl(page, 'switch', 'Daily reminder');
  await captureScreen(page, 'reminder-blocked');
  await pressButton(page, 'Open settings');
  await captureScreen(page, 'reminder');
});

test('reminder with a denied permission', async ({ page }) => {
  await launchApp(page, {
    library: { preferences: { ...DEFAULT_PREFERENCES, reminderTime: '20:00' } },
    settings: { 'preview.notificationPermission': 'denied' },
  });
  await selectTab(page, 'Profile');
  await pressButton(page, 'Reading reminder');
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await captureScreen(page, 'reminder-denied');
});
