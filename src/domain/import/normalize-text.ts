// Most cells are single-spaced ASCII, and one test is faster than three replacements on Hermes.
const NEEDS_NORMALIZATION_PATTERN = /[^ -~]| {2}/;
const MAX_EXCERPT_LENGTH = 40;

/** Trims `text`, collapses its whitespace, and composes its accents. */
export function normalizeText(text: string): string {
  if (!NEEDS_NORMALIZATION_PATTERN.test(text)) return text.trim();
  return text
    .replace(/[\0\u200b]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns the key by which column names and statuses are compared: `To-Read` gives `toread`. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s\u200b_'’?-]/g, '');
}

/** Converts the full-width digits and no-break spaces of a number or date to ASCII. */
export function normalizeDigits(text: string): string {
  return NEEDS_NORMALIZATION_PATTERN.test(text) ? normalizeText(text.normalize('NFKC')) : text;
}

/** Shortens a cell to quote it on one line. */
export function getExcerpt(cell: string): string {
  const text = normalizeText(cell);
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}
