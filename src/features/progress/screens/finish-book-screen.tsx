import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { useBook } from '@/hooks/use-book';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { ScreenProps } from '@/types/navigation';

import { FinishOffer } from '../components/finish-offer';

export function FinishBookScreen({ route }: ScreenProps<'FinishBook'>): ReactNode {
  const navigation = useRootNavigation();
  const book = useBook(route.params.bookId);
  if (book === undefined) return null;

  function closeScreen(): void {
    navigation.goBack();
  }

  return (
    <Sheet title="Finish this book" isTitleHidden onClose={closeScreen}>
      <FinishOffer book={book} onFinished={closeScreen} onDecline={closeScreen} />
    </Sheet>
  );
}
