import { getCell } from './column-mapping';
import type { ImportTable } from './read-table';

// What UTF-8 decoding substitutes for an invalid byte.
const REPLACEMENT_CHARACTER = '\ufffd';

export const ENCODING_ADVICE = 'Save the file as “CSV UTF-8”';

export function hasEncodingError(text: string): boolean {
  return text.includes(REPLACEMENT_CHARACTER);
}

/** Counts the rows that will fail for an invalid byte in their title or authors. */
export function countMisencodedRows({ mapping, rows }: ImportTable): number {
  const columnIndexes = [mapping.title, mapping.author, mapping.additionalAuthors];
  return rows.filter(({ cells }) =>
    columnIndexes.some((columnIndex) => hasEncodingError(getCell(cells, columnIndex))),
  ).length;
}
