import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { openJournal } from '../support/shelf-journeys';
import { test } from '../support/test';
import { pressButton, selectTab } from '../support/user-actions';

const SEARCH_URL_PATTERN = /\/books\/search/;

test('similar books without Pro', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await openJournal(page, 'The Tombs of Atuan');
  await pressButton(page, 'Similar books');
  await captureScreen(page, 'similar-locked');
});

test.describe('similar books with Pro', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { library: SAMPLE_LIBRARY, settings: { 'preview.billing': 'owned' } });
    await openJournal(page, 'The Tombs of Atuan');
  });

  test('results', async ({ page }) => {
    await pressButton(page, 'Similar books');
    await captureScreen(page, 'similar-library');
    await selectTab(page, /^New to you, /);
    await captureScreen(page, 'similar-catalogue');
  });

  test('loading', async ({ page }) => {
    await page.route(SEARCH_URL_PATTERN, () => {});
    await pressButton(page, 'Similar books');
    await selectTab(page, 'New to you');
    await captureScreen(page, 'similar-loading');
  });

  test('unreachable catalogue', async ({ page }) => {
    await page.route(SEARCH_URL_PATTERN, (route) => route.abort());
    await pressButton(page, 'Similar books');
    await selectTab(page, 'New to you');
    await captureScreen(page, 'similar-unreachable');
  });
});
