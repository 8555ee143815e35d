import type { Book } from './book';
import { formatCount } from '../text/format-number';

export function exceedsPageCount({ pageCount }: Pick<Book, 'pageCount'>, page: number): boolean {
  return pageCount !== null && page > pageCount;
}

export function describePageLimit({ pageCount }: Pick<Book, 'pageCount'>): string {
  return `This book has ${formatCount(pageCount ?? 0, 'page')}.`;
}
