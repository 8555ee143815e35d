import { NAME_SUFFIX_PATTERN } from '../text/name-suffix';

// A comma before a name suffix, as in "Martin Luther King, Jr.", does not separate two authors.
const COMMA_PATTERN = new RegExp(`[,，、،](?!\\s*${NAME_SUFFIX_PATTERN.source}\\s*(?:,|$))`, 'i');

/** Splits at semicolons when `text` has one, so that a name can contain a comma; else at commas. */
export function parseAuthorList(text: string): string[] {
  return text
    .split(text.includes(';') ? ';' : COMMA_PATTERN)
    .map((name) => name.trim())
    .filter((name) => name !== '');
}

/** The inverse of `parseAuthorList`. */
export function formatAuthorList(authors: readonly string[]): string {
  const hasComma = authors.some((name) => COMMA_PATTERN.test(name));
  return hasComma ? `${authors.join('; ')};` : authors.join(', ');
}
