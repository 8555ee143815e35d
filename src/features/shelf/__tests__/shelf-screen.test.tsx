import { screen, within } from '@testing-library/react-native';

import { buildBook, buildSession } from '@test/builders/book';
import { NOW, TODAY } from '@test/builders/change-context';
import { buildLoan } from '@test/builders/journal';
import { buildShelves } from '@test/builders/shelf';
import { listShelfTitles, selectShelf } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';

function listSegmentLabels() {
  return within(screen.getByLabelText('Shelves'))
    .getAllByRole('tab')
    .map((tab) => tab.props.accessibilityLabel);
}

describe('segments', () => {
  it('lists the status shelves, the custom shelves and All, with counts', async () => {
    const books = [buildBook({ shelfIds: ['Favourites'] }), buildBook({ status: 'finished' })];

    await renderApp({ books, shelves: buildShelves('Favourites') });

    expect(listSegmentLabels()).toEqual([
      'Wishlist, 0',
      'TBR, 1',
      'Reading, 0',
      'Finished, 1',
      'Favourites, 1',
      'All, 2',
    ]);
  });

  it('ends with Did not finish when that shelf has a book', async () => {
    await renderApp({ books: [buildBook({ status: 'dnf' })] });

    expect(listSegmentLabels().at(-1)).toBe('Did not finish, 1');
  });

  it('shows only the books of the selected segment', async () => {
    await renderApp({ books: [buildBook(), buildBook({ title: 'Emma', status: 'finished' })] });

    await selectShelf('Finished');

    expect(listShelfTitles()).toEqual(['Emma']);
  });

  it('opens on a segment that has books', async () => {
    await renderApp({ books: [buildBook({ status: 'finished' })] });

    expect(screen.getByRole('tab', { name: 'Finished, 1' })).toBeSelected();
  });

  it('restores the selection after a restart', async () => {
    const { restartApp } = await renderApp({ books: [buildBook()] });
    await selectShelf('All');

    await restartApp();

    expect(screen.getByRole('tab', { name: 'All, 1' })).toBeSelected();
  });

  it('does not reopen on an empty segment', async () => {
    const { restartApp } = await renderApp({ books: [buildBook()] });
    await selectShelf('Wishlist');

    await restartApp();

    expect(screen.getByRole('tab', { name: 'TBR, 1' })).toBeSelected();
  });

  it('switches when the disk is full', async () => {
    const { services } = await renderApp({ books: [buildBook()] });
    services.storage.failAfterWrites(0);

    await selectShelf('All');

    expect(screen.getByRole('tab', { name: 'All, 1' })).toBeSelected();
  });

  it.each([
    ['Wishlist', 'No wishes yet'],
    ['TBR', 'Nothing waiting to be read'],
    ['Reading', 'Between books'],
    ['Finished', 'No finished books yet'],
    ['Favourites', 'This shelf is empty'],
  ])('has an empty state for %s', async (shelfName, expectedTitle) => {
    await renderApp({ books: [buildBook({ status: 'dnf' })], shelves: buildShelves('Favourites') });

    await selectShelf(shelfName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('covers', () => {
  it('marks a lent book', async () => {
    const loans = [buildLoan()];

    await renderApp({ books: [buildBook({ loans })] });

    expect(screen.getByRole('button', { name: /lent to Mum$/ })).toHaveTextContent(/Lent/);
  });

  it('does not mark a returned book', async () => {
    const loans = [buildLoan({ returnedAt: TODAY })];

    await renderApp({ books: [buildBook({ loans })] });

    expect(screen.queryByText('Lent')).not.toBeOnTheScreen();
  });

  it('states the progress of a current book', async () => {
    const book = buildBook({ status: 'reading', sessions: [buildSession({ endPage: 80 })] });

    await renderApp({ books: [book] });

    expect(
      screen.getByRole('button', { name: 'Salt Roads, N. Okoye, 25% read' }),
    ).toBeOnTheScreen();
  });
});

describe('cards', () => {
  const pendingIsbns = [
    { isbn13: '9780000000017', status: 'tbr' as const, scannedAt: NOW.toISOString() },
  ];

  it('offers Next Read on an empty TBR', async () => {
    await renderApp({ books: [buildBook({ status: 'finished' })] });

    await selectShelf('TBR');

    expect(screen.getByRole('button', { name: 'Next Read' })).toBeOnTheScreen();
  });

  it.each([
    ['an empty library', []],
    ['a library with books', [buildBook()]],
  ])('counts the pending scans in %s', async (_description, books) => {
    await renderApp({ books, pendingIsbns });

    expect(screen.getByRole('button', { name: '1 scan to complete' })).toBeOnTheScreen();
  });
});
