import { screen, waitFor } from '@testing-library/react-native';

import type { Book } from '@/domain/books/book';
import { buildBookWithStreak, buildFinishedBooks } from '@test/builders/stats';
import { signInByMail } from '@test/journeys/sharing';
import { renderStatsTab } from '@test/journeys/stats';
import { pressButton, pressControl } from '@test/user-actions';

async function renderRecap(books: Book[]) {
  const app = await renderStatsTab({ books });
  await pressButton('Recap');
  return app;
}

it.each([
  [0, 'no reading'],
  [1, '1 book finished, 320 pages'],
  [3, '3 books finished, 960 pages'],
  [150, '150 books finished, 48,000 pages'],
])('describes a month of %i books', async (bookCount, expectedText) => {
  await renderRecap(buildFinishedBooks(bookCount));

  const name = `Recap of October 2026: ${expectedText}`;
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

it('shows the pages and days of a month without a finished book', async () => {
  await renderRecap([buildBookWithStreak(3)]);

  expect(await screen.findByRole('img', { name: /: 30 pages, 3 days read$/ })).toBeOnTheScreen();
});

it('shows a month of an earlier year', async () => {
  await renderRecap(buildFinishedBooks(2, '2025-12-31'));
  await pressButton(/^Choose a month/);
  await pressButton('Previous year');

  await pressControl('radio', 'Dec');

  expect(screen.getByRole('img', { name: /^Recap of December 2025: 2 books/ })).toBeOnTheScreen();
});

it('shows an earlier year', async () => {
  await renderRecap(buildFinishedBooks(2, '2019-05-01'));
  await pressControl('radio', 'Year');
  await pressButton(/^Choose a year/);

  await pressControl('radio', '2019');

  expect(screen.getByRole('img', { name: /^Recap of 2019: 2 books/ })).toBeOnTheScreen();
});

it('offers no future month', async () => {
  await renderRecap([]);

  await pressButton(/^Choose a month/);

  expect(await screen.findByRole('radio', { name: 'Oct' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Nov' })).not.toBeOnTheScreen();
});

it('hands an image 1080 pixels wide to the share sheet', async () => {
  const { services } = await renderRecap(buildFinishedBooks(1));

  await pressButton('Share');

  await waitFor(() =>
    expect(services.shareSheet.sharedImages).toMatchObject([{ name: 'reading-recap-2026-10.png' }]),
  );
  expect(services.viewCapture.captures).toMatchObject([{ width: 1080, height: 1760 }]);
});

it('creates a link after the reader signs in', async () => {
  const { services } = await renderRecap(buildFinishedBooks(1));
  await pressButton('Create link');
  await signInByMail(services);

  await pressButton('Create link');

  expect(await screen.findByText('Your link is ready')).toBeOnTheScreen();
});
