import type { Page } from '@playwright/test';

import { buildBook, buildReadThrough, buildSession } from '@test/builders/book';
import { buildLoan } from '@test/builders/journal';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { openJournal } from '../support/shelf-journeys';
import { test } from '../support/test';
import { fillField, pressButton, selectTab } from '../support/user-actions';

const COVER_URL = 'https://covers.example/cover.svg';
const COVER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="300">
  <rect width="200" height="300" fill="#1d4ed8"/><circle cx="130" cy="110" r="60" fill="#f97316"/>
  <path d="M0 300V230L70 160L200 260V300Z" fill="#0f172a"/></svg>`;

async function openBook(page: Page, overrides: Parameters<typeof buildBook>[0]) {
  const book = buildBook(overrides);
  await launchApp(page, { library: { books: [book] } });
  await openJournal(page, book.title);
}

test('journal of a current book', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await openJournal(page, 'Salt Roads');
  await page.getByRole('slider', { name: 'Rating' }).click({ position: { x: 128, y: 22 } });
  await captureScreen(page, 'journal');
  await selectTab(page, /^Quotes, /);
  await captureScreen(page, 'journal-quotes');
  await pressButton(page, 'Status: Reading');
  await captureScreen(page, 'journal-status');
});

test('all sessions', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await openJournal(page, 'Salt Roads');
  await pressButton(page, /^See all/);
  await captureScreen(page, 'journal-sessions');
});

test('notes', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await openJournal(page, 'Salt Roads');
  await selectTab(page, /^Notes/);
  await captureScreen(page, 'journal-notes');
  await pressButton(page, /^Second mention/);
  await fillField(page, 'Page', '400');
  await pressButton(page, 'Save');
  await captureScreen(page, 'journal-note-editor');
});

test('shelves and moods', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await openJournal(page, 'Circe');
  await pressButton(page, 'Custom shelves');
  await captureScreen(page, 'journal-shelves');
  await pressButton(page, 'Done');
  await pressButton(page, 'Mood');
  await captureScreen(page, 'journal-moods');
});

test('a book that was read twice and lent', async ({ page }) => {
  await openBook(page, {
    title: 'Piranesi',
    authors: ['Susanna Clarke'],
    status: 'finished',
    rating: 5,
    readThroughs: [
      buildReadThrough({ id: 'first', outcome: 'finished', endedOn: '2021-05-01' }),
      buildReadThrough({ outcome: 'finished', startedOn: '2026-09-02', endedOn: '2026-09-13' }),
    ],
    loans: [
      buildLoan({ borrower: 'Book club', lentAt: '2026-02-01', returnedAt: '2026-03-04' }),
      buildLoan({ lentAt: '2026-09-20' }),
    ],
  });
  await captureScreen(page, 'journal-finished');
  await page.getByText('Length', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'journal-details');
  await pressButton(page, '2 Sep – 13 Sep');
  await captureScreen(page, 'journal-read-dates');
});

test('a long title, and deletion', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await openJournal(
    page,
    'Braiding Sweetgrass: Indigenous Wisdom, Scientific Knowledge and the Teachings of Plants',
  );
  await captureScreen(page, 'journal-long-title');
  await pressButton(page, 'Book options');
  await captureScreen(page, 'journal-options');
  await pressButton(page, 'Delete book');
  await captureScreen(page, 'journal-delete');
});

test('an audiobook with a cover image', async ({ page }) => {
  await page.route(COVER_URL, (route) =>
    route.fulfill({ contentType: 'image/svg+xml', body: COVER_SVG }),
  );
  await openBook(page, {
    title: 'Мастер и Маргарита',
    authors: ['Михаил Булгаков'],
    status: 'reading',
    format: 'audio',
    durationMinutes: 990,
    coverUri: COVER_URL,
    sessions: [buildSession({ endPage: 0, minutes: 310 })],
  });
  await captureScreen(page, 'journal-audiobook');
});

for (const outcome of ['finished', 'dnf'] as const) {
  test(`status of a TBR book whose last outcome is ${outcome}`, async ({ page }) => {
    await openBook(page, {
      status: 'tbr',
      readThroughs: [buildReadThrough({ outcome, endedOn: '2021-05-01' })],
    });
    await pressButton(page, 'Status: TBR');
    await captureScreen(page, `journal-status-after-${outcome}`);
  });
}
