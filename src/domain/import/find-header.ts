import Papa from 'papaparse';

import { mapColumns } from './column-mapping';
import { ImportError } from './import-error';
import { GENERIC_FORMAT } from './source-formats';

const MAX_CANDIDATE_LINES = 10;
const MAX_SEARCH_LENGTH = 64 * 1024;
// Tab wins a tie, so a file with one column keeps the commas in its titles.
const DELIMITERS = ['\t', ',', ';', '|'];
// JSON, markup or PDF.
const DOCUMENT_PATTERN = /^\s*(\{|\[\s*[{["]|<|%PDF)/;

export interface HeaderLine {
  cells: string[];
  delimiter: string;
  /** Starts at 1. */
  lineNumber: number;
  /** The index of the line's first character in the text. */
  offset: number;
}

/**
 * Returns the first line that has a title column. Without one, it returns the first line of the
 * table, whose columns the reader then maps. `text` has `\n` line endings.
 */
export function findHeaderLine(text: string): HeaderLine {
  const textStart = text.slice(0, MAX_SEARCH_LENGTH);
  if (DOCUMENT_PATTERN.test(textStart)) throw new ImportError('notTable');
  const lines = listCandidateLines(textStart);
  if (lines.length === 0) throw new ImportError('noBookRows');

  const headerLine = lines.find(hasTitleColumn);
  if (headerLine !== undefined) return headerLine;

  const firstLine = findFirstTableLine(lines);
  const isBinary = textStart.includes('\0');
  if (firstLine === undefined || isBinary) throw new ImportError('notTable');
  return firstLine;
}

export function splitLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data[0] ?? [];
}

function listCandidateLines(text: string): HeaderLine[] {
  const candidates: HeaderLine[] = [];
  let offset = 0;
  for (const [index, line] of text.split('\n').entries()) {
    if (candidates.length === MAX_CANDIDATE_LINES) break;
    if (/[^\s,;|"]/.test(line)) {
      candidates.push({ ...splitByBestDelimiter(line), lineNumber: index + 1, offset });
    }
    offset += line.length + 1;
  }
  return candidates;
}

function splitByBestDelimiter(line: string): Pick<HeaderLine, 'cells' | 'delimiter'> {
  return DELIMITERS.map((delimiter) => ({ cells: splitLine(line, delimiter), delimiter })).reduce(
    (best, candidate) => (candidate.cells.length > best.cells.length ? candidate : best),
  );
}

function hasTitleColumn({ cells }: HeaderLine): boolean {
  return mapColumns(cells, GENERIC_FORMAT).title !== undefined;
}

/** In a table, unlike in prose, most lines have the same delimiter and cell count. */
function findFirstTableLine(lines: readonly HeaderLine[]): HeaderLine | undefined {
  return lines.find(({ cells, delimiter }) => {
    const similarLineCount = lines.filter(
      (line) => line.delimiter === delimiter && line.cells.length === cells.length,
    ).length;
    return cells.length > 1 && similarLineCount > Math.max(1, lines.length / 2);
  });
}
