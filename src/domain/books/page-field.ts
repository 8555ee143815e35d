import { z } from 'zod';

import type { Book } from './book';
import { describePageLimit, exceedsPageCount } from './page-limit';
import { calculateProgress } from '../reading/progress';

/** The optional page of a quote or a note. */
export function createPageFieldSchema(pageCount: number | null): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .regex(/^\d{0,6}$/, 'Enter the page as a whole number.')
    .transform((text) => (text === '' ? null : Number(text)))
    .refine(
      (page) => page === null || !exceedsPageCount({ pageCount }, page),
      describePageLimit({ pageCount }),
    );
}

/** An imported `savedPage` can come from a longer edition, and must not block other edits. */
export function getPageLimit(book: Book | undefined, savedPage?: number | null): number | null {
  const pageCount = book?.pageCount ?? null;
  return pageCount === null ? null : Math.max(pageCount, savedPage ?? 0);
}

/** A new quote or note starts at the current page of a book in progress. */
export function getDefaultPageText(book: Book): string {
  const { currentPage } = calculateProgress(book);
  return book.status === 'reading' && currentPage > 0 ? String(currentPage) : '';
}
