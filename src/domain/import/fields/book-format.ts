import { type ParseResult, UnreadableValue } from './unreadable-value';
import type { BookFormat } from '../../books/book';

// Print is last, because `audiobook` and `ebook` also contain `book`.
const FORMAT_PATTERNS: [BookFormat, RegExp][] = [
  ['audio', /audio|audible|mp3|m4b/i],
  ['ebook', /\be-?book|kindle|nook|kobo|digital|epub|mobi|azw|pdf/i],
  ['print', /book|print|paper|hard|soft|bound|binding|cloth|leather|comic|mass market/i],
];

export function parseBookFormat(cell: string): ParseResult<BookFormat> {
  const match = FORMAT_PATTERNS.find(([, pattern]) => pattern.test(cell));
  return match?.[0] ?? new UnreadableValue("isn't a known book format");
}
