import type { z } from 'zod';

import { listReadThroughSessions } from './read-throughs';
import { isMinutesOnly, type Session } from './session';
import { digitsSchema } from './session-form';
import { findHighestLoggedPage } from '../book-entry/edit-book';
import type { Book } from '../books/book';
import { describePageLimit, exceedsPageCount } from '../books/page-limit';
import { formatNumber } from '../text/format-number';

const pageSchema = digitsSchema.min(1, 'Enter a number.').transform(Number);

export function createPageCountSchema(book: Book): z.ZodType<number, string> {
  const minPageCount = Math.max(1, findHighestLoggedPage(book));
  return pageSchema.refine(
    (pageCount) => pageCount >= minPageCount,
    `Enter at least ${formatNumber(minPageCount)}.`,
  );
}

/** With `editedSession`, the page must precede the first logged position of its read-through. */
export function createStartPageSchema(
  book: Book,
  editedSession?: Session,
): z.ZodType<number, string> {
  const sessions = editedSession ? listReadThroughSessions(book, editedSession.readThroughId) : [];
  const firstEndPage = sessions.find((session) => !isMinutesOnly(session))?.endPage;
  if (firstEndPage === undefined) {
    return pageSchema.refine((page) => !exceedsPageCount(book, page), describePageLimit(book));
  }
  return pageSchema.refine(
    (page) => page < firstEndPage,
    `Enter a page before ${formatNumber(firstEndPage)}, the first you logged.`,
  );
}
