import type { Page } from '@playwright/test';

import { DEVICES } from '../support/base-config';
import { getBounds } from '../support/get-bounds';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { expect, test } from '../support/test';
import { fillField, pressButton } from '../support/user-actions';

const LANDSCAPE = DEVICES.tablet.viewport;
const PORTRAIT = { width: LANDSCAPE.height, height: LANDSCAPE.width };

test.use({ viewport: LANDSCAPE });

function locateFirstRowCovers(page: Page) {
  return page
    .getByRole('button', { name: /^My Ántonia,/ })
    .locator('..')
    .getByRole('button');
}

test('places the side rail, the shelf and the selected journal side by side', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });

  await pressButton(page, /^Little Women,/);

  const tab = await getBounds(page.getByRole('tab', { name: 'Profile' }));
  const firstCover = await getBounds(locateFirstRowCovers(page).first());
  const lastCover = await getBounds(locateFirstRowCovers(page).last());
  const journalTitle = await getBounds(page.getByRole('heading', { name: 'Little Women' }));
  expect(tab.right).toBeLessThan(firstCover.left);
  expect(lastCover.right).toBeLessThan(journalTitle.left);
});

test('has more columns in portrait', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await expect(locateFirstRowCovers(page)).toHaveCount(4);

  await page.setViewportSize(PORTRAIT);

  await expect(locateFirstRowCovers(page)).toHaveCount(6);
});

test('keeps the selected journal and the typed search through rotation', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await pressButton(page, 'Search your library');
  await fillField(page, 'Search your library', 'wells');
  await pressButton(page, /^Rogue Protocol,/);
  const journalTitle = page.getByRole('heading', { name: 'Rogue Protocol' });

  await page.setViewportSize(PORTRAIT);
  await expect(journalTitle).toBeHidden();
  await page.setViewportSize(LANDSCAPE);

  await expect(journalTitle).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('wells');
});
