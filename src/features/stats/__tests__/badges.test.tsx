import { screen } from '@testing-library/react-native';

import { buildBadge, buildBookWithStreak, buildFinishedBooks } from '@test/builders/stats';
import { renderStatsTab } from '@test/journeys/stats';
import { PRO_STATE_OPTIONS } from '@test/pro-state-options';
import { pressButton, pressControl } from '@test/user-actions';

async function selectFinish(label: string) {
  await pressButton(/^First book, earned/);
  await pressControl('radio', label);
}

it('shows seven locked badges on a fresh install', async () => {
  await renderStatsTab();

  expect(screen.getAllByRole('button', { name: /, locked, 0 of / })).toHaveLength(7);
});

it.each([
  '10 books, locked, 2 of 10',
  '7-day streak, locked, 4 of 7',
  '1,000 pages, locked, 680 of 1,000',
])('shows the progress "%s"', async (name) => {
  await renderStatsTab({ books: [...buildFinishedBooks(2), buildBookWithStreak(4)] });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('shows what remains of a locked badge', async () => {
  await renderStatsTab({ books: [buildBookWithStreak(4)] });

  await pressButton(/^30-day streak/);

  expect(await screen.findByText('Read for 30 days in a row.')).toBeOnTheScreen();
  expect(screen.getByText('26 to go')).toBeOnTheScreen();
});

it('shows when a badge was earned', async () => {
  await renderStatsTab({ badges: [buildBadge()] });

  await pressButton(/^First book/);

  expect(await screen.findByText('Earned 9 Oct')).toBeOnTheScreen();
});

describe('the gold finish', () => {
  const goldBadges = [buildBadge({ finish: 'gold' })];

  it('is saved for a Pro reader', async () => {
    const { readLibrary } = await renderStatsTab({ badges: [buildBadge()], isPro: true });

    await selectFinish('Gold');

    expect(readLibrary().badges).toEqual(goldBadges);
  });

  it.each(['free', 'gracePeriod'] as const)('opens the paywall in the state %s', async (state) => {
    const badges = [buildBadge()];
    const { readLibrary } = await renderStatsTab({ badges, ...PRO_STATE_OPTIONS[state] });

    await selectFinish('Gold');

    expect(await screen.findByText('Gold badges: part of Pro')).toBeOnTheScreen();
    expect(readLibrary().badges).toEqual(badges);
  });

  it('stays after Pro is lost', async () => {
    await renderStatsTab({ badges: goldBadges, ...PRO_STATE_OPTIONS.expired });

    expect(
      screen.getByRole('button', { name: 'First book, earned, gold finish' }),
    ).toBeOnTheScreen();
  });

  it('is not removed without confirmation after Pro is lost', async () => {
    const { readLibrary } = await renderStatsTab({
      badges: goldBadges,
      ...PRO_STATE_OPTIONS.expired,
    });

    await selectFinish('Standard');

    expect(await screen.findByText('Give up the gold finish?')).toBeOnTheScreen();
    expect(readLibrary().badges).toEqual(goldBadges);
  });
});
