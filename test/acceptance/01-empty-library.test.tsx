import { screen } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

it('shows the empty state on a fresh install', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Add your first book' })).toBeOnTheScreen();
});

it('opens Add Book from the empty state', async () => {
  await renderApp();

  await pressButton('Add');

  expect(screen.getByRole('heading', { name: 'Add Book' })).toBeOnTheScreen();
});
