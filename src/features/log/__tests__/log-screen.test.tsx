import { fireEventAsync, screen } from '@testing-library/react-native';

import { addLocalDays, MS_PER_DAY } from '@/domain/local-date';
import * as currentBooks from '@/domain/reading/current-books';
import * as history from '@/domain/reading/history';
import * as streak from '@/domain/reading/streak';
import { TODAY } from '@test/builders/change-context';
import { buildReadingBook } from '@test/builders/reading';
import { suspendApp } from '@test/device-events';
import { logPage, renderLogTab, savePage } from '@test/journeys/reading';
import { openJournal } from '@test/journeys/shelf';
import { pressButton, selectTab } from '@test/user-actions';

const books = [buildReadingBook({ '2026-10-07': 100, '2026-10-08': 160 })];

async function logPageFromJournal(page: number) {
  await selectTab('Shelf');
  await openJournal('Salt Roads');
  await pressButton('Log progress');
  await savePage(page);
}

it('offers to add a book when nothing is being read', async () => {
  await renderLogTab();

  expect(screen.getByRole('button', { name: 'Add a book' })).toBeOnTheScreen();
});

it('shows further current books on request', async () => {
  await renderLogTab({ books: Array.from({ length: 6 }, () => buildReadingBook()) });

  await pressButton('Show more (2)');

  expect(screen.getAllByRole('button', { name: /^Log progress/ })).toHaveLength(6);
});

it("extends the streak with today's session", async () => {
  await renderLogTab({ books });

  await logPage(200);

  expect(screen.getByRole('heading', { name: '3-day streak' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Friday: read')).toBeOnTheScreen();
});

it('keeps the best streak after a day without reading', async () => {
  await renderLogTab({ books });

  await suspendApp(MS_PER_DAY);

  expect(screen.getByRole('heading', { name: 'Start a streak' })).toBeOnTheScreen();
  expect(screen.getByText('Best 2')).toBeOnTheScreen();
});

it('loads the next page of days at the end of the history', async () => {
  const entries = Array.from({ length: 60 }, (_, index) => [
    addLocalDays(TODAY, index - 60),
    index + 1,
  ]);
  await renderLogTab({ books: [buildReadingBook(Object.fromEntries(entries))] });

  await fireEventAsync.scroll(screen.getByTestId('history-list'), {
    nativeEvent: { contentOffset: { x: 0, y: 1000 } },
  });

  // The session of 15 days ago is the first of the second page.
  expect(await screen.findByText('p. 45–46')).toBeOnTheScreen();
});

describe('while hidden', () => {
  it('recalculates nothing after a write', async () => {
    await renderLogTab({ books });
    const calculations = [
      jest.spyOn(currentBooks, 'listCurrentBooks').mockClear(),
      jest.spyOn(history, 'listHistoryDays').mockClear(),
      jest.spyOn(streak, 'calculateLongestStreak').mockClear(),
    ];

    await logPageFromJournal(200);

    expect(calculations.map(({ mock }) => mock.calls.length)).toEqual([0, 0, 0]);
  });

  it('shows the write once it is visible again', async () => {
    await renderLogTab({ books });
    await logPageFromJournal(200);
    await pressButton('Back');

    await selectTab('Log');

    expect(screen.getByText('p. 160–200')).toBeOnTheScreen();
  });
});
