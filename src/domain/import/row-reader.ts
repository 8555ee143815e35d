import { getCell, getColumnName } from './column-mapping';
import { parseBookFormat } from './fields/book-format';
import { parseDate } from './fields/date';
import { parseFlag } from './fields/flag';
import { parsePageCount, parseRating, parseReadCount } from './fields/numbers';
import { parseStatusCell, type StatusCell } from './fields/status';
import { parseTags } from './fields/tags';
import { type ParseResult, UnreadableValue } from './fields/unreadable-value';
import type { ImportChoices } from './import-choices';
import type { ImportField } from './import-fields';
import { memoize } from './memoize';
import { getExcerpt, normalizeDigits } from './normalize-text';
import type { ImportTable, TableRow } from './read-table';
import type { BookFormat } from '../books/book';
import { removeFormulaGuard } from '../export/formula-guard';
import type { LocalDate } from '../local-date';

type CellParser<Value> = (cell: string) => ParseResult<Value>;

export interface CellWarning {
  column: string;
  cause: string;
}

/** What the rows of one import share. Its parsers are memoized. */
export interface ParseContext {
  table: ImportTable;
  choices: ImportChoices;
  parseBookFormat: CellParser<BookFormat>;
  parseDate: CellParser<LocalDate>;
  parseFlag: CellParser<boolean>;
  parsePageCount: CellParser<number>;
  parseRating: CellParser<number>;
  parseReadCount: CellParser<number>;
  parseStatusCell: (cell: string) => StatusCell;
  parseTags: (cell: string) => readonly string[];
}

export function createParseContext(
  table: ImportTable,
  choices: ImportChoices,
  today: LocalDate,
): ParseContext {
  return {
    table,
    choices,
    parseBookFormat: memoize(parseBookFormat),
    parseDate: memoize((cell) => parseDate(cell, choices.dateOrder, today)),
    parseFlag: memoize(parseFlag),
    parsePageCount: memoize(parsePageCount),
    parseRating: memoize(parseRating),
    parseReadCount: memoize(parseReadCount),
    parseStatusCell: memoize((cell) => parseStatusCell(cell, table.format)),
    parseTags: memoize((cell) => parseTags(cell, table.format)),
  };
}

/** Reads one row's cells by field, and collects a warning for each that is unreadable. */
export class RowReader {
  readonly warnings: CellWarning[] = [];

  constructor(
    private readonly row: TableRow,
    readonly context: ParseContext,
  ) {}

  getText(field: ImportField): string {
    const { format, mapping } = this.context.table;
    const cell = getCell(this.row.cells, mapping[field]);
    return format.isVerbatim ? removeFormulaGuard(cell) : cell;
  }

  /** Returns null for an empty or unreadable cell. */
  readValue<Value>(field: ImportField, parseCell: CellParser<Value>): Value | null {
    return this.readPart(field, this.getText(field), parseCell);
  }

  /** Like `readValue`, for `text` that is a part of the field's cell. */
  readPart<Value>(field: ImportField, text: string, parseCell: CellParser<Value>): Value | null {
    if (text === '') return null;
    const result = parseCell(normalizeDigits(text));
    if (!(result instanceof UnreadableValue)) return result;
    this.addWarning(field, `“${getExcerpt(text)}” ${result.cause}`);
    return null;
  }

  addWarning(field: ImportField, cause: string): void {
    const { header, mapping } = this.context.table;
    const column = getColumnName(header, mapping[field] ?? 0);
    // A cell with several dates can have several causes.
    const previousWarning = this.warnings.at(-1);
    if (previousWarning?.column === column) previousWarning.cause += `; ${cause}`;
    else this.warnings.push({ column, cause });
  }
}
