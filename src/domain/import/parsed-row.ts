import type { ImportedRead } from './read-history';
import type { CellWarning } from './row-reader';
import type { Book } from '../books/book';
import type { BookIdentity } from '../books/duplicates';
import type { LocalDate } from '../local-date';

type BookDetails = Pick<
  Book,
  'status' | 'owned' | 'pageCount' | 'rating' | 'format' | 'durationMinutes' | 'genre' | 'moods'
>;

export interface ParsedBook extends BookIdentity, BookDetails {
  kind: 'book';
  rowNumber: number;
  /** The ISBN-13 as written, for a row whose ISBN may have been refused for its check digit. */
  uncheckedIsbn13: string | null;
  seriesName: string | null;
  addedOn: LocalDate | null;
  /** Oldest first. */
  reads: ImportedRead[];
  tags: string[];
  notes: string[];
  warnings: CellWarning[];
}

/** Why a row was skipped or failed, or what in it was unreadable. */
export interface RowIssue {
  rowNumber: number;
  /** Empty when the row has none. */
  title: string;
  column?: string;
  cause: string;
}

interface FailedRow extends RowIssue {
  kind: 'failure';
}

export type ParsedRow = ParsedBook | FailedRow;
