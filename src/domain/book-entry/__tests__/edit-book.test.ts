import { buildBook, buildReadThrough, buildSession } from '@test/builders/book';
import { buildChangeContext } from '@test/builders/change-context';

import type { Book } from '../../books/book';
import type { BookFields } from '../book-fields';
import { editBook, findHighestLoggedPage, getBookFields, hasReadingHistory } from '../edit-book';

const FINISHED_READ_THROUGH = buildReadThrough({ outcome: 'finished', endedOn: '2024-03-01' });

function applyChanges(book: Book, changes: Partial<BookFields>) {
  const fields = { ...getBookFields(book, []), ...changes, seriesId: null };
  return editBook(book, fields, buildChangeContext());
}

it.each<[string, Partial<Book>, boolean]>([
  ['an unread book', { status: 'tbr' }, false],
  ['a book only marked as reading', { status: 'reading' }, false],
  [
    'a book added as finished',
    { status: 'finished', readThroughs: [FINISHED_READ_THROUGH] },
    false,
  ],
  ['a session', { status: 'reading', sessions: [buildSession()] }, true],
  [
    'a start page',
    { status: 'reading', readThroughs: [buildReadThrough({ startPage: 40 })] },
    true,
  ],
  ['a finished book back on TBR', { status: 'tbr', readThroughs: [FINISHED_READ_THROUGH] }, true],
  [
    'a re-read',
    { status: 'reading', readThroughs: [FINISHED_READ_THROUGH, buildReadThrough()] },
    true,
  ],
  [
    'a start and an end date',
    { status: 'finished', readThroughs: [{ ...FINISHED_READ_THROUGH, startedOn: '2024-02-01' }] },
    true,
  ],
])('classifies the reading history of %s', (_description, overrides, expected) => {
  expect(hasReadingHistory(buildBook(overrides))).toBe(expected);
});

it('ignores a status change on a book with reading history', () => {
  const book = buildBook({ status: 'reading', sessions: [buildSession()] });

  expect(applyChanges(book, { status: 'wishlist' })).toMatchObject({
    status: 'reading',
    owned: true,
  });
});

it('keeps the start date when the status is unchanged', () => {
  const readThroughs = [buildReadThrough({ startedOn: '2026-01-05' })];
  const book = buildBook({ status: 'reading', readThroughs });

  expect(applyChanges(book, { title: 'Renamed' }).readThroughs).toEqual(readThroughs);
});

it('changes the finish date of a book added as finished', () => {
  const book = buildBook({ status: 'finished' });

  expect(applyChanges(book, { finishedOn: '2019-05-04' }).finishedAt).toBe('2019-05-04');
});

it('marks a book as owned when it leaves the wishlist', () => {
  expect(applyChanges(buildBook({ status: 'wishlist' }), { status: 'tbr' }).owned).toBe(true);
});

it('counts a start page as a logged position', () => {
  const book = buildBook({ readThroughs: [buildReadThrough({ startPage: 40 })] });

  expect(findHighestLoggedPage(book)).toBe(40);
});

it.each([
  ['2026-02-01', '2026-01-01'],
  [null, '2026-01-01'],
  ['2025-12-31', null],
])('gives a started book with finishedOn %s the startedOn %s', (finishedOn, expectedDate) => {
  const readThroughs = [buildReadThrough({ startedOn: '2026-01-01' })];
  const book = buildBook({ status: 'reading', readThroughs });

  const editedBook = applyChanges(book, { status: 'finished', finishedOn });

  expect(editedBook.readThroughs).toMatchObject([{ startedOn: expectedDate }]);
});
