import { fireEventAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { buildBook } from '@test/builders/book';
import { TABLET_PORTRAIT_SIZE } from '@test/device-events';
import { openAddBook } from '@test/journeys/add-book';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

it("closes a sheet on VoiceOver's escape gesture", async () => {
  await renderApp({ books: [buildBook()] });
  await pressButton('Shelf options');

  await fireEventAsync(screen.getByRole('button', { name: 'Your shelves' }), 'accessibilityEscape');

  expect(screen.queryByRole('button', { name: 'Your shelves' })).not.toBeOnTheScreen();
});

it('limits the width of a confirmation on a tablet', async () => {
  await openAddBook('Manual', { windowSize: TABLET_PORTRAIT_SIZE });
  await fillField('Title', 'Walden');

  await pressButton('Close');

  expect(StyleSheet.flatten(screen.UNSAFE_getByType(Dialog).props.style).width).toBe(400);
});
