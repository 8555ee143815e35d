import { buildSeries, buildVolume } from '@test/builders/journal';

import { calculateSeriesCompletion, findMissingNumbers } from '../series-volumes';

it.each([
  ['a second copy once', 3, [1, 1, 2], { finishedCount: 2, totalCount: 3 }],
  ['a novella in addition to the total', 3, [1, 1.5, 2], { finishedCount: 3, totalCount: 4 }],
  ['volumes beyond the total', 3, [1, 2, 3, 4, 5], { finishedCount: 5, totalCount: 5 }],
  ['an unnumbered book within the total', 3, [null], { finishedCount: 1, totalCount: 3 }],
])('counts %s', (_name, totalVolumes, numbers, expectedCompletion) => {
  const books = numbers.map((number) => buildVolume(number, { status: 'finished' }));

  expect(calculateSeriesCompletion(buildSeries({ totalVolumes }), books)).toEqual(
    expectedCompletion,
  );
});

it.each([
  [null, [1, 4], [2, 3]],
  [4, [2], [1, 3, 4]],
  [null, [2024], []],
  [null, [], []],
])('with total %s and volumes %j, misses %j', (totalVolumes, numbers, expectedNumbers) => {
  const books = numbers.map((number) => buildVolume(number));

  expect(findMissingNumbers(buildSeries({ totalVolumes }), books)).toEqual(expectedNumbers);
});
