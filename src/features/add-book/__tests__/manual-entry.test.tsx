import { act, fireEvent, screen } from '@testing-library/react-native';

import { calculatePeriodTotals } from '@/domain/reading/activity';
import { createSeries } from '@/domain/series/series';
import { createCustomShelf, SYSTEM_SHELVES } from '@/domain/shelves/shelf';
import { buildBook } from '@test/builders/book';
import { buildChangeContext } from '@test/builders/change-context';
import { openAddBook } from '@test/journeys/add-book';
import { fillField, pressAsyncButton, pressButton, pressControl } from '@test/user-actions';

async function enterSaltRoads(options = {}) {
  const app = await openAddBook('Manual', options);
  await fillField('Title', 'Salt Roads');
  await fillField('Authors', 'N. Okoye');
  return app;
}

describe('saving', () => {
  it("replaces Add Book with the book's journal", async () => {
    await enterSaltRoads();

    await pressAsyncButton('Save');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.queryByText('Add Book', { includeHiddenElements: true })).toBeNull();
  });

  it('requires a title', async () => {
    const { readLibrary } = await openAddBook('Manual');

    await pressAsyncButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the book a title.');
    expect(readLibrary().books).toEqual([]);
  });

  it('adds one book for a double tap', async () => {
    const { readLibrary } = await enterSaltRoads();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(readLibrary().books).toHaveLength(1);
  });

  it('keeps the form after a failed write', async () => {
    const { services } = await enterSaltRoads();
    services.storage.failAfterWrites(0);

    await pressAsyncButton('Save');

    expect(screen.getByText("That didn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Salt Roads');
  });

  it('asks before it closes with typed text', async () => {
    await enterSaltRoads();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('warns about a wrong check digit', async () => {
    await enterSaltRoads();

    await fillField('ISBN', '978-0-00-000001-7');

    expect(screen.getByText(/may have a typo/)).toBeOnTheScreen();
  });

  it('saves an ISBN with a wrong check digit', async () => {
    const { readLibrary } = await enterSaltRoads();
    await fillField('ISBN', '978-0-00-000001-7');

    await pressAsyncButton('Save');

    expect(readLibrary().books).toMatchObject([{ isbn13: '9780000000017' }]);
  });
});

describe('a finished book', () => {
  it('counts toward no year when its date is not remembered', async () => {
    const { readLibrary } = await enterSaltRoads();
    await pressControl('radio', 'Finished');
    await pressControl('checkbox', "Don't remember");

    await pressAsyncButton('Save');

    const { books, activity } = readLibrary();
    expect(books).toMatchObject([{ status: 'finished', finishedAt: null }]);
    expect(calculatePeriodTotals(activity, '2026').finishedCount).toBe(0);
  });

  it('takes the picked finish date', async () => {
    const { services, readLibrary } = await enterSaltRoads();
    await pressControl('radio', 'Finished');
    await pressButton('Finished on: Today');
    await services.dateTimePicker.selectDate(new Date('2019-05-04T12:00:00'));

    await pressAsyncButton('Save');

    expect(readLibrary().books).toMatchObject([{ finishedAt: '2019-05-04' }]);
  });

  it('celebrates the badge that it earns', async () => {
    await enterSaltRoads();
    await pressControl('radio', 'Finished');

    await pressAsyncButton('Save');

    expect(screen.getByText('First book')).toBeOnTheScreen();
  });
});

describe('details', () => {
  it('puts the book on the checked shelf', async () => {
    const shelf = createCustomShelf(SYSTEM_SHELVES, 'Book club', buildChangeContext());
    const { readLibrary } = await enterSaltRoads({ shelves: [...SYSTEM_SHELVES, shelf] });
    await pressControl('checkbox', 'Book club');

    await pressAsyncButton('Save');

    expect(readLibrary().books).toMatchObject([{ shelfIds: [shelf.id] }]);
  });

  it('joins a suggested series', async () => {
    const series = createSeries('Tide Cycle', buildChangeContext());
    const { readLibrary } = await enterSaltRoads({ series: [series] });
    await pressButton('More details');
    await fillField('Series', 'tid');
    await pressButton('Use Tide Cycle');

    await pressAsyncButton('Save');

    expect(readLibrary().books).toMatchObject([{ seriesId: series.id }]);
  });

  it("saves an audiobook's length in minutes", async () => {
    const { readLibrary } = await enterSaltRoads();
    await pressButton('More details');
    await pressControl('radio', 'Audiobook');
    await fillField('Audiobook length, hours', '11');
    await fillField('Audiobook length, minutes', '5');

    await pressAsyncButton('Save');

    expect(readLibrary().books).toMatchObject([{ format: 'audio', durationMinutes: 665 }]);
  });

  it.each([
    ['Wishlist', false],
    ['Reading', true],
  ])('saves a book on %s with owned %s', async (statusLabel, owned) => {
    const { readLibrary } = await enterSaltRoads();
    await pressControl('radio', statusLabel);

    await pressAsyncButton('Save');

    expect(readLibrary().books).toMatchObject([{ owned }]);
  });
});

describe('a duplicate', () => {
  it.each([
    ['Open the one I have', 1],
    ['Add a second copy', 2],
  ])('opens a journal after "%s", with %i in the library', async (choice, expectedCount) => {
    const { readLibrary } = await enterSaltRoads({ books: [buildBook()] });
    await pressAsyncButton('Save');

    await pressAsyncButton(choice);

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(readLibrary().books).toHaveLength(expectedCount);
  });
});
