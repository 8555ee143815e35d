import { z } from 'zod';

import { timestampSchema } from '../local-date';

export const quoteSchema = z.object({
  id: z.string(),
  text: z.string().min(1),
  page: z.int().nonnegative().nullable(),
  createdAt: timestampSchema,
  fromPhoto: z.boolean(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const quoteCardSchema = z.object({
  id: z.string(),
  quoteId: z.string(),
  templateId: z.string(),
  aspectRatio: z.enum(['square', 'portrait', 'story']),
  excerptText: z.string().nullable(),
  createdAt: timestampSchema,
});
export type QuoteCard = z.infer<typeof quoteCardSchema>;
