import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/domain/local-date';
import { buildReadingBook } from '@test/builders/reading';
import { buildFinishedBooks, buildGoal, buildMonthlyPageGoal } from '@test/builders/stats';
import { advanceTime } from '@test/device-events';
import { logPage, renderLogTab } from '@test/journeys/reading';
import { saveGoalTarget } from '@test/journeys/stats';
import { pressButton } from '@test/user-actions';

const CELEBRATION_TEXT = 'You reached your goal!';

it('sets a first goal from the Log tab and shows its schedule', async () => {
  await renderLogTab({ books: buildFinishedBooks(2) });
  await pressButton('Set a reading goal');

  await saveGoalTarget(12);

  expect(
    await screen.findByRole('button', {
      name: 'Goal: 2 of 12 books this year, 7 books behind schedule',
    }),
  ).toBeOnTheScreen();
});

it('ends a monthly goal when midnight passes on its last day', async () => {
  await renderLogTab({ goals: [buildMonthlyPageGoal()], now: new Date('2026-10-31T23:59:30') });

  await advanceTime(MS_PER_MINUTE);

  expect(screen.getByRole('button', { name: 'Set a reading goal' })).toBeOnTheScreen();
});

describe('the celebration', () => {
  const reachedGoalLibrary = { books: buildFinishedBooks(1), goals: [buildGoal({ target: 1 })] };

  it('appears when a session reaches the target', async () => {
    const goals = [buildMonthlyPageGoal({ target: 50 })];
    await renderLogTab({ books: [buildReadingBook()], goals });

    await logPage(50);

    expect(await screen.findByText(CELEBRATION_TEXT)).toBeOnTheScreen();
  });

  it('does not appear again after a restart', async () => {
    const { restartApp } = await renderLogTab(reachedGoalLibrary);
    await pressButton('Keep reading');

    await restartApp();

    expect(await screen.findByRole('button', { name: /Goal reached$/ })).toBeOnTheScreen();
    expect(screen.queryByText(CELEBRATION_TEXT)).not.toBeOnTheScreen();
  });

  it('closes on a full disk', async () => {
    const { services } = await renderLogTab(reachedGoalLibrary);
    services.storage.failAfterWrites(0);

    await pressButton('Keep reading');

    expect(screen.queryByText(CELEBRATION_TEXT)).not.toBeOnTheScreen();
  });
});
