import { buildBook, buildReadThrough, buildSession } from '@test/builders/book';
import { buildChangeContext } from '@test/builders/change-context';

import { createStatusCorrectionEdit } from '../book-edits';

const context = buildChangeContext();

describe('createStatusCorrectionEdit', () => {
  it('finishes a book without a date', () => {
    expect(createStatusCorrectionEdit('finished').apply(buildBook(), context)).toMatchObject({
      status: 'finished',
      readThroughs: [{ outcome: 'finished', endedOn: null }],
    });
  });

  it.each([
    ['tbr', true, 'wishlist', false],
    ['tbr', false, 'finished', false],
    ['wishlist', false, 'finished', true],
  ] as const)(
    'changes %s with owned %s to %s with owned %s',
    (status, owned, nextStatus, expectedOwned) => {
      const book = buildBook({ status, owned });

      expect(createStatusCorrectionEdit(nextStatus).apply(book, context).owned).toBe(expectedOwned);
    },
  );

  it('does not apply to a book with a finish date', () => {
    const readThroughs = [
      buildReadThrough({ outcome: 'finished', startedOn: null, endedOn: '2021-05-01' }),
    ];
    const book = buildBook({ status: 'finished', readThroughs });

    expect(createStatusCorrectionEdit('wishlist').canApply(book)).toBe(false);
  });

  it('does not apply to a book with reading history', () => {
    const book = buildBook({ status: 'reading', sessions: [buildSession()] });

    expect(createStatusCorrectionEdit('wishlist').canApply(book)).toBe(false);
  });
});
