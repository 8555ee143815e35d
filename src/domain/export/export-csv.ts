import Papa from 'papaparse';

import { addFormulaGuard } from './formula-guard';
import type { Book, BookFormat, BookStatus } from '../books/book';
import type { PortableRecords } from '../library-records';
import { getTimestampDate, type LocalDate } from '../local-date';

export const GOODREADS_COLUMNS = [
  'Book Id',
  'Title',
  'Author',
  'Author l-f',
  'Additional Authors',
  'ISBN',
  'ISBN13',
  'My Rating',
  'Average Rating',
  'Publisher',
  'Binding',
  'Number of Pages',
  'Year Published',
  'Original Publication Year',
  'Date Read',
  'Date Added',
  'Bookshelves',
  'Bookshelves with positions',
  'Exclusive Shelf',
  'My Review',
  'Spoiler',
  'Private Notes',
  'Read Count',
  'Owned Copies',
] as const;

// These follow Goodreads' columns, which cannot hold their values.
const EXTRA_COLUMNS = [
  'Series',
  'Series Number',
  'Genre',
  'Moods',
  'Foxleaf Reads',
  'Audiobook Minutes',
] as const;
const COLUMNS = [...GOODREADS_COLUMNS, ...EXTRA_COLUMNS];

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

const EXCLUSIVE_SHELVES: Record<BookStatus, string> = {
  wishlist: 'wishlist',
  tbr: 'to-read',
  reading: 'currently-reading',
  finished: 'read',
  dnf: 'did-not-finish',
};

const BINDINGS: Record<BookFormat, string> = { print: 'Print', ebook: 'ebook', audio: 'Audiobook' };

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

interface ExportedLibrary extends Pick<PortableRecords, 'series' | 'shelves'> {
  books: readonly Book[];
}

export function exportLibraryCsv({ books, series, shelves }: ExportedLibrary): string {
  const seriesNameById = new Map<string | null, string>(series.map(({ id, name }) => [id, name]));
  const shelfNameById = new Map(shelves.map(({ id, name }) => [id, name]));
  const rows = books.map((book) =>
    buildRow(
      book,
      seriesNameById.get(book.seriesId) ?? '',
      book.shelfIds.flatMap((shelfId) => shelfNameById.get(shelfId) ?? []),
    ),
  );
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data: rows }, { quotes: needsQuotes });
}

function buildRow(book: Book, seriesName: string, shelfNames: string[]): CsvRow {
  const [author = '', ...additionalAuthors] = book.authors;
  return {
    Title: addFormulaGuard(book.title),
    Author: addFormulaGuard(author),
    'Additional Authors': formatList(additionalAuthors),
    // Goodreads' notation, which stops a spreadsheet from rounding the number.
    ISBN13: book.isbn13 && `="${book.isbn13.replace(/\D/g, '')}"`,
    'My Rating': book.rating ?? 0,
    Binding: BINDINGS[book.format],
    'Number of Pages': book.pageCount,
    'Date Read': book.finishedAt && formatDate(book.finishedAt),
    'Date Added': formatDate(getTimestampDate(book.addedAt)),
    Bookshelves: formatList(shelfNames),
    'Exclusive Shelf': EXCLUSIVE_SHELVES[book.status],
    // Not `My Review`, which another service would publish.
    'Private Notes': addFormulaGuard(book.notes.map(({ body }) => body).join('\n\n')),
    'Read Count': book.readThroughs.filter(({ outcome }) => outcome !== 'dnf').length,
    'Owned Copies': book.owned ? 1 : 0,
    Series: addFormulaGuard(seriesName),
    'Series Number': book.seriesNumber,
    Genre: book.genre && formatList([book.genre]),
    Moods: formatList(book.moods),
    'Foxleaf Reads': book.readThroughs
      .map(({ startedOn, endedOn, outcome }) => [startedOn, endedOn, outcome].join('|'))
      .join(';'),
    'Audiobook Minutes': book.durationMinutes,
  };
}

/** A spreadsheet that also splits on `;` or tab could find a formula after one in an open cell. */
function needsQuotes(value: unknown): boolean {
  return typeof value === 'string' && /[,;\t]/.test(value);
}

function formatList(entries: string[]): string {
  if (entries.length === 0) return '';
  return addFormulaGuard(Papa.unparse([entries], { delimiter: ', ', quotes: needsQuotes }));
}

function formatDate(date: LocalDate): string {
  return date.replace(/-/g, '/');
}
