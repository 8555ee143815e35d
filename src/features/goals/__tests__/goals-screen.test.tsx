import { screen } from '@testing-library/react-native';

import { buildFinishedBooks, buildGoal, buildMonthlyPageGoal } from '@test/builders/stats';
import { renderGoalsScreen, saveGoalTarget } from '@test/journeys/stats';
import { PRO_STATE_OPTIONS } from '@test/pro-state-options';
import { fillField, pressButton, pressControl } from '@test/user-actions';

const TWO_GOALS = [buildGoal(), buildMonthlyPageGoal()];

describe('the editor', () => {
  it('creates a goal of the chosen type and period', async () => {
    const { readLibrary } = await renderGoalsScreen();
    await pressButton('New goal');
    await pressControl('radio', 'Pages');
    await pressControl('radio', 'This month');

    await saveGoalTarget(500);

    expect(readLibrary().goals).toMatchObject([
      { type: 'pages', period: 'month', target: 500, start: '2026-10-01', active: true },
    ]);
  });

  it('previews the progress toward a suggested target', async () => {
    await renderGoalsScreen({ books: buildFinishedBooks(3) });
    await pressButton('New goal');

    await pressControl('radio', '24');

    expect(await screen.findByText('3 of 24 books')).toBeOnTheScreen();
  });

  it('rejects a target of 0', async () => {
    const { readLibrary } = await renderGoalsScreen();
    await pressButton('New goal');

    await saveGoalTarget(0);

    expect(await screen.findByText(/^Enter a whole number/)).toBeOnTheScreen();
    expect(readLibrary().goals).toEqual([]);
  });

  it('keeps the typed target after a failed write', async () => {
    const { services } = await renderGoalsScreen();
    await pressButton('New goal');
    services.storage.failAfterWrites(0);

    await saveGoalTarget(30);

    expect(await screen.findByText("That didn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText('How many books?')).toHaveDisplayValue('30');
  });

  it('asks before discarding a typed target', async () => {
    await renderGoalsScreen();
    await pressButton('New goal');
    await fillField('How many books?', '30');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('changes the target of a goal', async () => {
    const goal = buildGoal();
    const { readLibrary } = await renderGoalsScreen({ goals: [goal] });
    await pressButton('Edit goal: 12 books this year');

    await saveGoalTarget(20);

    expect(readLibrary().goals).toEqual([{ ...goal, target: 20 }]);
  });

  it('deletes a goal after confirmation', async () => {
    const { readLibrary } = await renderGoalsScreen({ goals: [buildGoal()] });
    await pressButton(/^Edit goal/);
    await pressButton('Delete goal');

    await pressButton('Delete');

    expect(await screen.findByText('Something to aim for')).toBeOnTheScreen();
    expect(readLibrary().goals).toEqual([]);
  });
});

describe('past goals', () => {
  const goals = [buildGoal({ start: '2025-01-01', target: 2 })];

  it.each([
    [1, '2025 · Ended'],
    [2, '2025 · Reached'],
  ])('shows %i of 2 books as "%s"', async (bookCount, expectedText) => {
    await renderGoalsScreen({ goals, books: buildFinishedBooks(bookCount, '2025-06-01') });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('excludes an ended goal from the goal limit', async () => {
    const { readLibrary } = await renderGoalsScreen({ goals });
    await pressButton('New goal');

    await saveGoalTarget(10);

    expect(readLibrary().goals).toHaveLength(2);
  });

  it('deletes a past goal', async () => {
    const { readLibrary } = await renderGoalsScreen({ goals });
    await pressButton('Delete goal: books in 2025');

    await pressButton('Delete');

    expect(readLibrary().goals).toEqual([]);
  });
});

describe('limits', () => {
  it('names the second goal on the paywall', async () => {
    await renderGoalsScreen({ goals: [buildGoal()] });
    await pressButton('New goal');

    await pressButton('Unlock with Pro');

    expect(await screen.findByText('Two goals at once: part of Pro')).toBeOnTheScreen();
  });

  it('lets a Pro reader add a second goal', async () => {
    const { readLibrary } = await renderGoalsScreen({ goals: [buildGoal()], isPro: true });
    await pressButton('New goal');

    await saveGoalTarget(30);

    expect(readLibrary().goals).toMatchObject([{ active: true }, { active: true }]);
  });

  it("offers a replacement and no purchase for a Pro reader's third goal", async () => {
    await renderGoalsScreen({ goals: TWO_GOALS, isPro: true });

    await pressButton('New goal');

    expect(await screen.findAllByRole('button', { name: /^Replace/ })).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Unlock with Pro' })).not.toBeOnTheScreen();
  });

  it('ends the replaced goal when its replacement is saved', async () => {
    const { readLibrary } = await renderGoalsScreen({ goals: TWO_GOALS, isPro: true });
    await pressButton('New goal');
    await pressButton('Replace 12 books this year');

    await saveGoalTarget(30);

    expect(readLibrary().goals).toMatchObject([
      { target: 12, active: false },
      { target: 620, active: true },
      { target: 30, active: true },
    ]);
  });

  it('keeps both goals when the replacement is cancelled', async () => {
    const { readLibrary } = await renderGoalsScreen({ goals: TWO_GOALS, isPro: true });
    await pressButton('New goal');
    await pressButton('Replace 12 books this year');

    await pressButton('Close');

    expect(readLibrary().goals).toEqual(TWO_GOALS);
  });

  it('blocks a second goal in the grace period', async () => {
    const goals = [buildGoal()];
    const { readLibrary } = await renderGoalsScreen({ goals, ...PRO_STATE_OPTIONS.gracePeriod });

    await pressButton('New goal');

    expect(await screen.findByText(/extra goals are paused/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save goal' })).not.toBeOnTheScreen();
    expect(readLibrary().goals).toEqual(goals);
  });

  it('shows the reason for the grace period on request', async () => {
    await renderGoalsScreen({ goals: [buildGoal()], ...PRO_STATE_OPTIONS.gracePeriod });
    await pressButton('New goal');

    await pressButton('Check my purchase');

    expect(await screen.findByText(/The store no longer lists it/)).toBeOnTheScreen();
  });

  it.each(['gracePeriod', 'expired'] as const)(
    'shows both goals in the state %s',
    async (state) => {
      await renderGoalsScreen({ goals: TWO_GOALS, ...PRO_STATE_OPTIONS[state] });

      expect(await screen.findByText('0 of 12 books')).toBeOnTheScreen();
      expect(screen.getByText('0 of 620 pages')).toBeOnTheScreen();
    },
  );

  it('offers no replacement for one of two goals after Pro is lost', async () => {
    await renderGoalsScreen({ goals: TWO_GOALS, ...PRO_STATE_OPTIONS.expired });

    await pressButton('New goal');

    expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Replace/ })).not.toBeOnTheScreen();
  });
});
