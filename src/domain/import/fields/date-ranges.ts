import { hasDateSyntax } from './date';

/** The unparsed parts of one read. Any of them can be empty. */
export interface DateRangeText {
  start: string;
  end: string;
  /** Foxleaf writes the outcome here, and Openreads a duration. */
  detail: string;
}

/** Splits StoryGraph's `start-end, start-end` and Openreads' `start|end|detail;start|end|detail`. */
export function splitDateRanges(cell: string): DateRangeText[] {
  if (cell === '') return [];
  // A single date can contain the separators: `Jan 5, 2024`.
  const ranges = hasDateSyntax(cell) ? [cell] : cell.split(/[;,]/);
  return ranges
    .map((range) => range.trim())
    .filter((range) => range !== '')
    .map((range) => {
      const [start = '', end = '', detail = ''] = splitRange(range).map((part) => part.trim());
      return { start, end, detail };
    });
}

function splitRange(range: string): string[] {
  if (range.includes('|')) return range.split('|');
  if (range.endsWith('-')) return [range.slice(0, -1)];
  const parts = range.split('-');
  if (parts.length % 2 === 1 || hasDateSyntax(range)) return ['', range];
  // Both dates can contain hyphens, so the middle one separates them.
  const middleIndex = parts.length / 2;
  return [parts.slice(0, middleIndex).join('-'), parts.slice(middleIndex).join('-')];
}
