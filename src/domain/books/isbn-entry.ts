import { z } from 'zod';

import { parseIsbn } from './isbn';

export const INVALID_ISBN_MESSAGE =
  'Check the number. An ISBN has 10 digits, or 13 starting with 978 or 979.';

export const isbnEntrySchema = z.object({
  isbn: z.string().transform(parseIsbn).pipe(z.string(INVALID_ISBN_MESSAGE)),
});
