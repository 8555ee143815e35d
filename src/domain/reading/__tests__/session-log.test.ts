import { buildBook, buildReadThrough, buildSession } from '@test/builders/book';
import { buildChangeContext, TODAY } from '@test/builders/change-context';
import { buildReadingBook } from '@test/builders/reading';

import type { Book } from '../../books/book';
import { startReading } from '../../books/book-status';
import { buildActivity } from '../activity';
import { finishBook } from '../finish-book';
import { calculateProgress } from '../progress';
import { createSessionDraft } from '../session-form';
import {
  correctCurrentPage,
  correctStartPage,
  deleteSession,
  editSession,
  logSession,
  setStartPage,
} from '../session-log';

const MONDAY = '2026-10-05';
const TUESDAY = '2026-10-06';
const WEDNESDAY = '2026-10-07';
const context = buildChangeContext();
const book = buildReadingBook({ [MONDAY]: 100, [WEDNESDAY]: 160 });

function buildEntry(endPage: number, date = TODAY) {
  return { endPage, minutes: null, date };
}

function listPageRanges({ sessions }: Book) {
  return sessions.map(({ startPage, endPage }) => `${startPage}-${endPage}`);
}

describe('logSession', () => {
  it('starts a session at the previous position', () => {
    expect(listPageRanges(logSession(book, buildEntry(200), context))).toEqual([
      '0-100',
      '100-160',
      '160-200',
    ]);
  });

  it('splits the pages of the next session when backdating', () => {
    const loggedBook = logSession(book, buildEntry(130, TUESDAY), context);

    expect(listPageRanges(loggedBook)).toEqual(['0-100', '100-130', '130-160']);
  });

  it.each(['wishlist', 'tbr', 'dnf'] as const)('moves a %s book to reading', (status) => {
    expect(logSession(buildBook({ status }), buildEntry(20), context).status).toBe('reading');
  });

  it('does not start a re-read of a finished book', () => {
    const finishedBook = buildBook({ status: 'finished' });

    expect(logSession(finishedBook, buildEntry(20), context).readThroughs).toEqual(
      finishedBook.readThroughs,
    );
  });

  it('starts the first session of a re-read at page 0', () => {
    const finishedBook = buildReadingBook({ [MONDAY]: 320 }, { status: 'finished' });

    const loggedBook = logSession(startReading(finishedBook, context), buildEntry(20), context);

    expect(listPageRanges(loggedBook)).toEqual(['0-320', '0-20']);
  });

  it('moves startedOn back to a backdated first session', () => {
    const loggedBook = logSession(buildBook(), buildEntry(20, MONDAY), context);

    expect(loggedBook.readThroughs).toMatchObject([{ startedOn: MONDAY }]);
  });

  it('counts audiobook time toward minutes and streaks, and not pages or pace', () => {
    const entry = { endPage: 0, minutes: 45, date: TODAY };

    const audiobook = logSession(buildBook({ format: 'audio' }), entry, context);

    expect(buildActivity([audiobook]).allTime).toMatchObject({
      minutes: 45,
      streakSessionCount: 1,
      loggedPages: 0,
      timedMinutes: 0,
    });
  });

  it('rejects a future date', () => {
    expect(() => logSession(book, buildEntry(200, '2026-10-10'), context)).toThrow(
      'is after the current date',
    );
  });

  it('rejects endPage below the previous position', () => {
    expect(() => logSession(book, buildEntry(150), context)).toThrow(
      'endPage 150 is below startPage 160',
    );
  });
});

describe('editSession', () => {
  it('recalculates the start page of the next session', () => {
    const editedBook = editSession(book, MONDAY, buildEntry(80, MONDAY), context);

    expect(listPageRanges(editedBook)).toEqual(['0-80', '80-160']);
  });

  it('keeps the order of a session moved to the date of the next one', () => {
    const editedBook = editSession(book, MONDAY, buildEntry(100, WEDNESDAY), context);

    expect(editedBook.sessions).toMatchObject([
      { endPage: 100, startLocalDate: WEDNESDAY },
      { endPage: 160 },
    ]);
  });

  it('keeps both dates of a session that crossed midnight', () => {
    const session = buildSession({ startLocalDate: MONDAY, endLocalDate: TUESDAY });
    const overnightBook = buildBook({ status: 'reading', sessions: [session] });

    const editedBook = editSession(overnightBook, session.id, buildEntry(30, MONDAY), context);

    expect(editedBook.sessions).toMatchObject([{ startLocalDate: MONDAY, endLocalDate: TUESDAY }]);
  });
});

describe('deleteSession', () => {
  it('recalculates the start page of the next session', () => {
    expect(listPageRanges(deleteSession(book, MONDAY))).toEqual(['0-160']);
  });

  it('moves the position back when the last session is deleted', () => {
    expect(calculateProgress(deleteSession(book, WEDNESDAY)).currentPage).toBe(100);
  });
});

describe('a minutes-only session', () => {
  const timedEntry = { endPage: 100, minutes: 10, date: WEDNESDAY };
  const timedBook = logSession(buildReadingBook({ [MONDAY]: 100 }), timedEntry, context);

  it('follows a session that is backdated before it', () => {
    const loggedBook = logSession(timedBook, buildEntry(130, TUESDAY), context);

    expect(listPageRanges(loggedBook)).toEqual(['0-100', '100-130', '130-130']);
  });

  it('gains no pages when the session before it is deleted', () => {
    expect(listPageRanges(deleteSession(timedBook, MONDAY))).toEqual(['0-0']);
  });

  it('gains no pages when the session before it moves to a later date', () => {
    const editedBook = editSession(timedBook, MONDAY, buildEntry(100), context);

    expect(listPageRanges(editedBook)).toEqual(['0-0', '0-100']);
  });

  it('takes an end page from an edit', () => {
    const entry = { ...timedEntry, endPage: 120 };

    const editedBook = editSession(timedBook, timedBook.sessions[1].id, entry, context);

    expect(listPageRanges(editedBook)).toEqual(['0-100', '100-120']);
  });
});

describe('a timed session with an entered page', () => {
  it('keeps its page after an earlier session that reached it is deleted', () => {
    const timedBook = logSession(
      buildReadingBook({}),
      { endPage: 160, minutes: 30, date: WEDNESDAY },
      context,
    );
    const loggedBook = logSession(timedBook, buildEntry(160, TUESDAY), context);

    const editedBook = deleteSession(loggedBook, loggedBook.sessions[0].id);

    expect(listPageRanges(editedBook)).toEqual(['0-160']);
  });

  it('keeps a page that equalled the previous position', () => {
    const startedBook = buildReadingBook({ [MONDAY]: 100 });
    const draft = createSessionDraft(startedBook, {
      unit: 'currentPage',
      amount: '100',
      minutes: '20',
      date: TUESDAY,
    });

    const editedBook = deleteSession(logSession(startedBook, draft, context), MONDAY);

    expect(listPageRanges(editedBook)).toEqual(['0-100']);
  });
});

describe('redating a session of a finished book', () => {
  const finishedBook = finishBook(buildReadingBook({ [MONDAY]: 100, [WEDNESDAY]: 320 }), context);

  it.each([TUESDAY, TODAY])('moves the finish date with the last session to %s', (date) => {
    const editedBook = editSession(finishedBook, WEDNESDAY, buildEntry(320, date), context);

    expect(editedBook.finishedAt).toBe(date);
  });

  it('keeps the finish date when an earlier session moves', () => {
    const editedBook = editSession(finishedBook, MONDAY, buildEntry(100, TUESDAY), context);

    expect(editedBook.finishedAt).toBe(WEDNESDAY);
  });

  it('keeps the finish date when a last session before the last page moves', () => {
    const partlyLoggedBook = finishBook(buildReadingBook({ [TODAY]: 40 }), context);

    const editedBook = editSession(partlyLoggedBook, TODAY, buildEntry(40, MONDAY), context);

    expect(editedBook.finishedAt).toBe(TODAY);
  });

  it('keeps a finish date that differs from the date of the last session', () => {
    const entry = buildEntry(160, TUESDAY);

    const editedBook = editSession(finishBook(book, context), WEDNESDAY, entry, context);

    expect(editedBook.finishedAt).toBe(TODAY);
  });
});

it('corrects the start page of an abandoned read-through without resuming it', () => {
  const abandonedBook = buildReadingBook({ [MONDAY]: 100 }, { status: 'dnf' });

  expect(correctStartPage(abandonedBook, abandonedBook.readThroughs[0].id, 80)).toMatchObject({
    status: 'dnf',
    sessions: [{ startPage: 80, endPage: 100 }],
  });
});

describe('setStartPage', () => {
  const startedBook = setStartPage(buildBook(), 150, context);

  it('credits nothing', () => {
    expect(buildActivity([startedBook]).allTime).toMatchObject({
      loggedPages: 0,
      streakSessionCount: 0,
    });
  });

  it('sets the start page of the first session', () => {
    expect(listPageRanges(logSession(startedBook, buildEntry(170), context))).toEqual(['150-170']);
  });
});

describe('correctCurrentPage', () => {
  it('lowers the end page of the last session', () => {
    expect(listPageRanges(correctCurrentPage(book, 150, context))).toEqual(['0-100', '100-150']);
  });

  it('removes a session that is left without pages or minutes', () => {
    expect(listPageRanges(correctCurrentPage(book, 90, context))).toEqual(['0-90']);
  });

  it('keeps the minutes of a session that is left without pages', () => {
    const timedBook = buildBook({ status: 'reading', sessions: [buildSession({ minutes: 20 })] });

    expect(correctCurrentPage(timedBook, 0, context).sessions).toMatchObject([
      { endPage: 0, minutes: 20 },
    ]);
  });

  it('lowers the start page of a read-through without sessions', () => {
    const startedBook = buildBook({
      status: 'reading',
      readThroughs: [buildReadThrough({ startPage: 150 })],
    });

    expect(calculateProgress(correctCurrentPage(startedBook, 105, context)).currentPage).toBe(105);
  });
});

it.each([
  [20, MONDAY],
  [90, TUESDAY],
  [480, TUESDAY],
])('ends an overnight session that is edited to %d minutes on %s', (minutes, expectedDate) => {
  const session = buildSession({
    minutes: 480,
    startedAt: new Date(`${MONDAY}T23:00:00`).toISOString(),
    endedAt: new Date(`${TUESDAY}T07:00:00`).toISOString(),
    startLocalDate: MONDAY,
    endLocalDate: TUESDAY,
  });
  const overnightBook = buildBook({ status: 'reading', sessions: [session] });
  const entry = { endPage: 10, minutes, date: MONDAY };

  const editedBook = editSession(overnightBook, session.id, entry, context);

  expect(editedBook.sessions).toMatchObject([{ endLocalDate: expectedDate }]);
});
