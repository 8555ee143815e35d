export type ImportErrorCode =
  'fileTooLarge' | 'tooManyRows' | 'notTable' | 'unbalancedQuote' | 'noTitleColumn' | 'noBookRows';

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
