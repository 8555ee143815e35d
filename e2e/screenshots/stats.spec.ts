import type { Page } from '@playwright/test';

import { BADGE_CODES } from '@/constants/badges';
import { buildBadge, buildFinishedBook } from '@test/builders/stats';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { test } from '../support/test';
import { pressButton, pressControl, selectTab } from '../support/user-actions';

const PRO_SETTINGS = { 'preview.billing': 'owned' } as const;

async function scrollToText(page: Page, text: string) {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

test('empty stats', async ({ page }) => {
  await launchApp(page);
  await selectTab(page, 'Stats');
  await captureScreen(page, 'stats-empty');
});

test('free stats and badges', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await selectTab(page, 'Stats');
  await captureScreen(page, 'stats-free');
  await scrollToText(page, 'Detailed statistics');
  await captureScreen(page, 'stats-locked');
  await pressButton(page, /^50 books, /);
  await captureScreen(page, 'stats-badge-locked');
  await pressButton(page, 'Back');
  await pressButton(page, /^7-day streak, /);
  await captureScreen(page, 'stats-badge-earned');
});

test('Pro stats and a gold badge', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY, settings: PRO_SETTINGS });
  await selectTab(page, 'Stats');
  await pressButton(page, /^10 books, /);
  await pressControl(page, 'radio', 'Gold');
  await captureScreen(page, 'stats-badge-gold');
  await pressButton(page, 'Back');
  await captureScreen(page, 'stats-pro');
  await scrollToText(page, '2026 in detail');
  await pressButton(page, 'Previous month');
  await captureScreen(page, 'stats-pro-months');
  await scrollToText(page, 'Pages per hour');
  await captureScreen(page, 'stats-pro-pace');
  await scrollToText(page, 'Series completion');
  await captureScreen(page, 'stats-pro-series');
});

test('Pro stats with missing data', async ({ page }) => {
  const books = [
    buildFinishedBook('2026-03-02', { pageCount: null, authors: ['紫式部'] }),
    buildFinishedBook('2026-05-12', { authors: ['Александр Исаевич Солженицын-Достоевский'] }),
    buildFinishedBook(null),
  ];
  const badges = BADGE_CODES.map((code) => buildBadge({ code }));
  await launchApp(page, { library: { books, badges }, settings: PRO_SETTINGS });
  await selectTab(page, 'Stats');
  await scrollToText(page, 'Pages per hour');
  await captureScreen(page, 'stats-pro-missing-data');
  await pressButton(page, 'Previous year');
  await scrollToText(page, '2025 in detail');
  await captureScreen(page, 'stats-pro-empty-year');
});
