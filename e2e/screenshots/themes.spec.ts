import { SHELF_THEME_IDS } from '@/constants/shelf-themes';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { selectShelf } from '../support/shelf-journeys';
import { test } from '../support/test';
import { pressButton } from '../support/user-actions';

test('themes screen', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await pressButton(page, 'Shelf options');
  await pressButton(page, 'Shelf theme');
  await captureScreen(page, 'themes');
});

for (const themeId of SHELF_THEME_IDS.slice(1)) {
  test(`shelf in the ${themeId} theme`, async ({ page }) => {
    const shelves = SAMPLE_LIBRARY.shelves?.map((shelf) => ({ ...shelf, themeId }));
    await launchApp(page, { library: { ...SAMPLE_LIBRARY, shelves } });
    await selectShelf(page, 'Favourites');
    await captureScreen(page, `themes-${themeId}`);
  });
}
