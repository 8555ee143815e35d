import type { Page } from '@playwright/test';

import { buildGoal, buildMonthlyPageGoal } from '@test/builders/stats';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { test } from '../support/test';
import { pressButton, pressControl, selectTab } from '../support/user-actions';

const PAST_GOALS = [
  buildGoal({ start: '2025-01-01', target: 24 }),
  buildMonthlyPageGoal({ start: '2026-09-01', target: 300 }),
];

async function openGoals(page: Page, options: Parameters<typeof launchApp>[1]) {
  await launchApp(page, options);
  await selectTab(page, 'Stats');
  await pressButton(page, 'Goals');
}

test('first goal and the free limit', async ({ page }) => {
  await openGoals(page, { library: { ...SAMPLE_LIBRARY, goals: [] } });
  await captureScreen(page, 'goals-empty');
  await pressButton(page, 'New goal');
  await pressButton(page, 'Save goal');
  await captureScreen(page, 'goals-editor-error');
  await pressControl(page, 'radio', '24');
  await captureScreen(page, 'goals-editor');
  await pressButton(page, 'Save goal');
  await pressButton(page, 'New goal');
  await captureScreen(page, 'goals-free-limit');
});

test('two goals, past goals and a third goal', async ({ page }) => {
  const goals = [buildGoal({ target: 30 }), buildMonthlyPageGoal({ target: 1200 }), ...PAST_GOALS];
  await openGoals(page, {
    library: { ...SAMPLE_LIBRARY, goals },
    settings: { 'preview.billing': 'owned' },
  });
  await captureScreen(page, 'goals');
  await pressButton(page, 'New goal');
  await captureScreen(page, 'goals-replace');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Edit goal: 30 books this year');
  await pressButton(page, 'Delete goal');
  await captureScreen(page, 'goals-delete');
});

test('past goals only', async ({ page }) => {
  await openGoals(page, { library: { ...SAMPLE_LIBRARY, goals: PAST_GOALS } });
  await captureScreen(page, 'goals-past');
});

test('celebration', async ({ page }) => {
  await launchApp(page, { library: { ...SAMPLE_LIBRARY, goals: [buildGoal()] } });
  await selectTab(page, 'Log');
  await page.getByRole('heading', { name: 'You reached your goal!' }).waitFor();
  await captureScreen(page, 'goals-celebration');
});
