import { buildBook, buildReadThrough } from '@test/builders/book';

import { removeReadThrough, sortReadThroughs } from '../read-through-history';

const FINISHED_READ_THROUGH = buildReadThrough({
  id: 'finished',
  outcome: 'finished',
  endedOn: '2021-05-01',
});
const UNDATED_READ_THROUGH = buildReadThrough({ id: 'undated', outcome: 'finished' });
const OPEN_READ_THROUGH = buildReadThrough({ id: 'open' });

it.each([
  [
    'an accidental re-read',
    'finished',
    [FINISHED_READ_THROUGH, OPEN_READ_THROUGH],
    OPEN_READ_THROUGH,
  ],
  [
    'an earlier finish',
    'reading',
    [FINISHED_READ_THROUGH, OPEN_READ_THROUGH],
    FINISHED_READ_THROUGH,
  ],
  ['the only read-through', 'tbr', [OPEN_READ_THROUGH], OPEN_READ_THROUGH],
])('removing %s leaves the status %s', (_name, expectedStatus, readThroughs, { id }) => {
  const book = buildBook({ status: 'reading', readThroughs });

  expect(removeReadThrough(book, id).status).toBe(expectedStatus);
});

it('sorts the open read-through first and an undated one last', () => {
  expect(
    sortReadThroughs([FINISHED_READ_THROUGH, UNDATED_READ_THROUGH, OPEN_READ_THROUGH]),
  ).toEqual([OPEN_READ_THROUGH, FINISHED_READ_THROUGH, UNDATED_READ_THROUGH]);
});
