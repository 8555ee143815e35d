import { z } from 'zod';

import { BOOK_STATUSES } from './book';
import type { Destination } from '../book-entry/book-fields';
import { timestampSchema } from '../local-date';

/** An ISBN that was scanned offline or is missing from the catalogue, and awaits its details. */
export const pendingIsbnSchema = z.object({
  isbn13: z.string(),
  status: z.enum(BOOK_STATUSES),
  /** The custom shelves that the book will join. */
  shelfIds: z.array(z.string()).optional(),
  scannedAt: timestampSchema,
});
export type PendingIsbn = z.infer<typeof pendingIsbnSchema>;

export function getPendingDestination({ status, shelfIds = [] }: PendingIsbn): Destination {
  return { status, shelfIds };
}
