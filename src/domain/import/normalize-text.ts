// Most cells are single-spaced ASCII, and one test is faster than three replacements on Hermes.
const NEEDS_NORMALIZATION_PATTERN = /[^ -~]| {2}/;

/** Trims `text`, collapses its whitespace, and composes its accents. */
export function normalizeText(text: string): string {
  if (!NEEDS_NORMALIZATION_PATTERN.test(text)) return text.trim();
  return text.replace(/\u200b/g, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Returns the key by which column names and statuses are compared: `To-Read` gives `toread`. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s\u200b_'’?-]/g, '');
}
