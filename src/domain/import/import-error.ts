import { formatNumber } from '../text/format-number';

const MAX_FILE_MEGABYTES = 5;
const MAX_IMPORT_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;

export const IMPORT_ERROR_TEXTS = {
  fileTooLarge: {
    title: `This file is over ${MAX_FILE_MEGABYTES} MB`,
    advice: 'Split it in a spreadsheet, keep the header row in each part, and import them in turn.',
  },
  tooManyRows: {
    title: `This file has more than ${formatNumber(MAX_IMPORT_ROWS)} rows`,
    advice: 'Split it in a spreadsheet, keep the header row in each part, and import them in turn.',
  },
  notTable: {
    title: "This file isn't a table",
    advice: 'Choose a CSV or tab-separated export. Save a spreadsheet as “CSV UTF-8” first.',
  },
  unbalancedQuote: {
    title: "A quotation mark isn't closed",
    advice: 'The file may have been cut short. Export it again, or correct that row.',
  },
  noTitleColumn: {
    title: 'This file has no title column',
    advice: 'Choose the column that holds the titles.',
  },
  noBookRows: {
    title: 'This file has no book rows',
    advice: 'Export your library again, and check that the file lists your books.',
  },
};

export type ImportErrorCode = keyof typeof IMPORT_ERROR_TEXTS;

/** The whole file is rejected, and nothing is imported. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`Import rejected with code ${code}`);
    this.name = 'ImportError';
  }
}

export function describeImportError(error: ImportError): { title: string; advice: string } {
  const { title, advice } = IMPORT_ERROR_TEXTS[error.code];
  const location = error.rowNumber === undefined ? '' : ` in row ${error.rowNumber}`;
  return { title: title + location, advice };
}

/** Call this before reading the file. */
export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new ImportError('fileTooLarge');
}
