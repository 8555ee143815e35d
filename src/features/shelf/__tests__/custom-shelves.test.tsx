import { screen } from '@testing-library/react-native';

import { listCustomShelves } from '@/domain/shelves/segments';
import { buildBook } from '@test/builders/book';
import { buildShelves } from '@test/builders/shelf';
import { chooseShelfOption, selectShelf } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

async function renderWithShelves() {
  const book = buildBook({ shelfIds: ['Book club'], sortIndexByShelfId: { 'Book club': 1 } });
  const app = await renderApp({ books: [book], shelves: buildShelves('Favourites', 'Book club') });
  const readShelfNames = () =>
    listCustomShelves(app.readLibrary().shelves).map((shelf) => shelf.name);
  return { ...app, readShelfNames };
}

async function submitNewShelf(name: string) {
  await pressButton('New shelf');
  await fillField('Shelf name', name);
  await pressButton('Create shelf');
}

async function chooseBookClubAction(actionName: string) {
  await chooseShelfOption('Your shelves');
  await pressButton('Book club, 2 of 2');
  await pressButton(actionName);
}

describe('creating a shelf', () => {
  it('saves it last, with a trimmed name', async () => {
    const { readShelfNames } = await renderWithShelves();
    await chooseShelfOption('Your shelves');

    await submitNewShelf('  Holiday ');

    expect(readShelfNames()).toEqual(['Favourites', 'Book club', 'Holiday']);
  });

  it('selects it on the Shelf tab', async () => {
    await renderWithShelves();

    await submitNewShelf('Holiday');

    expect(screen.getByRole('tab', { name: 'Holiday, 0' })).toBeSelected();
  });

  it.each([
    ['  ', 'Give the shelf a name.'],
    ['favourites', 'You already have a shelf with this name.'],
    ['Wishlist', 'You already have a shelf with this name.'],
    ['x'.repeat(41), 'Keep the name to 40 characters.'],
  ])('rejects the name "%s"', async (name, expectedMessage) => {
    await renderWithShelves();

    await submitNewShelf(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the typed name when the disk is full', async () => {
    const { services } = await renderWithShelves();
    services.storage.failAfterWrites(0);

    await submitNewShelf('Holiday');

    expect(screen.getByLabelText('Shelf name')).toHaveDisplayValue('Holiday');
  });

  it('asks before discarding a typed name', async () => {
    await renderWithShelves();
    await pressButton('New shelf');
    await fillField('Shelf name', 'Holiday');

    await pressButton('Dismiss');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

it('renames a shelf, even when only the case changes', async () => {
  const { readShelfNames } = await renderWithShelves();
  await chooseBookClubAction('Rename');

  await fillField('Shelf name', 'Book Club');
  await pressButton('Save');

  expect(readShelfNames()).toEqual(['Favourites', 'Book Club']);
});

it('reorders shelves', async () => {
  const { readShelfNames } = await renderWithShelves();

  await chooseBookClubAction('Move up');

  expect(readShelfNames()).toEqual(['Book club', 'Favourites']);
});

describe('deleting a shelf', () => {
  it.each([
    ['Delete shelf', ['Favourites']],
    ['Cancel', ['Favourites', 'Book club']],
  ])('follows the answer "%s"', async (answer, expectedNames) => {
    const { readShelfNames } = await renderWithShelves();
    await chooseBookClubAction('Delete');

    await pressButton(answer);

    expect(readShelfNames()).toEqual(expectedNames);
  });

  it('keeps its books, without a reference to it', async () => {
    const { readLibrary } = await renderWithShelves();
    await chooseBookClubAction('Delete');

    await pressButton('Delete shelf');

    expect(readLibrary().books).toEqual([
      expect.objectContaining({ shelfIds: [], sortIndexByShelfId: {} }),
    ]);
  });

  it('moves the selection to a segment that has books', async () => {
    await renderWithShelves();
    await selectShelf('Book club');
    await chooseBookClubAction('Delete');

    await pressButton('Delete shelf');
    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'TBR, 1' })).toBeSelected();
  });
});
