import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildReadingBook } from '@test/builders/reading';
import { renderLogTab } from '@test/journeys/reading';
import { pressButton } from '@test/user-actions';

beforeEach(async () => {
  const books = [
    buildReadingBook({ '2026-09-30': 40, '2026-10-05': 100, '2026-10-07': 160 }),
    buildReadingBook({ '2026-10-07': 12 }, { title: 'Walden' }),
  ];
  await renderLogTab({ books });
  await pressButton('Reading calendar');
});

it('names the books read on each day', () => {
  expect(screen.getByRole('button', { name: '7 Oct: Salt Roads, Walden' })).toBeOnTheScreen();
});

it('lists only the sessions of the selected day', async () => {
  await pressButton('5 Oct: Salt Roads');

  expect(screen.getByRole('button', { name: /^Edit session/ })).toHaveAccessibleName(/p\. 40–100/);
});

it('moves to the previous month', async () => {
  await pressButton('Previous month');

  expect(screen.getByRole('button', { name: '30 Sep: Salt Roads' })).toBeOnTheScreen();
});

it('announces the month that it moves to', async () => {
  await pressButton('Previous month');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'September 2026. 40 pages',
  );
});

it('offers no future month', () => {
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});
