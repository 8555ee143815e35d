import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { test } from '../support/test';
import { pressButton, selectTab } from '../support/user-actions';

async function openSeriesList(page: Page, options?: Parameters<typeof launchApp>[1]) {
  await launchApp(page, options);
  await selectTab(page, 'Profile');
  await pressButton(page, 'Series');
}

test('series without Pro', async ({ page }) => {
  await openSeriesList(page, { library: SAMPLE_LIBRARY });
  await captureScreen(page, 'series-list');
  await pressButton(page, /^Tide Cycle \d/);
  await captureScreen(page, 'series-free');
  await pressButton(page, 'Edit series');
  await captureScreen(page, 'series-editor');
});

test('series with Pro', async ({ page }) => {
  await openSeriesList(page, { library: SAMPLE_LIBRARY, settings: { 'preview.billing': 'owned' } });
  await pressButton(page, /^Earthsea Cycle \d/);
  await captureScreen(page, 'series-detail');
  await page.getByText('owned', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-statistics');
  await pressButton(page, 'Missing volumes');
  await pressButton(page, 'Add to wishlist: The Other Wind');
  await captureScreen(page, 'series-missing');
});

test('missing volumes offline', async ({ page, context }) => {
  await openSeriesList(page, { library: SAMPLE_LIBRARY, settings: { 'preview.billing': 'owned' } });
  await pressButton(page, /^The Murderbot Diaries \d/);
  await context.setOffline(true);
  await pressButton(page, 'Missing volumes');
  await captureScreen(page, 'series-missing-offline');
});

test('no series', async ({ page }) => {
  await openSeriesList(page);
  await captureScreen(page, 'series-empty');
});
