import { z } from 'zod';

import type { LoanFields } from './loans';
import { createDateFieldSchema, type LocalDate } from '../local-date';
import { filterNames } from '../text/normalize-search-text';

const MAX_BORROWER_LENGTH = 100;
const MAX_SUGGESTION_COUNT = 4;

export function createLoanFormSchema(today: LocalDate): z.ZodType<LoanFields, LoanFields> {
  return z.object({
    borrower: z
      .string()
      .trim()
      .min(1, 'Enter who borrowed it.')
      .max(MAX_BORROWER_LENGTH, `Keep the name to ${MAX_BORROWER_LENGTH} characters.`),
    lentAt: createDateFieldSchema(today),
  });
}

export function suggestBorrowers(borrowers: readonly string[], query: string): string[] {
  return filterNames(borrowers, query).slice(0, MAX_SUGGESTION_COUNT);
}
