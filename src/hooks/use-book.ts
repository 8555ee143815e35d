import type { Book } from '@/domain/books/book';
import { useLibrary } from '@/providers/library-provider';
import { selectBook } from '@/store/library-state';

/** Returns undefined once the book is deleted, while its screens are still closing. */
export function useBook(bookId: string): Book | undefined {
  return useLibrary((state) => selectBook(state, bookId));
}
