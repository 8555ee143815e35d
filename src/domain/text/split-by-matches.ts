import { normalizeSearchText } from './normalize-search-text';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into the runs that do and do not match one of the normalized `terms`. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  // Normalizing changes lengths ("ß" becomes "ss"), so offsets are tracked per character.
  const characters = Array.from(text, (original) => ({
    original,
    normalized: normalizeSearchText(original),
  }));
  const matchedOffsets = findMatchedOffsets(
    characters.map(({ normalized }) => normalized).join(''),
    terms,
  );

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { original, normalized } of characters) {
    const lastSegment = segments[segments.length - 1];
    const isMatch = matchedOffsets.has(offset);
    const isCombiningMark = normalized === '';
    if (lastSegment && (isCombiningMark || lastSegment.isMatch === isMatch))
      lastSegment.text += original;
    else segments.push({ text: original, isMatch });
    offset += normalized.length;
  }
  return segments;
}

function findMatchedOffsets(text: string, terms: readonly string[]): Set<number> {
  const offsets = new Set<number>();
  for (const term of terms) {
    for (let start = text.indexOf(term); start >= 0; start = text.indexOf(term, start + 1)) {
      for (let offset = start; offset < start + term.length; offset += 1) offsets.add(offset);
    }
  }
  return offsets;
}
