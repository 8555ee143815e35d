import type { Book } from '@/domain/books/book';

import { openJournal } from './shelf';
import { buildBook } from '../builders/book';
import { renderApp, type RenderOptions } from '../render-app';

/** Launches the app with one book, besides any in `options`, and opens its journal. */
export async function renderJournal(overrides: Partial<Book> = {}, options: RenderOptions = {}) {
  const book = buildBook(overrides);
  const app = await renderApp({ ...options, books: [book, ...(options.books ?? [])] });
  await openJournal(book.title);
  return { ...app, readBook: () => app.readLibrary().books.find(({ id }) => id === book.id) };
}
