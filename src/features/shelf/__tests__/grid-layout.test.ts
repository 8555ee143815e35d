import { calculateGridLayout } from '../grid-layout';

it.each([
  ['a small phone', 3, 320],
  ['a large phone', 3, 430],
  ['half a landscape tablet', 4, 590],
  ['a portrait tablet', 6, 820],
])('gives %s %i columns', (_device, expectedCount, paneWidth) => {
  expect(calculateGridLayout(paneWidth).columnCount).toBe(expectedCount);
});
