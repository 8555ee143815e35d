import { buildBook, buildReadThrough, buildSession } from '@test/builders/book';
import { buildChangeContext, TODAY } from '@test/builders/change-context';

import { calculateProgress } from '../../reading/progress';
import {
  moveToFinished,
  getNextStatuses,
  moveToStatus,
  resumeReading,
  startReading,
} from '../book-status';

const context = buildChangeContext();

it.each([
  ['wishlist', ['tbr', 'reading', 'finished']],
  ['tbr', ['reading']],
  ['reading', ['finished', 'dnf', 'tbr']],
  ['finished', ['tbr']],
  ['dnf', ['tbr']],
] as const)('allows %s to move to %j', (status, expectedStatuses) => {
  expect(getNextStatuses(status)).toEqual(expectedStatuses);
});

describe('moveToStatus', () => {
  it('rejects an illegal move', () => {
    expect(() => moveToStatus(buildBook(), 'finished', context)).toThrow(
      'status cannot move from tbr to finished',
    );
  });

  it('sets owned when the book leaves the wishlist', () => {
    const book = moveToStatus(buildBook({ status: 'wishlist' }), 'tbr', context);

    expect(book.owned).toBe(true);
  });

  it('keeps a borrowed book not owned', () => {
    const book = moveToStatus(buildBook({ owned: false }), 'reading', context);

    expect(book.owned).toBe(false);
  });

  it('sets finishedAt on entering finished', () => {
    const book = moveToStatus(buildBook({ status: 'reading' }), 'finished', context);

    expect(book.finishedAt).toBe(TODAY);
  });

  it('sets the progress to pageCount on entering finished', () => {
    const book = moveToStatus(buildBook({ status: 'reading' }), 'finished', context);

    expect(calculateProgress(book)).toMatchObject({ currentPage: 320, fraction: 1 });
  });

  it('keeps the position of a book that returns from TBR', () => {
    const book = buildBook({ status: 'reading', sessions: [buildSession({ endPage: 90 })] });

    const returnedBook = moveToStatus(moveToStatus(book, 'tbr', context), 'reading', context);

    expect(calculateProgress(returnedBook).currentPage).toBe(90);
  });
});

describe('startReading a finished book', () => {
  const finishedBook = buildBook({
    status: 'finished',
    readThroughs: [buildReadThrough({ outcome: 'finished', endedOn: '2021-05-01' })],
    sessions: [buildSession({ endPage: 320 })],
  });

  it('starts at page 0', () => {
    expect(calculateProgress(startReading(finishedBook, context)).currentPage).toBe(0);
  });

  it('keeps the earlier finish date', () => {
    expect(startReading(finishedBook, context).finishedAt).toBe('2021-05-01');
  });
});

it('resumes an abandoned book at its last page', () => {
  const book = buildBook({ status: 'dnf', sessions: [buildSession({ endPage: 70 })] });

  expect(calculateProgress(resumeReading(book, context)).currentPage).toBe(70);
});

it('finishes a TBR book with one read-through', () => {
  const book = moveToFinished(buildBook(), context);

  expect(book.readThroughs).toMatchObject([{ outcome: 'finished', endedOn: TODAY }]);
});

describe('a finished book that was moved to TBR', () => {
  const readThroughs = [buildReadThrough({ outcome: 'finished', endedOn: '2021-05-01' })];
  const book = buildBook({ status: 'tbr', readThroughs });

  it('returns to finished without another read-through', () => {
    expect(moveToFinished(book, context)).toMatchObject({ status: 'finished', readThroughs });
  });

  it('gets a second finish after it is started', () => {
    expect(moveToFinished(startReading(book, context), context).readThroughs).toMatchObject([
      { endedOn: '2021-05-01' },
      { endedOn: TODAY },
    ]);
  });
});

describe('an abandoned book that was moved to TBR', () => {
  const abandonedRead = buildReadThrough({ outcome: 'dnf', endedOn: '2019-02-10' });
  const sessions = [buildSession({ endPage: 70 })];
  const book = buildBook({ status: 'tbr', readThroughs: [abandonedRead], sessions });

  it('keeps the abandoned read-through when it is started again', () => {
    expect(startReading(book, context).readThroughs).toMatchObject([
      abandonedRead,
      { outcome: 'inProgress', startedOn: TODAY },
    ]);
  });

  it('resumes at its last page', () => {
    expect(calculateProgress(resumeReading(book, context)).currentPage).toBe(70);
  });
});
