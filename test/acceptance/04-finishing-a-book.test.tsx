import { screen } from '@testing-library/react-native';

import { TODAY } from '@test/builders/change-context';
import { buildReadingBook } from '@test/builders/reading';
import { logPage, renderLogTab } from '@test/journeys/reading';
import { pressButton } from '@test/user-actions';

it('offers Finished at the last page, and accepting sets finishedAt and awards the first-book badge', async () => {
  const { readBook, readLibrary } = await renderLogTab({
    books: [buildReadingBook({ '2026-10-08': 300 })],
  });

  await logPage(320);
  await pressButton('Mark finished');

  expect(readBook()).toMatchObject({ status: 'finished', finishedAt: TODAY });
  expect(readLibrary().badges).toMatchObject([{ code: 'firstBook' }]);
  expect(screen.getByText('First book')).toBeOnTheScreen();
});
