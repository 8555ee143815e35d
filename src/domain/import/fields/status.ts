import { splitList } from './list';
import { BOOK_STATUSES, type BookStatus } from '../../books/book';
import { normalizeName } from '../normalize-text';
import type { SourceFormat } from '../source-formats';

// These do not say whether the reader has the book.
const TO_READ_VALUES = ['to read', 'want to read', 'planned'];
const UNOWNED_VALUE = 'read but unowned';

const STATUS_VALUES: Record<BookStatus, string[]> = {
  wishlist: ['wishlist'],
  tbr: [...TO_READ_VALUES, 'unread', 'not begun', 'tbr', 'to be read'],
  reading: ['currently reading', 'reading', 'in progress', 'paused'],
  finished: ['read', 'finished', 'already read', 'completed', UNOWNED_VALUE],
  dnf: [
    'did not finish',
    'dnf',
    'abandoned',
    'dropped',
    'wont finish',
    'stopped',
    'stopped reading',
  ],
};

const STATUS_BY_KEY = new Map(
  BOOK_STATUSES.flatMap((status) =>
    STATUS_VALUES[status].map((value) => [normalizeName(value), status] as const),
  ),
);
const TO_READ_KEYS = TO_READ_VALUES.map(normalizeName);
const UNOWNED_KEY = normalizeName(UNOWNED_VALUE);

export interface StatusCell {
  /** Null when the cell has no known status. */
  status: BookStatus | null;
  isToRead: boolean;
  isUnowned: boolean;
  /** The entries that are not a known status, as written. */
  unknownNames: string[];
}

export function parseStatusCell(cell: string, format: SourceFormat): StatusCell {
  const names = splitList(cell, format.statusSeparator, format);
  const statusKey = names.map(normalizeName).find((key) => STATUS_BY_KEY.has(key)) ?? '';
  return {
    status: STATUS_BY_KEY.get(statusKey) ?? null,
    isToRead: TO_READ_KEYS.includes(statusKey),
    isUnowned: statusKey === UNOWNED_KEY,
    unknownNames: names.filter((name) => !STATUS_BY_KEY.has(normalizeName(name))),
  };
}
