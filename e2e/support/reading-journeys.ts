import type { Page } from '@playwright/test';

import { fillField, pressButton } from './user-actions';

/** Submits the open session sheet. */
export async function savePage(page: Page, pageNumber: number) {
  await fillField(page, 'Page reached', String(pageNumber));
  await pressButton(page, 'Save');
}
