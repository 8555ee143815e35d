import { act } from '@testing-library/react-native';

import type { Book } from '@/domain/books/book';

import { openJournal } from './shelf';
import { advanceTime } from '../device-events';
import type { FakeServices } from '../fakes/create-fake-services';
import { renderApp } from '../render-app';
import { fillField, pressButton, selectTab } from '../user-actions';

const TYPING_PAUSE_MS = 500;

/** Launches the app, and opens one tab of Add Book from the Shelf. */
export async function openAddBook(
  tabName: 'Search' | 'Scan' | 'Manual',
  options?: Parameters<typeof renderApp>[0],
) {
  const app = await renderApp(options);
  await pressButton(/^Add( book)?$/);
  await selectTab(tabName);
  await advanceTime(0);
  return app;
}

/** Launches the app with `book` as the whole library, and opens its Edit screen. */
export async function openEditBook(book: Book) {
  const app = await renderApp({ books: [book] });
  await openJournal(book.title);
  await pressButton('Edit');
  return app;
}

export async function searchCatalogue(query: string) {
  await fillField('Search the catalogue', query);
  await advanceTime(TYPING_PAUSE_MS);
  await advanceTime(0);
}

export async function scanBarcodes(services: FakeServices, ...barcodes: string[]) {
  for (const barcode of barcodes) {
    await services.barcodeScanner.scan(barcode);
    await advanceTime(0);
  }
}

/** Presses a button whose handler is asynchronous, and waits for the handler to end. */
export async function pressAsyncButton(name: string | RegExp) {
  await pressButton(name);
  await advanceTime(0);
}

export async function setOnline(services: FakeServices, isOnline: boolean) {
  await act(async () => services.network.setOnline(isOnline));
  await advanceTime(0);
}
