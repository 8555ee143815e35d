import { buildBook, buildReadThrough } from '@test/builders/book';

import { removeReadThrough, sortReadThroughs } from '../read-through-history';

const FINISHED = buildReadThrough({ id: 'finished', outcome: 'finished', endedOn: '2021-05-01' });
const UNDATED = buildReadThrough({ id: 'undated', outcome: 'finished' });
const OPEN = buildReadThrough({ id: 'open' });

it.each([
  ['an accidental re-read', 'finished', [FINISHED, OPEN], OPEN],
  ['an earlier finish', 'reading', [FINISHED, OPEN], FINISHED],
  ['the only read-through', 'tbr', [OPEN], OPEN],
])('removing %s leaves the status %s', (_name, expectedStatus, readThroughs, { id }) => {
  const book = buildBook({ status: 'reading', readThroughs });

  expect(removeReadThrough(book, id).status).toBe(expectedStatus);
});

it('sorts the open read-through first and an undated one last', () => {
  expect(sortReadThroughs([FINISHED, UNDATED, OPEN])).toEqual([OPEN, FINISHED, UNDATED]);
});
