import { arrangeCoverGrid } from '../recap-layout';

function createItems(itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) => index);
}

it.each([
  [6, [3, 3]],
  [10, [5, 5]],
  [13, [5, 4, 4]],
  [36, [9, 9, 9, 9]],
])('arranges %i covers in rows of %j', (itemCount, expectedLengths) => {
  const { rows } = arrangeCoverGrid(createItems(itemCount));

  expect(rows.map((row) => row.length)).toEqual(expectedLengths);
});

it.each([
  [36, 0],
  [37, 2],
  [150, 115],
])('of %i covers leaves out %i', (itemCount, expectedCount) => {
  expect(arrangeCoverGrid(createItems(itemCount)).overflowCount).toBe(expectedCount);
});
