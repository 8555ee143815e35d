import { createUniqueEmail } from '@test/backend/unique-email';
import { buildBook } from '@test/builders/book';

import { captureScreen } from '../support/capture-screen';
import { launchApp } from '../support/launch-app';
import { shareWholeLibrary } from '../support/sharing-journeys';
import { expect, test } from '../support/test';
import { fillField, pressButton, selectTab } from '../support/user-actions';

test('signing in', async ({ page }) => {
  await launchApp(page);
  await selectTab(page, 'Profile');
  await pressButton(page, 'Account');
  await captureScreen(page, 'account-signed-out');
  await pressButton(page, 'Sign in with email');
  await captureScreen(page, 'account-email');
  await fillField(page, 'Email address', createUniqueEmail());
  await pressButton(page, 'Email me a code');
  await fillField(page, 'Six-digit code', '204816');
  await pressButton(page, 'Sign in');
  await expect(page.getByText(/^That code is wrong/)).toBeVisible();
  await captureScreen(page, 'account-wrong-code');
});

test('a signed-in account', async ({ page }) => {
  await launchApp(page, { library: { books: [buildBook({ status: 'wishlist' })] } });
  await shareWholeLibrary(page);
  await pressButton(page, 'Make a wishlist card');
  await pressButton(page, 'Create link');
  await expect(page.getByRole('button', { name: 'Delete link' })).toBeVisible();
  await captureScreen(page, 'account-image-link');

  await page.goto('/');
  await selectTab(page, 'Profile');
  await pressButton(page, 'Account');
  await expect(page.getByRole('button', { name: /^Stop sharing/ })).toBeVisible();
  await captureScreen(page, 'account');
  await pressButton(page, 'Image links');
  await expect(page.getByRole('button', { name: 'Send link' })).toBeVisible();
  await captureScreen(page, 'account-images');
  await pressButton(page, /^Delete the image/);
  await pressButton(page, 'Delete link');
  await expect(page.getByText('Nothing uploaded')).toBeVisible();
  await captureScreen(page, 'account-images-empty');

  await page.evaluate(() => localStorage.setItem('sessionToken', 'expired'));
  await page.goto('/');
  await selectTab(page, 'Profile');
  await page.context().setOffline(true);
  await pressButton(page, 'Account');
  await captureScreen(page, 'account-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Try again');
  await expect(page.getByText('Your sign-in has expired', { exact: true })).toBeVisible();
  await captureScreen(page, 'account-expired');
});
