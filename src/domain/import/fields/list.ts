import { splitLine } from '../find-header';
import { normalizeText } from '../normalize-text';
import type { SourceFormat } from '../source-formats';

/** Splits a cell into its non-empty entries. Without `separator`, the cell is one entry. */
export function splitList(
  cell: string,
  separator: string | RegExp | undefined,
  format: SourceFormat,
): string[] {
  if (cell === '') return [];
  return splitEntries(cell, separator, format)
    .map(normalizeText)
    .filter((entry) => entry !== '');
}

function splitEntries(
  cell: string,
  separator: string | RegExp | undefined,
  { isVerbatim }: SourceFormat,
): string[] {
  if (separator === undefined) return [cell];
  // Foxleaf's export quotes an entry that contains a comma.
  return isVerbatim && cell.includes('"') ? splitLine(cell, ', ') : cell.split(separator);
}
