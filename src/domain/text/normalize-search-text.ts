const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

// Latin, Greek and Cyrillic diacritics, Hebrew points and Arabic vowel marks.
const COMBINING_MARK_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g;

// NFKD does not decompose these characters.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents, so that "bronte" matches "Brontë". */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

/** Splits `query` into normalized terms, all of which a match must contain. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/\s+/)
    .filter((term) => term !== '');
}

/** Returns the `entries` whose normalized `searchText` contains all of the normalized `terms`. */
export function filterByTerms<Entry extends { searchText: string }>(
  entries: readonly Entry[],
  terms: readonly string[],
): readonly Entry[] {
  let matches = entries;
  for (const term of terms) matches = matches.filter((entry) => entry.searchText.includes(term));
  return matches;
}

/** Returns the `names` that contain the trimmed `query`, ignoring case and accents. */
export function filterNames(names: readonly string[], query: string): string[] {
  const normalizedQuery = normalizeSearchText(query.trim());
  return names.filter((name) => normalizeSearchText(name).includes(normalizedQuery));
}
