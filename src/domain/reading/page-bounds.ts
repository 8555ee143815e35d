import { getCurrentReadThrough } from './progress';
import { isMinutesOnly, type Session } from './session';
import type { Book } from '../books/book';
import type { LocalDate } from '../local-date';

/** The nearest sessions with pages in a session's read-through, which limit its end page. */
export interface PageBounds {
  startPage: number;
  previousSession: Session | undefined;
  nextSession: Session | undefined;
}

/** A new session follows the others of its date. `editedSession` keeps its order among them. */
export function findPageBounds(book: Book, date: LocalDate, editedSession?: Session): PageBounds {
  const readThrough = editedSession
    ? book.readThroughs.find(({ id }) => id === editedSession.readThroughId)
    : getCurrentReadThrough(book);
  const ownIndex = editedSession ? book.sessions.indexOf(editedSession) : book.sessions.length;

  let previousSession: Session | undefined;
  let nextSession: Session | undefined;
  for (const [index, session] of book.sessions.entries()) {
    if (index === ownIndex || session.readThroughId !== readThrough?.id) continue;
    if (isMinutesOnly(session)) continue;
    const isEarlier =
      session.startLocalDate === date ? index < ownIndex : session.startLocalDate < date;
    if (isEarlier) previousSession = session;
    else nextSession ??= session;
  }

  const startPage = previousSession?.endPage ?? readThrough?.startPage ?? 0;
  return { startPage, previousSession, nextSession };
}
