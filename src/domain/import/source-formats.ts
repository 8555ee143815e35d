import type { ImportField } from './import-fields';
import { normalizeName } from './normalize-text';

/** How one service's export differs from a generic table. */
export interface SourceFormat {
  name: string;
  /** Any one of these column names identifies the service. */
  signatureColumns: string[];
  /** Preferred to the aliases in IMPORT_FIELDS. */
  aliases: Partial<Record<ImportField, string>>;
  /** Without it, the author column holds one name. */
  authorSeparator?: string | RegExp;
  /** The default is a comma. */
  tagSeparator?: string;
  /** Without it, the status column holds one value. */
  statusSeparator?: string;
  /** Authors are written `Last, First`. */
  hasInvertedNames?: boolean;
  /** In the tab-separated form, `"` is an ordinary character. */
  hasUnquotedTabForm?: boolean;
  /** A row whose `column` matches `pattern` is neither imported nor counted. */
  excludedRows?: { column: string; pattern: RegExp };
  /** Cells hold the library's own values, so none is cleaned up or asked about. */
  isVerbatim?: boolean;
}

export const GENERIC_FORMAT: SourceFormat = {
  name: 'Spreadsheet',
  signatureColumns: [],
  aliases: {},
};

// Foxleaf precedes Goodreads, because its export also has Goodreads' columns.
const SOURCE_FORMATS: SourceFormat[] = [
  {
    name: 'Foxleaf',
    signatureColumns: ['Foxleaf Reads'],
    aliases: { readDates: 'Foxleaf Reads' },
    isVerbatim: true,
  },
  { name: 'Goodreads', signatureColumns: ['Author l-f', 'Exclusive Shelf'], aliases: {} },
  {
    name: 'StoryGraph',
    signatureColumns: ['ISBN/UID', 'Last Date Read', 'Star Rating'],
    aliases: {
      author: 'Authors',
      isbn13: 'ISBN/UID',
      rating: 'Star Rating',
      finishDate: 'Last Date Read',
    },
    authorSeparator: ',',
  },
  {
    name: 'LibraryThing',
    signatureColumns: ['Primary Author'],
    aliases: {
      author: 'Primary Author',
      status: 'Collections',
      privateNotes: 'Private Comment',
      addedDate: 'Entry Date',
    },
    authorSeparator: '&',
    statusSeparator: ',',
    hasInvertedNames: true,
    hasUnquotedTabForm: true,
  },
  {
    name: 'BookWyrm',
    signatureColumns: ['author_text'],
    aliases: { author: 'author_text', review: 'review_content', addedDate: 'shelf_date' },
    authorSeparator: ',',
  },
  {
    name: 'Openreads',
    signatureColumns: ['readings', 'olid', 'ol_work_id'],
    aliases: { readDates: 'readings' },
    tagSeparator: '|||||',
    excludedRows: { column: 'deleted', pattern: /^(true|yes|1)$/i },
  },
  {
    name: 'Calibre',
    signatureColumns: ['author_sort', 'title_sort', 'series_index', 'library_name'],
    aliases: { author: 'authors', addedDate: 'timestamp', format: 'formats' },
    authorSeparator: '&',
  },
  {
    name: 'Open Library',
    signatureColumns: ['Edition ID', 'My Ratings'],
    aliases: { author: 'Authors', status: 'Bookshelf', rating: 'My Ratings' },
    authorSeparator: '|',
  },
  {
    name: 'Hardcover',
    signatureColumns: ['Hardcover Book ID', 'Hardcover Edition ID'],
    aliases: {},
    authorSeparator: ',',
  },
  {
    name: 'Libib',
    signatureColumns: ['ean_isbn13', 'creators'],
    aliases: {
      author: 'creators',
      isbn13: 'ean_isbn13',
      fallbackIsbn: 'upc_isbn10',
      pageCount: 'length',
      startDate: 'began',
      finishDate: 'completed',
      addedDate: 'added',
    },
    authorSeparator: ',',
    excludedRows: { column: 'item_type', pattern: /^(?!book$)./i },
  },
  {
    name: 'BookBuddy',
    signatureColumns: ['Author (Last, First)', 'Google VolumeID'],
    aliases: { lists: 'Category' },
    authorSeparator: /[,&]/,
  },
];

export const OTHER_SERVICE_NAMES = SOURCE_FORMATS.filter(({ isVerbatim }) => !isVerbatim).map(
  ({ name }) => name,
);

export function detectSourceFormat(header: readonly string[]): SourceFormat {
  const columnNames = new Set(header.map(normalizeName));
  const format = SOURCE_FORMATS.find(({ signatureColumns }) =>
    signatureColumns.some((column) => columnNames.has(normalizeName(column))),
  );
  return format ?? GENERIC_FORMAT;
}
