export interface SeriesPosition {
  seriesName: string | null;
  seriesNumber: number | null;
}

// Bounds the backtracking of the patterns below.
const MAX_SUFFIX_LENGTH = 300;
// `Name, #2`, `Name #1-3` or `Name, #8; Other, #1`.
const HASH_SUFFIX_PATTERN = /^(.+?),? # ?(\d{1,6}(?:\.\d+)?)([-–][\d.]+)?(?:[;,] .+# ?[\d.–-]+)?$/;
const BOOK_SUFFIX_PATTERN = /^(.+?),? Book (\d{1,6}(?:\.\d+)?)$/i;
const POSITION_PATTERN = / \(#(\d{1,6}(?:\.\d+)?)\)/;

/** Splits `Title (Name, #2)`. Any other ending stays in the title. */
export function splitSeriesSuffix(fullTitle: string): SeriesPosition & { title: string } {
  const groupIndex = findFinalGroupIndex(fullTitle);
  const suffix = groupIndex > 0 ? fullTitle.slice(groupIndex + 1, -1).trim() : '';
  const match = suffix && (HASH_SUFFIX_PATTERN.exec(suffix) ?? BOOK_SUFFIX_PATTERN.exec(suffix));
  if (!match) return { title: fullTitle, seriesName: null, seriesNumber: null };
  const isOmnibus = match[3] !== undefined;
  return {
    title: fullTitle.slice(0, groupIndex).trim(),
    seriesName: match[1] ?? null,
    seriesNumber: isOmnibus ? null : Number(match[2]),
  };
}

/** Splits `Name (#2.0)`, which Hardcover writes for a position in a series or a list. */
export function splitPosition(text: string): { name: string; position: number | null } {
  const match = text.endsWith(')') ? POSITION_PATTERN.exec(text) : null;
  if (match === null) return { name: text, position: null };
  return { name: text.slice(0, match.index), position: Number(match[1]) };
}

/** Returns the index of the `(` that matches a final `)`, or -1. */
function findFinalGroupIndex(title: string): number {
  if (!title.endsWith(')')) return -1;
  const minIndex = Math.max(0, title.length - MAX_SUFFIX_LENGTH);
  let depth = 0;
  for (let index = title.length - 1; index >= minIndex; index -= 1) {
    if (title[index] === ')') depth += 1;
    if (title[index] === '(') depth -= 1;
    if (depth === 0) return index;
  }
  return -1;
}
