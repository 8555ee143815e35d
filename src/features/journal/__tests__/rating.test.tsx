import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderJournal } from '@test/journeys/journal';
import { pressButton } from '@test/user-actions';

const STAR_WIDTH = 30;

function getRatingInput() {
  return screen.getByRole('adjustable', { name: 'Rating' });
}

/** The offsets are measured in stars from the input's left edge. */
async function dragRating(startOffset: number, endOffset: number) {
  const buildEvent = (offset: number) => ({
    nativeEvent: { locationX: offset * STAR_WIDTH, pageX: 150 + offset * STAR_WIDTH },
  });
  await fireEventAsync(getRatingInput(), 'responderGrant', buildEvent(startOffset));
  await fireEventAsync(getRatingInput(), 'responderRelease', buildEvent(endOffset));
}

it.each([
  [0.2, 0.5],
  [3.3, 3.5],
  [3.8, 4],
])('maps a tap at offset %s to the rating %s', async (offset, expectedRating) => {
  const { readBook } = await renderJournal();

  await dragRating(offset, offset);

  expect(readBook()?.rating).toBe(expectedRating);
});

it('limits a drag past the last star to 5', async () => {
  const { readBook } = await renderJournal();

  await dragRating(1, 9);

  expect(readBook()?.rating).toBe(5);
});

it('clears the rating on a tap at its current value', async () => {
  const { readBook } = await renderJournal({ rating: 4 });

  await dragRating(3.8, 3.8);

  expect(readBook()?.rating).toBeNull();
});

it('clears the rating from the menu', async () => {
  const { readBook } = await renderJournal({ rating: 4 });
  await pressButton('Book options');

  await pressButton('Clear rating');

  expect(readBook()?.rating).toBeNull();
});

it.each([
  ['increment', null, 0.5],
  ['increment', 5, 5],
  ['decrement', 4, 3.5],
  ['decrement', 0.5, null],
])("applies a screen reader's %s to %s, giving %s", async (actionName, rating, expectedRating) => {
  const { readBook } = await renderJournal({ rating });

  await fireEventAsync(getRatingInput(), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(readBook()?.rating).toBe(expectedRating);
});
