import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { openJournal } from '../support/shelf-journeys';
import { test } from '../support/test';
import { pressButton, selectTab } from '../support/user-actions';

test('loans', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await selectTab(page, 'Profile');
  await pressButton(page, 'Loans');
  await captureScreen(page, 'loans');
  await pressButton(page, 'Returned: Circe');
  await selectTab(page, /^History/);
  await captureScreen(page, 'loans-history');
  await pressButton(page, 'Circe');
  await captureScreen(page, 'loans-journal');
});

test('no loans', async ({ page }) => {
  await launchApp(page);
  await selectTab(page, 'Profile');
  await pressButton(page, 'Loans');
  await captureScreen(page, 'loans-empty');
});

test('loan form', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await openJournal(page, 'Persuasion');
  await pressButton(page, 'Lend');
  await captureScreen(page, 'loans-form');
});
