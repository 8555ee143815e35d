import { screen } from '@testing-library/react-native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import { buildBook } from '@test/builders/book';
import { advanceTime, setOnline } from '@test/device-events';
import { openAddBook, scanBarcodes } from '@test/journeys/add-book';
import { SALT_ROADS_ISBN, TEHANU_ISBN, UNKNOWN_ISBN } from '@test/sample-isbns';
import { pressAsyncButton, pressButton, pressControl } from '@test/user-actions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function openBatchScan(options = {}) {
  const app = await openAddBook('Scan', options);
  await pressAsyncButton('Scan several books');
  return app;
}

it('adds ten books with no tap between the scans', async () => {
  const { services, readLibrary } = await openBatchScan();
  const isbns = Array.from({ length: 10 }, (_, index) => `978111111111${index}`);
  services.server.addCatalogueBooks(
    ...isbns.map((isbn13) => ({ title: `Book ${isbn13}`, isbn13 })),
  );
  await scanBarcodes(services, ...isbns);

  await pressButton('Done');

  expect(screen.getByRole('tab', { name: 'TBR, 10' })).toBeSelected();
  expect(readLibrary().pendingIsbns).toEqual([]);
});

it('shows the title of each scanned book', async () => {
  const { services } = await openBatchScan();

  await scanBarcodes(services, SALT_ROADS_ISBN, TEHANU_ISBN);

  expect(screen.getByText('Salt Roads')).toBeOnTheScreen();
  expect(screen.getByText('Tehanu')).toBeOnTheScreen();
});

it.each([
  ['a new book', TEHANU_ISBN, NotificationFeedbackType.Success],
  ['a duplicate', SALT_ROADS_ISBN, NotificationFeedbackType.Warning],
])('plays haptic feedback for %s', async (_description, isbn13, expectedFeedback) => {
  const { services } = await openBatchScan({ books: [buildBook()] });
  jest.mocked(notificationAsync).mockClear();

  await scanBarcodes(services, isbn13);

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedFeedback);
});

it.each([SALT_ROADS_ISBN, null])('flags a duplicate whose stored ISBN is %s', async (isbn13) => {
  const book = buildBook({ isbn13 });
  const { services, readLibrary } = await openBatchScan({ books: [book] });

  await scanBarcodes(services, SALT_ROADS_ISBN);

  expect(screen.getByText('In library')).toBeOnTheScreen();
  expect(readLibrary()).toMatchObject({ books: [book], pendingIsbns: [] });
});

it('shows that a duplicate is still on the wishlist', async () => {
  const { services } = await openBatchScan({ books: [buildBook({ status: 'wishlist' })] });

  await scanBarcodes(services, SALT_ROADS_ISBN);

  expect(screen.getByText('Still on your wishlist')).toBeOnTheScreen();
});

it('flags a book that comes into view a second time', async () => {
  const { services, readLibrary } = await openBatchScan();
  await scanBarcodes(services, SALT_ROADS_ISBN);
  await advanceTime(5000);

  await scanBarcodes(services, SALT_ROADS_ISBN);

  expect(screen.getByText("You've already scanned this one")).toBeOnTheScreen();
  expect(readLibrary().books).toHaveLength(1);
});

it('keeps a scan when the app is killed during its look-up', async () => {
  const { services, restartApp } = await openBatchScan();
  services.server.setNetworkCondition('unresponsive');
  await scanBarcodes(services, SALT_ROADS_ISBN);

  await restartApp();

  expect(screen.getByText('1 scan to complete')).toBeOnTheScreen();
});

it('saves an offline scan with the chosen status', async () => {
  const { services, readLibrary } = await openBatchScan();
  await setOnline(services, false);
  await pressControl('radio', 'Wishlist');

  await scanBarcodes(services, SALT_ROADS_ISBN);

  expect(readLibrary().pendingIsbns).toMatchObject([
    { isbn13: SALT_ROADS_ISBN, status: 'wishlist' },
  ]);
});

it('ends on the saved scans when the catalogue lacked a book', async () => {
  const { services } = await openBatchScan();
  await scanBarcodes(services, UNKNOWN_ISBN);

  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Saved scans' })).toBeOnTheScreen();
});

it('gives a finished book no finish date', async () => {
  const { services, readLibrary } = await openBatchScan();
  await pressControl('radio', 'Finished');

  await scanBarcodes(services, SALT_ROADS_ISBN);

  expect(readLibrary().books).toMatchObject([{ status: 'finished', finishedAt: null }]);
});

it('undoes one addition', async () => {
  const { services, readLibrary } = await openBatchScan();
  await scanBarcodes(services, SALT_ROADS_ISBN, TEHANU_ISBN);

  await pressButton('Undo adding Salt Roads');

  expect(readLibrary().books).toMatchObject([{ title: 'Tehanu' }]);
});

it('reports a scan that cannot be stored', async () => {
  const { services } = await openBatchScan();
  services.storage.failAfterWrites(0);

  await scanBarcodes(services, SALT_ROADS_ISBN);

  expect(screen.getByText("That didn't save")).toBeOnTheScreen();
  expect(screen.queryByText('Salt Roads')).toBeNull();
});
