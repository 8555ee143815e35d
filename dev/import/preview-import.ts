import type { Book } from '@/domain/books/book';
import type { ImportChoices } from '@/domain/import/import-choices';
import type { RowIssue } from '@/domain/import/parsed-row';

import { createEmptyStore, importText } from './import-text';

interface PreviewBook extends Pick<
  Book,
  'title' | 'authors' | 'isbn13' | 'pageCount' | 'status' | 'rating' | 'seriesNumber'
> {
  finishedOn: string | null;
  seriesName: string | null;
}

interface ImportPreview {
  addedCount: number;
  duplicateCount: number;
  failedCount: number;
  books: PreviewBook[];
  /** One line for each failed row and each unreadable cell. */
  warnings: string[];
}

/** Imports `text` into an empty library, and describes the books that it then holds. */
export function previewImport(text: string, choices: Partial<ImportChoices> = {}): ImportPreview {
  const store = createEmptyStore();
  const { duplicates, failures, warnings } = importText(store, text, choices);
  const { books, series } = store.getState();
  const seriesNameById = new Map<string | null, string>(series.map(({ id, name }) => [id, name]));
  return {
    addedCount: books.length,
    duplicateCount: duplicates.length,
    failedCount: failures.length,
    books: books.map((book) => ({
      title: book.title,
      authors: book.authors,
      isbn13: book.isbn13,
      pageCount: book.pageCount,
      status: book.status,
      rating: book.rating,
      finishedOn: book.status === 'finished' ? book.finishedAt : null,
      seriesName: seriesNameById.get(book.seriesId) ?? null,
      seriesNumber: book.seriesNumber,
    })),
    warnings: [...failures, ...warnings].map(formatIssue),
  };
}

function formatIssue({ rowNumber, column, cause }: RowIssue): string {
  return `Row ${rowNumber}${column === undefined ? '' : `, ${column}`}: ${cause}`;
}
