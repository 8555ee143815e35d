import { buildSeries, buildVolume } from '@test/builders/journal';

import { findNextVolume } from '../next-volume';

it.each([
  ['the volume in progress', ['tbr', 'reading', 'tbr'], 2],
  ['the volume after the highest finished one', ['tbr', 'finished', 'tbr'], 3],
  ['a skipped volume once the rest are read', ['tbr', 'finished', 'finished'], 1],
  ['the volume after an abandoned one', ['finished', 'dnf', 'wishlist'], 3],
  ['nothing when all are finished', ['finished', 'finished'], undefined],
] as const)('returns %s', (_name, statuses, expectedNumber) => {
  const books = statuses.map((status, index) => buildVolume(index + 1, { status }));

  expect(findNextVolume(buildSeries(), books)?.seriesNumber).toBe(expectedNumber);
});

it('does not skip a volume that the library lacks', () => {
  const books = [buildVolume(1, { status: 'finished' }), buildVolume(3)];

  expect(findNextVolume(buildSeries(), books)).toEqual({ seriesNumber: 2, book: null });
});
