import { screen } from '@testing-library/react-native';

import type { Book } from '@/domain/books/book';
import { buildBook } from '@test/builders/book';
import { advanceTime, setOnline } from '@test/device-events';
import type { FakeServices } from '@test/fakes/create-fake-services';
import { pickImportFile } from '@test/journeys/transfer';
import { renderApp } from '@test/render-app';
import { SALT_ROADS_ISBN, UNKNOWN_ISBN } from '@test/sample-isbns';
import { pressAsyncButton, pressButton, selectTab } from '@test/user-actions';

const REQUEST_TIMEOUT_MS = 10_000;

const SALT_ROADS = buildBook({ isbn13: SALT_ROADS_ISBN, pageCount: null });
const UNKNOWN_BOOKS = Array.from({ length: 5 }, (_, index) =>
  buildBook({ title: `Book ${index}` }),
);
const SIX_BOOKS = [SALT_ROADS, ...UNKNOWN_BOOKS];

async function renderScreen(books: Book[]) {
  const app = await renderApp({ books });
  await selectTab('Profile');
  await pressButton('Fill in details');
  return app;
}

async function startLookup() {
  await pressAsyncButton(/^Look up/);
}

/** The server answers the next search, and none after it. */
function stallAfterNextSearch({ api, server }: FakeServices) {
  const { searchBooks } = api;
  jest.spyOn(api, 'searchBooks').mockImplementationOnce((query) => {
    const response = searchBooks(query);
    server.setNetworkCondition('unresponsive');
    return response;
  });
}

describe('before the look-up', () => {
  it('shows the count of each missing detail', async () => {
    await renderScreen([SALT_ROADS, buildBook(), buildBook({ genre: 'Art' })]);

    expect(await screen.findByText('2 without a genre')).toBeOnTheScreen();
    expect(screen.getByText('1 without a page count')).toBeOnTheScreen();
    expect(screen.getByText('3 without a cover')).toBeOnTheScreen();
  });

  it('sends no request', async () => {
    const { services } = await renderScreen([SALT_ROADS]);

    await screen.findByText('What will be sent');

    expect(services.server.requests).toEqual([]);
  });

  it('disables the button while offline', async () => {
    const { services } = await renderScreen([SALT_ROADS]);

    await setOnline(services, false);

    expect(screen.getByRole('button', { name: 'Look up 1 book' })).toBeDisabled();
  });

  it.each([
    ['Nothing is missing', buildBook({ genre: 'Art', coverUri: 'https://example.com/1.jpg' })],
    ['Nothing to look up', buildBook({ authors: [] })],
  ])('shows "%s"', async (expectedText, book) => {
    await renderScreen([book]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a completed look-up', () => {
  it.each([SALT_ROADS_ISBN, UNKNOWN_ISBN, null])(
    'fills a book whose ISBN is %s',
    async (isbn13) => {
      const book = { ...SALT_ROADS, isbn13, updatedAt: '2020-01-01T00:00:00.000Z' };
      const { readLibrary } = await renderScreen([book]);

      await startLookup();

      expect(readLibrary().books).toEqual([{ ...book, genre: 'Fiction', pageCount: 320 }]);
    },
  );

  it('does not send a book without an author', async () => {
    const { services } = await renderScreen([SALT_ROADS, buildBook({ authors: [] })]);

    await startLookup();

    expect(services.server.requests).toMatchObject([{ query: { isbn: SALT_ROADS_ISBN } }]);
  });

  it.each([
    [/something new for 1 of 6 books/, SIX_BOOKS],
    [/the catalogue had nothing to add/, UNKNOWN_BOOKS],
  ])('shows %s', async (expectedText, books) => {
    await renderScreen(books);

    await startLookup();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('fills more books than one batch holds', async () => {
    await renderScreen(Array.from({ length: 101 }, () => buildBook()));

    await startLookup();

    expect(await screen.findByText(/101 of 101 books\.$/)).toBeOnTheScreen();
  });

  it('shows a badge that the new page counts earn', async () => {
    await renderScreen(
      Array.from({ length: 4 }, () => buildBook({ status: 'finished', pageCount: null })),
    );

    await startLookup();

    expect(await screen.findByText('1,000 pages')).toBeOnTheScreen();
  });
});

describe('an interrupted look-up', () => {
  it.each(['Stop', 'Back'])('saves the matches after %s', async (buttonName) => {
    const { services, readLibrary } = await renderScreen(SIX_BOOKS);
    stallAfterNextSearch(services);
    await startLookup();

    await pressAsyncButton(buttonName);

    expect(readLibrary().books).toContainEqual({ ...SALT_ROADS, genre: 'Fiction', pageCount: 320 });
  });

  it.each([
    ['unreachable', "Can't reach Foxleaf"],
    ['unresponsive', 'That took too long'],
  ] as const)('reports a server that is %s', async (condition, expectedText) => {
    const { services } = await renderScreen([SALT_ROADS]);
    services.server.setNetworkCondition(condition);

    await startLookup();
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('stops at a rate limit', async () => {
    const { services } = await renderScreen(SIX_BOOKS);
    services.server.rejectNextRequest(429, 'rate_limited');

    await startLookup();

    expect(await screen.findByText('Time for a short break')).toBeOnTheScreen();
    expect(screen.getByText('3 of 6 books checked')).toBeOnTheScreen();
  });

  it('repeats only the failed request on Continue', async () => {
    const { services } = await renderScreen(SIX_BOOKS);
    services.server.rejectNextRequest(429, 'rate_limited');
    await startLookup();

    await pressAsyncButton('Continue');

    expect(services.server.requests).toHaveLength(7);
  });

  it('repeats only the failed request after the screen is reopened', async () => {
    const { services } = await renderScreen(SIX_BOOKS);
    services.server.rejectNextRequest(429, 'rate_limited');
    await startLookup();
    await pressButton('Back');
    await pressButton('Fill in details');

    await startLookup();

    expect(services.server.requests).toHaveLength(7);
  });

  it('counts only the books saved before the disk was full', async () => {
    const { services } = await renderScreen([buildBook(), buildBook()]);
    services.storage.failAfterWrites(1);

    await startLookup();

    expect(await screen.findByText("Some details didn't save")).toBeOnTheScreen();
    expect(screen.getByText('1')).toBeOnTheScreen();
  });

  it('saves the remaining matches without the server once the disk has space', async () => {
    const { services, readLibrary } = await renderScreen([SALT_ROADS]);
    services.storage.failAfterWrites(0);
    await startLookup();
    services.storage.failAfterWrites(Infinity);
    services.server.setNetworkCondition('unreachable');

    await pressAsyncButton('Continue');

    expect(readLibrary().books).toMatchObject([{ genre: 'Fiction' }]);
  });
});

describe('the import summary', () => {
  async function renderSummary(csvText: string) {
    const { services } = await renderApp();
    await pickImportFile(services, csvText);
    await pressButton('Import 1 row');
    await screen.findByText('Welcome home');
  }

  it('links to the screen when an imported book lacks details', async () => {
    await renderSummary('Title,Author\nSalt Roads,N. Okoye');

    await pressButton('Fill in details');

    expect(await screen.findByRole('button', { name: 'Look up 1 book' })).toBeOnTheScreen();
  });

  it('has no link when no imported book can be looked up', async () => {
    await renderSummary('Title\nSalt Roads');

    expect(screen.queryByRole('button', { name: 'Fill in details' })).toBeNull();
  });
});
