import type { Book } from '@/domain/books/book';

import { openJournal } from './shelf';
import { advanceTime } from '../device-events';
import type { FakeServices } from '../fakes/create-fake-services';
import { renderApp, type RenderOptions } from '../render-app';
import { fillField, pressButton, selectTab } from '../user-actions';

const TYPING_PAUSE_MS = 500;

/** Launches the app, and opens one tab of Add Book from the Shelf. */
export async function openAddBook(tabName: 'Search' | 'Scan' | 'Manual', options?: RenderOptions) {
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
    await services.barcodeScanner.scanBarcode(barcode);
    await advanceTime(0);
  }
}
