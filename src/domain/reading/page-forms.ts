import type { z } from 'zod';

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

/** For a read-through without sessions, where only the page count limits the start page. */
export function createStartPageSchema(book: Book): z.ZodType<number, string> {
  return pageSchema.refine((page) => !exceedsPageCount(book, page), describePageLimit(book));
}
