import type { Page } from '@playwright/test';

import { createLabelPattern } from '@test/create-label-pattern';

import { fillField, pressButton, selectTab } from './user-actions';

/** Selects a segment of the Shelf tab by its name, such as "TBR". */
export async function selectShelf(page: Page, name: string) {
  await selectTab(page, createLabelPattern(name));
}

/** Opens a book's journal from any tab. It searches, because the grid mounts only its first rows. */
export async function openJournal(page: Page, title: string) {
  await selectTab(page, 'Shelf');
  await selectShelf(page, 'All');
  const searchButton = page.getByRole('button', { name: 'Search your library' });
  if (await searchButton.isVisible()) await searchButton.click();
  await fillField(page, 'Search your library', title);
  await pressButton(page, createLabelPattern(title));
}
