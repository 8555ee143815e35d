import type { ReactNode } from 'react';

import { useBook } from '@/hooks/use-book';
import { useCloseWhenDeleted } from '@/hooks/use-close-when-deleted';
import { useIsFirstRender } from '@/hooks/use-is-first-render';
import type { ScreenProps } from '@/types/navigation';

import { SimilarBookList } from '../components/similar-book-list';
import { SuggestionScreen } from '../components/suggestion-screen';

export function SimilarBooksScreen({ route }: ScreenProps<'SimilarBooks'>): ReactNode {
  const book = useBook(route.params.bookId);
  useCloseWhenDeleted(book);
  // The list compares every library book, so the first render omits it.
  const isFirstRender = useIsFirstRender();
  if (book === undefined) return null;
  return (
    <SuggestionScreen title="Similar books" feature="similarBooks">
      {!isFirstRender && <SimilarBookList book={book} />}
    </SuggestionScreen>
  );
}
