import type { BookFormat, BookStatus } from './book';

export const STATUS_LABELS: Record<BookStatus, string> = {
  wishlist: 'Wishlist',
  tbr: 'TBR',
  reading: 'Reading',
  finished: 'Finished',
  dnf: 'Did not finish',
};

export const FORMAT_LABELS: Record<BookFormat, string> = {
  print: 'Print',
  ebook: 'E-book',
  audio: 'Audiobook',
};

export function formatAuthors(authors: readonly string[]): string {
  return authors.length === 0 ? 'Unknown author' : authors.join(', ');
}

/** Returns `title` without the subtitle that follows a colon. */
export function getMainTitle(title: string): string {
  const colonIndex = title.indexOf(': ');
  return colonIndex > 0 ? title.slice(0, colonIndex) : title;
}
