import { z } from 'zod';

import { timestampSchema } from '../local-date';

export const MAX_QUOTE_LENGTH = 2000;

export const quoteSchema = z.object({
  id: z.string(),
  text: z.string().min(1),
  page: z.int().nonnegative().nullable(),
  createdAt: timestampSchema,
  fromPhoto: z.boolean(),
  /** The `hashText` of an imported clipping, which identifies it after an edit. */
  sourceHash: z.int().optional(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const quoteCardSchema = z.object({
  id: z.string(),
  quoteId: z.string(),
  templateId: z.string(),
  aspectRatio: z.enum(['square', 'portrait', 'story']),
  /** Null shows the whole quote. */
  excerptText: z.string().nullable(),
  createdAt: timestampSchema,
});
export type QuoteCard = z.infer<typeof quoteCardSchema>;
