import { z } from 'zod';

// The alphabet omits the look-alike characters 0, 1, I, L and O.
const CODE_PATTERN = /^[2-9A-HJKMNP-Z]{8}$/;
const LINK_PATTERN = /\/s\/([a-z\d-]+)/i;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** Returns the code in typed text, a link or a message that contains a link, or else null. */
export function parseShareCode(text: string): string | null {
  const codeText = LINK_PATTERN.exec(text)?.[1] ?? text;
  const code = codeText.replace(SEPARATOR_PATTERN, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

/** Gives `K7QM 4XRD`. */
export function formatShareCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

export const shareCodeFormSchema = z.object({
  code: z
    .string()
    .transform(parseShareCode)
    .pipe(z.string('A code has 8 letters and digits, and never 0, 1, I, L or O.')),
});
