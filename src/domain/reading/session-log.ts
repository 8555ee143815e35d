import { findPageBounds } from './page-bounds';
import { getCurrentReadThrough, listCurrentSessions } from './progress';
import { listReadThroughSessions, updateReadThrough } from './read-throughs';
import { isMinutesOnly, type ReadThrough, type Session } from './session';
import { createSessionTimes, shortenSessionTimes } from './session-times';
import type { Book } from '../books/book';
import { resumeReading } from '../books/book-status';
import type { ChangeContext } from '../change-context';
import type { LocalDate } from '../local-date';
import { compareText } from '../text/compare-text';

/** What the reader states about a session. Its start page is derived. */
export interface SessionEntry {
  endPage: number;
  hasEnteredEndPage?: Session['hasEnteredEndPage'];
  minutes: number | null;
  date: LocalDate;
}

export function logSession(book: Book, entry: SessionEntry, context: ChangeContext): Book {
  const { endPage, hasEnteredEndPage, minutes, date } = entry;
  const times = createSessionTimes(date, minutes, context.now);
  const fields = { id: context.createId(), endPage, hasEnteredEndPage, minutes, ...times };
  return addSession(book, fields, context);
}

type SessionFields = Omit<Session, 'readThroughId' | 'startPage'>;

/** Starts or resumes `book`, and adds a session to its current read-through. */
export function addSession(book: Book, fields: SessionFields, context: ChangeContext): Book {
  const { startedBook, readThrough } = ensureReadThrough(book, context);
  return addSessionToReadThrough(startedBook, readThrough, fields);
}

/** `readThrough` is the current one. Its outcome and the status of `book` do not change. */
export function addSessionToReadThrough(
  book: Book,
  readThrough: ReadThrough,
  fields: SessionFields,
): Book {
  const { startPage } = findPageBounds(book, fields.startLocalDate);
  const session = { ...fields, readThroughId: readThrough.id, startPage };
  return setSessions(extendStartDate(book, session), [...book.sessions, session]);
}

export function editSession(
  book: Book,
  sessionId: string,
  { endPage, hasEnteredEndPage, minutes, date }: SessionEntry,
  context: ChangeContext,
): Book {
  const session = book.sessions.find(({ id }) => id === sessionId);
  if (session === undefined) throw new RangeError(`No session has id ${sessionId}`);
  const times =
    date === session.startLocalDate
      ? shortenSessionTimes(session, minutes)
      : createSessionTimes(date, minutes, context.now);
  const { startPage } = findPageBounds(book, date, session);
  const editedSession = { ...session, ...times, startPage, endPage, hasEnteredEndPage, minutes };
  const editedBook = setSessions(
    extendStartDate(book, editedSession),
    book.sessions.map((other) => (other === session ? editedSession : other)),
  );
  return endsReadThrough(book, session)
    ? updateEndDate(editedBook, session.readThroughId)
    : editedBook;
}

export function deleteSession(book: Book, sessionId: string): Book {
  const remainingSessions = book.sessions.filter(({ id }) => id !== sessionId);
  return setSessions(book, remainingSessions);
}

/** Records the page reached before logging began, which credits no pages. */
export function setStartPage(book: Book, startPage: number, context: ChangeContext): Book {
  const { startedBook, readThrough } = ensureReadThrough(book, context);
  return setSessions(updateReadThrough(startedBook, readThrough.id, { startPage }), book.sessions);
}

/** Like `setStartPage`, for a read-through that has sessions. The status does not change. */
export function correctStartPage(book: Book, readThroughId: string, startPage: number): Book {
  return setSessions(updateReadThrough(book, readThroughId, { startPage }), book.sessions);
}

/** Whether `editedSession`, or else a new session, is the first of its read-through. */
export function isFirstSession(book: Book, editedSession: Session | undefined): boolean {
  if (editedSession === undefined) return listCurrentSessions(book).length === 0;
  return listReadThroughSessions(book, editedSession.readThroughId)[0]?.id === editedSession.id;
}

/** Lowers every position beyond `page` to it. A session left with no pages or minutes is removed. */
export function correctCurrentPage(book: Book, page: number, context: ChangeContext): Book {
  const { startedBook, readThrough } = ensureReadThrough(book, context);
  const sessions = book.sessions.flatMap((session) => {
    if (session.readThroughId !== readThrough.id || session.endPage <= page) return session;
    const isEmpty = session.startPage >= page && session.minutes === null;
    return isEmpty ? [] : { ...session, endPage: page };
  });
  const startPage = Math.min(readThrough.startPage, page);
  return setSessions(updateReadThrough(startedBook, readThrough.id, { startPage }), sessions);
}

/** Starts or resumes `book`. A finished book stays finished, because a re-read is explicit. */
function ensureReadThrough(
  book: Book,
  context: ChangeContext,
): { startedBook: Book; readThrough: ReadThrough } {
  const startedBook = book.status === 'finished' ? book : resumeReading(book, context);
  const readThrough = getCurrentReadThrough(startedBook);
  if (readThrough === undefined) {
    throw new RangeError(`Book ${book.id} has status ${book.status} and no read-through`);
  }
  return { startedBook, readThrough };
}

/** Moves the read-through's `startedOn` back to a session that was backdated before it. */
function extendStartDate(book: Book, { readThroughId, startLocalDate }: Session): Book {
  const startedOn = book.readThroughs.find(({ id }) => id === readThroughId)?.startedOn ?? null;
  if (startedOn === null || startedOn <= startLocalDate) return book;
  return updateReadThrough(book, readThroughId, { startedOn: startLocalDate });
}

/** True for a last session that reached the last page on the date that its read-through ended. */
function endsReadThrough(book: Book, session: Session): boolean {
  const readThrough = book.readThroughs.find(({ id }) => id === session.readThroughId);
  const lastSession = listReadThroughSessions(book, session.readThroughId).at(-1);
  return (
    session === lastSession &&
    session.endPage === book.pageCount &&
    readThrough?.endedOn === session.endLocalDate
  );
}

/** Sets the read-through's `endedOn` to the end date of its last session. */
function updateEndDate(book: Book, readThroughId: string): Book {
  const endedOn = listReadThroughSessions(book, readThroughId).at(-1)?.endLocalDate ?? null;
  return updateReadThrough(book, readThroughId, { endedOn });
}

/** Sorts `sessions` and recalculates their start pages. An unchanged one keeps its identity. */
function setSessions(book: Book, sessions: readonly Session[]): Book {
  const pageByReadThroughId = new Map(
    book.readThroughs.map(({ id, startPage }) => [id, startPage]),
  );
  return {
    ...book,
    sessions: sortSessions(sessions).map((session) => {
      const startPage = pageByReadThroughId.get(session.readThroughId) ?? 0;
      const movedSession = moveStartPage(session, startPage);
      if (movedSession.endPage < startPage) {
        throw new RangeError(`endPage ${movedSession.endPage} is below startPage ${startPage}`);
      }
      pageByReadThroughId.set(session.readThroughId, movedSession.endPage);
      return movedSession;
    }),
  };
}

function moveStartPage(session: Session, startPage: number): Session {
  if (session.startPage === startPage) return session;
  if (isMinutesOnly(session)) return { ...session, startPage, endPage: startPage };
  // Without the flag, a session that is left with zero pages would count as minutes-only.
  if (session.endPage === startPage) return { ...session, startPage, hasEnteredEndPage: true };
  return { ...session, startPage };
}

/** Sorts by date. The index breaks ties, so the order within a day does not depend on the engine. */
function sortSessions(sessions: readonly Session[]): Session[] {
  return sessions
    .map((session, index) => ({ session, index, date: session.startLocalDate }))
    .sort((first, second) => compareText(first.date, second.date) || first.index - second.index)
    .map(({ session }) => session);
}
