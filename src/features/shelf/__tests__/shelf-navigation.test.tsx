import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders/book';
import { NOW } from '@test/builders/change-context';
import { chooseShelfOption, openJournal, searchLibrary, selectShelf } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';
import { fillField, pressButton, pressControl, selectTab } from '@test/user-actions';

it.each([
  ['Import from another app', /^Import/],
  ['I have a share code', 'Shared shelves'],
])('follows "%s" from the empty library', async (buttonName, expectedHeading) => {
  await renderApp();

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it.each(['Series', 'Loans'])('opens %s from the menu', async (name) => {
  await renderApp({ books: [buildBook()] });

  await chooseShelfOption(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('opens the journal of a tapped book', async () => {
  await renderApp({ books: [buildBook()] });

  await openJournal('Salt Roads');

  expect(screen.getByRole('heading', { name: 'Salt Roads' })).toBeOnTheScreen();
});

it('opens Next Read from TBR', async () => {
  await renderApp({ books: [buildBook()] });

  await pressButton('Next Read');

  expect(screen.getByRole('heading', { name: 'Next Read' })).toBeOnTheScreen();
});

it('opens the saved scans from their card', async () => {
  const scannedAt = NOW.toISOString();
  await renderApp({ pendingIsbns: [{ isbn13: '9781111111113', status: 'tbr', scannedAt }] });

  await pressButton('1 scan to complete');

  expect(await screen.findByRole('heading', { name: 'Saved scans' })).toBeOnTheScreen();
});

describe('after adding a book', () => {
  async function addBookToTbr(title: string) {
    await pressButton('Add book');
    await selectTab('Manual');
    await fillField('Title', title);
    await pressControl('radio', 'TBR');
    await pressButton('Save');
    await pressButton('Back');
  }

  it('leaves a segment that does not hold it', async () => {
    await renderApp({ books: [buildBook({ status: 'reading' })] });
    await selectShelf('Wishlist');

    await addBookToTbr('Emma');

    expect(screen.getByRole('tab', { name: 'TBR, 1' })).toBeSelected();
  });

  it('stays on a segment that holds it', async () => {
    await renderApp({ books: [buildBook()] });
    await selectShelf('All');

    await addBookToTbr('Emma');

    expect(screen.getByRole('tab', { name: 'All, 2' })).toBeSelected();
  });

  it('ends a search that would hide it', async () => {
    await renderApp({ books: [buildBook()] });
    await searchLibrary('salt');

    await addBookToTbr('Emma');

    expect(screen.getByRole('button', { name: /^Emma,/ })).toBeOnTheScreen();
  });
});
