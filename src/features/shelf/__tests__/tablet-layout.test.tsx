import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders/book';
import { buildShelfBooks } from '@test/builders/shelf';
import { resizeWindow, TABLET_LANDSCAPE_SIZE, TABLET_PORTRAIT_SIZE } from '@test/device-events';
import {
  chooseShelfOption,
  listShelfTitles,
  searchLibrary,
  selectShelf,
} from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';
import { fillField, pressButton, pressControl } from '@test/user-actions';

function renderLandscape() {
  return renderApp({
    books: buildShelfBooks(['Emma', 'Circe']),
    windowSize: TABLET_LANDSCAPE_SIZE,
  });
}

it('opens with the journal of the first book', async () => {
  await renderLandscape();

  expect(screen.getByRole('heading', { name: 'Emma' })).toBeOnTheScreen();
});

it('shows the journal of a tapped book beside the shelf', async () => {
  await renderLandscape();

  await pressButton(/^Circe,/);

  expect(screen.getByRole('heading', { name: 'Circe' })).toBeOnTheScreen();
  expect(listShelfTitles()).toEqual(['Emma', 'Circe']);
});

it('shows the journal of the first book on a newly selected shelf', async () => {
  const books = [buildBook({ title: 'Emma' }), buildBook({ title: 'Kim', status: 'wishlist' })];
  await renderApp({ books, windowSize: TABLET_LANDSCAPE_SIZE });

  await selectShelf('Wishlist');

  expect(screen.getByRole('heading', { name: 'Kim' })).toBeOnTheScreen();
});

it('keeps the journal when its book moves to another shelf', async () => {
  await renderLandscape();

  await pressButton('Status: TBR');
  await pressButton('Reading');

  expect(screen.getByRole('heading', { name: 'Emma' })).toBeOnTheScreen();
  expect(listShelfTitles()).toEqual(['Circe']);
});

it('shows the next journal when its book is deleted', async () => {
  await renderLandscape();
  await chooseShelfOption('Select books');
  await pressControl('checkbox', /^Emma,/);

  await pressButton('Delete selected books');
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'Circe' })).toBeOnTheScreen();
});

describe('rotation', () => {
  it('hides the journal in portrait', async () => {
    await renderLandscape();

    await resizeWindow(TABLET_PORTRAIT_SIZE);

    expect(screen.queryByRole('heading', { name: 'Emma' })).not.toBeOnTheScreen();
  });

  it('keeps the selected journal', async () => {
    await renderLandscape();
    await pressButton(/^Circe,/);

    await resizeWindow(TABLET_PORTRAIT_SIZE);
    await resizeWindow(TABLET_LANDSCAPE_SIZE);

    expect(screen.getByRole('heading', { name: 'Circe' })).toBeOnTheScreen();
  });

  it('keeps the search text', async () => {
    await renderLandscape();
    await searchLibrary('circe');

    await resizeWindow(TABLET_PORTRAIT_SIZE);

    expect(screen.getByLabelText('Search your library')).toHaveDisplayValue('circe');
  });

  it('keeps the text in an open sheet', async () => {
    await renderLandscape();
    await pressButton('New shelf');
    await fillField('Shelf name', 'Holiday');

    await resizeWindow(TABLET_PORTRAIT_SIZE);

    expect(screen.getByLabelText('Shelf name')).toHaveDisplayValue('Holiday');
  });
});
