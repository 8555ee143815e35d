import Papa from 'papaparse';

import { type ColumnMapping, getCell, mapColumns } from './column-mapping';
import { findHeaderLine, type HeaderLine, splitLine } from './find-header';
import { ImportError } from './import-error';
import { MAX_IMPORT_ROWS } from './import-limits';
import { normalizeName } from './normalize-text';
import { detectSourceFormat, type SourceFormat } from './source-formats';

// A table copied from Markdown keeps its code fences.
const BLANK_CELL_PATTERN = /^(```\w*)?$/;

export interface TableRow {
  /** As a spreadsheet numbers it: a cell that spans lines is in one row. */
  rowNumber: number;
  cells: string[];
}

export interface ImportTable {
  format: SourceFormat;
  header: string[];
  headerRowNumber: number;
  /** It lacks `title` when no column has that name. */
  mapping: ColumnMapping;
  /** Without empty rows, and without those that the format excludes. */
  rows: TableRow[];
}

/** @throws ImportError when the file as a whole cannot be imported. */
export function readTable(fileText: string): ImportTable {
  const text = fileText.includes('\r') ? fileText.replace(/\r+\n|\r/g, '\n') : fileText;
  const headerLine = findHeaderLine(text);
  const header = headerLine.cells;
  const format = detectSourceFormat(header);
  const rows = readRows(text.slice(headerLine.offset), headerLine, format);
  if (rows.length === 0) throw new ImportError('noBookRows');
  const mapping = mapColumns(header, format);
  return { format, header, headerRowNumber: headerLine.lineNumber, mapping, rows };
}

/** For a file without column names, whose first line is already a book. */
export function convertHeaderToRow(table: ImportTable): ImportTable {
  const firstRow = { rowNumber: table.headerRowNumber, cells: table.header };
  return { ...table, header: table.header.map(() => ''), rows: [firstRow, ...table.rows] };
}

/** `text` starts with the header line. */
function readRows(text: string, headerLine: HeaderLine, format: SourceFormat): TableRow[] {
  const { cells: header, delimiter } = headerLine;
  const isBookRow = createRowFilter(header, format);
  const rows: TableRow[] = [];
  let rowNumber = headerLine.lineNumber - 1;
  Papa.parse<string[]>(text, {
    // Papa's detection of these two takes tens of seconds on Hermes for a large quoted file.
    delimiter,
    newline: '\n',
    // In fast mode, `"` is an ordinary character.
    fastMode: format.hasUnquotedTabForm === true && delimiter === '\t' && !hasCsvQuoting(text),
    step: ({ data, errors }) => {
      rowNumber += 1;
      // The open cell has absorbed an unknown number of the following rows.
      if (errors.length > 0) throw new ImportError('unbalancedQuote', rowNumber);
      const cells = data.length === 1 ? unwrapRow(data, headerLine) : data;
      if (isBookRow(cells)) rows.push({ rowNumber, cells });
      if (rows.length > MAX_IMPORT_ROWS) throw new ImportError('tooManyRows');
    },
  });
  return rows;
}

/** A spreadsheet that saves an unquoted file again encloses its cells and doubles their quotes. */
function hasCsvQuoting(text: string): boolean {
  return text.startsWith('"') || text.includes('\t"""');
}

/** A spreadsheet that expects another delimiter saves each row as one quoted cell. */
function unwrapRow(cells: string[], { cells: header, delimiter }: HeaderLine): string[] {
  const line = getCell(cells, 0);
  // With few columns, a lone title can have as many commas as the header.
  if (header.length < 5 || !line.includes(delimiter)) return cells;
  const innerCells = splitLine(line, delimiter);
  return innerCells.length === header.length ? innerCells : cells;
}

function createRowFilter(
  header: readonly string[],
  { excludedRows }: SourceFormat,
): (cells: readonly string[]) => boolean {
  const exclusionColumnIndex =
    excludedRows && header.map(normalizeName).indexOf(normalizeName(excludedRows.column));
  return (cells) => {
    const isEmpty = cells.every((cell) => BLANK_CELL_PATTERN.test(cell.trim()));
    // Joined exports repeat the header.
    const isHeader = header.every((name, index) => name.trim() === getCell(cells, index));
    const isExcluded = excludedRows?.pattern.test(getCell(cells, exclusionColumnIndex));
    return !isEmpty && !isHeader && !isExcluded;
  };
}
