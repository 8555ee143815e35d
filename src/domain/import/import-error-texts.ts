import type { ImportError, ImportErrorCode } from './import-error';
import { MAX_FILE_MEGABYTES, MAX_IMPORT_ROWS } from './import-limits';
import { formatNumber } from '../text/format-number';

interface ErrorText {
  title: string;
  message: string;
}

export const IMPORT_ERROR_TEXTS: Record<ImportErrorCode, ErrorText> = {
  fileTooLarge: {
    title: `This file is over ${MAX_FILE_MEGABYTES} MB`,
    message:
      'Split it in a spreadsheet, keep the header row in each part, and import them in turn.',
  },
  tooManyRows: {
    title: `This file has more than ${formatNumber(MAX_IMPORT_ROWS)} rows`,
    message:
      'Split it in a spreadsheet, keep the header row in each part, and import them in turn.',
  },
  notTable: {
    title: "This file isn't a table",
    message: 'Choose a CSV or tab-separated export. Save a spreadsheet as “CSV UTF-8” first.',
  },
  unbalancedQuote: {
    title: "A quotation mark isn't closed",
    message: 'The file may have been cut short. Export it again, or correct that row.',
  },
  noTitleColumn: {
    title: 'This file has no title column',
    message: 'Choose the column that holds the titles.',
  },
  noBookRows: {
    title: 'This file has no book rows',
    message: 'Export your library again, and check that the file lists your books.',
  },
};

export function describeImportError(error: ImportError): ErrorText {
  const { title, message } = IMPORT_ERROR_TEXTS[error.code];
  const location = error.rowNumber === undefined ? '' : ` in row ${error.rowNumber}`;
  return { title: title + location, message };
}
