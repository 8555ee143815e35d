import type { DateOrder } from './fields/date';
import type { BookStatus } from '../books/book';

/** Each shelf is a segment on the Shelf tab, so more than this many need the reader's consent. */
export const DEFAULT_SHELF_LIMIT = 20;

/** The import options that the file's content does not determine. */
export interface ImportChoices {
  toReadStatus: 'tbr' | 'wishlist';
  ownership: 'all' | 'none' | 'fromFile';
  /** By lower-case name. Without an entry, a book is finished if it has a finish date, else TBR. */
  statusByUnknownShelf: ReadonlyMap<string, BookStatus>;
  /** Null when no date needs it, or until the reader chooses. */
  dateOrder: DateOrder | null;
  /** How many of the most used tags become shelves. A book's other tags are kept in a note. */
  shelfLimit: number;
}
