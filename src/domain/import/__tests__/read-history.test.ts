import { buildReads } from '../read-history';

const DATED_RANGES = [{ startedOn: null, endedOn: '2020-01-01' }];

it('keeps every counted read of a to-read book with a finish date', () => {
  expect(buildReads(DATED_RANGES, 'tbr', 3)).toMatchObject([
    { outcome: 'finished', endedOn: null },
    { outcome: 'finished', endedOn: null },
    { outcome: 'finished', endedOn: '2020-01-01' },
  ]);
});

it('infers no finish from a read count of 1 on an undated to-read book', () => {
  expect(buildReads([], 'tbr', 1)).toEqual([]);
});
