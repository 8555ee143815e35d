import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders/book';
import {
  advanceTime,
  PHONE_SIZE,
  resizeWindow,
  setOnline,
  TABLET_LANDSCAPE_SIZE,
  TABLET_PORTRAIT_SIZE,
} from '@test/device-events';
import { openAddBook, searchCatalogue } from '@test/journeys/add-book';
import { UNKNOWN_ISBN } from '@test/sample-isbns';
import {
  fillField,
  pressAsyncButton,
  pressButton,
  pressControl,
  selectTab,
} from '@test/user-actions';

const SALT_ROADS_RESULT = 'Salt Roads by N. Okoye';

describe('results', () => {
  it('saves a result with its catalogue details and series', async () => {
    const { readLibrary } = await openAddBook('Search');
    await searchCatalogue('tehanu');
    await pressButton('Tehanu by Ursula K. Le Guin');

    await pressAsyncButton('Save');

    const { books, series } = readLibrary();
    expect(series).toMatchObject([{ name: 'Earthsea Cycle' }]);
    expect(books).toMatchObject([
      {
        title: 'Tehanu',
        isbn13: '9780689845338',
        pageCount: 252,
        genre: 'Fantasy',
        seriesId: series[0]?.id,
        seriesNumber: 4,
        source: 'search',
        externalId: 'fl-0076',
      },
    ]);
  });

  it('sends one request for a word typed without a pause', async () => {
    const { services, user } = await openAddBook('Search');

    await user.type(screen.getByLabelText('Search the catalogue'), 'salt');

    expect(await screen.findByRole('button', { name: SALT_ROADS_RESULT })).toBeOnTheScreen();
    expect(services.server.requests).toHaveLength(1);
  });

  it('flags a result that is in the library in another edition', async () => {
    await openAddBook('Search', { books: [buildBook({ isbn13: UNKNOWN_ISBN })] });

    await searchCatalogue('salt');

    expect(screen.getByRole('button', { name: /already in your library$/ })).toBeOnTheScreen();
  });

  it('warns before saving another edition of a library book', async () => {
    await openAddBook('Search', { books: [buildBook({ isbn13: UNKNOWN_ISBN })] });
    await searchCatalogue('salt');
    await pressButton(/^Salt Roads by/);

    await pressAsyncButton('Save');

    expect(screen.getByRole('button', { name: 'Add a second copy' })).toBeOnTheScreen();
  });

  it('returns from the prefilled form to the results', async () => {
    await openAddBook('Search');
    await searchCatalogue('salt');
    await pressButton(SALT_ROADS_RESULT);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: SALT_ROADS_RESULT })).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('reports a query that is not in the catalogue', async () => {
    await openAddBook('Search');

    await searchCatalogue('Harbour Lights');

    expect(screen.getByText('Not in the catalogue')).toBeOnTheScreen();
  });

  it('starts a manual entry from a query that is not in the catalogue', async () => {
    await openAddBook('Search');
    await searchCatalogue('Harbour Lights');

    await pressButton('Add it manually');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbour Lights');
  });

  it('offers manual entry while offline', async () => {
    const { services } = await openAddBook('Search');
    await setOnline(services, false);

    await searchCatalogue('salt');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add it manually' })).toBeOnTheScreen();
  });

  it('sends no request while offline', async () => {
    const { services } = await openAddBook('Search');
    await setOnline(services, false);

    await searchCatalogue('salt');

    expect(services.server.requests).toEqual([]);
  });

  it.each(['unreachable', 'captivePortal200'] as const)(
    'offers manual entry when the network is %s',
    async (condition) => {
      const { services } = await openAddBook('Search');
      services.server.setNetworkCondition(condition);

      await searchCatalogue('salt');

      expect(screen.getByText('Search is unreachable')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Add it manually' })).toBeOnTheScreen();
    },
  );

  it('shows skeletons until the server responds', async () => {
    const { services } = await openAddBook('Search');
    services.server.setNetworkCondition('unresponsive');

    await searchCatalogue('salt');

    expect(screen.getByRole('progressbar', { name: 'Searching' })).toBeOnTheScreen();
  });

  it('retries from the toast that follows a timeout', async () => {
    const { services } = await openAddBook('Search');
    services.server.setNetworkCondition('unresponsive');
    await searchCatalogue('salt');
    await advanceTime(10_000);
    services.server.setNetworkCondition('online');

    await pressAsyncButton('Retry');

    expect(screen.getByRole('button', { name: SALT_ROADS_RESULT })).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  it.each([
    ['Search', 'Search the catalogue'],
    ['Manual', 'Title'],
  ] as const)('stays in %s across a change of tab', async (tabName, label) => {
    await openAddBook(tabName);
    await fillField(label, 'Harbour');

    await selectTab('Scan');
    await selectTab(tabName);
    await advanceTime(0);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Harbour');
  });

  it('stays in a prefilled form across a rotation', async () => {
    await openAddBook('Search', { windowSize: TABLET_LANDSCAPE_SIZE });
    await searchCatalogue('salt');
    await pressButton(SALT_ROADS_RESULT);
    await fillField('Pages', '333');

    await resizeWindow(TABLET_PORTRAIT_SIZE);

    expect(screen.getByLabelText('Pages')).toHaveDisplayValue('333');
  });

  it.each([PHONE_SIZE, TABLET_LANDSCAPE_SIZE])(
    'is not replaced by a result without confirmation at width $width',
    async (windowSize) => {
      await openAddBook('Manual', { windowSize });
      await fillField('Title', 'Harbour');
      await selectTab('Search');
      await searchCatalogue('salt');

      await pressButton(SALT_ROADS_RESULT);

      expect(screen.getByText('Discard the details you entered?')).toBeOnTheScreen();
    },
  );
});

describe('on a landscape tablet', () => {
  it('shows the results beside the prefilled form', async () => {
    await openAddBook('Search', { windowSize: TABLET_LANDSCAPE_SIZE });
    await searchCatalogue('salt');

    await pressButton(SALT_ROADS_RESULT);

    expect(screen.getByRole('button', { name: SALT_ROADS_RESULT })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Salt Roads');
  });

  it('keeps the chosen status when a result fills the form', async () => {
    await openAddBook('Search', { windowSize: TABLET_LANDSCAPE_SIZE });
    await pressControl('radio', 'Wishlist');
    await searchCatalogue('salt');

    await pressButton(SALT_ROADS_RESULT);

    expect(screen.getByRole('radio', { name: 'Wishlist' })).toBeChecked();
  });
});
