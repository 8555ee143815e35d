import { launchApp } from '../support/launch-app';
import { savePage } from '../support/reading-journeys';
import { openJournal } from '../support/shelf-journeys';
import { expect, test } from '../support/test';
import { fillField, pressButton, selectTab } from '../support/user-actions';

test('a book found on the server is read, finished and still there after a restart', async ({
  page,
}) => {
  await launchApp(page);

  await test.step('search and add', async () => {
    await pressButton(page, 'Add');
    await fillField(page, 'Search the catalogue', 'hobbit');
    await pressButton(page, /^The Hobbit/);
    await pressButton(page, 'Save');
  });

  await test.step('log by hand', async () => {
    await pressButton(page, 'Log progress');
    await savePage(page, 120);
    await expect(page.getByText('Page 120 of 300')).toBeVisible();
  });

  await test.step('log with a timer that survives a restart', async () => {
    await pressButton(page, 'Start timer');
    await page.clock.fastForward('25:00');
    await page.reload();
    await pressButton(page, 'Open timer: The Hobbit');
    await pressButton(page, 'Stop');
    await savePage(page, 300);
  });

  await test.step('finish', async () => {
    await pressButton(page, 'Mark finished');
    await expect(page.getByText('First book', { exact: true })).toBeVisible();
    await pressButton(page, 'Done');
  });

  await test.step('restart', async () => {
    await page.reload();
    await selectTab(page, 'Log');
    await expect(page.getByRole('heading', { name: '1-day streak' })).toBeVisible();
    await openJournal(page, 'The Hobbit');
    await expect(page.getByRole('button', { name: 'Status: Finished' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Today, p. 0–120' })).toBeVisible();
    await expect(page.getByRole('button', { name: /Today, p\. 120–300 · 2\d min/ })).toBeVisible();
  });
});
