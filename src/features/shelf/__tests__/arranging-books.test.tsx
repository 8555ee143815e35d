import { fireEventAsync, screen } from '@testing-library/react-native';

import { getBookKey } from '@/store/storage-keys';
import { buildShelfBooks, buildShelves } from '@test/builders/shelf';
import { chooseShelfOption, listShelfTitles, selectShelf } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const books = buildShelfBooks(['A', 'B', 'C', 'D', 'E']);

async function openArrangeMode(shelves = buildShelves()) {
  const app = await renderApp({ books, shelves });
  await chooseShelfOption('Arrange');
  return app;
}

async function moveMiddleBook(actionName: string) {
  await pressButton('C, 3 of 5');
  await pressButton(actionName);
}

it('saves the order after a drop', async () => {
  const { restartApp } = await openArrangeMode();

  await fireEventAsync(screen.getByRole('button', { name: 'A, 1 of 5' }), 'reorder', {
    from: 0,
    to: 3,
  });
  await restartApp();

  expect(listShelfTitles()).toEqual(['B', 'C', 'D', 'A', 'E']);
});

it.each([
  ['Move to top', 'C, 1 of 5'],
  ['Move up', 'C, 2 of 5'],
  ['Move down', 'C, 4 of 5'],
  ['Move to bottom', 'C, 5 of 5'],
])('has the screen reader action "%s"', async (actionName, expectedLabel) => {
  await openArrangeMode();

  await fireEventAsync(screen.getByRole('button', { name: 'C, 3 of 5' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('writes one book for one move', async () => {
  const { services } = await openArrangeMode();
  const setSpy = jest.spyOn(services.storage, 'set');

  await moveMiddleBook('Move up');

  expect(setSpy.mock.calls.map(([key]) => key)).toEqual([getBookKey(books[2].id)]);
});

it('arranges one shelf only', async () => {
  await openArrangeMode();
  await moveMiddleBook('Move to top');

  await pressButton('Back');
  await selectShelf('All');

  expect(listShelfTitles()).toEqual(['A', 'B', 'C', 'D', 'E']);
});

it('switches a sorted shelf to the manual order', async () => {
  await openArrangeMode(buildShelves().map((shelf) => ({ ...shelf, sortOrder: 'title' })));

  await moveMiddleBook('Move to top');
  await pressButton('Back');

  expect(listShelfTitles()).toEqual(['C', 'A', 'B', 'D', 'E']);
});

it('keeps the order and reports a move that could not be saved', async () => {
  const { services } = await openArrangeMode();
  services.storage.failAfterWrites(0);

  await moveMiddleBook('Move to top');

  expect(screen.getByText("That didn't save")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'C, 3 of 5' })).toBeOnTheScreen();
});
