import { z } from 'zod';

import { BOOK_STATUSES } from './book';
import type { Destination } from '../book-entry/book-fields';
import { timestampSchema } from '../local-date';
import type { Shelf } from '../shelves/shelf';

/** An ISBN that was scanned offline or is missing from the catalogue, and awaits its details. */
export const pendingIsbnSchema = z.object({
  isbn13: z.string(),
  status: z.enum(BOOK_STATUSES),
  /** The custom shelves that the book will join. */
  shelfIds: z.array(z.string()).optional(),
  scannedAt: timestampSchema,
});
export type PendingIsbn = z.infer<typeof pendingIsbnSchema>;

/** Omits a shelf that was deleted after the scan. */
export function getPendingDestination(
  { status, shelfIds = [] }: PendingIsbn,
  shelves: readonly Shelf[],
): Destination {
  return { status, shelfIds: shelfIds.filter((id) => shelves.some((shelf) => shelf.id === id)) };
}
