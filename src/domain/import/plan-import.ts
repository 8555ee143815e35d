import { DuplicateIndex } from './duplicate-index';
import type { ParsedBook, ParsedRow, RowIssue } from './parsed-row';
import type { SourceFormat } from './source-formats';
import type { Book } from '../books/book';

/** Each parsed row is in exactly one of `newRows`, `duplicates` and `failures`. */
export interface ImportPlan {
  /** In file order. */
  newRows: ParsedBook[];
  duplicates: RowIssue[];
  failures: RowIssue[];
  /** The unreadable cells of `newRows`. */
  warnings: RowIssue[];
}

export function planImport(
  rows: readonly ParsedRow[],
  libraryBooks: readonly Book[],
  format: SourceFormat,
): ImportPlan {
  const bookRows = rows.filter((row) => row.kind === 'book');
  const originalByRow = findOriginals(bookRows, libraryBooks, format);

  const newRows = new Set<ParsedBook>();
  const duplicates: RowIssue[] = [];
  for (const row of bookRows) {
    const original = originalByRow.get(row) ?? row;
    // A finished row takes the position of its first duplicate.
    if (isParsedBook(original)) newRows.add(original);
    if (original === row) continue;
    const cause = isParsedBook(original)
      ? `The same book as row ${original.rowNumber}`
      : `Already in your library as “${original.title}”`;
    duplicates.push({ rowNumber: row.rowNumber, title: row.title, cause });
  }

  return {
    newRows: Array.from(newRows),
    duplicates,
    failures: rows.filter((row) => row.kind === 'failure'),
    warnings: bookRows
      .filter((row) => row.warnings.length > 0 && newRows.has(row))
      .flatMap(listWarnings),
  };
}

/**
 * Maps each duplicate row to the library book or kept row that it repeats. Finished rows are kept
 * in preference to others, because they carry the reading history.
 */
function findOriginals(
  rows: readonly ParsedBook[],
  libraryBooks: readonly Book[],
  { isVerbatim }: SourceFormat,
): Map<ParsedBook, Book | ParsedBook> {
  const index = new DuplicateIndex<Book | ParsedBook>();
  libraryBooks.forEach((book) => index.addEntry(book));
  const originalByRow = new Map<ParsedBook, Book | ParsedBook>();
  const finishedRows = rows.filter(({ status }) => status === 'finished');
  const otherRows = rows.filter(({ status }) => status !== 'finished');
  for (const row of finishedRows.concat(otherRows)) {
    const original = index.findByIsbn(row.uncheckedIsbn13) ?? index.findDuplicate(row);
    if (original !== undefined) originalByRow.set(row, original);
    // A book repeated in Foxleaf's own export is a second copy that the reader chose to add.
    else if (!isVerbatim) index.addEntry(row);
  }
  return originalByRow;
}

function isParsedBook(entry: Book | ParsedBook): entry is ParsedBook {
  return 'rowNumber' in entry;
}

function listWarnings({ rowNumber, title, warnings }: ParsedBook): RowIssue[] {
  return warnings.map(({ column, cause }) => ({ rowNumber, title, column, cause }));
}
