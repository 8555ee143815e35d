import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

export const INVALID_EMAIL_MESSAGE = 'Enter an email address, like you@example.com.';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: INVALID_EMAIL_MESSAGE })),
});

export const signInCodeFormSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'Enter the six digits from the email.')),
});
