import type { IconName } from '@/components/ui/icon';
import type { Book } from '@/domain/books/book';
import { hasReachedEnd } from '@/domain/reading/finish-book';
import { useFinishBook } from '@/features/progress';
import { useRootNavigation } from '@/hooks/use-root-navigation';

interface MainAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The main button of a current book: logging or, with nothing left to log, finishing. */
export function useMainAction(book: Book): MainAction {
  const navigation = useRootNavigation();
  const finishBook = useFinishBook();
  if (hasReachedEnd(book)) {
    return { label: 'Mark finished', icon: 'checkmark', onPress: () => finishBook(book.id) };
  }
  return {
    label: 'Log progress',
    icon: 'bookmark',
    onPress: () => navigation.navigate('LogProgress', { bookId: book.id }),
  };
}
