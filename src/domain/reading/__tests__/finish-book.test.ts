import { buildChangeContext, TODAY } from '@test/builders/change-context';
import { buildReadingBook } from '@test/builders/reading';

import { countRemainingPages, finishBook, finishWithRemainingPages } from '../finish-book';
import { calculateProgress } from '../progress';

const context = buildChangeContext();
const book = buildReadingBook({ '2026-10-05': 198 });

it('shows 100% for a book finished with pages left', () => {
  expect(calculateProgress(finishBook(book, context))).toMatchObject({
    currentPage: 320,
    fraction: 1,
  });
});

it('dates a finish with pages left today', () => {
  expect(finishBook(book, context).finishedAt).toBe(TODAY);
});

it('dates a finish by the backdated session that reached the last page', () => {
  expect(finishBook(buildReadingBook({ '2025-12-31': 320 }), context).finishedAt).toBe(
    '2025-12-31',
  );
});

it('logs the remaining pages today', () => {
  expect(finishWithRemainingPages(book, context).sessions[1]).toMatchObject({
    startPage: 198,
    endPage: 320,
    startLocalDate: TODAY,
  });
});

it.each([
  [{}, 122],
  [{ pageCount: null }, 0],
  [{ format: 'audio' as const }, 0],
])('counts the remaining pages with %j', (overrides, expectedCount) => {
  expect(countRemainingPages({ ...book, ...overrides })).toBe(expectedCount);
});
