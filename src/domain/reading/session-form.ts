import { z } from 'zod';

import { findPageBounds, type PageBounds } from './page-bounds';
import type { Session } from './session';
import type { SessionEntry } from './session-log';
import type { Book } from '../books/book';
import { describePageLimit, exceedsPageCount } from '../books/page-limit';
import { type LocalDate, localDateSchema } from '../local-date';
import { formatShortDate } from '../text/format-date';
import { formatNumber } from '../text/format-number';

const MAX_SESSION_MINUTES = 24 * 60;

/** Accepts empty text. */
export const digitsSchema = z
  .string()
  .trim()
  .regex(/^\d{0,5}$/, 'Use a whole number.');

const minutesSchema = digitsSchema.refine(
  (text) => Number(text) <= MAX_SESSION_MINUTES,
  'A session can last up to 24 hours.',
);

/** The duration that the reader confirms for a timer that ran for over 12 hours. */
export const confirmedMinutesSchema = minutesSchema
  .transform(Number)
  .refine((minutes) => minutes > 0, 'Enter the minutes you read.');

const fieldsSchema = z.object({
  unit: z.enum(['currentPage', 'pagesRead', 'percent']),
  amount: digitsSchema,
  minutes: minutesSchema,
  date: localDateSchema,
});
export type SessionFormValues = z.infer<typeof fieldsSchema>;
export type ProgressUnit = SessionFormValues['unit'];

/** The session that the form's values describe, which may be invalid. */
export type SessionDraft = SessionEntry & PageBounds;

export function createSessionDraft(
  book: Book,
  values: SessionFormValues,
  editedSession?: Session,
): SessionDraft {
  const bounds = findPageBounds(book, values.date, editedSession);
  const endPage = calculateEndPage(book, values, bounds.startPage, editedSession);
  const isPositionEntered = values.unit !== 'pagesRead' && values.amount !== '';
  return {
    ...bounds,
    endPage,
    hasEnteredEndPage: isPositionEntered && endPage === bounds.startPage ? true : undefined,
    minutes: Number(values.minutes) || null,
    date: values.date,
  };
}

/** Expresses the draft's end page in `unit`. */
export function convertToAmount(book: Book, draft: SessionDraft, unit: ProgressUnit): number {
  switch (unit) {
    case 'currentPage':
      return draft.endPage;
    case 'pagesRead':
      return Math.max(0, draft.endPage - draft.startPage);
    case 'percent':
      return convertToPercent(book, draft.endPage);
  }
}

export function createSessionFormSchema(
  book: Book,
  today: LocalDate,
  editedSession?: Session,
): z.ZodType<SessionDraft, SessionFormValues> {
  return fieldsSchema.transform((values, context) => {
    const draft = createSessionDraft(book, values, editedSession);
    const isOverflowingPercent = values.unit === 'percent' && Number(values.amount) > 100;
    const message = isOverflowingPercent ? 'Enter up to 100%.' : validateDraft(book, draft, today);
    if (message !== undefined) context.addIssue({ code: 'custom', path: ['amount'], message });
    return draft;
  });
}

/** Only the last page gives 100. */
function convertToPercent({ pageCount }: Book, page: number): number {
  if (pageCount === null) return 0;
  const percent = Math.round((page * 100) / pageCount);
  return page < pageCount ? Math.min(percent, 99) : percent;
}

/** An amount that is empty or not a whole number leaves the position at `startPage`. */
function calculateEndPage(
  book: Book,
  values: SessionFormValues,
  startPage: number,
  editedSession: Session | undefined,
): number {
  const digits = digitsSchema.safeParse(values.amount).data ?? '';
  if (digits === '') return startPage;
  const amount = Number(digits);
  switch (values.unit) {
    case 'currentPage':
      return amount;
    case 'pagesRead':
      return startPage + amount;
    case 'percent':
      // A percentage covers several pages, so an unchanged one keeps the saved page.
      if (editedSession && amount === convertToPercent(book, editedSession.endPage)) {
        return editedSession.endPage;
      }
      // Rounding down means that only 100% reaches the last page.
      return Math.floor((amount * (book.pageCount ?? 0)) / 100);
  }
}

/** Returns the message for the reader, or undefined when `draft` is valid. */
function validateDraft(book: Book, draft: SessionDraft, today: LocalDate): string | undefined {
  const { startPage, endPage, nextSession } = draft;
  if (draft.date > today) return 'Choose today or an earlier day.';
  if (exceedsPageCount(book, endPage)) return describePageLimit(book);
  if (endPage < startPage) return `You had already reached page ${formatNumber(startPage)}.`;
  if (nextSession !== undefined && endPage > nextSession.endPage) {
    const nextDate = formatShortDate(nextSession.startLocalDate, today);
    return `Your next entry, on ${nextDate}, ends at page ${formatNumber(nextSession.endPage)}.`;
  }
  if (endPage > startPage || draft.minutes !== null) return undefined;
  return book.format === 'audio'
    ? 'Enter the minutes you listened.'
    : 'Enter how far you got, or add minutes.';
}
