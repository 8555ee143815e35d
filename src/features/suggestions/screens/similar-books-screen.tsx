import type { ReactNode } from 'react';

import { useBook } from '@/hooks/use-book';
import { useCloseWhenDeleted } from '@/hooks/use-close-when-deleted';
import type { ScreenProps } from '@/types/navigation';

import { SimilarBookList } from '../components/similar-book-list';
import { SuggestionScreen } from '../components/suggestion-screen';

export function SimilarBooksScreen({ route }: ScreenProps<'SimilarBooks'>): ReactNode {
  const book = useBook(route.params.bookId);
  useCloseWhenDeleted(book);
  if (book === undefined) return null;
  return (
    <SuggestionScreen title="Similar books" feature="similarBooks">
      <SimilarBookList book={book} />
    </SuggestionScreen>
  );
}
