import { screen } from '@testing-library/react-native';

import { buildBook, buildQuote, buildSession } from '@test/builders/book';
import { openEditBook } from '@test/journeys/add-book';
import { fillField, pressAsyncButton, pressControl } from '@test/user-actions';

const STARTED_BOOK = buildBook({
  status: 'reading',
  sessions: [buildSession({ endPage: 198 })],
  quotes: [buildQuote()],
});

it('changes the edited field and nothing else', async () => {
  const { readLibrary } = await openEditBook(STARTED_BOOK);
  await fillField('Title', 'Salt Roads, Revised');

  await pressAsyncButton('Save');

  expect(readLibrary().books).toEqual([
    { ...STARTED_BOOK, title: 'Salt Roads, Revised', updatedAt: expect.any(String) },
  ]);
});

it('rejects a page count below the logged position', async () => {
  const { readLibrary } = await openEditBook(STARTED_BOOK);
  await fillField('Pages', '197');

  await pressAsyncButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent("You've logged up to page 198.");
  expect(readLibrary().books).toEqual([STARTED_BOOK]);
});

it('offers no other status for a book with reading history', async () => {
  await openEditBook(STARTED_BOOK);

  expect(screen.getByText(/has reading history/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Wishlist' })).toBeNull();
});

it('corrects the status of a book without reading history', async () => {
  const { readLibrary } = await openEditBook(buildBook({ status: 'finished' }));
  await pressControl('radio', 'Wishlist');

  await pressAsyncButton('Save');

  expect(readLibrary().books).toMatchObject([
    { status: 'wishlist', owned: false, finishedAt: null, readThroughs: [] },
  ]);
});
