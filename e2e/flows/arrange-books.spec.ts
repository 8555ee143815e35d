import { getBounds } from '../support/get-bounds';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { expect, test } from '../support/test';
import { pressButton } from '../support/user-actions';

/** The handle is hidden from assistive technology, and lies this far right of the row's button. */
const HANDLE_OFFSET = 28;
const PRESS_DURATION_MS = 400;

test('keeps a dragged book in its new position after a restart', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await pressButton(page, 'Shelf options');
  await pressButton(page, 'Arrange');
  const source = await getBounds(page.getByRole('button', { name: 'My Ántonia, 1 of 13' }));
  const target = await getBounds(page.getByRole('button', { name: 'Dracula, 3 of 13' }));
  const handleX = source.right + HANDLE_OFFSET;

  await page.mouse.move(handleX, source.top + source.height / 2);
  await page.mouse.down();
  await page.waitForTimeout(PRESS_DURATION_MS);
  await page.mouse.move(handleX, target.top + target.height * 0.75, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'My Ántonia, 3 of 13' })).toBeVisible();
  await page.reload();

  const covers = page.getByRole('button', { name: /^(My Ántonia|Moby-Dick|Dracula),/ });
  await expect(covers).toContainText(['Moby-Dick', 'Dracula', 'My Ántonia']);
});
