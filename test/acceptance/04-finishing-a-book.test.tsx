import { screen } from '@testing-library/react-native';

import { TODAY } from '@test/builders/change-context';
import { buildReadingBook } from '@test/builders/reading';
import { logPage, renderLogTab } from '@test/journeys/reading';
import { pressButton } from '@test/user-actions';

const books = [buildReadingBook({ '2026-10-08': 300 })];

it('offers Finished at the last page', async () => {
  await renderLogTab({ books });

  await logPage(320);

  expect(await screen.findByRole('button', { name: 'Mark finished' })).toBeOnTheScreen();
});

it('sets finishedAt when the offer is accepted', async () => {
  const { readBook } = await renderLogTab({ books });
  await logPage(320);

  await pressButton('Mark finished');

  expect(readBook()).toMatchObject({ status: 'finished', finishedAt: TODAY });
});

it('awards the first-book badge when the offer is accepted', async () => {
  const { readLibrary } = await renderLogTab({ books });
  await logPage(320);

  await pressButton('Mark finished');

  expect(readLibrary().badges).toMatchObject([{ code: 'firstBook' }]);
  expect(screen.getByText('First book')).toBeOnTheScreen();
});
