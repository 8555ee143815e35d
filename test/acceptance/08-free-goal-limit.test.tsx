import { screen } from '@testing-library/react-native';

import { buildGoal } from '../builders/stats';
import { renderGoalsScreen } from '../journeys/stats';
import { pressButton } from '../user-actions';

it('shows the upgrade prompt and creates no second goal on the free tier', async () => {
  const goals = [buildGoal()];
  const { readLibrary } = await renderGoalsScreen({ goals });

  await pressButton('New goal');

  expect(await screen.findByText('A second goal is part of Foxleaf Pro.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save goal' })).not.toBeOnTheScreen();
  expect(readLibrary().goals).toEqual(goals);
});
