import { buildSnapshotBook } from '@test/builders/sharing';

import { createSnapshotSearch } from '../snapshot-search';

const searchBooks = createSnapshotSearch([
  buildSnapshotBook({
    title: 'The Professor’s House',
    authors: ['Willa Cather', 'Zoë Marsh'],
    isbn13: '9780306406157',
  }),
  buildSnapshotBook({ title: 'Daisy Jones & The Six' }),
  buildSnapshotBook({ title: 'Dune', authors: ['Frank Herbert'] }),
  buildSnapshotBook({ title: 'Harry Potter', authors: ['J.K. Rowling'] }),
  buildSnapshotBook({ title: 'Catch-22' }),
  buildSnapshotBook({ title: 'Stand by Me' }),
  buildSnapshotBook({ title: 'ノルウェイの森' }),
]);

it.each([
  ['professors house', 'The Professor’s House'],
  ["PROFESSOR'S", 'The Professor’s House'],
  ['zoe', 'The Professor’s House'],
  ['cather hou', 'The Professor’s House'],
  ['0-306-40615-2', 'The Professor’s House'],
  ['daisy jones and the six', 'Daisy Jones & The Six'],
  ['dune by frank herbert', 'Dune'],
  ['(dune*', 'Dune'],
  ['jk rowling', 'Harry Potter'],
  ['catch22', 'Catch-22'],
  ['by', 'Stand by Me'],
  ['森', 'ノルウェイの森'],
])('answers %j with %j', (query, expectedTitle) => {
  expect(searchBooks(query)).toMatchObject([{ title: expectedTitle }]);
});

it('does not match across words from the middle of one', () => {
  expect(searchBooks('rypot')).toEqual([]);
});
