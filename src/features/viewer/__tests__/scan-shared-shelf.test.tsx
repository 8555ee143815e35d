import { screen } from '@testing-library/react-native';

import { buildSnapshotBook } from '@test/builders/sharing';
import { setOnline } from '@test/device-events';
import { renderSharedShelf, scanAgainstShelf } from '@test/journeys/sharing';
import { SALT_ROADS_ISBN } from '@test/sample-isbns';
import { fillField, pressButton, selectTab } from '@test/user-actions';

const OTHER_ISBN = '9780306406157';

it.each([
  [SALT_ROADS_ISBN, 'On wishlist'],
  [OTHER_ISBN, 'Already owned'],
  ['9781234567897', 'Not found'],
  ['0012345678905', "This isn't a book barcode"],
])('answers %s with "%s" while offline', async (barcode, expectedText) => {
  const ownedBook = buildSnapshotBook({ title: 'Emma', isbn13: OTHER_ISBN, status: 'owned' });
  const { services } = await renderSharedShelf([ownedBook, buildSnapshotBook()]);
  await setOnline(services, false);

  await scanAgainstShelf(services, barcode);

  expect(screen.getByRole('heading', { name: expectedText })).toBeOnTheScreen();
});

it('looks up a typed ISBN-10 after a barcode that is not an ISBN', async () => {
  const { services } = await renderSharedShelf([buildSnapshotBook({ isbn13: OTHER_ISBN })]);
  await scanAgainstShelf(services, '0012345678905');

  await pressButton('Type the ISBN');
  await fillField('ISBN', '0-306-40615-2');
  await pressButton('Look up');

  expect(await screen.findByText('On wishlist')).toBeOnTheScreen();
});

it.each([
  ['owned', OTHER_ISBN, 'They own another edition'],
  ['owned', null, 'They already own this title'],
  ['wishlist', OTHER_ISBN, 'They wish for another edition'],
] as const)('warns about a title listed as %s with ISBN %s', async (status, isbn13, expected) => {
  const { services } = await renderSharedShelf([buildSnapshotBook({ status, isbn13 })]);

  await scanAgainstShelf(services, SALT_ROADS_ISBN);

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('warns offline that a wishlist book is owned in another edition', async () => {
  const ownedEdition = buildSnapshotBook({ isbn13: OTHER_ISBN, status: 'owned' });
  const { services } = await renderSharedShelf([buildSnapshotBook(), ownedEdition]);
  await setOnline(services, false);

  await scanAgainstShelf(services, SALT_ROADS_ISBN);

  expect(screen.getByRole('alert')).toHaveTextContent('They own another edition');
});

it("names the author's books when no title matches", async () => {
  const books = ['Harbour', 'Tides: Salt Roads'].map((title) =>
    buildSnapshotBook({ title, isbn13: null }),
  );
  const { services } = await renderSharedShelf(books);

  await scanAgainstShelf(services, SALT_ROADS_ISBN);

  expect(await screen.findByText(/has “Tides: Salt Roads” and 1 more/)).toBeOnTheScreen();
});

it('shows that other editions were not checked while offline', async () => {
  const { services } = await renderSharedShelf([buildSnapshotBook({ isbn13: null })]);
  await setOnline(services, false);

  await scanAgainstShelf(services, SALT_ROADS_ISBN);

  expect(screen.getByText(/^Other editions can't be checked/)).toBeOnTheScreen();
});

it('finds a book without an ISBN by title after "Not found"', async () => {
  const books = ['Emma', 'Walden'].map((title) => buildSnapshotBook({ title, isbn13: null }));
  const { services } = await renderSharedShelf(books);
  await scanAgainstShelf(services, OTHER_ISBN);

  await pressButton('Search by title');
  await fillField('Search this shelf', 'wald');

  expect(screen.getByText('Walden')).toBeOnTheScreen();
  expect(screen.queryByText('Emma')).not.toBeOnTheScreen();
});

it('finds an owned book while the wishlist filter is selected', async () => {
  await renderSharedShelf([buildSnapshotBook({ status: 'owned' })]);
  await selectTab('Wishlist, 0');

  await fillField('Search this shelf', 'salt');

  expect(screen.getByText('Salt Roads')).toBeOnTheScreen();
});
