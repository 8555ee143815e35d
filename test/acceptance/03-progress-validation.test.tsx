import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders/book';
import { logPage, renderLogTab } from '@test/journeys/reading';

it('shows an error and saves no session for page 400 of 320', async () => {
  const { readBook } = await renderLogTab({
    books: [buildBook({ status: 'reading', pageCount: 320 })],
  });

  await logPage(400);

  expect(screen.getByRole('alert')).toHaveTextContent('This book has 320 pages.');
  expect(readBook()?.sessions).toEqual([]);
});
