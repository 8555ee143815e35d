import { GRACE_PERIOD_DAYS } from '@/domain/pro/entitlement';
import { buildEntitlement } from '@test/builders/entitlement';

import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { test } from '../support/test';
import { pressButton, selectTab } from '../support/user-actions';

test('profile and privacy', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await selectTab(page, 'Profile');
  await captureScreen(page, 'profile');
  await pressButton(page, 'Your data');
  await captureScreen(page, 'profile-privacy');
});

test('paywall', async ({ page }) => {
  await launchApp(page);
  await selectTab(page, 'Profile');
  await pressButton(page, 'Foxleaf Pro');
  await captureScreen(page, 'paywall');
  await pressButton(page, 'Restore purchase');
  await captureScreen(page, 'paywall-no-purchase');
  await pressButton(page, /^Unlock Pro/);
  await captureScreen(page, 'paywall-unlocked');
});

test('paywall in the grace period', async ({ page }) => {
  await launchApp(page, { library: { entitlement: buildEntitlement() } });
  await selectTab(page, 'Profile');
  await pressButton(page, 'Foxleaf Pro');
  await captureScreen(page, 'paywall-grace-period');
});

test('paywall after the grace period', async ({ page }) => {
  await launchApp(page, { library: { entitlement: buildEntitlement(GRACE_PERIOD_DAYS + 1) } });
  await selectTab(page, 'Profile');
  await captureScreen(page, 'profile-pro-expired');
  await pressButton(page, 'Foxleaf Pro');
  await captureScreen(page, 'paywall-expired');
});

for (const outcome of ['cancelled', 'offline', 'unavailable'] as const) {
  test(`paywall with the outcome ${outcome}`, async ({ page }) => {
    await launchApp(page, { settings: { 'preview.billing': outcome } });
    await selectTab(page, 'Profile');
    await pressButton(page, 'Foxleaf Pro');
    await pressButton(page, /^Unlock Pro/);
    await captureScreen(page, `paywall-${outcome}`);
  });
}

test('paywall from a feature, with a pending purchase', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY, settings: { 'preview.billing': 'pending' } });
  await selectTab(page, 'Stats');
  await pressButton(page, /^Unlock with Pro/);
  await captureScreen(page, 'paywall-feature');
  await pressButton(page, /^Unlock Pro/);
  await captureScreen(page, 'paywall-pending');
});
