import { screen } from '@testing-library/react-native';

import { buildBook, buildReadThrough, buildSession } from '@test/builders/book';
import { buildShelfBooks, buildShelves } from '@test/builders/shelf';
import { createLabelPattern } from '@test/create-label-pattern';
import { chooseShelfOption, searchLibrary, selectShelf } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';
import { fillField, pressButton, pressControl } from '@test/user-actions';

const TITLES = ['Emma', 'Circe', 'Walden'];

/** Selects "Emma" and "Circe", and not "Walden". */
async function renderWithSelection(books = buildShelfBooks(TITLES)) {
  const app = await renderApp({ books, shelves: buildShelves('Favourites') });
  await chooseShelfOption('Select books');
  await pressControl('checkbox', createLabelPattern('Emma'));
  await pressControl('checkbox', createLabelPattern('Circe'));
  return app;
}

it('starts with a long press on a cover', async () => {
  const { user } = await renderApp({ books: [buildBook()] });

  await user.longPress(screen.getByRole('button', { name: /^Salt Roads/ }));

  expect(screen.getByRole('checkbox', { name: /^Salt Roads/ })).toBeChecked();
});

it('limits Select all to the matches of a search', async () => {
  const { user } = await renderApp({ books: buildShelfBooks(['Emma', 'Emmanuel', 'Walden']) });
  await searchLibrary('emma');
  await user.longPress(screen.getByRole('button', { name: /^Emma,/ }));

  await pressButton('Select all');

  expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
});

it('does not act on selected books that another segment hides', async () => {
  await renderWithSelection();

  await selectShelf('Finished');

  expect(screen.getByRole('button', { name: 'Delete selected books' })).toBeDisabled();
});

it('deletes the selected books after confirmation', async () => {
  const { readLibrary } = await renderWithSelection();

  await pressButton('Delete selected books');
  await pressButton('Delete');

  expect(readLibrary().books).toMatchObject([{ title: 'Walden' }]);
});

describe('Shelve', () => {
  it('adds the books to a shelf', async () => {
    const { readLibrary } = await renderWithSelection();

    await pressButton('Shelve');
    await pressButton('Add to Favourites');

    expect(readLibrary().books.map((book) => book.shelfIds)).toEqual([
      ['Favourites'],
      ['Favourites'],
      [],
    ]);
  });

  it('removes the books from a shelf', async () => {
    const books = buildShelfBooks(TITLES, { shelfIds: ['Favourites'] });
    const { readLibrary } = await renderWithSelection(books);

    await pressButton('Shelve');
    await pressButton('Remove from Favourites');

    expect(readLibrary().books.map((book) => book.shelfIds)).toEqual([[], [], ['Favourites']]);
  });

  it('adds the books to a new shelf', async () => {
    await renderWithSelection();

    await pressButton('Shelve');
    await pressButton('Add to a new shelf');
    await fillField('Shelf name', 'Holiday');
    await pressButton('Create shelf');

    expect(await screen.findByRole('tab', { name: 'Holiday, 2' })).toBeOnTheScreen();
  });
});

describe('Change', () => {
  it.each([
    ['status', 'Reading', ['reading', 'reading', 'tbr']],
    ['status', 'Wishlist', ['wishlist', 'wishlist', 'tbr']],
    ['status', 'Finished, no date', ['finished', 'finished', 'tbr']],
    ['format', 'E-book', ['ebook', 'ebook', 'print']],
    ['owned', 'Not owned', [false, false, true]],
  ] as const)('sets %s on the selected books', async (field, buttonName, expectedValues) => {
    const { readLibrary } = await renderWithSelection();

    await pressButton('Change');
    await pressButton(buttonName);

    expect(readLibrary().books.map((book) => book[field])).toEqual(expectedValues);
  });

  it('does not offer an illegal status move for books with reading history', async () => {
    const history = { readThroughs: [buildReadThrough()], sessions: [buildSession()] };
    await renderWithSelection(buildShelfBooks(TITLES, history));

    await pressButton('Change');

    expect(screen.queryByRole('button', { name: /^(Finished|Wishlist)/ })).not.toBeOnTheScreen();
  });

  it('moves only the books for which the move is legal', async () => {
    const { readLibrary } = await renderApp({ books: [buildBook(), buildBook({ status: 'dnf' })] });
    await selectShelf('All');
    await chooseShelfOption('Select books');
    await pressButton('Select all');

    await pressButton('Change');
    await pressButton('Reading (1 of 2)');

    expect(readLibrary().books.map((book) => book.status)).toEqual(['reading', 'dnf']);
  });

  it('is reverted by Undo', async () => {
    const books = buildShelfBooks(TITLES);
    const { readLibrary } = await renderWithSelection(books);
    await pressButton('Change');
    await pressButton('Reading');

    await pressButton('Undo');

    expect(readLibrary().books).toEqual(books);
  });

  it.each([
    [0, "That didn't save"],
    [1, 'Only 1 book changed'],
  ])('reports a disk that is full after %d writes as "%s"', async (writeCount, expectedText) => {
    const { services } = await renderWithSelection();
    services.storage.failAfterWrites(writeCount);

    await pressButton('Change');
    await pressButton('E-book');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers the edit for the remaining book after a failed write', async () => {
    const { services } = await renderWithSelection();
    services.storage.failAfterWrites(1);

    await pressButton('Change');
    await pressButton('E-book');

    expect(screen.getByRole('button', { name: 'E-book (1 of 2)' })).toBeOnTheScreen();
  });
});
