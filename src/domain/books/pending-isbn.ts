import { z } from 'zod';

import { BOOK_STATUSES } from './book';
import { timestampSchema } from '../local-date';

/** An ISBN that was scanned offline or is missing from the catalogue, and awaits its details. */
export const pendingIsbnSchema = z.object({
  isbn13: z.string(),
  status: z.enum(BOOK_STATUSES),
  scannedAt: timestampSchema,
});
export type PendingIsbn = z.infer<typeof pendingIsbnSchema>;
