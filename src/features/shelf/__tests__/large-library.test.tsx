import { act, screen } from '@testing-library/react-native';

import { BookCover } from '@/components/books/book-cover';
import { updateBook } from '@/store/actions/book-actions';
import * as libraryStoreModule from '@/store/library-store';
import { generateLibrary } from '@dev/sample-library/generated-library';
import { NOW } from '@test/builders/change-context';
import { chooseShelfOption, selectShelf } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';

// Each cell renders one BookCover, so its calls count the cells' renders.
jest.mock('@/components/books/book-cover', () => ({
  ...jest.requireActual('@/components/books/book-cover'),
  BookCover: jest.fn(() => null),
}));

const library = generateLibrary(10_000, NOW);

async function renderAllBooks() {
  const createStoreSpy = jest.spyOn(libraryStoreModule, 'createLibraryStore');
  await renderApp(library);
  await selectShelf('All');
  return { store: createStoreSpy.mock.results.at(-1)?.value };
}

it('mounts fewer than 100 cells for 10,000 books', async () => {
  await renderAllBooks();

  expect(screen.getByRole('tab', { name: 'All, 10000' })).toBeSelected();
  expect(screen.UNSAFE_getAllByType(BookCover).length).toBeLessThan(100);
});

it('mounts fewer than 100 rows in Arrange mode', async () => {
  await renderAllBooks();

  await chooseShelfOption('Arrange');

  expect(screen.getAllByRole('button', { name: /of 10000$/ }).length).toBeLessThan(100);
});

it('re-renders one cell when one book changes', async () => {
  const { store } = await renderAllBooks();
  const bookId = screen.UNSAFE_getAllByType(BookCover)[1].props.book.id;
  jest.mocked(BookCover).mockClear();

  await act(async () => updateBook(store, bookId, (book) => ({ ...book, title: 'Renamed' })));

  expect(jest.mocked(BookCover).mock.calls.map(([props]) => props.book.title)).toEqual(['Renamed']);
});
