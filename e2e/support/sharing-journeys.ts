import { expect, type Page } from '@playwright/test';

import { createUniqueEmail } from '@test/backend/unique-email';

import { backend } from './servers';
import { fillField, pressButton, selectTab } from './user-actions';

/** Starts on the sign-in screen. */
export async function signInByMail(page: Page) {
  const email = createUniqueEmail();
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Email me a code');
  await fillField(page, 'Six-digit code', await backend.readMailedCode(email));
  await pressButton(page, 'Sign in');
}

export async function openShareShelf(page: Page) {
  await selectTab(page, 'Profile');
  await pressButton(page, 'Share a shelf');
}

/** Starts signed out on the preview. Returns the link's code once its list is uploaded. */
export async function sharePreviewedList(page: Page) {
  await pressButton(page, 'Sign in to share');
  await signInByMail(page);
  await pressButton(page, 'Share this list');
  await expect(page.getByText(/^Up to date/)).toBeVisible();
  const codeText = await page.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
  return codeText.replace(' ', '');
}

export async function shareWholeLibrary(page: Page) {
  await openShareShelf(page);
  await pressButton(page, 'Choose shelves');
  await pressButton(page, 'Preview the list');
  return sharePreviewedList(page);
}

export async function stopSharing(page: Page) {
  await pressButton(page, 'Stop sharing');
  await expect(page.getByText('Stop sharing this shelf?')).toBeVisible();
  await pressButton(page, 'Stop sharing');
}

export async function openSharedShelves(page: Page) {
  await selectTab(page, 'Profile');
  await pressButton(page, 'View a shared shelf');
}

export async function enterShareCode(page: Page, code: string) {
  await fillField(page, 'Share code or link', code);
  await pressButton(page, 'Open shelf');
}
