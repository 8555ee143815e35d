import { z } from 'zod';

import { MAX_QUOTE_LENGTH } from './quote';
import type { QuoteFields } from './quote-edits';
import { createPageFieldSchema } from '../books/page-field';
import { countCharacters } from '../text/code-points';
import { formatNumber } from '../text/format-number';

export interface QuoteFormValues {
  text: string;
  page: string;
  fromPhoto: boolean;
}

const quoteTextSchema = z
  .string()
  .trim()
  .min(1, 'Enter the quote first.')
  .refine(
    (text) => countCharacters(text) <= MAX_QUOTE_LENGTH,
    `A quote holds up to ${formatNumber(MAX_QUOTE_LENGTH)} characters.`,
  );

export function createQuoteFormSchema(
  pageCount: number | null,
): z.ZodType<QuoteFields, QuoteFormValues> {
  return z.object({
    text: quoteTextSchema,
    page: createPageFieldSchema(pageCount),
    fromPhoto: z.boolean(),
  });
}

export const excerptFormSchema = z.object({ text: quoteTextSchema });
