import { screen } from '@testing-library/react-native';

import * as badgeProgress from '@/domain/badges/badge-progress';
import * as yearStatistics from '@/domain/stats/year-statistics';
import { buildSession } from '@test/builders/book';
import { TODAY } from '@test/builders/change-context';
import { buildSeries } from '@test/builders/journal';
import { buildReadingBook } from '@test/builders/reading';
import { buildFinishedBook } from '@test/builders/stats';
import { logPage } from '@test/journeys/reading';
import { renderStatsTab } from '@test/journeys/stats';
import { PRO_STATE_OPTIONS } from '@test/pro-state-options';
import { pressButton, pressControl, selectTab } from '@test/user-actions';

const LIBRARY = {
  series: [buildSeries({ id: 'tide', name: 'Tide Cycle', totalVolumes: 3 })],
  books: [
    buildFinishedBook(TODAY, {
      genre: 'Fantasy',
      seriesId: 'tide',
      seriesNumber: 1,
      sessions: [buildSession({ endPage: 30, minutes: 45 })],
    }),
    buildFinishedBook('2026-09-12', { pageCount: 500 }),
    buildFinishedBook('2025-10-20', { pageCount: 200, genre: 'Crime' }),
  ],
};

describe('free statistics', () => {
  it.each(['Books: 3', 'Pages: 1,020', 'Minutes: 45', 'Current streak: 1 day'])(
    'shows the all-time total "%s"',
    async (label) => {
      await renderStatsTab(LIBRARY);

      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  it('navigates from the empty state to the Log tab', async () => {
    await renderStatsTab();

    await pressButton('Log some reading');

    expect(screen.getByRole('tab', { name: 'Log' })).toBeSelected();
  });
});

describe('the Pro gate', () => {
  it.each(['free', 'expired'] as const)(
    'shows a prompt and no chart in the state %s',
    async (state) => {
      await renderStatsTab({ ...LIBRARY, ...PRO_STATE_OPTIONS[state] });

      expect(screen.getByRole('button', { name: /^Unlock with Pro/ })).toBeOnTheScreen();
      expect(screen.queryByRole('img', { name: /^Pages by month/ })).not.toBeOnTheScreen();
    },
  );

  it.each(['active', 'gracePeriod'] as const)('shows the charts in the state %s', async (state) => {
    await renderStatsTab({ ...LIBRARY, ...PRO_STATE_OPTIONS[state] });

    expect(screen.getByRole('img', { name: /^Pages by month/ })).toBeOnTheScreen();
  });
});

describe('Pro statistics', () => {
  beforeEach(() => renderStatsTab({ ...LIBRARY, isPro: true }));

  it.each([
    /September, 500 against 0 a year before; October, 320 against 200 a year before$/,
    'Pages per hour: October, 40',
    'Top genres: Fantasy, 1 book',
    'Top authors: N. Okoye, 2 books',
    'Series completion: Tide Cycle, 1 of 3',
  ])('has the spoken summary %s', (name) => {
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it.each([
    'September was your best month.',
    'You read 40 pages an hour on average.',
    'Fantasy was your most-read genre.',
    'N. Okoye was your most-read author.',
    'You read from 1 series.',
  ])('shows the chart summary "%s"', (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    '1 finished book has no genre.',
    '1 finished book has no timed pages.',
    '1 finished book has no series.',
  ])('shows the missing-data note "%s"', (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('compares the current month with the previous month and year', () => {
    expect(screen.getByLabelText('Compared with September 2026: −180')).toBeOnTheScreen();
    expect(screen.getByLabelText('Compared with October 2025: +120')).toBeOnTheScreen();
  });

  it('compares an earlier month', async () => {
    await pressButton('Previous month');

    expect(screen.getByLabelText('Compared with August 2026: +500')).toBeOnTheScreen();
  });

  it('charts books in place of pages', async () => {
    await pressControl('radio', 'Books');

    expect(screen.getByText('September and October were your best months.')).toBeOnTheScreen();
  });

  it('shows an earlier year', async () => {
    await pressButton('Previous year');

    expect(screen.getByRole('img', { name: 'Top genres: Crime, 1 book' })).toBeOnTheScreen();
  });
});

it('explains that undated finishes are in no year', async () => {
  await renderStatsTab({ books: [buildFinishedBook(null)], isPro: true });

  expect(screen.getByText(/^1 finished book has no date\./)).toBeOnTheScreen();
});

describe('while the tab is hidden', () => {
  beforeEach(async () => {
    await renderStatsTab({ books: [buildReadingBook({ '2026-10-08': 10 })], isPro: true });
    await selectTab('Log');
    jest.spyOn(yearStatistics, 'calculateYearStatistics').mockClear();
    jest.spyOn(badgeProgress, 'measureCurrentProgress').mockClear();
  });

  it('recalculates nothing after a write', async () => {
    await logPage(50);

    expect(yearStatistics.calculateYearStatistics).not.toHaveBeenCalled();
    expect(badgeProgress.measureCurrentProgress).not.toHaveBeenCalled();
  });

  it('recalculates once when it is shown again', async () => {
    await logPage(50);

    await selectTab('Stats');

    expect(screen.getByLabelText('Pages: 50')).toBeOnTheScreen();
    expect(yearStatistics.calculateYearStatistics).toHaveBeenCalledTimes(1);
  });
});

it('opens the details on the latest year with reading', async () => {
  await renderStatsTab({ books: [buildFinishedBook('2024-05-01')], isPro: true });

  expect(await screen.findByText('2024 in detail')).toBeOnTheScreen();
});
