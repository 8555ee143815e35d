import { BADGE_CODES } from '@/constants/badges';
import { buildBadge } from '@test/builders/stats';

import { captureScreen } from '../support/capture-screen';
import { launchApp } from '../support/launch-app';
import { selectShelf } from '../support/shelf-journeys';
import { test } from '../support/test';
import { pressButton, pressControl, selectTab } from '../support/user-actions';

test('a library of 1,500 books', async ({ page }) => {
  await launchApp(page, {
    library: { badges: BADGE_CODES.map((code) => buildBadge({ code })) },
    settings: {
      'preview.billing': 'owned',
      'preview.generatedBookCount': '1500',
      'preview.storage': 'memory',
    },
  });
  await selectShelf(page, 'All');
  await captureScreen(page, 'large-library-shelf');
  await selectTab(page, 'Log');
  await captureScreen(page, 'large-library-log');
  await pressButton(page, 'Reading calendar');
  await pressButton(page, 'Previous month');
  await captureScreen(page, 'large-library-calendar');
  await pressButton(page, 'Back');
  await selectTab(page, 'Quotes');
  await captureScreen(page, 'large-library-quotes');
  await selectTab(page, 'Stats');
  await captureScreen(page, 'large-library-stats');
  await page.getByText('Pages by month').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'large-library-stats-months');
  await pressButton(page, 'Recap');
  await pressControl(page, 'radio', 'Year');
  await captureScreen(page, 'large-library-recap');
});
